import * as z from "zod";

import { endpoint } from "../contract/endpoint";
import type { Change } from "../contract/view";
import {
  type BaseFields,
  baseFields,
  baseFilters,
  type RecordKind,
  trackedColumns,
} from "../records/kind";
import { applyToList } from "../records/list";
import { invalid, Refusal } from "../refusal";
import { id, limits, requiredText } from "../values/schemas";
import { searchText } from "../values/search";

export const attachmentLimits = { bytes: 10 * 1024 * 1024, perTask: 10, photoSide: 2560 } as const;

const OFFICE = "application/vnd.openxmlformats-officedocument";
const OPEN_DOCUMENT = "application/vnd.oasis.opendocument";

/** The allowed extensions, and what a file with each must be. */
export const attachmentTypes = new Map(
  Object.entries({
    jpg: "image/jpeg",
    jpeg: "image/jpeg",
    png: "image/png",
    heic: "image/heic",
    heif: "image/heic",
    pdf: "application/pdf",
    doc: "application/msword",
    xls: "application/vnd.ms-excel",
    ppt: "application/vnd.ms-powerpoint",
    docx: `${OFFICE}.wordprocessingml.document`,
    xlsx: `${OFFICE}.spreadsheetml.sheet`,
    pptx: `${OFFICE}.presentationml.presentation`,
    odt: `${OPEN_DOCUMENT}.text`,
    ods: `${OPEN_DOCUMENT}.spreadsheet`,
    odp: `${OPEN_DOCUMENT}.presentation`,
    csv: "text/csv",
    txt: "text/plain",
  }),
);

export function extensionOf(fileName: string): string {
  return /\.([^.]+)$/.exec(fileName)?.[1]?.toLowerCase() ?? "";
}

export function fileTooLarge(): Refusal {
  return new Refusal("too_large", "A file may have 10 MB at most", {
    fields: { file: "file_too_large" },
  });
}

/** The type that a file's name claims. Throws when such a file may not be attached. */
export function attachmentTypeOf(fileName: string, bytes: number): string {
  const type = attachmentTypes.get(extensionOf(fileName));
  if (!type)
    throw new Refusal(
      "unsupported_type",
      `Allowed files are ${[...attachmentTypes.keys()].join(", ")}`,
    );
  if (bytes > attachmentLimits.bytes) throw fileTooLarge();
  if (bytes === 0) throw invalid({ file: "empty_file" });
  return type;
}

export function requireRoomToAttach(attached: number): void {
  if (attached >= attachmentLimits.perTask) throw invalid({ file: "too_many_files" });
}

export const fileName = requiredText(limits.shortText);

const columns = {
  ...trackedColumns,
  ...baseFields,
  task_id: id,
  file_name: fileName,
  file_path: z.string(),
  mime_type: z.string(),
  size_bytes: z.int(),
  has_thumbnail: z.boolean(),
  uploaded_by: id,
};

const record = z.object(columns).meta({ id: "Attachment" });
const filters = z.object({ ...baseFilters, task_id: id.optional() });

export type Attachment = z.infer<typeof record>;
export type AttachmentFilters = z.infer<typeof filters>;

/** Made by an upload. All that can be done to one afterwards is to archive it. */
export const attachments: RecordKind<Attachment, BaseFields, AttachmentFilters> = {
  entity: "attachment",
  path: "/attachments",
  fields: baseFields,
  columns,
  record,
  filters,
  links: { task_id: "task" },
  defaults: () => ({}),
  derive: (_attachment, previous, { profile }) => (previous ? {} : { uploaded_by: profile.id }),
  mayEdit: (attachment, { profile }) =>
    profile.role === "manager" || attachment.uploaded_by === profile.id,
  labels: () => ({}),
  assignees: () => [],
  title: (attachment) => attachment.file_name,
  searchText: (attachment) => searchText([attachment.file_name]),
  sortKey: (attachment) => attachment.created_at,
  matches: (attachment, { task_id }) => !task_id || attachment.task_id === task_id,
};

/** A task's attachments after these changes. */
export function attachedAfter(
  task: { id: string; attachments: Attachment[] },
  changes: Change<Attachment>[],
): Attachment[] {
  return applyToList(
    attachments,
    task.attachments,
    changes,
    ({ task_id, archived }) => task_id === task.id && !archived,
  );
}

export const attach = endpoint({
  method: "POST",
  path: "/tasks/{id}/attachments",
  summary: "Attach a file to a task",
  status: 201,
  upload: true,
  answer: record,
});

export const attachmentContent = endpoint({
  method: "GET",
  path: "/attachments/{id}/content",
  summary: "Download an attachment",
});

export const attachmentThumbnail = endpoint({
  method: "GET",
  path: "/attachments/{id}/thumbnail",
  summary: "Get a photo's thumbnail, as JPEG",
});

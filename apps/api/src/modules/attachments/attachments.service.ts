import type { UserDatabase } from "@placecard/database";
import {
  type Attachment,
  attachmentLimits,
  attachmentTypeOf,
  fileName,
  fileTooLarge,
  id,
  notFound,
  parseOrRefuse,
  requireRoomToAttach,
} from "@placecard/domain";

import type { FileStore } from "../../lib/file-store";
import { thumbnailOf } from "../../lib/thumbnail";
import { receiveUpload } from "../../lib/upload";
import { create, findRecord, hold } from "../records/records.service";
import type { Write } from "../records/write";
import { taskTable } from "../tasks/tasks.queries";
import { attachmentRows } from "./attachments.queries";
import { requireContentOfType } from "./file-content";

export const attachmentTable: typeof attachmentRows = {
  ...attachmentRows,
  async complete(write, attachment, previous) {
    // Counted under the task's lock, so that racing uploads cannot pass the limit together.
    if (!attachment.archived && (previous?.archived ?? true)) {
      requireRoomToAttach((await hold(write, taskTable, attachment.task_id)).attachments.length);
    }
    return attachment;
  },
};

export const thumbnailName = (filePath: string): string => `${filePath}.thumbnail`;

type Attaching = { database: UserDatabase; files: FileStore; taskId: string; request: Request };

/** Stores the file first and its row last, so that a slow upload holds no database connection. */
export async function attachFile<T>(
  { database, files, taskId, request }: Attaching,
  perform: (change: (write: Write) => Promise<Attachment>) => Promise<T>,
): Promise<T> {
  const task = await findRecord(database, taskTable, taskId);
  const name = `${task.org_id}/attachments/${crypto.randomUUID()}`;
  const upload = await receiveUpload(request, {
    files,
    name,
    maxBytes: attachmentLimits.bytes,
    tooLarge: fileTooLarge,
  });

  // Once the row is written the file stays, even if the commit's answer is lost.
  let written = false;
  try {
    const file_name = parseOrRefuse(fileName, upload.fields.get("name") ?? upload.fileName, "name");
    const body = { id: parseOrRefuse(id.optional(), upload.fields.get("id"), "id") };
    const mime_type = attachmentTypeOf(file_name, upload.bytes);
    await requireContentOfType(files.pathOf(name), mime_type);
    const thumbnail = mime_type.startsWith("image/") ? await thumbnailOf(files.pathOf(name)) : null;
    if (thumbnail) await files.put(thumbnailName(name), [thumbnail]);

    const file = {
      task_id: task.id,
      file_name,
      file_path: name,
      mime_type,
      size_bytes: upload.bytes,
      has_thumbnail: thumbnail !== null,
    };
    return await perform(async (write) => {
      const attachment = await create(write, attachmentTable, body, file);
      written = true;
      return attachment;
    });
  } finally {
    if (!written) await files.remove(name, thumbnailName(name));
  }
}

export async function findLiveAttachment(
  database: UserDatabase,
  attachmentId: string,
): Promise<Attachment> {
  const attachment = await findRecord<Attachment>(database, attachmentTable, attachmentId);
  if (attachment.archived) throw notFound("attachment");
  return attachment;
}

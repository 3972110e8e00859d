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

import { type FileStore, thumbnailName } from "../../lib/file-store";
import type { Services } from "../../lib/services";
import { thumbnailOf } from "../../lib/thumbnail";
import { receiveUpload, type Upload } from "../../lib/upload";
import { withNewFile } from "../files/loose-files";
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

/** Checks a stored upload, makes its thumbnail, and gives the columns that describe it. */
async function examine(
  files: FileStore,
  name: string,
  upload: Upload,
): Promise<Partial<Attachment>> {
  const file_name = parseOrRefuse(fileName, upload.fields.get("name") ?? upload.fileName, "name");
  const mime_type = attachmentTypeOf(file_name, upload.bytes);
  await requireContentOfType(files.pathOf(name), mime_type);
  const thumbnail = mime_type.startsWith("image/") ? await thumbnailOf(files.pathOf(name)) : null;
  if (thumbnail) await files.put(thumbnailName(name), [thumbnail]);
  return {
    file_name,
    file_path: name,
    mime_type,
    size_bytes: upload.bytes,
    has_thumbnail: thumbnail !== null,
  };
}

type Attaching = { database: UserDatabase; taskId: string; request: Request };

/** Stores the file first and its row last, so that a slow upload holds no database connection. */
export async function attachFile<T>(
  services: Services,
  { database, taskId, request }: Attaching,
  perform: (change: (write: Write) => Promise<Attachment>) => Promise<T>,
): Promise<T> {
  const { files } = services;
  const task = await findRecord(database, taskTable, taskId);
  const name = `${task.org_id}/attachments/${crypto.randomUUID()}`;
  return withNewFile(services, task.org_id, name, async (keep) => {
    const upload = await receiveUpload(request, {
      files,
      name,
      maxBytes: attachmentLimits.bytes,
      tooLarge: fileTooLarge,
    });
    const body = { id: parseOrRefuse(id.optional(), upload.fields.get("id"), "id") };
    const file = { ...(await examine(files, name, upload)), task_id: task.id };
    return perform(async (write) => {
      const attachment = await create(write, attachmentTable, body, file);
      await keep(write.queries);
      return attachment;
    });
  });
}

export async function findLiveAttachment(
  database: UserDatabase,
  attachmentId: string,
): Promise<Attachment> {
  const attachment = await findRecord<Attachment>(database, attachmentTable, attachmentId);
  if (attachment.archived) throw notFound("attachment");
  return attachment;
}

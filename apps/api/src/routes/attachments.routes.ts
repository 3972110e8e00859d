import { attach, attachmentContent, attachmentThumbnail } from "@placecard/domain";

import { thumbnailName } from "../lib/file-store";
import type { Router } from "../lib/router";
import { sendFile } from "../lib/send-file";
import type { Services } from "../lib/services";
import {
  attachFile,
  attachmentTable,
  findLiveAttachment,
} from "../modules/attachments/attachments.service";
import { serveEdit, serveList } from "./records.routes";

export function serveAttachments(router: Router, services: Services): void {
  const { files } = services;
  serveList(router, attachmentTable);
  serveEdit(router, attachmentTable);

  router.handle(attach, (c, { id }) =>
    attachFile(services, { database: c.var.database, taskId: id, request: c.req.raw }, (change) =>
      router.perform(c, attach, change),
    ),
  );

  router.handle(attachmentContent, async (c, { id }) => {
    const { file_path, mime_type, file_name } = await findLiveAttachment(c.var.database, id);
    return sendFile(c, files.pathOf(file_path), mime_type, file_name);
  });

  router.handle(attachmentThumbnail, async (c, { id }) => {
    const { file_path } = await findLiveAttachment(c.var.database, id);
    return sendFile(c, files.pathOf(thumbnailName(file_path)), "image/jpeg", "thumbnail.jpg");
  });
}

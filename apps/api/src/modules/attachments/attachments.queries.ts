import { type Attachment, type AttachmentFilters, attachments } from "@placecard/domain";

import { equalities, type RecordTable } from "../records/table";

export const attachmentRows: RecordTable<Attachment, AttachmentFilters> = {
  kind: attachments,
  name: "attachments",
  where: (filters) => equalities(["task_id"], filters),
};

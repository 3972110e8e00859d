import { sql } from "@placecard/database";
import { type Comment, type CommentFilters, comments } from "@placecard/domain";

import { equalities, profileName, type RecordTable } from "../records/table";

export const commentTable: RecordTable<Comment, CommentFilters> = {
  kind: comments,
  name: "comments",
  labels: sql`${profileName("created_by")} as author_name`,
  where: (filters) => equalities(["record_id"], filters),
};

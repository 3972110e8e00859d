import { silenceWhenArchived } from "../follow-ups/archived-parent";
import { leadRows } from "./leads.queries";

export const leadTable: typeof leadRows = {
  ...leadRows,
  stored: silenceWhenArchived("lead"),
};

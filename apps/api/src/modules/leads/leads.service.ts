import { withdrawFollowUpReminders } from "../notifications/notifications.queries";
import { leadRows } from "./leads.queries";

export const leadTable: typeof leadRows = {
  ...leadRows,
  async stored({ queries }, lead, previous) {
    if (previous && lead.archived) await withdrawFollowUpReminders(queries, lead.id);
  },
};

import type { Parent } from "@placecard/domain";

import { withdrawFollowUpReminders } from "../notifications/notifications.queries";
import type { RecordTable } from "../records/table";

/** A parent table's `stored`: archiving a record takes its follow-ups' reminders out of the feed. */
export function silenceWhenArchived(entity: Parent["entity"]): NonNullable<RecordTable["stored"]> {
  return async ({ queries }, { id, archived }, previous) => {
    if (previous && archived) await withdrawFollowUpReminders(queries, { entity, id });
  };
}

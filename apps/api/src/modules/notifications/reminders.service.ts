import { dayOf, instantAtStartOf, inZone, plusDays } from "@placecard/domain";

import type { Services } from "../../lib/services";
import { insertNotifications } from "./notifications.queries";
import { claimDay, clearReminders, findDue, findMornings } from "./reminders.queries";

const REMINDER_HOUR = 8;

/** Makes today's due and overdue entries for each organization where it is 08:00 or later, and they are not made yet. */
export async function remindOfDueWork({ database, clock, logger }: Services): Promise<void> {
  const now = clock();
  for (const { orgId, timeZone, lastDay } of await findMornings(database.system)) {
    const local = inZone(now, timeZone);
    const day = dayOf(local);
    if (local.getHours() < REMINDER_HOUR || day <= (lastDay ?? "")) continue;

    await database
      .inOrganization(orgId, async (queries) => {
        if (!(await claimDay(queries, day))) return;
        await clearReminders(queries);
        const due = await findDue(
          queries,
          day,
          instantAtStartOf(day, timeZone),
          instantAtStartOf(plusDays(day, 1), timeZone),
        );
        await insertNotifications(queries, orgId, due, now.toISOString());
      })
      // One hotel's failure must not cost the others their morning. It is tried again at the next run.
      .catch((err: unknown) => logger.warn({ err }, "could not make an organization's reminders"));
  }
}

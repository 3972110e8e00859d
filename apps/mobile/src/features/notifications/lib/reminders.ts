import type { FollowUp, FollowUpFilters, Preferences } from "@placecard/domain";

import { timeText } from "@/shared/lib/format/dates";
import { dotted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";

import type { Reminder } from "./alerts-type";

/** iOS keeps 64 waiting notifications for an app. The rest are left for alerts that show at once. */
const MOST_REMINDERS = 60;

export const remindedOf = (userId: string): FollowUpFilters => ({
  assigned_to: userId,
  open: true,
});

/** `planned` is the list that `remindedOf` gives, which has the soonest first. */
function soonestAhead(planned: FollowUp[]): FollowUp[] {
  const now = new Date().toISOString();
  return planned.filter(({ next_at }) => next_at > now).slice(0, MOST_REMINDERS);
}

/** False while a further page of the list could add a reminder, as behind many overdue ones. */
export function fillsReminders(planned: FollowUp[]): boolean {
  return soonestAhead(planned).length === MOST_REMINDERS;
}

export function remindersFor(
  planned: FollowUp[],
  { notify_due }: Pick<Preferences, "notify_due">,
): Reminder[] {
  return soonestAhead(notify_due ? planned : []).map((followUp) => ({
    at: followUp.next_at,
    title: t("notification.followUpWith", { name: followUp.parent_name }),
    body: dotted(
      timeText(new Date(followUp.next_at)),
      t(followUp.is_visit ? "follow_up.visit" : "follow_up.call"),
      followUp.parent_detail,
    ),
    target: { user_id: followUp.assigned_to, entity: "follow_up", entity_id: followUp.id },
  }));
}

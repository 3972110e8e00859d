import type { Notification } from "@placecard/domain";

import { timingOf } from "@/features/follow-ups/lib/follow-up-looks";
import { dueOf } from "@/features/tasks/lib/task-looks";
import type { StatusTone } from "@/shared/components/ui/badge";
import { calendarDayText } from "@/shared/lib/format/dates";
import { firstNameOf } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";

/** `about` is the kind of record, where the news does not say it. */
type Words = { title: string; news: string; tone: StatusTone; about?: string };

/** An entry stores facts; these are its words, as of today on the device and at the hotel. */
export function wordsOf(entry: Notification, today: Date, hotelToday: string): Words {
  const { kind, entity, due } = entry;
  const title =
    entity === "follow_up" ? t("notification.followUpWith", { name: entry.title }) : entry.title;
  const name = entry.actor_name ? firstNameOf(entry.actor_name) : t("notification.someone");
  if (kind === "date_free" || kind === "moved_up" || kind === "passed_over") {
    const day = calendarDayText(due ?? hotelToday, hotelToday);
    const tone = kind === "passed_over" ? "caution" : "good";
    return { title, news: t(`notification.${kind}`, { name, day }), tone };
  }
  if (kind === "assigned" || kind === "updated") {
    return { title, news: t(`notification.${kind}.${entity}`, { name }), tone: "quiet" };
  }
  const { label, tone } =
    entity === "follow_up"
      ? timingOf({ status: "pending", next_at: due ?? "" }, today)
      : dueOf({ status: "open", due_date: due ?? "" }, hotelToday);
  const about = t(entity === "booking" ? "booking.choices.status.option" : `${entity}.one`);
  return { title, news: label, tone, about };
}

import { type FollowUp, isToDo } from "@placecard/domain";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import Check from "lucide-react-native/icons/check";
import Repeat from "lucide-react-native/icons/repeat";
import X from "lucide-react-native/icons/x";

import type { StatusTone } from "@/shared/components/ui/badge";
import type { Choice } from "@/shared/components/ui/chips";
import type { Glyph } from "@/shared/components/ui/icon";
import { momentText, timeText } from "@/shared/lib/format/dates";
import { t } from "@/shared/lib/i18n/i18n";

import { onDay, type QuickTime, quickTimeNames } from "./quick-times";

const statusLooks: Record<FollowUp["status"], { icon?: Glyph; tone?: StatusTone }> = {
  pending: {},
  rescheduled: { icon: Repeat },
  done: { icon: Check, tone: "good" },
  cancelled: { icon: X, tone: "quiet" },
};

/** One that is done goes by its result, where it has one. */
export function statusOf({ status, outcome }: FollowUp): {
  label: string;
  icon?: Glyph;
  tone?: StatusTone;
} {
  if (outcome)
    return {
      ...(outcome === "spoke" && statusLooks.done),
      label: t(`follow_up.choices.outcome.${outcome}`),
    };
  return { ...statusLooks[status], label: t(`follow_up.choices.status.${status}`) };
}

type Timing = {
  group: "overdue" | "today" | "upcoming" | "finished";
  label: string;
  tone: StatusTone;
};

/** When a follow-up is, as people say it, and how pressing that is. */
export function timingOf(followUp: Pick<FollowUp, "status" | "next_at">, today: Date): Timing {
  const moment = new Date(followUp.next_at);
  const label = momentText(moment, today);
  if (!isToDo(followUp)) return { group: "finished", label, tone: "quiet" };
  const daysLate = differenceInCalendarDays(today, moment);
  if (daysLate > 0)
    return { group: "overdue", label: t("dates.overdue", { count: daysLate }), tone: "bad" };
  return daysLate === 0
    ? { group: "today", label, tone: "caution" }
    : { group: "upcoming", label, tone: "quiet" };
}

export function isDueVisit(followUp: FollowUp, today: Date): boolean {
  const { group } = timingOf(followUp, today);
  return (
    followUp.is_visit &&
    !followUp.checkin_at &&
    !followUp.archived &&
    (group === "today" || group === "overdue")
  );
}

export function quickChoices(today: Date): Choice<QuickTime>[] {
  const time = timeText(onDay(today));
  return quickTimeNames.map((value) => ({ value, label: t(`follow_up.quick.${value}`, { time }) }));
}

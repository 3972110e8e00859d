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

type Timed = Pick<FollowUp, "status" | "next_at"> & { archived?: boolean };

const daysLate = ({ next_at }: Timed, today: Date): number =>
  differenceInCalendarDays(today, new Date(next_at));

export function timingGroup(followUp: Timed, today: Date): Timing["group"] {
  if (!isToDo(followUp) || followUp.archived) return "finished";
  const late = daysLate(followUp, today);
  if (late > 0) return "overdue";
  return late === 0 ? "today" : "upcoming";
}

/** When a follow-up is, as people say it, and how pressing that is. */
export function timingOf(followUp: Timed, today: Date): Timing {
  const group = timingGroup(followUp, today);
  if (group === "overdue")
    return { group, label: t("dates.overdue", { count: daysLate(followUp, today) }), tone: "bad" };
  const label = momentText(new Date(followUp.next_at), today);
  return { group, label, tone: group === "today" ? "caution" : "quiet" };
}

export function isDueVisit(followUp: FollowUp, today: Date): boolean {
  return (
    followUp.is_visit &&
    !followUp.checkin_at &&
    ["today", "overdue"].includes(timingGroup(followUp, today))
  );
}

export function quickChoices(today: Date): Choice<QuickTime>[] {
  const time = timeText(onDay(today));
  return quickTimeNames.map((value) => ({ value, label: t(`follow_up.quick.${value}`, { time }) }));
}

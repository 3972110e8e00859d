import {
  dayOf,
  monthAfter,
  periodOfMonths,
  plusDays,
  type ReportPeriod,
  startOfDayIn,
  yearMonthOf,
} from "@placecard/domain";
import type { Day } from "date-fns";
import { format } from "date-fns/format";
import { startOfWeek } from "date-fns/startOfWeek";

import { firstWeekday } from "@/shared/lib/device/date-habits";

export const units = ["week", "month", "range"] as const;
export type Unit = (typeof units)[number];

function weekOf(day: string): ReportPeriod {
  // The system numbers seven weekdays, which its type does not say.
  const weekStartsOn = firstWeekday as Day;
  const from = dayOf(startOfWeek(startOfDayIn(day), { weekStartsOn }));
  return { from, to: plusDays(from, 6) };
}

export function unitOf({ from, to }: ReportPeriod): Unit {
  const is = (other: ReportPeriod): boolean => other.from === from && other.to === to;
  if (is(periodOfMonths(yearMonthOf(from)))) return "month";
  return is(weekOf(from)) ? "week" : "range";
}

/** This week or month, and the eleven before it. */
export function recentPeriods(unit: "week" | "month", today: string): ReportPeriod[] {
  return Array.from({ length: 12 }, (_, back) =>
    unit === "week"
      ? weekOf(plusDays(today, -7 * back))
      : periodOfMonths(monthAfter(yearMonthOf(today), -back)),
  );
}

const written = (day: string, pattern: string): string => format(startOfDayIn(day), pattern);

export function monthText(month: string, pattern = "MMMM yyyy"): string {
  return written(`${month}-01`, pattern);
}

/** "January", or "Dec–Jan". */
export function monthsText([first = "", ...rest]: string[]): string {
  const last = rest.at(-1);
  return last ? `${monthText(first, "MMM")}–${monthText(last, "MMM")}` : monthText(first, "MMMM");
}

/** "4–10 Jan", or "28 Dec – 3 Jan". */
export function daysText({ from, to }: ReportPeriod): string {
  const end = written(to, "d MMM");
  if (from === to) return end;
  const sameMonth = yearMonthOf(from) === yearMonthOf(to);
  return sameMonth ? `${written(from, "d")}–${end}` : `${written(from, "d MMM")} – ${end}`;
}

export function periodText(period: ReportPeriod): string {
  const { from, to } = period;
  if (unitOf(period) === "month") return monthText(yearMonthOf(from));
  return written(from, "yyyy") === written(to, "yyyy")
    ? `${daysText(period)} ${written(to, "yyyy")}`
    : `${written(from, "d MMM yyyy")} – ${written(to, "d MMM yyyy")}`;
}

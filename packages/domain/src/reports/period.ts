import * as z from "zod";

import { daysBetween, monthOf, plusMonths } from "../values/days";
import { day, problem } from "../values/schemas";

const MAX_PERIOD_DAYS = 366;

/** Calendar days at the hotel, with both ends included. */
export const reportPeriod = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => to >= from, { ...problem("before_start"), path: ["to"] })
  .refine(({ from, to }) => daysBetween(from, to) < MAX_PERIOD_DAYS, {
    ...problem("out_of_range"),
    path: ["to"],
  });

export type ReportPeriod = z.infer<typeof reportPeriod>;

/** `YYYY-MM`. */
export const yearMonth = z.string().regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/);

export function yearMonthOf(date: string): string {
  return date.slice(0, 7);
}

export function monthAfter(month: string, count: number): string {
  return yearMonthOf(plusMonths(`${month}-01`, count));
}

export function periodOfMonths(first: string, last = first): ReportPeriod {
  return { from: `${first}-01`, to: monthOf(`${last}-01`).last };
}

/** Every month that a period touches. */
export function monthsIn({ from, to }: ReportPeriod): string[] {
  const months = [];
  for (let month = yearMonthOf(from); month <= yearMonthOf(to); month = monthAfter(month, 1))
    months.push(month);
  return months;
}

export function wholeMonthsOf({ from, to }: ReportPeriod): ReportPeriod {
  return periodOfMonths(yearMonthOf(from), yearMonthOf(to));
}

const CHART_MONTHS = 6;

/** A period's months, with as many before them as it takes to show a trend. */
export function lookingBack({ from, to }: ReportPeriod): ReportPeriod {
  const start = `${monthAfter(yearMonthOf(to), 1 - CHART_MONTHS)}-01`;
  return wholeMonthsOf({ from: start < from ? start : from, to });
}

export function lookingAhead({ from, to }: ReportPeriod): ReportPeriod {
  const end = `${monthAfter(yearMonthOf(from), CHART_MONTHS - 1)}-01`;
  return wholeMonthsOf({ from, to: end > to ? end : to });
}

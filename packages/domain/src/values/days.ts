import { TZDateMini } from "@date-fns/tz/date/mini";
import { tzOffset } from "@date-fns/tz/tzOffset";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { formatISO } from "date-fns/formatISO";

import { DAY_MS, MINUTE_MS } from "./durations";

// A day is a calendar date, `YYYY-MM-DD`, the same in every zone.

/** The day that a Date's own clock shows. */
export function dayOf(date: Date): string {
  return formatISO(date, { representation: "date" });
}

/** An instant as a Date whose clock is the zone's. */
export function inZone(instant: string | Date, timeZone: string): Date {
  return new TZDateMini(new Date(instant).getTime(), timeZone);
}

export function dayIn(timeZone: string, instant: string | Date): string {
  return dayOf(inZone(instant, timeZone));
}

/** When a day begins on this device. */
export function startOfDayIn(day: string): Date {
  const [year = 0, month = 1, date = 1] = day.split("-").map(Number);
  return new Date(year, month - 1, date);
}

/**
 * When a zone's clock shows an hour of a day, in milliseconds since 1970. 1.5 is 01:30. A time that
 * a clock change repeats is its first showing, and one that it skips moves on with the clock.
 */
export function atHourIn(day: string, hour: number, timeZone: string): number {
  // Not by TZDate's setters, which pick between two showings by the device's own zone.
  const shown = Date.parse(day) + Math.round(hour * 60) * MINUTE_MS;
  const offsetAt = (at: number): number => Math.round(tzOffset(timeZone, new Date(at)) * MINUTE_MS);
  const isShown = (at: number): boolean => at + offsetAt(at) === shown;
  const byOldClock = shown - offsetAt(shown - DAY_MS);
  if (isShown(byOldClock)) return byOldClock;
  const byNewClock = shown - offsetAt(byOldClock);
  return isShown(byNewClock) ? byNewClock : byOldClock;
}

export function instantAtStartOf(day: string, timeZone: string): string {
  return new Date(atHourIn(day, 0, timeZone)).toISOString();
}

export function plusMonths(day: string, months: number): string {
  return dayOf(addMonths(startOfDayIn(day), months));
}

export function plusDays(day: string, days: number): string {
  return dayOf(addDays(startOfDayIn(day), days));
}

export function daysBetween(earlier: string, later: string): number {
  return differenceInCalendarDays(startOfDayIn(later), startOfDayIn(earlier));
}

export function monthOf(day: string): { first: string; last: string } {
  return { first: `${day.slice(0, 8)}01`, last: dayOf(endOfMonth(startOfDayIn(day))) };
}

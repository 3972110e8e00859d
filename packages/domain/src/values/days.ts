import { TZDateMini } from "@date-fns/tz/date/mini";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { formatISO } from "date-fns/formatISO";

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

/** When a day begins in a zone, or without one on this device. */
export function startOfDayIn(day: string, timeZone?: string): Date {
  const [year = 0, month = 1, date = 1] = day.split("-").map(Number);
  return timeZone
    ? new TZDateMini(year, month - 1, date, timeZone)
    : new Date(year, month - 1, date);
}

export function instantAtStartOf(day: string, timeZone: string): string {
  return new Date(startOfDayIn(day, timeZone).getTime()).toISOString();
}

/** When a zone's clock shows an hour of a day, in milliseconds since 1970. */
export function atHourIn(day: string, hour: number, timeZone: string): number {
  return startOfDayIn(day, timeZone).setHours(hour);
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

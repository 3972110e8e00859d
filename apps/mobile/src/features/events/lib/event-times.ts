import { dayIn, inZone, startOfDayIn } from "@placecard/domain";

import { dateText, timeText } from "@/shared/lib/format/dates";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { useIdentity } from "@/shared/lib/session/use-session";

/** The hotel's zone and its date, by which an event's times are worded wherever the phone is. Without a `today`, dates have their year. */
export type HotelClock = { timeZone: string; today: string | null };

const DAY_MS = 24 * 60 * 60_000;

export function useHotelClock(): HotelClock {
  return { timeZone: useIdentity().organization.time_zone, today: useHotelToday() };
}

/** Never "Tomorrow", which would be wrong on paper a day later. */
export function eventDayText(day: string, { today }: HotelClock): string {
  return dateText(startOfDayIn(day), today ? startOfDayIn(today) : new Date(0));
}

export function hourText(instant: string, { timeZone }: HotelClock): string {
  return timeText(inZone(instant, timeZone));
}

export function dayAndHourText(instant: string, clock: HotelClock): string {
  return `${eventDayText(dayIn(clock.timeZone, instant), clock)} ${hourText(instant, clock)}`;
}

/** An end has its day only when it is a day or more after the start. */
export function endText(start: string, end: string, clock: HotelClock): string {
  const long = Date.parse(end) - Date.parse(start) >= DAY_MS;
  return (long ? dayAndHourText : hourText)(end, clock);
}

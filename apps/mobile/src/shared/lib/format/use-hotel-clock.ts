import { DAY_MS, dayIn, inZone, type Span } from "@placecard/domain";

import { useIdentity } from "../session/use-session";
import { calendarDayText, timeText } from "./dates";
import { useHotelToday } from "./use-today";

export type HotelClock = {
  zone: string;
  today: string;
  dateText(date: string): string;
  dayText(at: number | string): string;
  timeText(at: number | string): string;
  /** A full hour, short enough for a scale. `ending` makes midnight 24:00. */
  hourText(at: number, ending: boolean): string;
  /** "18:00–01:00" */
  timesText(span: Span): string;
  /** "Sat 16 Jan 18:00–01:00", with the last day too when it lasts a day or more. */
  spanText(span: Span): string;
};

/** Words instants as the hotel's clock shows them, wherever the device is. */
export function hotelClock(
  zone: string,
  today: string,
  dateText = (date: string): string => calendarDayText(date, today),
): HotelClock {
  const day: HotelClock["dayText"] = (at) => dateText(dayIn(zone, new Date(at)));
  const time: HotelClock["timeText"] = (at) => timeText(inZone(new Date(at), zone));
  const endTime = (at: number): string => time(at).replace(/^00:00$/, "24:00");
  const timesText = ({ from, to }: Span): string => `${time(from)}–${endTime(to)}`;
  return {
    zone,
    today,
    dateText,
    dayText: day,
    timeText: time,
    hourText: (at, ending) => (ending ? endTime(at) : time(at)).replace(":00 ", " "),
    timesText,
    spanText: ({ from, to }) =>
      to - from < DAY_MS
        ? `${day(from)} ${timesText({ from, to })}`
        : `${day(from)} ${time(from)} – ${day(to)} ${time(to)}`,
  };
}

export function useHotelClock(): HotelClock {
  return hotelClock(useIdentity().organization.time_zone, useHotelToday());
}

import { type DayBounds, startOfDayIn } from "@placecard/domain";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { startOfDay } from "date-fns/startOfDay";

import { usesTwelveHours } from "../device/date-habits";
import { t } from "../i18n/i18n";

export function timeText(moment: Date): string {
  return format(moment, usesTwelveHours ? "h:mm a" : "HH:mm");
}

/** "Tue 12 Jan", with the year when it is not this one. */
export function dateText(day: Date, today: Date): string {
  return format(day, isSameYear(day, today) ? "EEE d MMM" : "EEE d MMM yyyy");
}

/** A day as people say it: "Today", "Tomorrow", "Tue 12 Jan". */
export function dayText(day: Date, today: Date): string {
  const near = (["dates.yesterday", "dates.today", "dates.tomorrow"] as const)[
    differenceInCalendarDays(day, today) + 1
  ];
  return near ? t(near) : dateText(day, today);
}

export function momentText(moment: Date, today: Date): string {
  return `${dayText(moment, today)} ${timeText(moment)}`;
}

/** The device's day as two instants. On the day of a clock change it is not 24 hours long. */
export function dayBounds(day: Date): DayBounds {
  return { from: startOfDay(day).toISOString(), before: startOfDay(addDays(day, 1)).toISOString() };
}

/** A calendar date as people say it. Both dates are `YYYY-MM-DD`, so no zone can shift them. */
export function calendarDayText(day: string, today: string): string {
  return dayText(startOfDayIn(day), startOfDayIn(today));
}

import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { set } from "date-fns/set";

/** A day at the wall-clock time of `time`, or mid-morning. Days are not added as 24 hours, which a clock change would shift. */
export function onDay(day: Date, time: Date | null = null): Date {
  return set(day, {
    hours: time?.getHours() ?? 10,
    minutes: time?.getMinutes() ?? 0,
    seconds: 0,
    milliseconds: 0,
  });
}

export const quickTimeNames = ["inAnHour", "tomorrow", "inThreeDays", "nextWeek"] as const;
export type QuickTime = (typeof quickTimeNames)[number];

export function quickTimes(now: Date): Record<QuickTime, Date> {
  return {
    inAnHour: roundToNearestMinutes(addHours(now, 1), { nearestTo: 5 }),
    tomorrow: onDay(addDays(now, 1)),
    inThreeDays: onDay(addDays(now, 3)),
    nextWeek: onDay(addDays(now, 7)),
  };
}

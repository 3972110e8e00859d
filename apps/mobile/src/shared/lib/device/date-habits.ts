import { getCalendars } from "expo-localization";

const [calendar] = getCalendars();

export const usesTwelveHours = calendar.uses24hourClock === false;

/** 0 is Sunday. */
export const firstWeekday = (calendar.firstWeekday ?? 2) - 1;

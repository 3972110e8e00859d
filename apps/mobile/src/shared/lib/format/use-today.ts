import { dayIn, MINUTE_MS } from "@placecard/domain";
import { startOfToday } from "date-fns/startOfToday";
import { useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useIdentity } from "../session/use-session";

function onEachMinute(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS);
  // Timers stand still while the app is in the background.
  const foreground = AppState.addEventListener("change", listener);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The start of the device's day, for a screen that may stay open past midnight. */
export function useToday(): Date {
  const start = useSyncExternalStore(onEachMinute, () => startOfToday().getTime());
  return useMemo(() => new Date(start), [start]);
}

// Every row of a list asks, and working out another zone's date is slow on a phone.
let lastAsked = { question: "", day: "" };

function todayIn(timeZone: string): string {
  const question = `${timeZone} ${Math.floor(Date.now() / MINUTE_MS)}`;
  if (lastAsked.question !== question) lastAsked = { question, day: dayIn(timeZone, new Date()) };
  return lastAsked.day;
}

/** Today's date at the hotel, which is what tasks are due by. */
export function useHotelToday(): string {
  const { time_zone } = useIdentity().organization;
  return useSyncExternalStore(onEachMinute, () => todayIn(time_zone));
}

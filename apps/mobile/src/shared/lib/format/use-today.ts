import { startOfToday } from "date-fns/startOfToday";
import { useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";

function onEachMinute(listener: () => void): () => void {
  const timer = setInterval(listener, 60_000);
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

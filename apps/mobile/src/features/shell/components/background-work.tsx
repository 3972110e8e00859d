import { formatPhone } from "@placecard/domain";
import { focusManager } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";

import { useInterruptedPhoto } from "@/features/attachments/lib/use-attaching";
import { useAlerts } from "@/features/notifications/lib/use-alerts";
import { useReminders } from "@/features/notifications/lib/use-reminders";
import { useMirroredPreferences } from "@/features/settings/lib/use-mirrored-preferences";
import { fetchTheDay } from "@/shared/lib/data/fetch-the-day";
import { useTeam } from "@/shared/lib/data/use-team";
import { useSessionControl, useWorkspace } from "@/shared/lib/session/use-session";

/** Lets the screen that the user is looking at draw and fetch first. */
const HEAD_START_MS = 500;

/** After sign-in, on each return to the app, and when the signal comes back. */
function useTheDayFetched(): void {
  const workspace = useWorkspace();
  const { connection } = useSessionControl();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function fetchSoon(): void {
      clearTimeout(timer);
      timer = setTimeout(() => void fetchTheDay(workspace).catch(() => undefined), HEAD_START_MS);
    }
    fetchSoon();
    const stops = [
      () => clearTimeout(timer),
      focusManager.subscribe((focused) => focused && fetchSoon()),
      connection.onReconnect(fetchSoon),
    ];
    return () => stops.forEach((stop) => stop());
  }, [workspace, connection]);
}

/** The first number to be formatted loads every country's rules, which a tap on a row would wait for. */
function usePhoneRulesLoaded(): void {
  useEffect(() => {
    const timer = setTimeout(() => formatPhone("+12015550123"), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** What goes on while someone is signed in, whichever screen is open. */
export function BackgroundWork(): ReactNode {
  // Names and photos everywhere come from the team.
  useTeam();
  useTheDayFetched();
  usePhoneRulesLoaded();
  useAlerts();
  useReminders();
  useMirroredPreferences();
  useInterruptedPhoto();
  return null;
}

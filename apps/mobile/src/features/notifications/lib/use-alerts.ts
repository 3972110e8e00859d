import type { Entity, Notification } from "@placecard/domain";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { reading } from "@/shared/lib/data/landing";
import { usePreferences } from "@/shared/lib/data/use-preferences";
import { useServices } from "@/shared/lib/session/services";
import { useWorkspace } from "@/shared/lib/session/use-session";

import { alerts } from "./alerts";
import { announce, newlyHeard } from "./announce";
import { followFeed } from "./follow-feed";
import { openEntry } from "./reading";

/** A change to an event's bookings is announced as one to its deal. */
const dealAndBookings: Entity[] = ["deal", "booking"];

/** Keeps the feed up to date, and alerts the user to each new entry once, whichever way it arrives. */
export function useAlerts(): void {
  const workspace = useWorkspace();
  const { push } = useServices();
  const preferences = usePreferences();

  const alertTo = useEffectEvent((entries: Notification[]) =>
    announce(workspace, preferences, entries),
  );

  useEffect(() => {
    const following = new AbortController();
    async function hear(entries: Notification[], first = false): Promise<void> {
      // What waits when the user opens the app needs no alert. iOS also mounts it for a background run.
      const silently = first && AppState.currentState !== "background";
      const fresh = await newlyHeard(workspace, entries);
      if (following.signal.aborted) return;
      const about = fresh.flatMap(({ entity }) => (entity === "deal" ? dealAndBookings : entity));
      const stale = reading(
        silently ? ["notification"] : ["notification", "event_change", ...about],
      );
      void workspace.queryClient.invalidateQueries(stale, { cancelRefetch: !silently });
      if (!silently) await alertTo(fresh);
    }

    void followFeed(
      workspace.client,
      following.signal,
      (unread, first) => void hear(unread, first),
    );
    alerts.ask(false).catch(() => undefined);
    const stops = [
      () => following.abort(),
      push?.onMessage((message) => void hear([message])),
      alerts.onOpen((target) => openEntry(workspace, target)),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [workspace, push]);
}

import { dayIn, type Entity, type Notification, wantsAlert } from "@placecard/domain";
import { useEffect, useEffectEvent } from "react";

import { showToast } from "@/shared/components/ui/toasts";
import { reading } from "@/shared/lib/data/landing";
import { usePreferences } from "@/shared/lib/data/use-preferences";
import { t } from "@/shared/lib/i18n/i18n";
import { useServices } from "@/shared/lib/session/services";
import { useIdentity, useWorkspace } from "@/shared/lib/session/use-session";

import { alerts } from "./alerts";
import type { Alert } from "./alerts-type";
import { followFeed } from "./follow-feed";
import { wordsOf } from "./notification-words";
import { openEntry } from "./reading";

/** A change to an event's bookings is announced as one to its deal. */
const dealAndBookings: Entity[] = ["deal", "booking"];

/** Keeps the feed up to date, and alerts the user to each new entry once, whichever way it arrives. */
export function useAlerts(): void {
  const workspace = useWorkspace();
  const { push } = useServices();
  const { organization } = useIdentity();
  const preferences = usePreferences();

  const announce = useEffectEvent(async (entries: Notification[]) => {
    const wanted = entries.filter(({ kind }) => wantsAlert(preferences, kind));
    const words = wanted.map((entry) =>
      wordsOf(entry, new Date(), dayIn(organization.time_zone, new Date())),
    );
    if (!wanted[0] || !words[0]) return;
    const { id, user_id, entity, entity_id } = wanted[0];
    const alert: Alert =
      wanted.length === 1
        ? { ...words[0], target: { id, user_id, entity, entity_id } }
        : {
            title: t("notification.several", { count: wanted.length }),
            body: words
              .slice(0, 3)
              .map(({ title }) => title)
              .join(", "),
            target: { user_id },
          };

    if (await alerts.show(alert).catch(() => false)) return;
    showToast(`${alert.title}\n${alert.body}`, {
      label: t("common.open"),
      onPress: () => openEntry(workspace, alert.target),
    });
  });

  useEffect(() => {
    const heard = new Set<string>();
    function hear(entries: Notification[], silently = false): void {
      const fresh = entries.filter(
        ({ id, user_id }) => !heard.has(id) && user_id === workspace.identity.getState().profile.id,
      );
      fresh.forEach(({ id }) => heard.add(id));
      const about = fresh.flatMap(({ entity }) => (entity === "deal" ? dealAndBookings : entity));
      const stale = reading(
        silently ? ["notification"] : ["notification", "event_change", ...about],
      );
      void workspace.queryClient.invalidateQueries(stale, { cancelRefetch: !silently });
      if (!silently) void announce(fresh);
    }

    const following = new AbortController();
    void followFeed(workspace.client, following.signal, hear);
    alerts.ask(false).catch(() => undefined);
    const stops = [
      () => following.abort(),
      push?.onMessage((message) => hear([message])),
      alerts.onOpen((target) => openEntry(workspace, target)),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [workspace, push]);
}

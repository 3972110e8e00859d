import { followUps } from "@placecard/domain";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useList } from "@/shared/lib/data/use-list";
import { usePreferences } from "@/shared/lib/data/use-preferences";
import { useToday } from "@/shared/lib/format/use-today";
import { useIdentity, useWorkspace } from "@/shared/lib/session/use-session";

import { alerts } from "./alerts";
import { tell } from "./announce";
import { fillsReminders, remindedOf, remindersFor } from "./reminders";

/** Keeps the device's reminders in step with the user's follow-ups, unsent changes included. */
export function useReminders(): void {
  const workspace = useWorkspace();
  const { items, fetched, loadMore } = useList(followUps, remindedOf(useIdentity().profile.id));
  const { notify_due } = usePreferences();
  const today = useToday();

  const schedule = useEffectEvent(() => {
    // Without the list, what was scheduled before is the better guess.
    if (!fetched && notify_due && items.length === 0) return;
    if (!fillsReminders(items)) loadMore();
    alerts
      .schedule(remindersFor(items, { notify_due }), (due) => void tell(workspace, due))
      .catch(() => undefined);
  });

  useEffect(() => schedule(), [items, fetched, notify_due, today]);
  // Those that rang meanwhile have made room, and the user may have allowed alerts.
  useEffect(() => focusManager.subscribe(() => schedule()), []);
}

import { type ReactNode, useEffect, useState } from "react";
import { createStore } from "zustand/vanilla";

import { escortReaches } from "@/shared/lib/device/reaching";
import { openShelf } from "@/shared/lib/device/shelf";
import { useIdentity, useWorkspace } from "@/shared/lib/session/use-session";

import { type Debrief, startDebrief } from "../lib/debrief";
import { DebriefSheet, type KeptDebrief } from "./debrief-sheet";

/**
 * Asks how a call, a message or a visit went. The sheet opens as soon as the other app has the link,
 * so it is waiting on return, and a browser that never leaves the page has it too.
 */
export function DebriefPrompt(): ReactNode {
  const { device } = useWorkspace();
  const userId = useIdentity().profile.id;
  const [asked, setAsked] = useState<KeptDebrief | null>(null);

  useEffect(() => {
    const shelf = openShelf<Debrief>(device.storage, "debrief");
    // Full storage must not stop a call. Save says so in words.
    const keep = (debrief: Debrief): Promise<unknown> =>
      shelf.put(userId, debrief).catch(() => undefined);
    const drop = (): Promise<void> => shelf.remove([userId]);

    function ask(debrief: Debrief, restored: boolean): void {
      const store = createStore(() => debrief);
      const stopKeeping = store.subscribe((changed) => void keep(changed));
      setAsked({
        store,
        restored,
        drop() {
          stopKeeping();
          void drop();
        },
      });
    }

    void shelf.get(userId).then((kept) => kept && ask(kept, true));
    return escortReaches(async (reach, leave) => {
      const debrief = startDebrief(reach, device.newId);
      // Stored first, since the system may kill the app during the call.
      await keep(debrief);
      try {
        await leave();
      } catch (error) {
        await drop();
        throw error;
      }
      ask(debrief, false);
    });
  }, [device, userId]);

  return (
    asked && (
      <DebriefSheet
        key={asked.store.getState().ids.done}
        {...asked}
        onGone={() => setAsked((latest) => (latest === asked ? null : latest))}
      />
    )
  );
}

import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { RefusalSheet } from "@/shared/components/records/refusal-sheet";
import { useWorkspace } from "@/shared/lib/session/use-session";

/** Brings each refused write to the user once, wherever they are. Its record stays marked until it is settled. */
export function RefusalPrompt(): ReactNode {
  const [asked, setAsked] = useState<string[]>([]);
  const entry = useStore(useWorkspace().outbox.store, ({ entries }) =>
    entries.find(({ key, refusal }) => refusal && !asked.includes(key)),
  );
  return (
    entry && (
      <RefusalSheet
        key={entry.key}
        open
        entry={entry}
        onClose={() => setAsked([...asked, entry.key])}
      />
    )
  );
}

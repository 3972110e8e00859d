import { useStore } from "zustand";

import { useWorkspace } from "../session/use-session";
import type { OutboxEntry } from "./entry";

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useWorkspace().outbox.store, ({ entries }) => entries);
}

/** The first unsent write about a record. If any was refused, it is this one. */
export function useUnsentWrite(id: string): OutboxEntry | undefined {
  return useStore(useWorkspace().outbox.store, ({ entries }) =>
    entries.find(({ subject }) => subject.id === id),
  );
}

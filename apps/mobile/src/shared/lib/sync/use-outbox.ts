import { onceEach } from "@placecard/domain";
import { useStore } from "zustand";

import { useScreenStore } from "../navigation/use-screen-store";
import { useWorkspace } from "../session/use-session";
import type { Draft } from "./drafts";
import type { OutboxEntry } from "./entry";

export function useOutboxEntries(): OutboxEntry[] {
  return useScreenStore(useWorkspace().outbox.store, ({ entries }) => entries);
}

// Every row asks, at each change to the outbox.
const firstByRecord = onceEach(
  (entries: OutboxEntry[]) =>
    new Map(entries.map((entry) => [entry.subject.id, entry] as const).reverse()),
);

/** The first unsent write about a record. If any was refused, it is this one. */
export function useUnsentWrite(id: string): OutboxEntry | undefined {
  return useStore(useWorkspace().outbox.store, ({ entries }) => firstByRecord(entries).get(id));
}

/** How much of an entry's file has gone, from 0 to 1, or null when it is not on its way. */
export function useUploadShare(entry: OutboxEntry | undefined): number | null {
  return useStore(useWorkspace().uploading, ({ key, share }) =>
    key === entry?.key ? share : null,
  );
}

export function useDrafts(): Draft[] {
  return useStore(useWorkspace().drafts.store, ({ drafts }) => drafts);
}

import { createStore, type StoreApi } from "zustand/vanilla";

import type { Shelf, Stored } from "../device/shelf";
import { inSendingOrder, type NewEntry, type OutboxEntry } from "./entry";

/** One user's unsent writes. Storage is the truth: `store` shows an entry only once it is there. */
export type Outbox = {
  store: StoreApi<{ entries: OutboxEntry[] }>;
  entries(): OutboxEntry[];
  /** Resolves once the entry would survive a kill of the app. */
  add(entry: NewEntry): Promise<void>;
  /** Parks an entry with the server's reason, or without one lets it go again. */
  setRefusal(key: string, refusal: OutboxEntry["refusal"]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Puts one record's id in the place of another's, in every entry but the one named. */
  repoint(from: string, to: string, exceptKey: string): Promise<void>;
  /** Reads storage again, for what another tab did. */
  reload(): Promise<void>;
};

type Options = {
  shelf: Shelf<OutboxEntry>;
  newId(): string;
  dropFile(id: string): Promise<void>;
};

export async function openOutbox({ shelf, newId, dropFile }: Options): Promise<Outbox> {
  const store = createStore(() => ({ entries: [] as OutboxEntry[] }));
  const entries = (): OutboxEntry[] => store.getState().entries;
  const without = (keys: string[]): OutboxEntry[] =>
    entries().filter(({ key }) => !keys.includes(key));

  // One step at a time, or a reload could drop an entry that was added while it read.
  let lastStep: Promise<unknown> = Promise.resolve();
  function inTurn(step: () => Promise<void>): Promise<void> {
    const result = lastStep.then(step);
    lastStep = result.catch(() => undefined);
    return result;
  }

  async function put(entry: OutboxEntry): Promise<void> {
    await shelf.put(entry.key, entry).catch(async (error: unknown) => {
      // iOS keeps in memory what it failed to write, and a write called "not saved" would be sent.
      if (!entries().some(({ key }) => key === entry.key)) await shelf.remove([entry.key]);
      throw error;
    });
    const replaced = entry.replaces ?? [];
    await shelf.remove(replaced);
    store.setState({ entries: inSendingOrder([...without([entry.key, ...replaced]), entry]) });
  }

  let lastRead: Stored<OutboxEntry>[] = [];
  const outbox: Outbox = {
    store,
    entries,
    add: (entry) =>
      inTurn(() => {
        const replaced = entries().find(({ key }) => entry.replaces?.includes(key));
        // The clock orders two tabs' entries; the count keeps order when the clock is set back.
        const order = replaced?.order ?? Math.max(Date.now(), (entries().at(-1)?.order ?? 0) + 1);
        return put({ ...entry, version: 1, key: newId(), order });
      }),
    setRefusal: (key, refusal) =>
      inTurn(async () => {
        const entry = await shelf.get(key);
        if (entry) await put({ ...entry, refusal });
        else store.setState({ entries: without([key]) });
      }),
    remove: (keys) =>
      inTurn(async () => {
        const uploads = entries().filter(({ key, fileType }) => fileType && keys.includes(key));
        await shelf.remove(keys);
        store.setState({ entries: without(keys) });
        await Promise.allSettled(uploads.map(({ subject }) => dropFile(subject.id)));
      }),
    repoint: (from, to, exceptKey) =>
      inTurn(async () => {
        for (const text of without([exceptKey]).map((entry) => JSON.stringify(entry))) {
          if (text.includes(from)) await put(JSON.parse(text.replaceAll(from, to)) as OutboxEntry);
        }
      }),
    reload: () =>
      inTurn(async () => {
        lastRead = await shelf.read(lastRead);
        const stored = lastRead.map(({ value }) => value);
        // A kill can fall between storing an entry and removing those that it replaces.
        const replaced = stored.flatMap(({ replaces = [] }) => replaces);
        await shelf.remove(replaced);
        store.setState({
          entries: inSendingOrder(stored.filter(({ key }) => !replaced.includes(key))),
        });
      }),
  };
  await outbox.reload();
  return outbox;
}

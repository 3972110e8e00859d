import type { BaseRecord, Entity, Method, RefusalBody, Values } from "@placecard/domain";

/** What a write does to one record, for showing it before the server has it. */
export type Effect = {
  entity: Entity;
  id: string;
  /** The record as it was seen, so that the entry can be shown when no saved page has it. Null for a new one. */
  before: BaseRecord | null;
  patch: Values;
};

/** One write that the server does not have yet. Its stored form must open in every later release. */
export type OutboxEntry = {
  version: 1;
  /** Its name in storage, and its idempotency key. */
  key: string;
  order: number;
  savedAt: string;
  action: "create" | "edit" | "convert" | "attach" | "read" | "see" | "preferences" | "targets";
  /** The record that the write is about. Writes about one record go in order. */
  subject: { entity: Entity; id: string; title: string };
  request: { method: Method; path: string; body?: Values };
  /** For an upload. The file is in the device's cabinet under the subject's id. */
  fileType?: string;
  /** The subject's `updated_at` as the user saw it. */
  base?: string;
  /** Other records that must exist first. */
  needs: string[];
  /** Other records whose earlier writes must have arrived, since this one builds on them. */
  after?: string[];
  effects: Effect[];
  /** Entries that this one took the place of. */
  replaces?: string[];
  /** Why the server refused it. It then waits for the user. */
  refusal?: RefusalBody;
};

export type NewEntry = Omit<OutboxEntry, "version" | "key" | "order" | "refusal">;

export function inSendingOrder(entries: OutboxEntry[]): OutboxEntry[] {
  return [...entries].sort((a, b) => a.order - b.order || (a.key < b.key ? -1 : 1));
}

const madeBy = (entry: OutboxEntry): string[] =>
  entry.effects.filter(({ before }) => !before).map(({ id }) => id);

/** The entries that wait for no other: none is before them on their record, and what they need exists. */
export function sendable(entries: OutboxEntry[]): OutboxEntry[] {
  const makers = new Map(
    entries.flatMap((entry) => madeBy(entry).map((id) => [id, entry] as const)),
  );
  const busy = new Set<string>();
  return entries.filter((entry) => {
    const { id } = entry.subject;
    const waits =
      [id, ...(entry.after ?? [])].some((each) => busy.has(each)) ||
      [id, ...entry.needs].some((need) => (makers.get(need) ?? entry) !== entry);
    busy.add(id);
    return !waits && !entry.refusal;
  });
}

/** A record's refused write and the edits behind it. The server has none of them, so they may be merged. */
export function redoable(entries: OutboxEntry[], id: string): OutboxEntry[] {
  const own = entries.filter(({ subject }) => subject.id === id);
  return own[0]?.refusal ? own : [];
}

/** An entry with all those that could never be sent without it. */
export function withDependents(entries: OutboxEntry[], first: OutboxEntry): OutboxEntry[] {
  const found = new Set(
    entries.filter(({ subject, order }) => subject.id === first.subject.id && order >= first.order),
  );
  for (const entry of found) {
    const made = madeBy(entry);
    for (const other of entries) {
      if ([other.subject.id, ...other.needs].some((id) => made.includes(id))) found.add(other);
    }
  }
  return [...found];
}

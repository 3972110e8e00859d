import {
  createRecord,
  differences,
  editRecord,
  type Identity,
  type Lookup,
  type RecordKind,
  recordKinds,
  type TrackedRecord,
  type Values,
  withLabels,
  type WriteContext,
} from "@placecard/domain";

import type { Records } from "../data/records";
import type { Effect, NewEntry, OutboxEntry } from "./entry";
import type { Outbox } from "./outbox";

/** The one way to change a record. Each call resolves once the write is stored, never waiting for the network. */
export type Writes = {
  /** What the rules would be judged by if the user saved now. */
  context(): WriteContext;
  /** `expected` is what the server will likely decide for the columns that are its own. */
  create<R extends TrackedRecord>(
    kind: RecordKind<R>,
    values: Values,
    expected?: Partial<R>,
  ): Promise<R>;
  /** `seen` is the record as the user saw it when they began. */
  edit<R extends TrackedRecord>(kind: RecordKind<R>, seen: R, values: Values): Promise<R>;
  /** Puts one write in the place of a refused one and of the edits behind it, with `values` on top. */
  redo<R extends TrackedRecord>(kind: RecordKind<R>, seen: R, values: Values): Promise<R>;
};

type Options = { outbox: Outbox; records: Records; identity(): Identity; newId(): string };

function effectOf<R extends TrackedRecord>(
  kind: RecordKind<R>,
  before: R | null,
  after: R,
): Effect {
  return {
    entity: kind.entity,
    id: after.id,
    before,
    patch: before ? differences(before, after) : after,
  };
}

function fieldsOf(kind: RecordKind, values: Values): Values {
  return Object.fromEntries(Object.entries(values).filter(([name]) => name in kind.fields));
}

export function createWrites({ outbox, records, identity, newId }: Options): Writes {
  const context = (): WriteContext => ({ ...identity(), savedAt: new Date().toISOString() });

  /** Other records show this one's name, and follow it into the archive. */
  function effectsOnLinked(kind: RecordKind, record: TrackedRecord): Effect[] {
    const lookup = ((wanted, id) =>
      id === record.id ? record : records.lookup(wanted, id)) as Lookup;
    return recordKinds.flatMap((other) => {
      const fields = Object.keys(other.links ?? {}).filter(
        (field) => other.links?.[field] === kind.entity,
      );
      return (fields.length > 0 ? records.all(other) : [])
        .filter((each) => fields.some((field) => (each as Values)[field] === record.id))
        .map((each) => effectOf(other, each, withLabels(other, each, lookup)))
        .filter(({ patch }) => Object.keys(patch).length > 0);
    });
  }

  function entryFor(
    kind: RecordKind,
    before: TrackedRecord | null,
    after: TrackedRecord,
    savedAt: string,
  ): NewEntry {
    const { id } = after;
    const effect = effectOf(kind, before, after);
    const body = fieldsOf(kind, effect.patch);
    return {
      savedAt,
      action: before ? "edit" : "create",
      subject: { entity: kind.entity, id, title: kind.title(after) },
      request: before
        ? { method: "PATCH", path: `${kind.path}/${id}`, body }
        : { method: "POST", path: kind.path, body: { ...body, id } },
      base: before?.updated_at,
      needs: Object.keys(kind.links ?? {}).flatMap((field) => (body[field] as string | null) ?? []),
      effects: [effect, ...(before ? effectsOnLinked(kind, after) : [])],
    };
  }

  async function queue<R extends TrackedRecord>(
    kind: RecordKind<R>,
    before: R | null,
    record: R,
    savedAt: string,
    replaced: OutboxEntry[] = [],
  ): Promise<R> {
    const after = withLabels(kind, record, records.lookup);
    const entry = entryFor(kind, before, after, savedAt);
    const replaces = replaced.map(({ key }) => key);
    const changesNothing = Object.keys(entry.request.body ?? {}).length === 0;
    await (changesNothing ? outbox.remove(replaces) : outbox.add({ ...entry, replaces }));
    return after;
  }

  const writes: Writes = {
    context,
    async create(kind, values, expected) {
      const now = context();
      const record = createRecord(kind, { id: newId(), created_at: now.savedAt }, values, now);
      return queue(kind, null, { ...record, ...expected }, now.savedAt);
    },
    async edit(kind, seen, values) {
      const now = context();
      return queue(kind, seen, editRecord(kind, seen, values, now), now.savedAt);
    },
    async redo<R extends TrackedRecord>(kind: RecordKind<R>, seen: R, values: Values) {
      const replaced = redoable(outbox.entries(), seen.id);
      const [refused] = replaced;
      if (!refused) return writes.edit(kind, seen, values);
      const now = context();
      const record = editRecord(kind, seen, values, now);
      if (refused.action === "create")
        return queue(kind, null, { ...record, updated_at: now.savedAt }, now.savedAt, replaced);

      // The user saw their own changes laid over the server's row, so those fields count as changed.
      const named = replaced.flatMap(({ effects }) => Object.keys(effects[0]?.patch ?? {}));
      const server = (records.saved(kind).get(seen.id) ?? refused.effects[0]?.before) as Values;
      const before = { ...seen, ...Object.fromEntries(named.map((name) => [name, server[name]])) };
      return queue(kind, before, record, now.savedAt, replaced);
    },
  };
  return writes;
}

/** A record's refused write and the edits behind it. The server has none of them, so they may be merged. */
export function redoable(entries: OutboxEntry[], id: string): OutboxEntry[] {
  const own = entries.filter(({ subject }) => subject.id === id);
  return own[0]?.refusal ? own : [];
}

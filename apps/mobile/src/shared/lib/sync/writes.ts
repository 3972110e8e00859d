import {
  checkWrite,
  createRecord,
  differences,
  editRecord,
  type Identity,
  type RecordKind,
  type TrackedRecord,
  type Values,
  withLabels,
  type WriteContext,
} from "@placecard/domain";

import type { Records } from "../data/records";
import { type NewEntry, type OutboxEntry, redoable } from "./entry";
import type { Outbox } from "./outbox";
import { entryFor, type RecordChange } from "./record-entries";

/** The one way to change a record. Each call resolves once the write is stored, never waiting for the network. */
export type Writes = {
  /** What the rules would be judged by if the user saved now. */
  context(): WriteContext;
  /** The record that these values would make, for a write that is more than a plain create. */
  compose<R extends TrackedRecord>(kind: RecordKind<R>, values: Values, context: WriteContext): R;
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

const pick = (values: object, names: string[]): Values =>
  Object.fromEntries(names.map((name) => [name, (values as Values)[name]]));

/** A new record's entry, sent the way that the refused one was: a conversion stays a conversion. */
function inPlaceOf(refused: OutboxEntry, entry: NewEntry): NewEntry {
  if (refused.refusal?.error.code === "already_converted") return entry;
  return {
    ...entry,
    action: refused.action,
    request: {
      ...refused.request,
      body: {
        ...refused.request.body,
        ...differences(refused.effects[0]?.patch ?? {}, entry.request.body ?? {}),
      },
    },
    effects: [...entry.effects, ...refused.effects.slice(1)],
  };
}

export function createWrites({ outbox, records, identity, newId }: Options): Writes {
  const context = (): WriteContext => ({ ...identity(), savedAt: new Date().toISOString() });

  async function queue<R extends TrackedRecord>(
    change: RecordChange<R>,
    replaced: OutboxEntry[] = [],
  ): Promise<R> {
    const { kind, before, after } = change;
    const replaces = replaced.map(({ key }) => key);
    const entry = entryFor(records, change);
    if (before && !Object.keys(differences(before, after)).some((name) => name in kind.fields))
      await outbox.remove(replaces);
    else
      await outbox.add({
        ...(!before && replaced[0] ? inPlaceOf(replaced[0], entry) : entry),
        replaces,
      });
    return withLabels(kind, after, records.lookup);
  }

  const writes: Writes = {
    context,
    compose: (kind, values, now) =>
      createRecord(
        kind,
        { id: (values.id as string | undefined) ?? newId(), created_at: now.savedAt },
        values,
        now,
      ),

    async create(kind, values, expected) {
      const now = context();
      return queue({
        kind,
        before: null,
        after: { ...writes.compose(kind, values, now), ...expected },
        savedAt: now.savedAt,
      });
    },

    async edit(kind, seen, values) {
      const now = context();
      return queue({
        kind,
        before: seen,
        after: editRecord(kind, seen, values, now),
        savedAt: now.savedAt,
        named: Object.keys(values),
      });
    },

    async redo<R extends TrackedRecord>(kind: RecordKind<R>, seen: R, values: Values) {
      const replaced = redoable(outbox.entries(), seen.id);
      const [refused] = replaced;
      if (!refused) return writes.edit(kind, seen, values);
      const now = context();
      const { savedAt } = now;
      const mine = editRecord(kind, seen, values, now);
      const theirs = (records.saved(kind).get(seen.id) ??
        refused.refusal?.current ??
        refused.effects[0]?.before) as R | null;
      if (!theirs)
        return queue(
          { kind, before: null, after: { ...mine, updated_at: savedAt }, savedAt },
          replaced,
        );

      // The user saw their own changes laid over the server's row, so those fields count as changed.
      const before = {
        ...seen,
        ...pick(
          theirs,
          replaced.flatMap(({ effects }) => Object.keys(effects[0]?.patch ?? {})),
        ),
      };
      // What a colleague has made final meanwhile, such as a check-in, stays theirs.
      const { problems } = checkWrite(kind, before, differences(before, mine), now);
      const locked = Object.keys(problems).filter((name) => problems[name] === "locked");
      return queue(
        { kind, before, after: { ...mine, ...pick(theirs, locked) }, savedAt },
        replaced,
      );
    },
  };
  return writes;
}

import {
  type BaseRecord,
  type Change,
  changesTo,
  type Entity,
  type ListedKind,
  type Lookup,
  onceEach,
} from "@placecard/domain";
import { type QueryClient, replaceEqualDeep } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Effect, OutboxEntry } from "../sync/entry";
import type { Outbox } from "../sync/outbox";
import { coverageOf, entitiesOf, recordsIn } from "./cached";
import type { DataKey } from "./queries";

type Index = Map<string, BaseRecord>;
type Kind<R extends BaseRecord> = Pick<ListedKind<R>, "entity" | "record">;

/** Every record on the device, whichever list brought it, and what the outbox does to them. */
export type Records = {
  /** Tells its subscribers of any change to saved records, too. */
  store: StoreApi<{ pending: Change[] }>;
  /** The newest copy that the server gave of each record. The same map until one changes. */
  saved<R extends BaseRecord>(kind: Kind<R>): ReadonlyMap<string, R>;
  /** Those of `saved` that may stand in a list: a later list that lacks a record shows that its copy is out of date. */
  listable<R extends BaseRecord>(kind: Kind<R>): ReadonlyMap<string, R>;
  /** What the outbox does to records of one kind. The same list until that changes. */
  unsent<R extends BaseRecord>(kind: Kind<R>): Change<R>[];
  /** These two give records as screens show them, with unsent changes laid over. */
  lookup: Lookup;
  all<R extends BaseRecord>(kind: Kind<R>): R[];
  stop(): void;
};

// The outbox is laid over again at each answer and each write, and most of it has not changed.
const patched = onceEach(({ patch }: Effect) =>
  onceEach((record: BaseRecord): BaseRecord => ({ ...record, ...patch })),
);
const NO_RECORD = {} as BaseRecord;

function keptIfSame<T>(previous: T[], next: T[]): T[] {
  const same = previous.length === next.length && next.every((each, at) => each === previous[at]);
  return same ? previous : next;
}

export function trackRecords(queryClient: QueryClient, outbox: Outbox): Records {
  const cache = queryClient.getQueryCache();
  const indexes = { saved: new Map<Entity, Index>(), listable: new Map<Entity, Index>() };
  let pendingById = new Map<string, Change>();
  const byKind = new Map<Entity, { among: Change[]; own: Change[] }>();
  const store = createStore(() => ({ pending: [] as Change[] }));

  function indexOf(entity: Entity, which: keyof typeof indexes = "saved"): Index {
    let index = indexes[which].get(entity);
    if (index) return index;
    index = new Map();
    // Oldest first: of two copies of one version, the later has the fresher labels.
    for (const { queryKey, state } of cache
      .getAll()
      .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)) {
      const covers = which === "listable" && coverageOf(queryKey as DataKey, state.data, entity);
      if (covers) for (const record of index.values()) if (covers(record)) index.delete(record.id);
      for (const record of state.data ? recordsIn(queryKey as DataKey, state.data, entity) : []) {
        if (record.updated_at >= (index.get(record.id)?.updated_at ?? ""))
          index.set(record.id, record);
      }
    }
    indexes[which].set(entity, index);
    return index;
  }

  function overlay(entries: OutboxEntry[]): Map<string, Change> {
    const changes = new Map<string, Change>();
    for (const { effects, subject, refusal } of entries) {
      for (const effect of effects) {
        const { entity, id, before: seen } = effect;
        const earlier = changes.get(id);
        const theirs = id === subject.id ? (refusal?.current as BaseRecord | undefined) : undefined;
        const before = earlier ? earlier.before : (indexOf(entity).get(id) ?? theirs ?? seen);
        const after = patched(effect)(earlier?.after ?? before ?? NO_RECORD);
        changes.set(id, { entity, before, after });
      }
    }
    // Unchanged records keep their identity, so that their rows are not drawn again.
    for (const [id, change] of changes)
      changes.set(id, replaceEqualDeep(pendingById.get(id), change));
    return changes;
  }

  function publish(): void {
    pendingById = overlay(outbox.entries());
    store.setState(({ pending }) => ({ pending: keptIfSame(pending, [...pendingById.values()]) }));
  }

  const stops = [
    outbox.store.subscribe(publish),
    cache.subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "success") return;
      for (const entity of entitiesOf(event.query.queryKey as DataKey))
        for (const index of Object.values(indexes)) index.delete(entity);
      publish();
    }),
  ];
  publish();

  const saved = <R extends BaseRecord>(kind: Kind<R>): Map<string, R> =>
    indexOf(kind.entity) as Map<string, R>;

  return {
    store,
    saved,
    listable: <R extends BaseRecord>(kind: Kind<R>) =>
      indexOf(kind.entity, "listable") as Map<string, R>,
    unsent<R extends BaseRecord>(kind: Kind<R>) {
      const { pending } = store.getState();
      let known = byKind.get(kind.entity);
      if (known?.among !== pending) {
        known = { among: pending, own: keptIfSame(known?.own ?? [], changesTo(kind, pending)) };
        byKind.set(kind.entity, known);
      }
      return known.own as Change<R>[];
    },
    lookup<R extends BaseRecord>(kind: Kind<R>, id: string | null) {
      const change = pendingById.get(id ?? "");
      return change?.entity === kind.entity ? (change.after as R) : saved(kind).get(id ?? "");
    },
    all<R extends BaseRecord>(kind: Kind<R>) {
      const shown = new Map(saved(kind));
      for (const { entity, after } of pendingById.values())
        if (entity === kind.entity) shown.set(after.id, after as R);
      return [...shown.values()];
    },
    stop: () => stops.forEach((stop) => stop()),
  };
}

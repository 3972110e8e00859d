import type { Caller } from "../people/caller";
import type { BaseRecord, Entity, ListedKind } from "../records/kind";
import type { Endpoint } from "./endpoint";

/** One record before and after a write. `before` is null for a new record. */
export type Change<R = BaseRecord> = { entity: Entity; before: R | null; after: R };

/**
 * A read that knows how changes alter its answer. With that the app lays unsent work over what it
 * saved, and anyone who holds the records can work the answer out from `empty`.
 */
export type View<Answer = unknown, Query = unknown> = Endpoint<Answer, Query, undefined> & {
  reads: Entity[];
  empty: NoInfer<Answer>;
  /** It finds records and totals nothing, so a part of the answer may be shown until the rest comes. */
  finds?: true;
  /** The records of a kind that it reads, where the answer holds any. */
  holds?(answer: NoInfer<Answer>, entity: Entity): BaseRecord[];
  apply(
    answer: NoInfer<Answer>,
    changes: Change[],
    query: NoInfer<Query>,
    caller: Caller,
  ): NoInfer<Answer>;
};

export function view<Answer, Query = undefined>(
  definition: Omit<View<Answer, Query>, "method">,
): View<Answer, Query> {
  return { method: "GET", ...definition };
}

export function changesTo<R extends BaseRecord>(
  kind: Pick<ListedKind<R>, "entity" | "record">,
  changes: Change[],
): Change<R>[] {
  return changes.filter((change): change is Change<R> => change.entity === kind.entity);
}

export function asNew(entity: Entity, records: Iterable<BaseRecord>): Change[] {
  return Array.from(records, (after) => ({ entity, before: null, after }));
}

/** A count of the records that pass `counts`, after the changes. */
export function recount<R>(
  count: number,
  changes: Change<R>[],
  counts: (record: R) => boolean,
): number {
  const weight = (record: R | null): number => (record && counts(record) ? 1 : 0);
  const total = changes.reduce(
    (sum, each) => sum + weight(each.after) - weight(each.before),
    count,
  );
  return Math.max(0, total);
}

import { onceEach } from "../values/once-each";
import type { BaseRecord, ListedKind } from "./kind";

/** A part of a sort key that puts later instants or dates first. */
export function latestFirst(instant: string): string {
  let key = "";
  for (const sign of instant) if (sign >= "0" && sign <= "9") key += 9 - Number(sign);
  return key;
}

// The app sorts the same records again at each change and each page, and records are never mutated.
const placesIn = onceEach((kind: Pick<ListedKind, "sortKey">) =>
  onceEach((record: BaseRecord) => `${kind.sortKey(record)}\0${record.id}`),
);

/** A string whose plain order is the record's place in its list. */
export function placeOf<R extends BaseRecord>(
  kind: Pick<ListedKind<R>, "sortKey">,
  record: R,
): string {
  return placesIn(kind)(record);
}

export function inOrder<R extends BaseRecord>(
  kind: Pick<ListedKind<R>, "sortKey">,
  records: Iterable<R>,
): R[] {
  return Array.from(records, (record) => ({ record, place: placeOf(kind, record) }))
    .sort((a, b) => (a.place < b.place ? -1 : 1))
    .map(({ record }) => record);
}

import type { Change } from "../contract/view";
import { onceEach } from "../values/once-each";
import type { Region } from "../values/phone";
import { searchWords } from "../values/search";
import type { BaseFilters, BaseRecord, ListedKind } from "./kind";
import { inOrder, placeOf } from "./order";

export const PAGE_SIZE = 30;

export type Page<R> = { items: R[]; next_cursor: string | null };

// Searching runs over every saved record at each key press, and records are never mutated.
const searchTextsOf = onceEach((kind: Pick<ListedKind, "searchText">) => onceEach(kind.searchText));

/** Whether a record belongs in the list with these filters: the twin of the server's `where`. */
export function listFilter<R extends BaseRecord, Filters extends BaseFilters>(
  kind: ListedKind<R, Filters>,
  filters: Filters,
  region: Region,
): (record: R) => boolean {
  const words = filters.q ? searchWords(filters.q, region) : [];
  const textOf = searchTextsOf(kind);
  return (record) =>
    ("archived" in record && record.archived) === (filters.archived ?? false) &&
    (!filters.ids || filters.ids.includes(record.id)) &&
    kind.matches(record, filters) &&
    words.every((word) => textOf(record).includes(word));
}

/** For filters that ask for one value of the column of their name. */
export function matchesExactly<Name extends string>(
  names: readonly Name[],
  record: Record<Name, unknown>,
  wanted: Partial<Record<Name, unknown>>,
): boolean {
  return names.every((name) => wanted[name] === undefined || wanted[name] === record[name]);
}

/** The list after the changes: each changed record joins it, moves within it or leaves it. */
export function applyToList<R extends BaseRecord>(
  kind: Pick<ListedKind<R>, "sortKey">,
  items: R[],
  changes: Change<R>[],
  belongs: (record: R) => boolean,
): R[] {
  if (changes.length === 0) return items;
  const byId = new Map(items.map((item) => [item.id, item]));
  for (const { after } of changes) {
    if (belongs(after)) byId.set(after.id, after);
    else byId.delete(after.id);
  }
  return inOrder(kind, byId.values());
}

/** Whether a record falls within the part of its list that ends with this page. */
export function reachedBy<R extends BaseRecord>(
  kind: Pick<ListedKind<R>, "sortKey">,
  page: Page<R>,
  record: R,
): boolean {
  const last = page.items.at(-1);
  return !page.next_cursor || !last || placeOf(kind, record) <= placeOf(kind, last);
}

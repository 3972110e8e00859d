import {
  applyToList,
  type BaseRecord,
  type Caller,
  type Change,
  changesTo,
  type Entity,
  kinds,
  listFilter,
  reachedBy,
  type View,
  views,
} from "@placecard/domain";

import type { DataKey, ListKey, Pages } from "./queries";

const viewAt = (path: string): View | undefined => views.find((view) => view.path === path);

export function entitiesOf(key: DataKey): Entity[] {
  return key[0] === "view" ? (viewAt(key[1])?.reads ?? []) : [key[1]];
}

/** The records of one kind that a query's data holds. */
export function recordsIn(key: DataKey, data: unknown, entity: Entity): BaseRecord[] {
  if (key[1] !== entity) return [];
  return key[0] === "list"
    ? (data as Pages).pages.flatMap(({ items }) => items)
    : [data as BaseRecord];
}

function applyToPages(
  [, entity, filters]: ListKey,
  data: Pages,
  changes: Change[],
  caller: Caller,
): Pages {
  const kind = kinds[entity];
  const belongs = listFilter(kind, filters, caller.organization.region);
  const pageFor = (record: BaseRecord): unknown =>
    data.pages.find((page) => reachedBy(kind, page, record));
  const pages = data.pages.map((page) => {
    const here = (record: BaseRecord): boolean => belongs(record) && pageFor(record) === page;
    const own = changesTo(kind, changes).filter(
      ({ after }) => page.items.some(({ id }) => id === after.id) || here(after),
    );
    return { ...page, items: applyToList(kind, page.items, own, here) };
  });
  return { ...data, pages };
}

/** A query's data as the server would give it after the changes. */
export function applyToCached(
  key: DataKey,
  data: unknown,
  changes: Change[],
  caller: Caller,
): unknown {
  switch (key[0]) {
    case "list":
      return applyToPages(key, data as Pages, changes, caller);
    case "record":
      return changes.find(({ after }) => after.id === key[2])?.after ?? data;
    case "view":
      return viewAt(key[1])?.apply(data, changes, key[2], caller);
  }
}

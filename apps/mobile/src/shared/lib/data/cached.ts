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
  type Task,
  type View,
  views,
} from "@placecard/domain";

import type { DataKey, ListKey, Pages } from "./queries";

const viewAt = (path: string): View | undefined => views.find((view) => view.path === path);

export function entitiesOf(key: DataKey): Entity[] {
  const direct = key[0] === "view" ? (viewAt(key[1])?.reads ?? []) : [key[1]];
  return direct.includes("task") ? [...direct, "attachment"] : direct;
}

/** The records of one kind that a query's data holds. A task brings its attachments. */
export function recordsIn(key: DataKey, data: unknown, entity: Entity): BaseRecord[] {
  if (!entitiesOf(key).includes(entity)) return [];
  if (entity === "attachment" && key[1] !== entity) {
    return (recordsIn(key, data, "task") as Task[]).flatMap((task) => task.attachments);
  }
  if (key[0] === "view") return viewAt(key[1])?.holds?.(data, entity) ?? [];
  return key[0] === "list"
    ? (data as Pages).pages.flatMap(({ items }) => items)
    : [data as BaseRecord];
}

/** For a saved list of this kind: whether it would hold a record, were the record still as given. */
export function coverageOf(
  key: DataKey,
  data: unknown,
  entity: Entity,
): ((record: BaseRecord) => boolean) | null {
  const lastPage =
    key[0] === "list" &&
    key[1] === entity &&
    !key[2].q &&
    (data as Pages | undefined)?.pages.at(-1);
  if (!lastPage) return null;
  // The region only matters to a search.
  const belongs = listFilter(kinds[entity], (key as ListKey)[2], "US");
  return (record) => belongs(record) && reachedBy(kinds[entity], lastPage, record);
}

/** Whether a list with more to come now ends elsewhere, which leaves its cursor behind. */
export function endMoved(key: DataKey, before: unknown, after: unknown): boolean {
  if (key[0] !== "list" || !before) return false;
  const [was, is] = [before, after].map((data) => (data as Pages).pages.at(-1));
  return Boolean(was?.next_cursor) && was?.items.at(-1) !== is?.items.at(-1);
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

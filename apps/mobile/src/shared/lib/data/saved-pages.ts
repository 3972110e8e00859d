import { DAY_MS } from "@placecard/domain";
import type { Query, QueryClient } from "@tanstack/react-query";

import type { Shelf } from "../device/shelf";
import { type DataKey, isSearch, type Pages } from "./queries";

// In characters, of up to two bytes each. Android allows 6 MB in all and about 2 MB a row.
const BUDGET = 2_000_000;
const LARGEST = 600_000;
const MOST_PAGES = 20;
const WRITE_AFTER_MS = 200;
const OUTDATED_AFTER_MS = 14 * DAY_MS;

export type SavedPage = { key: DataKey; data: unknown; fetchedAt: number };

export type SavedPages = {
  /** Writes what has changed now, rather than shortly. */
  flush(): Promise<void>;
  clear(): Promise<void>;
  stop(): void;
};

function pageOf({ queryKey, state }: Query): SavedPage {
  const key = queryKey as DataKey;
  if (key[0] !== "list") return { key, data: state.data, fetchedAt: state.dataUpdatedAt };
  const { pages, pageParams } = state.data as Pages;
  let room = LARGEST;
  const kept = pages
    .slice(0, MOST_PAGES)
    .filter((page) => (room -= JSON.stringify(page).length) > 0);
  return {
    key,
    data: { pages: kept, pageParams: pageParams.slice(0, kept.length) },
    fetchedAt: state.dataUpdatedAt,
  };
}

/** Scrolling far down a list would otherwise write its same first pages again at each further one. */
function grewPastWhatIsKept({ state }: Query): boolean {
  return Boolean(state.fetchMeta?.fetchMore) && (state.data as Pages).pages.length > MOST_PAGES;
}

/** Loads the saved queries into the cache, and from then on saves each under its own key. */
export async function keepPages(
  queryClient: QueryClient,
  shelf: Shelf<SavedPage>,
): Promise<SavedPages> {
  /** Stored lengths, least recently written first. */
  const lengths = new Map<string, number>();
  const changed = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let writing = Promise.resolve();

  const stored = await shelf.read().catch(() => shelf.clear().then(() => []));
  stored.sort((a, b) => a.value.fetchedAt - b.value.fetchedAt);
  // Counted back from the newest page rather than from now, so that time without signal costs nothing.
  const outdatedBefore = (stored.at(-1)?.value.fetchedAt ?? 0) - OUTDATED_AFTER_MS;
  const outdated = stored.filter(({ value }) => value.fetchedAt < outdatedBefore);
  await shelf.remove(outdated.map(({ name }) => name));
  for (const { name, value, text } of stored.slice(outdated.length)) {
    lengths.set(name, text.length);
    queryClient.setQueryData(value.key, value.data, { updatedAt: value.fetchedAt });
  }
  await queryClient.invalidateQueries();

  async function evict(): Promise<void> {
    let total = [...lengths.values()].reduce((sum, length) => sum + length, 0);
    for (const [name, length] of lengths) {
      if (total <= BUDGET) return;
      total -= length;
      lengths.delete(name);
      await shelf.remove([name]);
    }
  }

  async function write(): Promise<void> {
    for (const query of changed) {
      changed.delete(query);
      const length = await shelf.put(query.queryHash, pageOf(query));
      lengths.delete(query.queryHash);
      lengths.set(query.queryHash, length);
      await evict();
    }
  }

  function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    // With storage full the app works on from memory: these are only copies.
    return (writing = writing.then(write).catch(() => undefined));
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (
      event.type !== "updated" ||
      event.action.type !== "success" ||
      isSearch(query.queryKey as DataKey)
    )
      return;
    if (!event.action.manual && grewPastWhatIsKept(query)) return;
    changed.add(query);
    timer ??= setTimeout(() => void flush(), WRITE_AFTER_MS);
  });

  return {
    flush,
    async clear() {
      changed.clear();
      await writing;
      lengths.clear();
      await shelf.clear();
    },
    stop() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}

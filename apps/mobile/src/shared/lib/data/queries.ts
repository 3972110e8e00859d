import type { BaseFilters, BaseRecord, Entity, ListedKind, Page, View } from "@placecard/domain";
import type { FetchInfiniteQueryOptions, InfiniteData, QueryFunction } from "@tanstack/react-query";

import { type ApiClient, call } from "../api/api-client";

/** Everything that the app reads is one of these three. */
export type ListKey = readonly ["list", Entity, BaseFilters];
export type RecordKey = readonly ["record", Entity, id: string];
export type ViewKey = readonly ["view", path: string, query: unknown];
export type DataKey = ListKey | RecordKey | ViewKey;

export type Pages<R = BaseRecord> = InfiniteData<Page<R>, string | null>;

type ListQuery<R> = Pick<
  FetchInfiniteQueryOptions<Page<R>, Error, Page<R>, ListKey, string | null>,
  "queryKey" | "queryFn" | "initialPageParam"
> & {
  getNextPageParam(page: Page<R>): string | null;
};

export function listQuery<R extends BaseRecord, Filters extends BaseFilters>(
  client: ApiClient,
  { entity, path }: ListedKind<R, Filters>,
  filters: Filters,
): ListQuery<R> {
  return {
    queryKey: ["list", entity, filters],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await client.send<Page<R>>({ method: "GET", path, query: { ...filters, cursor }, signal }))
        .data,
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
  };
}

export function recordQuery<R extends BaseRecord>(
  client: ApiClient,
  { entity, path }: ListedKind<R>,
  id: string,
): { queryKey: RecordKey; queryFn: QueryFunction<R> } {
  return {
    queryKey: ["record", entity, id],
    queryFn: async ({ signal }) =>
      (await client.send<R>({ method: "GET", path: `${path}/${encodeURIComponent(id)}`, signal }))
        .data,
  };
}

export function viewQuery<Answer, Query>(
  client: ApiClient,
  view: View<Answer, Query>,
  query: Query,
): { queryKey: ViewKey; queryFn: QueryFunction<Answer> } {
  // A view of one record has that record's id in its path.
  const { id, ...rest } = (query ?? {}) as { id?: string };
  return {
    queryKey: ["view", view.path, query ?? null],
    queryFn: ({ signal }) => call(client, view, { id, query: rest as Query, signal }),
  };
}

/** A search is over once it has been read, so it is neither saved nor kept for long. */
export function isSearch([, , query]: DataKey): boolean {
  const { q, phone } = (query ?? {}) as { q?: string; phone?: string };
  return Boolean(q ?? phone);
}

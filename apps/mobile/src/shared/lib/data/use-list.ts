import {
  applyToList,
  type BaseFilters,
  type BaseRecord,
  inOrder,
  type ListedKind,
  listFilter,
  reachedBy,
} from "@placecard/domain";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import { useScreenStore } from "../navigation/use-screen-store";
import { useIdentity, useOffline, useWorkspace } from "../session/use-session";
import { listQuery } from "./queries";
import { lifetimeOf, type ReadState, useReadState } from "./read-state";
import { useSearchPause } from "./use-search-pause";
import { useStable } from "./use-stable";

export type List<R> = ReadState & {
  items: R[];
  /** The same object until the filters change. */
  filters: object;
  /** The server has answered for these filters, now or earlier, so an empty list is truly empty. */
  fetched: boolean;
  /** The server has more after these. */
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
};

/**
 * A list as the user should see it: the server's pages with the outbox laid over. Where the server
 * has not answered, the saved records that match stand in, so a search shows results as it is typed.
 */
export function useList<R extends BaseRecord, Filters extends BaseFilters>(
  kind: ListedKind<R, Filters>,
  wanted: NoInfer<Filters>,
  /** For lists that are short and are shown whole, such as the team or one lead's history. */
  { whole = false } = {},
): List<R> {
  const { client, records } = useWorkspace();
  const { region } = useIdentity().organization;
  const offline = useOffline();
  const filters = useStable(wanted);

  const options = listQuery(client, kind, filters);
  const query = useInfiniteQuery({
    ...options,
    ...lifetimeOf(options.queryKey),
    enabled: useSearchPause(filters.q),
  });
  const pages = query.data?.pages;
  const needsSaved = !pages || (offline && query.hasNextPage);
  const saved = useScreenStore(records.store, () => (needsSaved ? records.listable(kind) : null));
  const pending = useScreenStore(records.store, () => records.unsent(kind));

  const items = useMemo(() => {
    const belongs = listFilter(kind, filters, region);
    const lastPage = pages?.at(-1);
    const beyond = [...(saved?.values() ?? [])].filter(
      (record) => belongs(record) && !(lastPage && reachedBy(kind, lastPage, record)),
    );
    const fetched = [...(pages ?? []).flatMap((page) => page.items), ...inOrder(kind, beyond)];
    // A record that moved while the pages were being fetched can be on two of them.
    const once = [...new Map(fetched.map((record) => [record.id, record])).values()];
    return applyToList(kind, once, pending, belongs);
  }, [kind, filters, region, pages, saved, pending]);

  // FlashList asks several times for one scroll, and not again if it asked during a refetch.
  const [wantedCursor, setWantedCursor] = useState<string | null>(null);
  const nextCursor = pages?.at(-1)?.next_cursor ?? null;
  const { fetchNextPage } = query;
  const due =
    nextCursor !== null &&
    (whole || nextCursor === wantedCursor) &&
    !query.isFetching &&
    !query.isError &&
    !offline;
  useEffect(() => {
    if (due) void fetchNextPage({ cancelRefetch: false });
  }, [due, nextCursor, fetchNextPage]);

  return {
    ...useReadState(options.queryKey, query),
    items,
    filters,
    fetched: pages !== undefined,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => setWantedCursor(nextCursor),
  };
}

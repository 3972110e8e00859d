import type { UseQueryResult } from "@tanstack/react-query";
import { useNavigation } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";

import { Unreachable } from "../api/api-client";
import { afterPaint } from "../navigation/after-paint";
import { useOffline, useSessionControl, useWorkspace } from "../session/use-session";
import { type DataKey, isSearch } from "./queries";

/** How a read is going, for a screen that has nothing of it to show yet. */
export type ReadState = {
  loading: boolean;
  /** Being offline is no error: the banner says so, and what is saved is shown. */
  error: Error | null;
  retry(): void;
};

const SEARCH_KEPT_MS = 60_000;

export function lifetimeOf(key: DataKey): { gcTime?: number } {
  return isSearch(key) ? { gcTime: SEARCH_KEPT_MS } : {};
}

type Result = Pick<UseQueryResult, "isPending" | "isFetching" | "error"> & {
  refetch(): Promise<unknown>;
};

/** Also fetches a stale query again when its screen comes back into view, since tabs stay mounted. */
export function useReadState(key: DataKey, result: Result): ReadState {
  const { queryClient } = useWorkspace();
  const { connection } = useSessionControl();
  const offline = useOffline();
  const navigation = useNavigation();
  const freshen = useEffectEvent(() => {
    // It would only fail, and everything is fetched again when the signal returns.
    if (connection.store.getState().offline) return;
    void queryClient.refetchQueries(
      { queryKey: key, exact: true, stale: true },
      { cancelRefetch: false },
    );
  });
  // Not `useFocusEffect`, which draws its component a second time as it mounts.
  useEffect(() => navigation.addListener("focus", () => afterPaint(() => freshen())), [navigation]);

  // A query draws its screen again for each field that was read, so `isFetching` is read last.
  const { isPending, error, refetch } = result;
  const noSignal = error instanceof Unreachable && !error.timedOut;
  return {
    loading: isPending && !offline,
    error: !error || noSignal || result.isFetching ? null : error,
    retry: () => void refetch(),
  };
}

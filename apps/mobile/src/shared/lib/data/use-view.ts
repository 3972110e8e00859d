import { asNew, type BaseFilters, kinds, type View } from "@placecard/domain";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { useScreenStore } from "../navigation/use-screen-store";
import { useIdentity, useOffline, useWorkspace } from "../session/use-session";
import { viewQuery } from "./queries";
import { lifetimeOf, type ReadState, useReadState } from "./read-state";
import { useSearchPause } from "./use-search-pause";
import { useStable } from "./use-stable";

/** Counts or totals, with unsent changes included. Offline and never fetched, they are worked out from the saved records. */
export function useView<Answer, Query>(
  view: View<Answer, Query>,
  wanted: NoInfer<Query>,
): ReadState & { answer: Answer | undefined; fetched: boolean } {
  const { client, records, outbox, unanswered } = useWorkspace();
  const identity = useIdentity();
  const query = useStable(wanted);

  const typed = useSearchPause((query as BaseFilters | null)?.q);
  const inDoubt = (): boolean =>
    outbox
      .entries()
      .some(
        ({ key, refusal, effects }) =>
          key === unanswered.getState().key &&
          !refusal &&
          effects.some(({ entity }) => view.reads.includes(entity)),
      );

  const options = viewQuery(client, view, query);
  const result = useQuery({
    ...options,
    ...lifetimeOf(options.queryKey),
    // An answer that may already hold a write would count it twice under the overlay.
    enabled: ({ state }) => typed && !(state.data && inDoubt()),
  });
  const fetched = result.data as Answer | undefined;
  const needsSaved = (useOffline() || view.finds) && fetched === undefined;
  const saved = useScreenStore(
    records.store,
    useShallow(() =>
      needsSaved ? view.reads.map((entity) => records.listable(kinds[entity])) : null,
    ),
  );
  const unsent = useScreenStore(
    records.store,
    useShallow(() => view.reads.map((entity) => records.unsent(kinds[entity]))),
  );

  const answer = useMemo(() => {
    const pending = unsent.flat();
    const everything =
      saved && view.reads.flatMap((entity, index) => asNew(entity, saved[index]?.values() ?? []));
    const base = everything ? view.apply(view.empty, everything, query, identity) : fetched;
    return base === undefined || pending.length === 0
      ? base
      : view.apply(base, pending, query, identity);
  }, [view, query, identity, fetched, saved, unsent]);

  return { ...useReadState(options.queryKey, result), answer, fetched: fetched !== undefined };
}

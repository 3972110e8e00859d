import type { BaseRecord, ListedKind } from "@placecard/domain";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useWorkspace } from "../session/use-session";
import { recordQuery } from "./queries";
import { type ReadState, useReadState } from "./read-state";

/** A record that is already on the device, without asking the server. */
export function useSavedRecord<R extends BaseRecord>(
  kind: ListedKind<R>,
  id: string | null,
): R | undefined {
  const { records } = useWorkspace();
  return useStore(records.store, () => records.lookup(kind, id));
}

/** One record, shown at once from whichever list brought it while the server is asked for the latest. */
export function useRecord<R extends BaseRecord>(
  kind: ListedKind<R>,
  id: string | null,
): ReadState & { record: R | undefined } {
  const { client, records } = useWorkspace();
  const unsent = useStore(records.store, ({ pending }) =>
    pending.some(({ before, after }) => !before && after.id === id),
  );
  const options = recordQuery(client, kind, id ?? "");
  const query = useQuery({ ...options, enabled: id !== null && !unsent });
  return { ...useReadState(options.queryKey, query), record: useSavedRecord(kind, id) };
}

import type { TrackedRecord, Values } from "@placecard/domain";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Shelf } from "../device/shelf";

/** A half-filled form. Its stored form must open in every later release. */
export type Draft = {
  version: 1;
  /** The form's route, which is also the draft's name. */
  route: { pathname: string; params?: object };
  title: string;
  savedAt: string;
  /** The record as it was when the form opened. Null for a new one. */
  seen: TrackedRecord | null;
  /** The id that a new record will get, so that a draft which outlives its save cannot make a twin. */
  id: string;
  /** The fields that the user changed. */
  values: Values;
};

export type Drafts = {
  /** The latest first. */
  store: StoreApi<{ drafts: Draft[] }>;
  at(route: Draft["route"]): Draft | undefined;
  put(draft: Draft): Promise<void>;
  remove(route: Draft["route"]): Promise<void>;
};

export const draftName = ({ pathname, params = {} }: Draft["route"]): string =>
  JSON.stringify([pathname, params]);

/** `exists` tells whether a record with this id is on the device. */
export async function openDrafts(
  shelf: Shelf<Draft>,
  exists: (id: string) => boolean,
): Promise<Drafts> {
  const stored = await shelf.read();
  // A kill can fall between saving a form and removing its draft.
  const spent = stored.filter(({ value }) => !value.seen && exists(value.id));
  await shelf.remove(spent.map(({ name }) => name));

  const store = createStore(() => ({
    drafts: stored
      .filter((each) => !spent.includes(each))
      .map(({ value }) => value)
      .sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt)),
  }));
  const at: Drafts["at"] = (route) =>
    store.getState().drafts.find((draft) => draftName(draft.route) === draftName(route));
  const without = (route: Draft["route"]): Draft[] => {
    const found = at(route);
    return store.getState().drafts.filter((draft) => draft !== found);
  };

  return {
    store,
    at,
    async put(draft) {
      store.setState({ drafts: [draft, ...without(draft.route)] });
      await shelf.put(draftName(draft.route), draft);
    },
    async remove(route) {
      if (!at(route)) return;
      store.setState({ drafts: without(route) });
      await shelf.remove([draftName(route)]);
    },
  };
}

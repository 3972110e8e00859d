import { type Preferences, preferences, savePreferences } from "@placecard/domain";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useWorkspace } from "../session/use-session";
import type { Workspace } from "../session/workspace";
import type { OutboxEntry } from "../sync/entry";
import { viewQuery } from "./queries";
import { useView } from "./use-view";

export function choosePreferences(
  { outbox, writes }: Workspace,
  chosen: Partial<Preferences>,
): Promise<void> {
  const { savedAt, profile } = writes.context();
  return outbox.add({
    savedAt,
    action: "preferences",
    subject: { entity: "profile", id: profile.id, title: "" },
    request: { method: savePreferences.method, path: savePreferences.path, body: chosen },
    needs: [],
    effects: [],
  });
}

function unsentChoices(entries: OutboxEntry[]): Partial<Preferences> {
  return entries.reduce(
    (all, { action, request }) => (action === "preferences" ? { ...all, ...request.body } : all),
    {},
  );
}

export async function fetchPreferences({
  client,
  queryClient,
  outbox,
}: Workspace): Promise<Preferences> {
  const saved = await queryClient.fetchQuery(viewQuery(client, preferences, undefined));
  return { ...saved, ...unsentChoices(outbox.entries()) };
}

/** The user's preferences with unsent choices laid over. `known` is false while they are only the defaults. */
export function usePreferences(): Preferences & { known: boolean } {
  const { answer } = useView(preferences, undefined);
  const unsent = useStore(
    useWorkspace().outbox.store,
    useShallow(({ entries }) => unsentChoices(entries)),
  );
  return { ...preferences.empty, ...answer, ...unsent, known: answer !== undefined };
}

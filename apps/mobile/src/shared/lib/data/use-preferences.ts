import { type Preferences, preferences, savePreferences } from "@placecard/domain";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useWorkspace } from "../session/use-session";
import type { Workspace } from "../session/workspace";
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

/** The user's preferences with unsent choices laid over. `known` is false while they are only the defaults. */
export function usePreferences(): Preferences & { known: boolean } {
  const { answer } = useView(preferences, undefined);
  const unsent = useStore(
    useWorkspace().outbox.store,
    useShallow(({ entries }) =>
      entries.reduce(
        (all, { action, request }) =>
          action === "preferences" ? { ...all, ...request.body } : all,
        {},
      ),
    ),
  );
  return { ...preferences.empty, ...answer, ...unsent, known: answer !== undefined };
}

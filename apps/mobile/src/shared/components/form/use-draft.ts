import { differences, type Values } from "@placecard/domain";
import { useRoute } from "expo-router";
import { useState } from "react";

import { useWorkspace } from "@/shared/lib/session/use-session";
import type { Draft } from "@/shared/lib/sync/drafts";

export type FormDraft = {
  /** What the user left here earlier. */
  restored: Draft | undefined;
  /** The id that a new record will get. */
  id: string;
  /** Stores what differs from the form's start, or removes the draft when nothing does. */
  keep(form: Pick<Draft, "title" | "seen"> & { start: Values }, values: Values): void;
  /** For a form that is leaving, and so need not be drawn again. */
  drop(): void;
  /** For a form that stays, and starts again. */
  renew(): void;
};

/** The draft of the form on this route. */
export function useDraft(): FormDraft {
  const { drafts, device } = useWorkspace();
  const { name, params } = useRoute();
  const route = { pathname: `/${name}`, params: ownParams(params) };
  const [restored, setRestored] = useState(() => drafts.at(route));
  const [id, setId] = useState(() => restored?.id ?? device.newId());
  // With storage full the form is still on screen, and its Save says what is wrong.
  const quietly = (step: Promise<void>): void => void step.catch(() => undefined);
  const drop = (): void => quietly(drafts.remove(route));

  return {
    restored,
    id,
    keep({ title, seen, start }, typed) {
      const values = differences(start, typed);
      const draft: Draft = {
        version: 1,
        route,
        id,
        title,
        seen,
        values,
        savedAt: new Date().toISOString(),
      };
      quietly(Object.keys(values).length > 0 ? drafts.put(draft) : drafts.remove(route));
    },
    drop,
    renew() {
      setRestored(undefined);
      // Another tab may still be filling in the same draft.
      setId(device.newId());
      drop();
    },
  };
}

/** In one order, and without those that the router adds for itself. */
function ownParams(params: object = {}): object {
  return Object.fromEntries(
    Object.entries(params)
      .filter(([name, value]) => !name.startsWith("_") && value !== undefined)
      .sort(),
  );
}

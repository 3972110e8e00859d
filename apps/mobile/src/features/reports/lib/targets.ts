import {
  type SalesTarget,
  salesTargets,
  setTargets,
  targetsAfter,
  type TargetSetting,
} from "@placecard/domain";

import type { ReadState } from "@/shared/lib/data/read-state";
import { useView } from "@/shared/lib/data/use-view";
import type { Workspace } from "@/shared/lib/session/workspace";
import { useOutboxEntries } from "@/shared/lib/sync/use-outbox";

import { monthText } from "./periods";

/** One subject for all months, so that the outbox sends settings in the order they were made. */
export const TARGETS_SUBJECT = setTargets.path;

export function queueTargets({ outbox, writes }: Workspace, setting: TargetSetting): Promise<void> {
  return outbox.add({
    savedAt: writes.context().savedAt,
    action: "targets",
    subject: { entity: "profile", id: TARGETS_SUBJECT, title: monthText(setting.month) },
    request: { method: setTargets.method, path: setTargets.path, body: setting },
    needs: [],
    effects: [],
  });
}

/** The targets that the user may see, with unsent settings laid over. */
export function useTargets(): ReadState & { targets?: SalesTarget[] } {
  const { answer, fetched, ...state } = useView(salesTargets, undefined);
  const unsent = useOutboxEntries()
    .filter(({ action }) => action === "targets")
    // Only `queueTargets` makes these entries.
    .map(({ request }) => request.body as TargetSetting);
  return fetched && answer
    ? { ...state, targets: unsent.reduce(targetsAfter, answer.items) }
    : state;
}

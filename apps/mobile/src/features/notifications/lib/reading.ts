import { markAllRead, markRead, type Notification, notifications, pathTo } from "@placecard/domain";
import { router } from "expo-router";

import { showFailure } from "@/shared/components/ui/toasts";
import { openRecord } from "@/shared/lib/navigation/record-routes";
import type { Workspace } from "@/shared/lib/session/workspace";
import type { NewEntry } from "@/shared/lib/sync/entry";

import type { AlertTarget } from "./alerts-type";

function queueRead(
  { outbox, writes }: Workspace,
  id: string,
  request: NewEntry["request"],
  entries: Notification[],
): void {
  outbox
    .add({
      savedAt: writes.context().savedAt,
      action: "read",
      subject: { entity: "notification", id, title: "" },
      request,
      needs: [],
      effects: entries.map((before) => ({
        entity: "notification",
        id: before.id,
        before,
        patch: { read: true },
      })),
    })
    .catch(showFailure);
}

/** Up to the newest entry on the device, so that one which arrives meanwhile stays unread. */
export function readAll(workspace: Workspace): void {
  const seen = workspace.records.all(notifications);
  const until = seen
    .map(({ created_at }) => created_at)
    .sort()
    .at(-1);
  queueRead(
    workspace,
    markAllRead.path,
    { method: markAllRead.method, path: markAllRead.path, body: { until } },
    seen.filter(({ read }) => !read),
  );
}

/** Marks an entry read and opens what it is about. */
export function openEntry(
  workspace: Workspace,
  { id, entity, entity_id, user_id }: AlertTarget,
): void {
  // On a shared phone the alert may be the previous user's.
  if (user_id !== workspace.identity.getState().profile.id) return;
  if (!entity || !entity_id) return router.navigate("/notifications");
  const entry = workspace.records.lookup(notifications, id ?? null);
  if (id && !entry?.read)
    queueRead(
      workspace,
      id,
      { method: markRead.method, path: pathTo(markRead, id) },
      entry ? [entry] : [],
    );
  openRecord(entity, entity_id);
}

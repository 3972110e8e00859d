import { type EventChange, markSeen, onceSeen, pathTo } from "@placecard/domain";

import { showFailure } from "@/shared/components/ui/toasts";
import { haptics } from "@/shared/lib/device/haptics";
import type { Workspace } from "@/shared/lib/session/workspace";

export function confirmSeen({ outbox, writes }: Workspace, change: EventChange): void {
  const { id, deal_name } = change;
  const { savedAt, profile } = writes.context();
  outbox
    .add({
      savedAt,
      action: "see",
      subject: { entity: "event_change", id, title: deal_name },
      request: { method: markSeen.method, path: pathTo(markSeen, id) },
      needs: [],
      effects: [
        { entity: "event_change", id, before: change, patch: onceSeen(change, profile.id) },
      ],
    })
    .then(haptics.success, showFailure);
}

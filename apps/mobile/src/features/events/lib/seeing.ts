import { type EventChange, markSeen, onceSeen, pathTo } from "@placecard/domain";

import { showFailure } from "@/shared/components/ui/toasts";
import { useTeam } from "@/shared/lib/data/use-team";
import { haptics } from "@/shared/lib/device/haptics";
import { t } from "@/shared/lib/i18n/i18n";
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

/** Words colleagues as "you, Olga and Arjun", with a full name only where a first name is shared. */
export function useNames(): (ids: string[]) => string {
  const team = useTeam();
  const firstNames = team.map(({ full_name }) => full_name.split(" ")[0]);
  return (ids) => {
    const names = team.flatMap(({ id, full_name }, index) => {
      if (!ids.includes(id)) return [];
      const first = firstNames[index];
      const unique = firstNames.indexOf(first) === firstNames.lastIndexOf(first);
      return index === 0 ? t("event_change.you") : (unique && first) || full_name;
    });
    const last = names.pop() ?? t("notification.someone");
    return names.length > 0 ? t("event_change.and", { others: names.join(", "), last }) : last;
  };
}

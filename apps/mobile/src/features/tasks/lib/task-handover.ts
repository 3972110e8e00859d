import { type Task, tasks } from "@placecard/domain";

import type { Handover } from "@/shared/components/records/reassignable-list";
import { dotted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";

/** In a list of one colleague's tasks only that colleague is replaced, and whoever shares a task stays on it. */
export function taskHandover(listedFor: string | undefined): Handover<Task> {
  return {
    kind: tasks,
    holders: (task) => dotted(task.assignee_names.join(", "), task.deal_name),
    valuesFor: (colleagueId, task) => ({
      assignee_ids: [
        ...new Set(
          task.assignee_ids.map((id) => (!listedFor || id === listedFor ? colleagueId : id)),
        ),
      ],
    }),
    note: t(listedFor ? "reassign.othersStay" : "reassign.replacesAll"),
  };
}

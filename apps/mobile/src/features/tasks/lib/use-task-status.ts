import { type Task, tasks } from "@placecard/domain";

import { useQuickEdit } from "@/shared/components/records/use-quick-edit";
import { t } from "@/shared/lib/i18n/i18n";

type TaskStatus = { closed: boolean; set(status: Task["status"]): void; toggle(): void };

export function useTaskStatus(task: Task): TaskStatus {
  const quickEdit = useQuickEdit(tasks);
  const closed = task.status === "closed";

  function set(status: Task["status"]): void {
    const message =
      status === "closed" ? "task.closed" : closed ? "task.reopened" : "task.statusChanged";
    if (status !== task.status) void quickEdit(task, { status }, t(message));
  }
  return { closed, set, toggle: () => set(closed ? "open" : "closed") };
}

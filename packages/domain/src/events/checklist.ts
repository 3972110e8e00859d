import * as z from "zod";

import type { Task } from "../tasks/task";
import { daysBetween, plusDays } from "../values/days";
import { id, limits, orBlank, problem, requiredText } from "../values/schemas";

export const MOST_CHECKLIST_ITEMS = 50;
export const MOST_DAYS_BEFORE = 730;

export const checklistItemFields = z.object({
  category: requiredText(limits.shortText),
  title: requiredText(limits.shortText),
  type: requiredText(limits.shortText),
  /** Null stands for the deal's owner. */
  assignee_id: orBlank(id),
  days_before: z
    .int()
    .min(0, problem("out_of_range"))
    .max(MOST_DAYS_BEFORE, problem("out_of_range")),
});

export type ChecklistItemFields = z.infer<typeof checklistItemFields>;

type TaskDates = Pick<Task, "start_date" | "due_date">;

/** An event at short notice makes its early tasks due today, never overdue from the start. */
export function dueBefore(eventDay: string, daysBefore: number, today: string): string {
  const due = plusDays(eventDay, -daysBefore);
  return due < today ? today : due;
}

export type EventMove = { from: string | null; to: string; today: string };

/**
 * An open task's dates once its event has moved. `daysBefore` is the checklist's, for a task that
 * still has the checklist's date. Any other keeps its distance from the event.
 */
export function datesAfterMove(
  task: TaskDates,
  { from, to, today }: EventMove,
  daysBefore?: number,
): TaskDates {
  const distance = daysBefore ?? (from === null ? null : daysBetween(task.due_date, from));
  const due_date = distance === null ? task.due_date : dueBefore(to, distance, today);
  return { start_date: plusDays(task.start_date, daysBetween(task.due_date, due_date)), due_date };
}

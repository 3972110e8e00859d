import {
  type Dashboard,
  dashboard,
  dayOf,
  daysBetween,
  type FollowUp,
  type Task,
  UPCOMING_DAYS,
} from "@placecard/domain";
import { addDays } from "date-fns/addDays";

import type { ReadState } from "@/shared/lib/data/read-state";
import { useView } from "@/shared/lib/data/use-view";
import { dayBounds } from "@/shared/lib/format/dates";
import { useHotelToday, useToday } from "@/shared/lib/format/use-today";

export type AgendaItem = { id: string; daysAhead: number } & (
  { task: Task } | { followUp: FollowUp }
);

/** The dashboard, and its tasks and follow-ups in one order: by day, with what has a time first. */
export function useDashboard(): ReadState & {
  answer: Dashboard | undefined;
  agenda: AgendaItem[];
} {
  const [today, date] = [useToday(), useHotelToday()];
  const view = useView(dashboard, {
    date,
    from: dayBounds(today).from,
    before: dayBounds(addDays(today, UPCOMING_DAYS)).before,
  });
  const { follow_ups = [], tasks = [] } = view.answer ?? {};

  const agenda: AgendaItem[] = [
    ...follow_ups.map((followUp) => ({
      id: followUp.id,
      followUp,
      daysAhead: daysBetween(dayOf(today), dayOf(new Date(followUp.next_at))),
    })),
    ...tasks.map((task) => ({ id: task.id, task, daysAhead: daysBetween(date, task.due_date) })),
  ];
  return { ...view, agenda: agenda.sort((a, b) => a.daysAhead - b.daysAhead) };
}

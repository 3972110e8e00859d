import * as z from "zod";

import { changesTo, recount, view } from "../contract/view";
import { eventChanges } from "../events/event-change";
import { type FollowUpFilters, followUps } from "../follow-ups/follow-up";
import { applyToList, listFilter } from "../records/list";
import { type TaskFilters, tasks } from "../tasks/task";
import { dayIn, instantAtStartOf, monthOf, plusDays } from "../values/days";
import { day, instant } from "../values/schemas";
import { unplanned, unplannedAfter } from "./unplanned";

export const UPCOMING_DAYS = 7;

const window = z.object({
  /** The organization's today. */
  date: day,
  /** For follow-ups, whose days are the device's: when today began, and when the seventh day after it ends. */
  from: instant,
  before: instant,
});

const counts = z.object({ open: z.int(), closed: z.int(), total: z.int() });
const periods = z.object({ today: counts, month: counts });

const answer = z.object({
  ...window.shape,
  ...periods.shape,
  mine: periods,
  /** The caller's own, still to do, from overdue to the end of the window. */
  tasks: z.array(tasks.record),
  follow_ups: z.array(followUps.record),
  /** How many of the caller's are overdue, also beyond those that the lists hold. */
  overdue: z.int(),
  /** The changes to events that the caller has yet to confirm, newest first. */
  event_changes: z.array(eventChanges.record),
  unplanned,
});

export type DashboardWindow = z.infer<typeof window>;
export type TaskCounts = z.infer<typeof counts>;
export type Period = keyof z.infer<typeof periods>;
export type Dashboard = z.infer<typeof answer>;

/** Fills what a client did not say with the organization's days. */
export function dashboardWindow(
  given: Partial<DashboardWindow>,
  timeZone: string,
  now: string,
): DashboardWindow {
  const date = given.date ?? dayIn(timeZone, now);
  const startOf = (days: number): string => instantAtStartOf(plusDays(date, days), timeZone);
  return {
    date,
    from: given.from ?? startOf(0),
    before: given.before ?? startOf(UPCOMING_DAYS + 1),
  };
}

/** The tasks that a count card covers. */
export function periodFilters(period: Period, today: string): TaskFilters {
  const { first, last } = period === "today" ? { first: today, last: today } : monthOf(today);
  return { due_from: first, due_to: last };
}

type Agenda = { tasks: TaskFilters; follow_ups: FollowUpFilters };

/** The filters behind the dashboard's lists. */
export function agendaFilters(
  { date, from, before }: DashboardWindow,
  userId: string,
): Record<"all" | "overdue" | "ahead", Agenda> {
  const mine = { assigned_to: userId, open: true };
  const all = {
    tasks: { ...mine, due_to: plusDays(date, UPCOMING_DAYS) },
    follow_ups: { ...mine, before },
  };
  return {
    all,
    overdue: {
      tasks: { ...mine, due_to: plusDays(date, -1) },
      follow_ups: { ...mine, before: from },
    },
    ahead: { tasks: { ...all.tasks, due_from: date }, follow_ups: { ...all.follow_ups, from } },
  };
}

const none = { open: 0, closed: 0, total: 0 };

export const dashboard = view({
  path: "/dashboard",
  summary: "Count today's and this month's tasks, and list what the caller has to do",
  query: window.partial(),
  answer,
  reads: ["lead", "deal", "task", "follow_up", "event_change"],
  empty: {
    date: "",
    from: "",
    before: "",
    today: none,
    month: none,
    mine: { today: none, month: none },
    tasks: [],
    follow_ups: [],
    overdue: 0,
    event_changes: [],
    unplanned: { leads: [], deals: [] },
  },
  holds(shown, entity) {
    if (entity === "lead" || entity === "deal") return shown.unplanned[`${entity}s`];
    if (entity === "event_change") return shown.event_changes;
    return entity === "task" ? shown.tasks : shown.follow_ups;
  },
  apply(previous, changes, query, caller) {
    const [{ profile }, { region }] = [caller, caller.organization];
    const shown = { ...previous, ...query };
    const [taskChanges, followUpChanges] = [
      changesTo(tasks, changes),
      changesTo(followUps, changes),
    ];
    const { all, overdue } = agendaFilters(shown, profile.id);

    function card(start: TaskCounts, period: Period, assigned_to?: string): TaskCounts {
      const filters = { ...periodFilters(period, shown.date), assigned_to };
      const open = recount(
        start.open,
        taskChanges,
        listFilter(tasks, { ...filters, open: true }, region),
      );
      const closed = recount(
        start.closed,
        taskChanges,
        listFilter(tasks, { ...filters, open: false }, region),
      );
      return { open, closed, total: open + closed };
    }

    const withTasks = recount(shown.overdue, taskChanges, listFilter(tasks, overdue.tasks, region));
    return {
      ...shown,
      today: card(shown.today, "today"),
      month: card(shown.month, "month"),
      mine: {
        today: card(shown.mine.today, "today", profile.id),
        month: card(shown.mine.month, "month", profile.id),
      },
      tasks: applyToList(tasks, shown.tasks, taskChanges, listFilter(tasks, all.tasks, region)),
      follow_ups: applyToList(
        followUps,
        shown.follow_ups,
        followUpChanges,
        listFilter(followUps, all.follow_ups, region),
      ),
      event_changes: applyToList(
        eventChanges,
        shown.event_changes,
        changesTo(eventChanges, changes),
        listFilter(eventChanges, { unseen_by: profile.id }, region),
      ),
      unplanned: unplannedAfter(shown.unplanned, changes, caller),
      overdue: recount(
        withTasks,
        followUpChanges,
        listFilter(followUps, overdue.follow_ups, region),
      ),
    };
  },
});

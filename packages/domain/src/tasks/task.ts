import * as z from "zod";

import { endpoint } from "../contract/endpoint";
import { deals } from "../deals/deal";
import { profiles } from "../people/profile";
import {
  baseFields,
  baseFilters,
  type RecordKind,
  trackedColumns,
  type ValuesOf,
} from "../records/kind";
import { matchesExactly } from "../records/list";
import { latestFirst } from "../records/order";
import type { FieldProblems } from "../refusal";
import { dayIn } from "../values/days";
import {
  day,
  flag,
  id,
  limits,
  optionalInstant,
  optionalText,
  problem,
  requiredText,
} from "../values/schemas";
import { fold, searchText } from "../values/search";
import { attachments } from "./attachment";

export const taskStatuses = ["open", "in_progress", "closed"] as const;
export const taskPriorities = ["low", "medium", "high", "urgent"] as const;

const fields = {
  title: requiredText(limits.shortText),
  type: requiredText(limits.shortText),
  status: z.enum(taskStatuses),
  priority: z.enum(taskPriorities),
  start_date: day,
  due_date: day,
  description: optionalText(limits.longText),
  assignee_ids: z
    .array(id)
    .min(1, problem("required"))
    .max(100)
    .overwrite((ids) => [...new Set(ids)]),
  /** The event that it is for. */
  deal_id: id.nullable(),
  ...baseFields,
};

const columns = { ...trackedColumns, ...fields, closed_at: optionalInstant };

const record = z
  .object({
    ...columns,
    assignee_names: z.array(z.string()),
    deal_name: z.string().nullable(),
    attachments: z.array(attachments.record),
  })
  .meta({ id: "Task" });

const filters = z.object({
  ...baseFilters,
  status: fields.status.optional(),
  /** Not closed. */
  open: flag.optional(),
  priority: fields.priority.optional(),
  type: fields.type.optional(),
  assigned_to: id.optional(),
  deal_id: id.optional(),
  due_from: day.optional(),
  due_to: day.optional(),
});

export type Task = z.infer<typeof record>;
export type TaskFields = ValuesOf<typeof fields>;
export type TaskFilters = z.infer<typeof filters>;

export const exactTaskFilters = ["status", "priority", "type", "deal_id"] as const;

export const tasks: RecordKind<Task, TaskFields, TaskFilters> = {
  entity: "task",
  path: "/tasks",
  fields,
  columns,
  record,
  filters,
  links: { deal_id: "deal" },
  defaults({ profile, organization, savedAt }, given) {
    const today = dayIn(organization.time_zone, savedAt);
    const [start = today, due = today] = [given.start_date, given.due_date].map(
      (date) => day.safeParse(date).data,
    );
    return {
      type: "Other",
      status: "open",
      priority: "medium",
      start_date: due < today ? due : today,
      due_date: start > today ? start : today,
      assignee_ids: [profile.id],
    };
  },
  check: ({ start_date, due_date }): FieldProblems =>
    start_date && due_date && due_date < start_date ? { due_date: "before_start" } : {},
  derive: (task, previous, { savedAt }) => ({
    closed_at: task.status === "closed" ? (previous?.closed_at ?? savedAt) : null,
    attachments: previous?.attachments ?? [],
  }),
  labels: (task, lookup) => ({
    assignee_names: task.assignee_ids.map((each) => lookup(profiles, each)?.full_name ?? ""),
    deal_name: task.deal_id && lookup(deals, task.deal_id)?.name,
  }),
  assignees: (task) => task.assignee_ids,
  due: (task) => (task.status === "closed" ? null : task.due_date),
  title: (task) => task.title,
  searchText: (task) => searchText([task.title, task.type, task.description]),
  // By type; within it what is open, soonest and most urgent first, then what is closed, latest first.
  sortKey: ({ type, status, due_date, priority }) =>
    [
      fold(type),
      type,
      status === "closed"
        ? `1${latestFirst(due_date)}`
        : `0${due_date}${3 - taskPriorities.indexOf(priority)}`,
    ].join("\t"),
  matches: (task, wanted) =>
    matchesExactly(exactTaskFilters, task, wanted) &&
    (wanted.open === undefined || wanted.open === (task.status !== "closed")) &&
    (!wanted.assigned_to || task.assignee_ids.includes(wanted.assigned_to)) &&
    (!wanted.due_from || task.due_date >= wanted.due_from) &&
    (!wanted.due_to || task.due_date <= wanted.due_to),
};

export const taskAssignees = endpoint({
  method: "GET",
  path: "/tasks/{id}/assignees",
  summary: "List a task's assignees",
  answer: z.object({
    items: z.array(z.object({ ...profiles.record.shape, task_id: id, user_id: id })),
    next_cursor: z.null(),
  }),
});

import * as z from "zod";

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
import { checkSoleLink } from "../records/sole-link";
import type { FieldProblems } from "../refusal";
import { followUpFigureFilters, inFollowUpFigure } from "../reports/filters";
import { flag, id, instant, limits, optionalInstant, optionalText } from "../values/schemas";
import { searchText } from "../values/search";
import { parentFields, parentLabels, parentsIn } from "./parent";

export const followUpStatuses = ["pending", "done", "rescheduled", "cancelled"] as const;
export const outcomes = ["spoke", "no_answer", "call_back", "not_interested"] as const;
export type Outcome = (typeof outcomes)[number];

const fields = {
  lead_id: id.nullable(),
  account_id: id.nullable(),
  deal_id: id.nullable(),
  status: z.enum(followUpStatuses),
  /** How it went. Only one that is done has it. */
  outcome: z.enum(outcomes).nullable(),
  next_at: instant,
  assigned_to: id,
  notes: optionalText(limits.longText),
  is_visit: z.boolean(),
  checkin_lat: z.number().min(-90).max(90).nullable(),
  checkin_lng: z.number().min(-180).max(180).nullable(),
  checkin_at: optionalInstant,
  ...baseFields,
};

const columns = {
  ...trackedColumns,
  ...fields,
  kind: z.enum(["fresh", "repeat"]),
  /** When the call or the visit took place. */
  done_at: optionalInstant,
};

const record = z
  .object({
    ...columns,
    assigned_to_name: z.string(),
    parent_name: z.string(),
    /** A lead's company, or its category when it has none. A deal's account. */
    parent_detail: z.string().nullable(),
    parent_phone: z.string().nullable(),
    parent_archived: z.boolean(),
  })
  .meta({ id: "FollowUp" });

const filters = z.object({
  ...baseFilters,
  ...followUpFigureFilters,
  lead_id: id.optional(),
  account_id: id.optional(),
  deal_id: id.optional(),
  kind: columns.kind.optional(),
  status: fields.status.optional(),
  assigned_to: id.optional(),
  /** Pending or rescheduled. */
  open: flag.optional(),
  from: instant.optional(),
  before: instant.optional(),
});

export type FollowUp = z.infer<typeof record>;
export type FollowUpFields = ValuesOf<typeof fields>;
export type FollowUpFilters = z.infer<typeof filters>;

export const exactFollowUpFilters = [...parentFields, "kind", "status", "assigned_to"] as const;

export function isToDo({ status }: Partial<Pick<FollowUp, "status">>): boolean {
  return status === "pending" || status === "rescheduled";
}

export function followUpKind(parentHasOne: boolean): FollowUp["kind"] {
  return parentHasOne ? "repeat" : "fresh";
}

/** An archived parent keeps its history, but takes its follow-ups out of everyone's day. */
export function asksForHistory(wanted: FollowUpFilters): boolean {
  return parentsIn(wanted).length > 0 || Boolean(wanted.done_from ?? wanted.done_before);
}

/** A call is often made long after it was due, so its planned time counts only if this write set it. */
function doneAt(followUp: FollowUp, previous: FollowUp | null, savedAt: string): string | null {
  if (followUp.status !== "done") return null;
  const backdated = followUp.next_at !== previous?.next_at && followUp.next_at <= savedAt;
  return backdated ? followUp.next_at : (previous?.done_at ?? savedAt);
}

type Result = Pick<FollowUp, "lead_id" | "outcome">;

/** The lead that this write records a talk with. If it is new, it becomes contacted in the same write. */
export function contactedLeadId(followUp: Result, previous: Result | null): string | null {
  return followUp.outcome && !previous?.outcome ? followUp.lead_id : null;
}

type Draft = Partial<FollowUpFields>;

/** Judged only when the plan changes, so that an overdue follow-up's notes can still be edited. */
function checkPlan(draft: Draft, previous: FollowUp | null, savedAt: string): FieldProblems {
  const replanned = draft.next_at !== previous?.next_at || draft.status !== previous?.status;
  const past = draft.next_at !== undefined && draft.next_at <= savedAt;
  return replanned && isToDo(draft) && past ? { next_at: "not_in_future" } : {};
}

function checkCheckIn(draft: Draft, previous: FollowUp | null): FieldProblems {
  if (previous?.checkin_at) {
    const names = ["is_visit", "checkin_at", "checkin_lat", "checkin_lng"] as const;
    const changed = names.filter((name) => draft[name] !== previous[name]);
    return Object.fromEntries(changed.map((name) => [name, "locked"]));
  }
  const { checkin_lat: lat, checkin_lng: lng } = draft;
  if (lat === null && lng !== null) return { checkin_lat: "required" };
  if (lng === null && lat !== null) return { checkin_lng: "required" };
  return !draft.is_visit && (lat !== null || draft.checkin_at) ? { is_visit: "required" } : {};
}

export const followUps: RecordKind<FollowUp, FollowUpFields, FollowUpFilters> = {
  entity: "follow_up",
  path: "/follow-ups",
  fields,
  columns,
  record,
  filters,
  links: { lead_id: "lead", account_id: "account", deal_id: "deal" },
  defaults: ({ profile }) => ({ status: "pending", assigned_to: profile.id, is_visit: false }),
  check: (draft, previous, { savedAt }) => ({
    ...checkPlan(draft, previous, savedAt),
    ...checkCheckIn(draft, previous),
    ...checkSoleLink(parentFields, draft, previous),
  }),
  derive(followUp, previous, { savedAt }) {
    const checkin_at = followUp.checkin_at ?? (followUp.checkin_lat === null ? null : savedAt);
    return {
      outcome: followUp.status === "done" ? followUp.outcome : null,
      checkin_at,
      done_at: checkin_at ?? doneAt(followUp, previous, savedAt),
    };
  },
  labels: (followUp, lookup) => ({
    assigned_to_name: lookup(profiles, followUp.assigned_to)?.full_name,
    ...parentLabels(followUp, lookup),
  }),
  assignees: (followUp) => [followUp.assigned_to],
  due: (followUp) => (isToDo(followUp) ? followUp.next_at : null),
  title: (followUp) => followUp.parent_name,
  searchText: (followUp) => searchText([followUp.notes]),
  sortKey: (followUp) =>
    isToDo(followUp) ? `0${followUp.next_at}` : `1${latestFirst(followUp.next_at)}`,
  matches: (followUp, wanted) =>
    matchesExactly(exactFollowUpFilters, followUp, wanted) &&
    inFollowUpFigure(followUp, wanted) &&
    (wanted.open === undefined || wanted.open === isToDo(followUp)) &&
    (!wanted.from || followUp.next_at >= wanted.from) &&
    (!wanted.before || followUp.next_at < wanted.before) &&
    (!followUp.parent_archived || asksForHistory(wanted)),
};

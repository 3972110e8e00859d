import * as z from "zod";

import { endpoint } from "../contract/endpoint";
import { baseColumns, baseFilters, type ListedKind } from "../records/kind";
import { matchesExactly } from "../records/list";
import { latestFirst } from "../records/order";
import { id, optionalDay } from "../values/schemas";
import { searchText } from "../values/search";
import { noteNames } from "./notes";

/** The fields of a deal that operations must hear about. */
export const announcedFields = [
  "stage",
  "event_date",
  "guests",
  "guest_rooms",
  ...noteNames,
] as const;

const line = z.object({
  what: z.enum([...announcedFields, "booking", "time", "space", "layout", "status"]),
  /** The name of the booking that changed. Null for the event as a whole. */
  part: z.string().nullable(),
  /** For `booking` and `time` these are two instants with a slash between them. */
  before: z.string().nullable(),
  after: z.string().nullable(),
});

const columns = {
  ...baseColumns,
  deal_id: id,
  actor_id: id,
  lines: z.array(line),
  seen_by: z.array(id),
};

const record = z
  .object({
    ...columns,
    /** Those with a task on the event who have yet to tap Seen. */
    unseen_by: z.array(id),
    deal_name: z.string(),
    event_date: optionalDay,
    actor_name: z.string(),
  })
  .meta({ id: "EventChange" });

const filters = z.object({ ...baseFilters, deal_id: id.optional(), unseen_by: id.optional() });

export type ChangeLine = z.infer<typeof line>;
export type EventChange = z.infer<typeof record>;
export type EventChangeFilters = z.infer<typeof filters>;

/** What one write changed about a won deal's event. */
export const eventChanges: ListedKind<EventChange, EventChangeFilters> = {
  entity: "event_change",
  path: "/event-changes",
  columns,
  record,
  filters,
  title: (change) => change.deal_name,
  searchText: (change) => searchText([change.deal_name]),
  sortKey: (change) => latestFirst(change.created_at),
  matches: (change, wanted) =>
    matchesExactly(["deal_id"], change, wanted) &&
    (!wanted.unseen_by || change.unseen_by.includes(wanted.unseen_by)),
};

export function onceSeen(
  { seen_by, unseen_by }: EventChange,
  userId: string,
): Pick<EventChange, "seen_by" | "unseen_by"> {
  return {
    seen_by: unseen_by.includes(userId) ? [...seen_by, userId] : seen_by,
    unseen_by: unseen_by.filter((each) => each !== userId),
  };
}

export const markSeen = endpoint({
  method: "POST",
  path: "/event-changes/{id}/seen",
  summary: "Confirm that the caller has seen a change to an event",
  answer: record,
});

import * as z from "zod";

import { deals } from "../deals/deal";
import {
  baseFields,
  baseFilters,
  type RecordKind,
  trackedColumns,
  type ValuesOf,
  type WriteContext,
} from "../records/kind";
import { matchesExactly } from "../records/list";
import type { FieldProblems } from "../refusal";
import { dayIn, plusDays } from "../values/days";
import { DAY_MS } from "../values/durations";
import {
  day,
  flag,
  id,
  instant,
  limits,
  optionalDay,
  optionalInstant,
  optionalText,
  orBlank,
} from "../values/schemas";
import { searchText } from "../values/search";
import { headCount } from "./enquiry";
import { layouts, spaces } from "./space";

export const bookingStatuses = ["option", "confirmed", "released"] as const;

const MAX_BOOKING_DAYS = 366;
const DAYS_TO_DECIDE = 14;

const fields = {
  deal_id: id,
  space_id: id,
  starts_at: instant,
  ends_at: instant,
  status: z.enum(bookingStatuses),
  name: optionalText(limits.shortText),
  layout: orBlank(z.enum(layouts)),
  guests: orBlank(headCount),
  /** The day by which the client is to take an option or let it go. */
  decision_date: optionalDay,
  ...baseFields,
};

const columns = {
  ...trackedColumns,
  ...fields,
  /** Since when it has had its place. Options rank by this. */
  held_since: instant,
  /** When the server agreed to it as it stands. */
  confirmed_at: optionalInstant,
};

const record = z
  .object({
    ...columns,
    deal_name: z.string(),
    space_name: z.string(),
    /** The deal's owner. */
    owner_id: id,
    owner_name: z.string(),
  })
  .meta({ id: "Booking" });

const filters = z.object({
  ...baseFilters,
  deal_id: id.optional(),
  space_id: id.optional(),
  status: fields.status.optional(),
  owner_id: id.optional(),
  decision_to: day.optional(),
  /** Not released. */
  live: flag.optional(),
  /** Ends after this. */
  from: instant.optional(),
  /** Starts before this. */
  before: instant.optional(),
});

export type Booking = z.infer<typeof record>;
export type BookingFields = ValuesOf<typeof fields>;
export type BookingFilters = z.infer<typeof filters>;

export const exactBookingFilters = ["deal_id", "space_id", "status"] as const;

export function isLive({ status, archived }: Pick<Booking, "status" | "archived">): boolean {
  return status !== "released" && !archived;
}

export type Standing = Booking["status"] | "requested";

/** How a booking reads. A confirmation is a request until the server has agreed to it. */
export function standingOf(booking: Booking): Standing {
  if (!isLive(booking)) return "released";
  return booking.status === "confirmed" && !booking.confirmed_at ? "requested" : booking.status;
}

function checkTimes({ starts_at, ends_at }: Partial<BookingFields>): FieldProblems {
  if (!starts_at || !ends_at) return {};
  const length = Date.parse(ends_at) - Date.parse(starts_at);
  if (length <= 0) return { ends_at: "before_start" };
  return length > MAX_BOOKING_DAYS * DAY_MS ? { ends_at: "out_of_range" } : {};
}

/** Two weeks on, but before the event, and never in the past. */
export function usualDecisionDate(
  startsAt: string,
  { savedAt, organization }: Pick<WriteContext, "savedAt" | "organization">,
): string {
  const today = dayIn(organization.time_zone, savedAt);
  const eve = plusDays(dayIn(organization.time_zone, startsAt), -1);
  const usual = plusDays(today, DAYS_TO_DECIDE);
  if (eve < today) return today;
  return eve < usual ? eve : usual;
}

/** An option that is revived, or moved to another space or time, joins the back of the queue. */
function keepsItsTurn(booking: Booking, previous: Booking): boolean {
  return (
    isLive(previous) &&
    booking.space_id === previous.space_id &&
    booking.starts_at < previous.ends_at &&
    previous.starts_at < booking.ends_at
  );
}

const placeFields = ["space_id", "starts_at", "ends_at", "status", "archived"] as const;

export function keepsItsPlace(booking: Booking, previous: Booking): boolean {
  return placeFields.every((name) => booking[name] === previous[name]);
}

export const bookings: RecordKind<Booking, BookingFields, BookingFilters> = {
  entity: "booking",
  path: "/bookings",
  fields,
  columns,
  record,
  filters,
  links: { deal_id: "deal", space_id: "space" },
  defaults: () => ({ status: "option" }),
  check: (draft, previous) => ({
    ...checkTimes(draft),
    ...(previous && draft.deal_id !== previous.deal_id && { deal_id: "locked" }),
  }),
  derive: (booking, previous, context) => ({
    decision_date:
      booking.decision_date ??
      (booking.status === "option" ? usualDecisionDate(booking.starts_at, context) : null),
    held_since: previous && keepsItsTurn(booking, previous) ? previous.held_since : context.savedAt,
    confirmed_at: previous && keepsItsPlace(booking, previous) ? previous.confirmed_at : null,
  }),
  labels(booking, lookup) {
    const deal = lookup(deals, booking.deal_id);
    return {
      deal_name: deal?.name,
      space_name: lookup(spaces, booking.space_id)?.name,
      owner_id: deal?.owner_id,
      owner_name: deal?.owner_name,
    };
  },
  follows: (booking, lookup) =>
    isLive(booking) && lookup(deals, booking.deal_id)?.stage === "lost"
      ? { status: "released", confirmed_at: null }
      : {},
  // It goes with its deal, so booking on a colleague's deal hands nothing to anyone.
  assignees: () => [],
  title: (booking) => [booking.deal_name, booking.space_name].filter(Boolean).join(" · "),
  searchText: (booking) => searchText([booking.name]),
  sortKey: (booking) => booking.starts_at,
  matches: (booking, wanted) =>
    matchesExactly([...exactBookingFilters, "owner_id"], booking, wanted) &&
    (!wanted.decision_to ||
      (booking.decision_date !== null && booking.decision_date <= wanted.decision_to)) &&
    (wanted.live === undefined || wanted.live === (booking.status !== "released")) &&
    (!wanted.from || booking.ends_at > wanted.from) &&
    (!wanted.before || booking.starts_at < wanted.before),
};

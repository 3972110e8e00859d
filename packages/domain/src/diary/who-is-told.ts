import type { Deal } from "../deals/deal";
import type { NotificationFacts } from "../notifications/notification";
import type { Caller } from "../people/caller";
import { changesAField } from "../records/write";
import { dayIn } from "../values/days";
import { fallsOn, hotelDay } from "./availability";
import { type Booking, bookings, isLive, keepsItsPlace } from "./booking";
import {
  collide,
  type Diary,
  optionsAhead,
  type Place,
  rankOf,
  rivalsOf,
  takenBy,
} from "./overlap";
import { optionsPassed, stillHolds, type Writer } from "./placing";
import { fits } from "./space";

/** A deal that was lost because its date was taken, with the places that it had asked for. */
export type TurnedAway = Pick<Deal, "id" | "name" | "owner_id" | "event_date" | "guests"> & {
  places: Place[];
};

function toOwnerOf(
  booking: Booking,
  kind: NotificationFacts["kind"],
  { profile, organization }: Caller,
): NotificationFacts {
  return {
    user_id: booking.owner_id,
    kind,
    entity: "booking",
    entity_id: booking.id,
    title: bookings.title(booking),
    actor_id: profile.id,
    due: dayIn(organization.time_zone, booking.starts_at),
  };
}

/** Tells the owners of the options that a booking has passed, and its own of a colleague's change. */
export function noticesOfBooking(
  booking: Booking,
  previous: Booking | null,
  diary: Diary,
  caller: Caller,
): NotificationFacts[] {
  const changed = changesAField(bookings, previous, booking);
  return [
    ...(changed ? [toOwnerOf(booking, "updated", caller)] : []),
    ...optionsPassed(booking, previous, diary).map((each) =>
      toOwnerOf(each, "passed_over", caller),
    ),
  ].filter(({ user_id }) => user_id !== caller.profile.id);
}

/** Whether a write may have left something free that is still to come. */
export function mayFree(booking: Booking, previous: Booking, now: string): boolean {
  return stillHolds(previous, now) && !keepsItsPlace(booking, previous);
}

/** Where a deal that never had a booking could have had the time that `left` gave up. */
function placesFor(deal: TurnedAway, left: Booking, { spaces }: Diary, timeZone: string): Place[] {
  if (deal.places.length > 0) return deal.places;
  const day = deal.event_date && hotelDay(deal.event_date, timeZone);
  if (!day || !fallsOn(left, day)) return [];
  const starts_at = new Date(Math.max(Date.parse(left.starts_at), day.from)).toISOString();
  const ends_at = new Date(Math.min(Date.parse(left.ends_at), day.to)).toISOString();
  return spaces
    .filter((space) => !space.archived && fits(space, deal.guests))
    .map(({ id }) => ({ space_id: id, starts_at, ends_at }));
}

/**
 * Tells those who were waiting for what a booking has given up. `left` is the booking as it was, and
 * `after` has it as it is. The writer is told too, who may not know that another deal of theirs waits.
 */
export function noticesOfFreeing(
  left: Booking,
  after: Diary,
  turnedAway: TurnedAway[],
  writer: Writer,
): NotificationFacts[] {
  const { time_zone } = writer.organization;
  const others = after.bookings.filter(({ id }) => id !== left.id);
  const before = { ...after, bookings: [...others, left] };

  const waiting = rivalsOf(left, after)
    .filter((each) => each.status === "option" && stillHolds(each, writer.now))
    .filter((option) => !takenBy(option, after))
    .filter((option) => takenBy(option, before) || rankOf(option, after) < rankOf(option, before))
    .map((option) =>
      toOwnerOf(option, optionsAhead(option, after).length > 0 ? "moved_up" : "date_free", writer),
    );

  const lost = turnedAway.flatMap((deal): NotificationFacts[] => {
    const place = placesFor(deal, left, after, time_zone)
      .map((each) => ({ ...each, deal_id: deal.id }))
      .filter((each) => each.ends_at > writer.now && collide(left, each, after.spaces))
      // One option less is news only when it was the last.
      .find(
        (each) => !(left.status === "option" ? rivalsOf(each, after)[0] : takenBy(each, after)),
      );
    if (!place || deal.id === left.deal_id) return [];
    return [
      {
        user_id: deal.owner_id,
        kind: "date_free",
        entity: "deal",
        entity_id: deal.id,
        title: deal.name,
        actor_id: writer.profile.id,
        due: dayIn(time_zone, place.starts_at),
      },
    ];
  });
  return [...waiting, ...lost];
}

/** The day by which an option is to be decided, while it is one. */
export function decisionDue(booking: Booking): string | null {
  return isLive(booking) && booking.status === "option" ? booking.decision_date : null;
}

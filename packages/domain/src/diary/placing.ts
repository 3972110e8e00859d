import type { Deal } from "../deals/deal";
import type { Caller } from "../people/caller";
import { invalid, notFound, Refusal } from "../refusal";
import { type Booking, isLive, keepsItsPlace } from "./booking";
import { collide, type Diary, optionsAhead, rivalsOf, takenBy } from "./overlap";

export type Writer = Caller & { now: string };

/** A booking that reaches someone it was not up against before goes behind them: nobody is overtaken. */
export function inTurn(
  booking: Booking,
  previous: Booking | null,
  diary: Diary,
  now: string,
): Booking {
  const rivals = rivalsOf(booking, diary);
  if (
    previous &&
    isLive(previous) &&
    previous.held_since === booking.held_since &&
    rivals.every((rival) => collide(previous, rival, diary.spaces))
  )
    return booking;
  const last = Math.max(Date.parse(now), ...rivals.map((each) => Date.parse(each.held_since) + 1));
  return { ...booking, held_since: new Date(last).toISOString() };
}

/** The earlier options that lose their place by this write. */
export function optionsPassed(booking: Booking, previous: Booking | null, diary: Diary): Booking[] {
  const takes = (each: Booking): boolean => isLive(each) && each.status === "confirmed";
  if (!takes(booking)) return [];
  return optionsAhead(booking, diary).filter(
    (option) => !(previous && takes(previous) && collide(previous, option, diary.spaces)),
  );
}

/** Why the caller cannot have a booking confirmed as it stands, if they cannot. */
export function obstacleTo(
  booking: Booking,
  previous: Booking | null,
  diary: Diary,
  { profile }: Caller,
): Refusal | undefined {
  const naming = ({ deal_id, deal_name }: Booking): object => ({ held_by: { deal_id, deal_name } });
  const holder = takenBy(booking, diary);
  if (holder) {
    const message = `${holder.deal_name} has ${holder.space_name} at that time`;
    return new Refusal("space_taken", message, naming(holder));
  }
  const passed = optionsPassed({ ...booking, status: "confirmed" }, previous, diary).find(
    ({ owner_id }) => owner_id !== profile.id,
  );
  if (!passed || profile.role === "manager") return undefined;
  const message = `${passed.deal_name} has an earlier option, and only a manager may confirm past it`;
  return new Refusal("forbidden", message, naming(passed));
}

/** The booking as the server agrees to it, given the diary around it. Throws when it cannot. */
export function placeBooking(
  booking: Booking,
  previous: Booking | null,
  deal: Pick<Deal, "stage" | "archived">,
  diary: Diary,
  writer: Writer,
): Booking {
  const space = diary.spaces.find(({ id }) => id === booking.space_id);
  if (!space) throw notFound("space");
  if (!isLive(booking) || (previous && keepsItsPlace(booking, previous))) return booking;
  if (deal.archived || deal.stage === "lost") throw invalid({ deal_id: "not_bookable" });
  if (space.archived) throw invalid({ space_id: "not_bookable" });

  const placed = inTurn(booking, previous, diary, writer.now);
  if (placed.status === "option") return placed;
  const obstacle = obstacleTo(placed, previous, diary, writer);
  if (obstacle) throw obstacle;
  return { ...placed, confirmed_at: writer.now };
}

/** An event that is over holds nothing any more, so its deal may go to the archive. */
export function stillHolds(booking: Booking, now: string): boolean {
  return isLive(booking) && booking.ends_at > now;
}

export function requireArchivable(dealBookings: Booking[], now: string): void {
  if (dealBookings.some((booking) => stillHolds(booking, now)))
    throw new Refusal("has_bookings", "Release this deal's bookings before archiving it");
}

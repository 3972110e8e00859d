import { MINUTE_MS } from "../values/durations";
import { onceEach } from "../values/once-each";
import { type Booking, isLive } from "./booking";
import { hallsOf, MAX_BUFFER_MINUTES, type Space } from "./space";

/** The spaces, and the bookings around the time in question. */
export type Diary = { spaces: Space[]; bookings: Booking[] };

/** Milliseconds since 1970. `to` is not part of it, so two spans may meet. */
export type Span = { from: number; to: number };

export type Place = Pick<Booking, "space_id" | "starts_at" | "ends_at">;

// A month's grid asks for every booking's span on each of its days, and records are never mutated.
export const spanOf = onceEach((place: Omit<Place, "space_id">): Span => ({
  from: Date.parse(place.starts_at),
  to: Date.parse(place.ends_at),
}));

export function spansOverlap(a: Span, b: Span): boolean {
  return a.from < b.to && b.from < a.to;
}

/** The times within which a booking can be in this one's way, whatever the buffers. */
export function reachOf(place: Omit<Place, "space_id">): { from: string; before: string } {
  const { from, to } = spanOf(place);
  const reach = 2 * MAX_BUFFER_MINUTES * MINUTE_MS;
  return { from: new Date(from - reach).toISOString(), before: new Date(to + reach).toISOString() };
}

type Need = { hall: string; setup: number; cleardown: number };

/** A hall needs its own set-up and clear-down also as part of a combination. */
function needsOf(spaceId: string, spaces: Space[]): Need[] {
  const find = (wanted: string): Space | undefined => spaces.find(({ id }) => id === wanted);
  const space = find(spaceId);
  if (!space) return [];
  return hallsOf(space).map((hall) => ({
    hall,
    setup: Math.max(space.setup_minutes, find(hall)?.setup_minutes ?? 0) * MINUTE_MS,
    cleardown: Math.max(space.cleardown_minutes, find(hall)?.cleardown_minutes ?? 0) * MINUTE_MS,
  }));
}

/**
 * The time that a booking keeps other events out of a space, with the buffers of both. Null when
 * they share no hall.
 */
export function spanClosedBy(place: Place, spaceId: string, spaces: Space[]): Span | null {
  const wanted = needsOf(spaceId, spaces);
  const shared = needsOf(place.space_id, spaces).flatMap((own) =>
    wanted.filter(({ hall }) => hall === own.hall).map((other) => ({ own, other })),
  );
  if (shared.length === 0) return null;
  const { from, to } = spanOf(place);
  return {
    from: from - Math.max(...shared.map(({ own, other }) => own.setup + other.cleardown)),
    to: to + Math.max(...shared.map(({ own, other }) => own.cleardown + other.setup)),
  };
}

export function collide(a: Place, b: Place, spaces: Space[]): boolean {
  const closed = spanClosedBy(a, b.space_id, spaces);
  return closed !== null && spansOverlap(closed, spanOf(b));
}

type Claim = Place & Pick<Booking, "deal_id">;

/** Other deals' live bookings that cannot take place together with this one. */
export function rivalsOf(claim: Claim, { spaces, bookings }: Diary): Booking[] {
  return bookings.filter(
    (other) => other.deal_id !== claim.deal_id && isLive(other) && collide(claim, other, spaces),
  );
}

/** The confirmed booking of another deal that has this place. */
export function takenBy(claim: Claim, diary: Diary): Booking | undefined {
  return rivalsOf(claim, diary).find(({ status }) => status === "confirmed");
}

const turnOf = ({ held_since, id }: Booking): string => held_since + id;

/** Other deals' earlier options on this place, oldest first. */
export function optionsAhead(booking: Booking, diary: Diary): Booking[] {
  return rivalsOf(booking, diary)
    .filter((other) => other.status === "option" && turnOf(other) < turnOf(booking))
    .sort((a, b) => (turnOf(a) < turnOf(b) ? -1 : 1));
}

/** 1 for a first option: one more than the deals that would have to give way. */
export function rankOf(booking: Booking, diary: Diary): number {
  return 1 + new Set(optionsAhead(booking, diary).map(({ deal_id }) => deal_id)).size;
}

/** Two confirmed bookings of different deals that overlap, if there are any. */
export function firstClash({ spaces, bookings }: Diary): [Booking, Booking] | undefined {
  const confirmed = bookings
    .filter((booking) => isLive(booking) && booking.status === "confirmed")
    .sort((a, b) => (a.starts_at < b.starts_at ? -1 : 1));
  let near: Booking[] = [];
  for (const booking of confirmed) {
    const { from } = reachOf(booking);
    near = [...near.filter(({ ends_at }) => ends_at > from), booking];
    const other = takenBy(booking, { spaces, bookings: near });
    if (other) return [other, booking];
  }
  return undefined;
}

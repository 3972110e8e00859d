import { atHourIn, plusDays } from "../values/days";
import { MINUTE_MS } from "../values/durations";
import { type Booking, isLive, standingOf } from "./booking";
import { type Diary, type Place, type Span, spanClosedBy, spanOf, spansOverlap } from "./overlap";
import type { Space } from "./space";

/** The hours of a day that are sold begin here, and end at midnight. */
export const OPENING_HOUR = 8;
const SHORTEST_STRETCH_MS = 60 * MINUTE_MS;

/** A day at the hotel, and when it opens. On the day of a clock change it is not 24 hours long. */
export type HotelDay = Span & { opens: number };

export function hotelDay(day: string, timeZone: string): HotelDay {
  return {
    from: atHourIn(day, 0, timeZone),
    opens: atHourIn(day, OPENING_HOUR, timeZone),
    to: atHourIn(plusDays(day, 1), 0, timeZone),
  };
}

/** A party that ends in the small hours belongs to the day before. */
export function fallsOn(place: Place, day: HotelDay): boolean {
  const { from, to } = spanOf(place);
  return from < day.to && (from >= day.from || to > day.opens);
}

/** The live bookings within a span that take any hall of a space. */
export function bookingsIn(space: Space, within: Span, { spaces, bookings }: Diary): Booking[] {
  return bookings.filter(
    (booking) =>
      isLive(booking) &&
      spansOverlap(spanOf(booking), within) &&
      spanClosedBy(booking, space.id, spaces),
  );
}

/** The stretches of an hour or more in which a new booking of the space would meet no other. */
export function freeStretches(space: Space, within: Span, { spaces, bookings }: Diary): Span[] {
  const closed = bookings
    .filter(isLive)
    .flatMap((booking) => spanClosedBy(booking, space.id, spaces) ?? [])
    .sort((a, b) => a.from - b.from);
  const stretches: Span[] = [];
  let { from } = within;
  for (const span of [...closed, { from: within.to, to: within.to }]) {
    const to = Math.min(span.from, within.to);
    if (to - from >= SHORTEST_STRETCH_MS) stretches.push({ from, to });
    from = Math.max(from, span.to);
  }
  return stretches;
}

export type Occupancy = "confirmed" | "option" | "free";

/** The firmest hold on a space on one day. */
export function occupancyOf(space: Space, day: HotelDay, diary: Diary): Occupancy {
  const held = bookingsIn(space, day, diary).filter((booking) => fallsOn(booking, day));
  if (held.some((booking) => standingOf(booking) === "confirmed")) return "confirmed";
  return held.length > 0 ? "option" : "free";
}

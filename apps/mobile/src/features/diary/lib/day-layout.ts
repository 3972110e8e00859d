import {
  atHourIn,
  type Booking,
  type HotelDay,
  OPENING_HOUR,
  type Span,
  spanOf,
  spansOverlap,
} from "@placecard/domain";

import type { HotelClock } from "@/shared/lib/format/use-hotel-clock";

/** The hours that a scale marks before midnight. More than these would run into each other on a phone. */
const USUAL_HOURS = [OPENING_HOUR, 12, 16, 20];
const EARLY_HOURS = [6, 12, 18];
const ALL_HOURS = [0, ...EARLY_HOURS];

/** The instants that a day's scale marks. It starts before opening only for a booking that is there. */
export function ticksOf(day: string, bounds: HotelDay, shown: Booking[], zone: string): number[] {
  const earliest = Math.min(...shown.map((booking) => spanOf(booking).from));
  const hours =
    [USUAL_HOURS, EARLY_HOURS].find(([first = 0]) => atHourIn(day, first, zone) <= earliest) ??
    ALL_HOURS;
  return [...hours.map((hour) => atHourIn(day, hour, zone)), bounds.to];
}

/** A span's times, with its days where the times alone would pass for a few hours of this day. */
export function timesOn(day: HotelDay, span: Span, clock: HotelClock): string {
  const ofThisDay = span.from >= day.from && span.to - span.from < day.to - day.from;
  return ofThisDay ? clock.timesText(span) : clock.spanText(span);
}

/** Where a span lies along a bar, as shares of its width from 0 to 1. */
export function shareOf(span: Span, bar: Span): { left: number; width: number } {
  const at = (instant: number): number =>
    Math.min(1, Math.max(0, (instant - bar.from) / (bar.to - bar.from)));
  return { left: at(span.from), width: at(span.to) - at(span.from) };
}

/** Stacks overlapping bookings: the confirmed on top, and each option below those ahead of it. */
export function inLanes(shown: Booking[]): { booking: Booking; lane: number }[] {
  const turn = ({ status, held_since }: Booking): string =>
    `${status === "confirmed" ? 0 : 1}${held_since}`;
  const placed: { booking: Booking; lane: number }[] = [];
  for (const booking of [...shown].sort((a, b) => (turn(a) < turn(b) ? -1 : 1))) {
    const above = placed.filter((other) => spansOverlap(spanOf(other.booking), spanOf(booking)));
    placed.push({ booking, lane: Math.max(-1, ...above.map(({ lane }) => lane)) + 1 });
  }
  return placed;
}

import { type Booking, isLive } from "../diary/booking";
import { dayIn, daysBetween, instantAtStartOf, plusDays } from "../values/days";

/** A won deal's date, with its live bookings in order of time. */
export type Schedule = { day: string | null; live: Booking[]; timeZone: string };

function isOnTheDay(booking: Booking, { day, timeZone }: Schedule): boolean {
  return (
    day !== null &&
    booking.ends_at > instantAtStartOf(day, timeZone) &&
    booking.starts_at < instantAtStartOf(plusDays(day, 1), timeZone)
  );
}

/** A new date moves no booking, since the space may be taken then. Until they follow, the event has no room. */
export function missesItsBookings(schedule: Schedule): boolean {
  const { day, live } = schedule;
  return day !== null && live.length > 0 && !live.some((booking) => isOnTheDay(booking, schedule));
}

/** The deal's own date while anything is booked on it, or else the first confirmed day. */
export function bookedDay(schedule: Schedule): string | null {
  const { day, live, timeZone } = schedule;
  const first = live.find(({ status }) => status === "confirmed");
  if (!first || live.some((booking) => isOnTheDay(booking, schedule))) return day;
  return dayIn(timeZone, first.starts_at);
}

/** The event's date after a write to one of its bookings. It follows the last booking to leave the day. */
export function dayAfterBooking(
  schedule: Schedule,
  previous: Booking | null,
  booking: Booking,
): string | null {
  const { day, live, timeZone } = schedule;
  if (day === null) return bookedDay(schedule);
  if (!previous || live.some((each) => isOnTheDay(each, schedule))) return day;

  const leftTheDay = isLive(previous) && isOnTheDay(previous, schedule);
  const moved = daysBetween(
    dayIn(timeZone, previous.starts_at),
    dayIn(timeZone, booking.starts_at),
  );
  if (leftTheDay && isLive(booking) && moved !== 0) return plusDays(day, moved);
  const confirmed = booking.status === "confirmed" && previous.status !== "confirmed";
  return leftTheDay || confirmed ? bookedDay(schedule) : day;
}

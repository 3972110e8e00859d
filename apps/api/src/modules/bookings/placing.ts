import type { Queries } from "@placecard/database";
import {
  type Booking,
  decisionDue,
  type Diary,
  mayFree,
  notFound,
  noticesOfBooking,
  noticesOfFreeing,
  type NotificationFacts,
  type Place,
  placeBooking,
  reachOf,
  rivalsOf,
} from "@placecard/domain";

import { insertNotifications, withdrawReminders } from "../notifications/notifications.queries";
import type { Write } from "../records/write";
import { findSpaces, lockDiary } from "../spaces/spaces.queries";
import {
  findBookings,
  findDealState,
  findTurnedAway,
  sharingAHall,
  withdrawOutdated,
} from "./bookings.queries";

/** Every booking that can be in the way of any of these, or of the same times in any space. */
async function diaryAround(
  queries: Queries,
  places: Place[],
  { anySpace = false } = {},
): Promise<Diary> {
  const between = places.map(reachOf).reduce((a, b) => ({
    from: a.from < b.from ? a.from : b.from,
    before: a.before > b.before ? a.before : b.before,
  }));
  const [spaces, bookings] = await Promise.all([
    findSpaces(queries),
    findBookings(
      queries,
      { ...between, live: true },
      anySpace ? undefined : sharingAHall(places.map(({ space_id }) => space_id)),
    ),
  ]);
  return { spaces, bookings };
}

export async function place(
  write: Write,
  booking: Booking,
  previous: Booking | null,
): Promise<Booking> {
  const { queries } = write;
  const [, deal, diary] = await Promise.all([
    lockDiary(queries),
    findDealState(queries, booking.deal_id),
    diaryAround(queries, [booking]),
  ]);
  if (!deal) throw notFound("deal");
  return placeBooking(booking, previous, deal, diary, write);
}

async function whoWasWaiting(write: Write, left: Booking): Promise<NotificationFacts[]> {
  const { queries } = write;
  const [near, turnedAway] = await Promise.all([
    diaryAround(queries, [left]),
    findTurnedAway(queries, reachOf(left)),
  ]);
  // What they wait for may be longer than what was given up, and be taken elsewhere.
  const wanted = [left, ...rivalsOf(left, near), ...turnedAway.flatMap(({ places }) => places)];
  // A deal that never had a booking could take any space.
  const diary = await diaryAround(queries, wanted, { anySpace: turnedAway.length > 0 });
  return noticesOfFreeing(left, diary, turnedAway, write);
}

/** Brings the feeds of those in the queue up to date with a booking that was just stored. */
export async function tellTheQueue(
  write: Write,
  booking: Booking,
  previous: Booking | null,
): Promise<void> {
  const { queries, organization, now } = write;
  const notices = noticesOfBooking(booking, previous, await diaryAround(queries, [booking]), write);
  if (previous && mayFree(booking, previous, now))
    notices.push(...(await whoWasWaiting(write, previous)));

  const decided = previous && decisionDue(previous) !== decisionDue(booking);
  await Promise.all([
    decided && withdrawReminders(queries, booking.id, [booking.owner_id]),
    ...notices.map((notice) => withdrawOutdated(queries, notice)),
    insertNotifications(queries, organization.id, notices, now),
  ]);
}

import {
  bookedDay,
  type Booking,
  bookingChangeLines,
  dayAfterBooking,
  type Deal,
  dealChangeLines,
  type Schedule,
} from "@placecard/domain";

import { bookingRows, findBookings } from "../bookings/bookings.queries";
import { dealRows } from "../deals/deals.queries";
import { change, hold } from "../records/records.service";
import type { Write } from "../records/write";
import { hasChanged } from "./changes.queries";
import { announce } from "./changes.service";
import { planTasks } from "./event-tasks.service";

async function scheduleOf({ queries, organization }: Write, deal: Deal): Promise<Schedule> {
  const live = await findBookings(queries, { deal_id: deal.id, live: true });
  return { day: deal.event_date, live, timeZone: organization.time_zone };
}

/** A deal that is being won takes the date that is confirmed for it, unless this write gives it one. */
export async function withBookedDay(
  write: Write,
  deal: Deal,
  previous: Deal | null,
): Promise<Deal> {
  const winning = previous && previous.stage !== "won" && deal.stage === "won";
  if (!winning || deal.event_date !== previous.event_date) return deal;
  return { ...deal, event_date: bookedDay(await scheduleOf(write, deal)) };
}

/** Bookings that were for everyone still are, or the sheet would give the kitchen two counts. */
async function passOnGuests(write: Write, { id, guests }: Deal, previous: Deal): Promise<void> {
  if (guests === previous.guests || guests === null || previous.guests === null) return;
  for (const booking of await findBookings(write.queries, { deal_id: id, live: true })) {
    if (booking.guests === previous.guests)
      await change(write, bookingRows, await hold(write, bookingRows, booking.id), { guests });
  }
}

/** What a stored deal means for those who run its event. */
export async function followDeal(write: Write, deal: Deal, previous: Deal | null): Promise<void> {
  if (previous) {
    await passOnGuests(write, deal, previous);
    const underWay = deal.stage === "won" && (await hasChanged(write.queries, deal.id));
    // Before the checklist starts, since what led to their tasks is no change to its assignees.
    await announce(write, deal, dealChangeLines(previous, deal, underWay));
  }
  await planTasks(write, deal, previous);
}

/** The same for a stored booking, which may take the event to another day. */
export async function followBooking(
  write: Write,
  booking: Booking,
  previous: Booking | null,
): Promise<void> {
  const deal = await hold(write, dealRows, booking.deal_id);
  if (deal.stage !== "won") return;
  const event_date = dayAfterBooking(await scheduleOf(write, deal), previous, booking);
  const dated =
    event_date === deal.event_date ? deal : await change(write, dealRows, deal, { event_date });
  await announce(write, dated, [
    ...dealChangeLines(deal, dated, true),
    ...bookingChangeLines(previous, booking, deal),
  ]);
  await planTasks(write, dated, deal);
}

import { type Deal, requireArchivable } from "@placecard/domain";

import { withdrawReminders } from "../notifications/notifications.queries";
import { change, hold } from "../records/records.service";
import type { Write } from "../records/write";
import { lockDiary } from "../spaces/spaces.queries";
import { findBookings } from "./bookings.queries";
import { bookingTable } from "./bookings.service";

/** What a change to a deal means for its bookings: losing releases them, and they bar archiving. */
export async function settleBookings(
  write: Write,
  deal: Deal,
  previous: Deal | null,
): Promise<void> {
  if (!previous) return;
  const lost = deal.stage === "lost" && previous.stage !== "lost";
  const archived = deal.archived && !previous.archived;
  const handedOver = deal.owner_id !== previous.owner_id;
  if (!lost && !archived && !handedOver) return;

  const { queries, now } = write;
  await lockDiary(queries);
  const live = await findBookings(queries, { deal_id: deal.id, live: true });
  if (archived && !lost) requireArchivable(live, now);
  for (const { id } of live) {
    if (handedOver) await withdrawReminders(queries, id, [previous.owner_id]);
    if (lost)
      await change(write, bookingTable, await hold(write, bookingTable, id), {
        status: "released",
      });
  }
}

import { randomUUID } from "node:crypto";

import {
  bookings,
  deals,
  isLive,
  placeBooking,
  requireArchivable,
  spaces,
} from "@placecard/domain";

import type { Store, Write } from "./store";

export function addSpace(store: Store, input: object) {
  const [id, now] = [randomUUID(), new Date().toISOString()];
  store.table("space").set(id, {
    id,
    org_id: store.organization.id,
    created_at: now,
    updated_at: now,
    capacity: null,
    capacities: {},
    setup_minutes: 0,
    cleardown_minutes: 0,
    part_ids: [],
    archived: false,
    ...input,
  });
  return id;
}

/** The diary's rules, for a record that is about to be stored. The queue's news is the server's alone. */
export function underDiaryRules(store: Store, write: Write, entity: string, record, previous) {
  if (entity === "booking") {
    const diary = { spaces: store.all(spaces), bookings: store.all(bookings) };
    return placeBooking(record, previous, store.get(deals, record.deal_id), diary, write);
  }
  if (entity !== "deal") return record;
  const live = store.all(bookings).filter((each) => each.deal_id === record.id && isLive(each));
  if (record.stage === "lost")
    live.forEach((each) => store.change(write, bookings, each, { status: "released" }));
  else if (record.archived) requireArchivable(live, write.now);
  return record;
}

import * as z from "zod";

import { optionalDay, orBlank } from "../values/schemas";

export const headCount = z.int().min(0).max(100_000);

/** What a client asks for. A lead has these, and hands them to its deal. */
export const enquiryFields = {
  event_date: optionalDay,
  guests: orBlank(headCount),
  guest_rooms: orBlank(headCount),
};

export const lostReasons = [
  "price",
  "date_not_free",
  "other_venue",
  "cancelled",
  "no_reply",
  "other",
] as const;
export type LostReason = (typeof lostReasons)[number];

export const lostReason = orBlank(z.enum(lostReasons));

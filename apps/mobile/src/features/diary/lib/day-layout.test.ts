import { hotelDay } from "@placecard/domain";
import { expect, test } from "vitest";

import { ticksOf } from "./day-layout";

test.each([
  ["2030-03-12T08:00:00Z", [8, 12, 16, 20, 0]],
  ["2030-03-12T07:30:00Z", [6, 12, 18, 0]],
  ["2030-03-11T19:00:00Z", [0, 6, 12, 18, 0]],
])("a day's scale takes in a booking from %s with five marks at most", (starts_at, hours) => {
  const booking = { starts_at, ends_at: "2030-03-12T10:00:00Z" };
  const ticks = ticksOf("2030-03-12", hotelDay("2030-03-12", "UTC"), [booking], "UTC");
  expect(ticks.map((tick) => new Date(tick).getUTCHours())).toEqual(hours);
});

import { afterEach, expect, test, vi } from "vitest";

import { atHourIn } from "./days";

afterEach(() => vi.unstubAllEnvs());

const times = [
  // The clock shows these twice.
  ["Europe/London", "2027-10-31", 1.5, "2027-10-31T00:30"],
  ["America/New_York", "2027-11-07", 1, "2027-11-07T05:00"],
  ["America/Havana", "2027-11-07", 0, "2027-11-07T04:00"],
  ["Pacific/Auckland", "2027-04-04", 2.5, "2027-04-03T13:30"],
  // It skips these.
  ["Europe/London", "2027-03-28", 1.5, "2027-03-28T01:30"],
  ["America/Santiago", "2027-09-05", 0, "2027-09-05T04:00"],
  // And it has just changed.
  ["Europe/London", "2027-10-31", 2, "2027-10-31T02:00"],
  ["America/New_York", "2027-03-14", 3, "2027-03-14T07:00"],
  ["America/New_York", "2027-03-14", 8, "2027-03-14T12:00"],
] as const;

test.each(["UTC", "Europe/London", "America/Los_Angeles", "Asia/Tokyo"])(
  "a hotel's time around a clock change is the same instant on a device in %s",
  (device) => {
    vi.stubEnv("TZ", device);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(device);
    expect(times.map(([zone, day, hour]) => new Date(atHourIn(day, hour, zone)))).toEqual(
      times.map(([, , , instant]) => new Date(`${instant}Z`)),
    );
  },
);

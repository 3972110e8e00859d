import * as z from "zod";

import { changesTo, view } from "../contract/view";
import { applyToList, listFilter } from "../records/list";
import { instantAtStartOf, monthOf, plusDays } from "../values/days";
import { DAY_MS } from "../values/durations";
import { instant, problem } from "../values/schemas";
import { bookings } from "./booking";
import { reachOf } from "./overlap";

const LONGEST_MS = 62 * DAY_MS;

const query = z
  .object({ from: instant, before: instant })
  .refine(({ from, before }) => !(Date.parse(before) - Date.parse(from) > LONGEST_MS), {
    path: ["before"],
    ...problem("out_of_range"),
  });

export const diaryPage = view({
  path: "/diary",
  summary: "Give every live booking between two instants, at most 62 days apart",
  query,
  answer: z.object({ bookings: z.array(bookings.record) }),
  reads: ["booking"],
  empty: { bookings: [] },
  holds: (answer) => answer.bookings,
  apply: (answer, changes, between, { organization }) => ({
    bookings: applyToList(
      bookings,
      answer.bookings,
      changesTo(bookings, changes),
      listFilter(bookings, { ...between, live: true }, organization.region),
    ),
  }),
});

/** The page that has all that bears on the month of a day. */
export function diaryMonth(day: string, timeZone: string): z.infer<typeof query> {
  const { first, last } = monthOf(day);
  return reachOf({
    starts_at: instantAtStartOf(first, timeZone),
    ends_at: instantAtStartOf(plusDays(last, 1), timeZone),
  });
}

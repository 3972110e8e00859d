import * as z from "zod";

import { changesTo, recount, view } from "../contract/view";
import { listFilter } from "../records/list";
import { instant } from "../values/schemas";
import { type FollowUpFilters, followUps } from "./follow-up";

/** "My today's" is the device's day, so the device names its bounds. */
const day = z.object({ from: instant, before: instant });
const counts = z.object({ fresh: z.int(), repeat: z.int(), today: z.int() });

export type DayBounds = z.infer<typeof day>;
export type FollowUpSegment = keyof z.infer<typeof counts>;

export function followUpSegments(
  userId: string,
  today: DayBounds,
): Record<FollowUpSegment, FollowUpFilters> {
  return {
    fresh: { kind: "fresh" },
    repeat: { kind: "repeat" },
    today: { assigned_to: userId, ...today },
  };
}

export const followUpSummary = view({
  path: "/follow-ups/summary",
  summary: "Count the follow-ups still to do in each segment",
  query: day,
  answer: counts,
  reads: ["follow_up"],
  empty: { fresh: 0, repeat: 0, today: 0 },
  apply(answer, changes, today, { profile, organization }) {
    const segments = followUpSegments(profile.id, today);
    const count = (segment: FollowUpSegment): number =>
      recount(
        answer[segment],
        changesTo(followUps, changes),
        listFilter(followUps, { ...segments[segment], open: true }, organization.region),
      );
    return { fresh: count("fresh"), repeat: count("repeat"), today: count("today") };
  },
});

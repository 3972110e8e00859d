import type { DealFilters } from "../deals/deal";
import type { FollowUpFilters } from "../follow-ups/follow-up";
import type { LeadFilters } from "../leads/lead";
import type { Caller } from "../people/caller";
import { instantAtStartOf, plusDays } from "../values/days";
import { lookingBack, type ReportPeriod } from "./period";

export type ReportLists = Record<"activity", FollowUpFilters> &
  Record<"won" | "won_by_month" | "expected" | "expected_by_month" | "lost_deals", DealFilters> &
  Record<"sources" | "lost_leads", LeadFilters>;

/** The one person whose figures the caller may see. A manager has no such limit. */
export function figuresLimitedTo({ profile }: Caller): string | undefined {
  return profile.role === "manager" ? undefined : profile.id;
}

/**
 * The list that each table of a report totals. The server groups these lists and the app opens
 * them, so a figure and its records cannot drift apart.
 */
export function reportLists(days: ReportPeriod, caller: Caller): ReportLists {
  const person = figuresLimitedTo(caller);
  const bounds = ({ from, to }: ReportPeriod): [string, string] => [
    instantAtStartOf(from, caller.organization.time_zone),
    instantAtStartOf(plusDays(to, 1), caller.organization.time_zone),
  ];
  const [from, before] = bounds(days);
  const [trendFrom, trendBefore] = bounds(lookingBack(days));
  const closed = { closed_from: from, closed_before: before };
  const won = { owner_id: person, stage: "won" } as const;
  const open = { owner_id: person, open: true };

  return {
    activity: { assigned_to: person, done_from: from, done_before: before },
    won: { ...won, ...closed },
    won_by_month: { ...won, closed_from: trendFrom, closed_before: trendBefore },
    expected: { ...open, expected_from: days.from, expected_to: days.to },
    expected_by_month: open,
    sources: { assigned_to: person, created_from: from, created_before: before },
    lost_deals: { owner_id: person, stage: "lost", ...closed },
    lost_leads: { assigned_to: person, status: "lost", ...closed },
  };
}

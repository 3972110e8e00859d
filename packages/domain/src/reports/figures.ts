import type { DealFilters } from "../deals/deal";
import type { FollowUpFilters } from "../follow-ups/follow-up";
import type { LeadFilters } from "../leads/lead";
import type { Caller } from "../people/caller";
import { instantAtStartOf, plusDays } from "../values/days";
import { lookingBack, periodOfMonths, type ReportPeriod } from "./period";

export type ReportLists = Record<"activity", FollowUpFilters> &
  Record<"won" | "won_by_month" | "expected" | "expected_by_month" | "lost_deals", DealFilters> &
  Record<"sources" | "lost_leads", LeadFilters>;

/** The one person whose figures the caller may see. A manager has no such limit. */
export function figuresLimitedTo({ profile }: Caller): string | undefined {
  return profile.role === "manager" ? undefined : profile.id;
}

function instantsOf({ from, to }: ReportPeriod, caller: Caller): [from: string, before: string] {
  const { time_zone } = caller.organization;
  return [instantAtStartOf(from, time_zone), instantAtStartOf(plusDays(to, 1), time_zone)];
}

/**
 * The list that each table of a report totals. The server groups these lists and the app opens
 * them, so a figure and its records cannot drift apart.
 */
export function reportLists(days: ReportPeriod, caller: Caller): ReportLists {
  const person = figuresLimitedTo(caller);
  const [from, before] = instantsOf(days, caller);
  const [trendFrom, trendBefore] = instantsOf(lookingBack(days), caller);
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

/** The records behind one figure. */
export type FigureList =
  | { entity: "follow_up"; filters: FollowUpFilters }
  | { entity: "deal"; filters: DealFilters }
  | { entity: "lead"; filters: LeadFilters };

type ListOf<Group> = (group?: Group) => FigureList;

/** Each gives the list of one row, or without an argument that of the total. */
export type FigureLists = Record<
  "calls" | "visits" | "check_ins" | "won" | "expected",
  ListOf<string>
> &
  Record<"leads" | "converted" | "contacted", ListOf<LeadFilters["source"]>> &
  Record<"lostDeals" | "lostLeads", ListOf<LeadFilters["lost_reason"]>> & {
    wonIn(months: string[], person?: string): FigureList;
    expectedIn(firstMonth?: string, lastMonth?: string): FigureList;
    undated(): FigureList;
  };

export function figureLists(days: ReportPeriod, caller: Caller): FigureLists {
  const lists = reportLists(days, caller);
  const own = figuresLimitedTo(caller);
  const ofDeals = (filters: DealFilters): FigureList => ({ entity: "deal", filters });
  const ofLeads = (filters: LeadFilters): FigureList => ({ entity: "lead", filters });
  const ofActivity =
    (filters: FollowUpFilters): ListOf<string> =>
    (assigned_to = own) => ({
      entity: "follow_up",
      filters: { ...lists.activity, ...filters, assigned_to },
    });

  return {
    calls: ofActivity({ is_visit: false }),
    visits: ofActivity({ is_visit: true }),
    check_ins: ofActivity({ checked_in: true }),
    won: (owner_id = own) => ofDeals({ ...lists.won, owner_id }),
    wonIn([first = "", ...rest], owner_id = own) {
      const [closed_from, closed_before] = instantsOf(periodOfMonths(first, rest.at(-1)), caller);
      return ofDeals({ ...lists.won, closed_from, closed_before, owner_id });
    },
    expected: (owner_id = own) => ofDeals({ ...lists.expected, owner_id }),
    expectedIn: (first, last) =>
      ofDeals({
        ...lists.expected_by_month,
        expected_from: first && periodOfMonths(first).from,
        expected_to: last && periodOfMonths(last).to,
      }),
    undated: () => ofDeals({ ...lists.expected_by_month, dated: false }),
    leads: (source) => ofLeads({ ...lists.sources, source }),
    converted: (source) => ofLeads({ ...lists.sources, source, status: "converted" }),
    contacted: (source) => ofLeads({ ...lists.sources, source, contacted: true }),
    lostDeals: (lost_reason) => ofDeals({ ...lists.lost_deals, lost_reason }),
    lostLeads: (lost_reason) => ofLeads({ ...lists.lost_leads, lost_reason }),
  };
}

import * as z from "zod";

import { changesTo, view } from "../contract/view";
import { deals } from "../deals/deal";
import { followUps } from "../follow-ups/follow-up";
import { type Lead, leads } from "../leads/lead";
import type { BaseFilters, BaseRecord, ListedKind } from "../records/kind";
import { listFilter } from "../records/list";
import { dayIn } from "../values/days";
import { id } from "../values/schemas";
import { reportLists } from "./figures";
import { reasonGiven } from "./filters";
import { reportPeriod, yearMonth, yearMonthOf } from "./period";
import { retally, type Tallied } from "./tally";

const count = z.int();
const worth = { count, amount: z.string() };

const answer = z
  .object({
    activity: z.array(
      z.object({ user_id: id, count, calls: count, visits: count, check_ins: count }),
    ),
    won: z.array(z.object({ user_id: id, ...worth })),
    won_by_month: z.array(z.object({ month: yearMonth, user_id: id, ...worth })),
    expected: z.array(z.object({ user_id: id, ...worth })),
    expected_by_month: z.array(z.object({ month: yearMonth.nullable(), ...worth })),
    sources: z.array(
      z.object({
        source: leads.fields.source,
        count,
        converted: count,
        contacted: count,
        /** The sum over those contacted. */
        wait_seconds: count,
      }),
    ),
    lost_deals: z.array(z.object({ reason: reasonGiven, ...worth })),
    lost_leads: z.array(z.object({ reason: reasonGiven, count })),
  })
  .meta({ id: "Report" });

export type Report = z.infer<typeof answer>;

/** A lead that was called before it reached the server, as happens offline, did not wait. */
function secondsWaited({ created_at, first_contact_at }: Lead): number {
  const waited = Date.parse(first_contact_at ?? created_at) - Date.parse(created_at);
  return Math.max(0, Math.floor(waited / 1000));
}

export const report = view({
  path: "/reports",
  summary: "Give a period's figures: the team's to a manager, and their own to staff",
  query: reportPeriod,
  answer,
  reads: ["follow_up", "deal", "lead"],
  empty: {
    activity: [],
    won: [],
    won_by_month: [],
    expected: [],
    expected_by_month: [],
    sources: [],
    lost_deals: [],
    lost_leads: [],
  },
  apply(tables, changes, days, caller) {
    const { region, time_zone } = caller.organization;
    const lists = reportLists(days, caller);
    const among = <R extends BaseRecord, Filters extends BaseFilters>(
      kind: ListedKind<R, Filters>,
      filters: Filters,
    ): Tallied<R> => ({
      changes: changesTo(kind, changes),
      belongs: listFilter(kind, filters, region),
    });

    return {
      activity: retally(tables.activity, among(followUps, lists.activity), (followUp) => [
        { user_id: followUp.assigned_to },
        {
          count: 1,
          calls: Number(!followUp.is_visit),
          visits: Number(followUp.is_visit),
          check_ins: Number(followUp.checkin_at !== null),
        },
      ]),
      won: retally(tables.won, among(deals, lists.won), (deal) => [
        { user_id: deal.owner_id },
        { count: 1, amount: deal.amount },
      ]),
      won_by_month: retally(tables.won_by_month, among(deals, lists.won_by_month), (deal) => [
        { month: yearMonthOf(dayIn(time_zone, deal.closed_at ?? "")), user_id: deal.owner_id },
        { count: 1, amount: deal.amount },
      ]),
      expected: retally(tables.expected, among(deals, lists.expected), (deal) => [
        { user_id: deal.owner_id },
        { count: 1, amount: deal.expected_value },
      ]),
      expected_by_month: retally(
        tables.expected_by_month,
        among(deals, lists.expected_by_month),
        (deal) => [
          { month: deal.expected_close && yearMonthOf(deal.expected_close) },
          { count: 1, amount: deal.expected_value },
        ],
      ),
      sources: retally(tables.sources, among(leads, lists.sources), (lead) => [
        { source: lead.source },
        {
          count: 1,
          converted: Number(lead.status === "converted"),
          contacted: Number(lead.first_contact_at !== null),
          wait_seconds: secondsWaited(lead),
        },
      ]),
      lost_deals: retally(tables.lost_deals, among(deals, lists.lost_deals), (deal) => [
        { reason: deal.lost_reason ?? "none" },
        { count: 1, amount: deal.amount },
      ]),
      lost_leads: retally(tables.lost_leads, among(leads, lists.lost_leads), (lead) => [
        { reason: lead.lost_reason ?? "none" },
        { count: 1 },
      ]),
    };
  },
});

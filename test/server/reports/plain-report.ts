import { sumOf, ZONE } from "./season";

// The report worked out from the season's facts, with none of the product's code.

const calendar = new Intl.DateTimeFormat("sv-SE", { timeZone: ZONE });
const dayOf = (moment) => calendar.format(new Date(moment));
const monthOf = (moment) => dayOf(moment).slice(0, 7);

function table(records, groupOf, sumsOf = () => ({})) {
  const live = records.filter(({ archived }) => !archived);
  const keyOf = (record) => Object.values(groupOf(record)).join();
  return [...new Set(live.map(keyOf))].sort().map((key) => {
    const members = live.filter((record) => keyOf(record) === key);
    return { ...groupOf(members[0]), count: members.length, ...sumsOf(members) };
  });
}

const byPerson = ({ user_id }) => ({ user_id });
const byReason = ({ reason }) => ({ reason: reason ?? "none" });
const worth = (deals) => ({ amount: sumOf(deals.map(({ cents }) => cents)) });
const expectedWorth = (deals) => ({
  amount: sumOf(deals.map(({ cents, probability }) => (cents * BigInt(probability) + 50n) / 100n)),
});

export function plainReport(season, { from, to, trendFrom }, counted) {
  const [leads, calls, deals] = [season.leads, season.calls, season.deals].map((records) =>
    records.filter(counted),
  );
  const inPeriod = (day) => day !== null && day >= from && day <= to;
  const happened = ({ at }) => inPeriod(dayOf(at));
  const won = deals.filter(({ stage }) => stage === "won");
  const open = deals.filter(({ stage }) => stage !== "won" && stage !== "lost");
  const made = ({ sort, archived }) => sort !== "cancelled" && !archived;
  const waitsOf = (lead) =>
    season.calls
      .filter((call) => made(call) && season.leads[call.lead] === lead)
      .map(({ at }) => Math.max(0, Math.floor((Date.parse(at) - Date.parse(lead.at)) / 1000)));

  return {
    activity: table(calls.filter(made).filter(happened), byPerson, (own) => ({
      calls: own.filter(({ sort }) => sort === "call").length,
      visits: own.filter(({ sort }) => sort !== "call").length,
      check_ins: own.filter(({ sort }) => sort === "check-in").length,
    })),
    won: table(won.filter(happened), byPerson, worth),
    won_by_month: table(
      won.filter(({ at }) => monthOf(at) >= trendFrom && monthOf(at) <= to.slice(0, 7)),
      ({ at, user_id }) => ({ month: monthOf(at), user_id }),
      worth,
    ),
    expected: table(
      open.filter(({ closes }) => inPeriod(closes)),
      byPerson,
      expectedWorth,
    ),
    expected_by_month: table(
      open,
      ({ closes }) => ({ month: closes && closes.slice(0, 7) }),
      expectedWorth,
    ),
    sources: table(
      leads.filter(happened),
      ({ source }) => ({ source }),
      (own) => {
        const waits = own.map(waitsOf).filter((each) => each.length > 0);
        return {
          converted: own.filter(({ status }) => status === "converted").length,
          contacted: waits.length,
          wait_seconds: waits.reduce((sum, each) => sum + Math.min(...each), 0),
        };
      },
    ),
    lost_deals: table(
      deals.filter((deal) => deal.stage === "lost" && happened(deal)),
      byReason,
      worth,
    ),
    lost_leads: table(
      leads.filter(({ status, closedAt }) => status === "lost" && inPeriod(dayOf(closedAt))),
      byReason,
    ),
  };
}

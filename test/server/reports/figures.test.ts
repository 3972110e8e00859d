import { asNew, figureLists, kinds, listFilter, report } from "@placecard/domain";
import { beforeAll, describe, expect, test } from "vitest";

import { realServerForSuite } from "../../support/backends";
import { openHotel } from "../../support/hotel";
import { plainReport } from "./plain-report";
import { playSeason, sumOf, ZONE } from "./season";

const server = realServerForSuite();
let team, season, stored;

async function wholeList(entity, filters = {}) {
  const query = JSON.parse(JSON.stringify(filters));
  const { items, next_cursor: cursor } = await team[0].read(kinds[entity].path, query);
  return cursor ? [...items, ...(await wholeList(entity, { ...filters, cursor }))] : items;
}

beforeAll(async () => {
  const hotel = await openHotel(server, { time_zone: ZONE });
  team = await Promise.all([hotel.hire("Nadia", "manager"), hotel.hire("Mei"), hotel.hire("Tom")]);
  season = await playSeason(server, team);
  stored = {};
  for (const entity of report.reads)
    stored[entity] = [
      ...(await wholeList(entity)),
      ...(await wholeList(entity, { archived: true })),
    ];
  // Without a time, the list leaves out those of archived leads.
  stored.follow_up = await wholeList("follow_up", { done_from: "2000-01-01T00:00:00Z" });
}, 60_000);

/** Every figure of a report: the list that the app opens for it, its count, and its amount. */
function figuresOf(tables, lists) {
  const each = (rows, listOf, summed = "amount") =>
    rows.map((row) => [listOf(row), row.count, row.amount && { [summed]: row.amount }]);
  return [
    ...tables.activity.flatMap((row) =>
      ["calls", "visits", "check_ins"].map((name) => [lists[name](row.user_id), row[name]]),
    ),
    ...each(tables.won, (row) => lists.won(row.user_id)),
    ...each(tables.won_by_month, (row) => lists.wonIn([row.month], row.user_id)),
    ...each(tables.expected, (row) => lists.expected(row.user_id), "expected_value"),
    ...each(
      tables.expected_by_month,
      ({ month }) => (month ? lists.expectedIn(month, month) : lists.undated()),
      "expected_value",
    ),
    ...tables.sources.flatMap(({ source, count, converted, contacted }) => [
      [lists.leads(source), count],
      [lists.converted(source), converted],
      [lists.contacted(source), contacted],
    ]),
    ...each(tables.lost_deals, (row) => lists.lostDeals(row.reason)),
    ...each(tables.lost_leads, (row) => lists.lostLeads(row.reason)),
  ];
}

describe.each([
  ["the month before", "2026-02-01", "2026-02-28", "2025-09"],
  ["the month of a clock change", "2026-03-01", "2026-03-31", "2025-10"],
  ["the week of a clock change", "2026-03-23", "2026-03-29", "2025-10"],
  ["a day of 23 hours", "2026-03-29", "2026-03-29", "2025-10"],
  ["a week across a month's edge", "2026-03-30", "2026-04-05", "2025-11"],
  ["a year", "2026-03-01", "2027-02-28", "2026-03"],
])("%s", (_name, from, to, trendFrom) => {
  test.each([
    ["a manager", 0, () => true],
    ["staff", 1, ({ who }) => who === 1],
  ])("for %s, equals a plain calculation and its lists", async (_role, who, counted) => {
    const { read, session } = team[who];
    const tables = await read("/reports", { from, to });
    expect(tables).toEqual(plainReport(season, { from, to, trendFrom }, counted));
    if (who === 0) expect(Object.values(tables)).not.toContainEqual([]);

    const everything = report.reads.flatMap((entity) => asNew(entity, stored[entity]));
    expect(report.apply(report.empty, everything, { from, to }, session)).toEqual(tables);
    const archiving = everything.map(({ entity, after }) => ({
      entity,
      before: after,
      after: { ...after, archived: true },
    }));
    expect(report.apply(tables, archiving, { from, to }, session)).toEqual(report.empty);

    const figures = figuresOf(tables, figureLists({ from, to }, session));
    for (const [{ entity, filters }, count, sums = {}] of figures) {
      const items = await wholeList(entity, filters);
      expect(items, JSON.stringify(filters)).toHaveLength(count);
      expect(stored[entity].filter(listFilter(kinds[entity], filters, "DE"))).toEqual(items);
      for (const [name, sum] of Object.entries(sums))
        expect(sumOf(items.map((item) => BigInt(item[name].replace(".", ""))))).toBe(sum);
    }
  });
});

test("another hotel's manager gets none of it", async () => {
  const stranger = await (await openHotel(server)).hire("Stranger", "manager");
  const year = { from: "2026-01-01", to: "2026-12-31" };
  expect(await stranger.read("/reports", year)).toEqual(report.empty);
});

test("a hotel gets its report in a zone whose old name PostgreSQL has dropped", async () => {
  server.setNow("2026-04-01T05:59:00Z");
  const mei = await (
    await openHotel(server, { time_zone: "Canada/East-Saskatchewan" })
  ).hire("Mei");
  await mei.create("/deals", { name: "Gala", stage: "won" });
  const { won_by_month } = await mei.read("/reports", { from: "2026-04-01", to: "2026-04-30" });
  expect(won_by_month).toMatchObject([{ month: "2026-03", count: 1 }]);
});

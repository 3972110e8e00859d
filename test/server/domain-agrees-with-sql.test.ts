import { sql } from "@placecard/database";
import {
  asNew,
  dashboard,
  dashboardWindow,
  dayIn,
  dealStages,
  dealSummary,
  instantAtStartOf,
  monthOf,
  percentOf,
  plusDays,
  taskStatuses,
} from "@placecard/domain";
import fc from "fast-check";
import { expect, test } from "vitest";

import { realServerForSuite } from "../support/backends";
import { openHotel } from "../support/hotel";

const server = realServerForSuite();
const ask = (statement) => server.services.database.system.first(statement);

const amount = fc
  .oneof(fc.bigInt(0n, 99999n), fc.bigInt(0n, 10n ** 14n - 1n))
  .map((cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, "0")}`);
const probability = fc.integer({ min: 0, max: 100 });

test("expected values round as PostgreSQL's do", () =>
  fc.assert(
    fc.asyncProperty(amount, probability, async (money, percent) => {
      expect(
        await ask(sql`select round(${money}::numeric * ${percent} * 0.01, 2) as value`),
      ).toEqual({ value: percentOf(money, percent) });
    }),
    { seed: 3, numRuns: 400 },
  ));

test("days and months begin and end where PostgreSQL's do", () =>
  fc.assert(
    fc.asyncProperty(
      fc.date({ min: new Date("2023-01-01"), max: new Date("2025-01-01"), noInvalidDate: true }),
      fc.constantFrom(
        "Asia/Kolkata",
        "America/New_York",
        "Europe/Lisbon",
        "Pacific/Auckland",
        "Pacific/Chatham",
        "America/Santiago",
      ),
      async (instant, zone) => {
        const day = dayIn(zone, instant);
        expect(
          await ask(sql`
            select day, iso(day::timestamp at time zone ${zone}) as start, day + 7 as next_week,
              (date_trunc('month', day::timestamp) + interval '1 month - 1 day')::date as month_end
            from cast(${instant.toISOString()}::timestamptz at time zone ${zone} as date) as day`),
        ).toEqual({
          day,
          start: instantAtStartOf(day, zone),
          next_week: plusDays(day, 7),
          month_end: monthOf(day).last,
        });
      },
    ),
    { seed: 4, numRuns: 400 },
  ));

test("pipeline totals and dashboard counts worked out on a phone equal the server's", async () => {
  const mei = await (await openHotel(server)).hire("Mei");
  const createAll = (url, shape) =>
    Promise.all(
      fc
        .sample(fc.record({ ...shape, archived: fc.constantFrom(false, false, true) }), {
          seed: 5,
          numRuns: 80,
        })
        .map((values) => mei.create(url, values)),
    );
  const days = fc.integer({ min: -35, max: 35 }).map((offset) => plusDays("2027-03-01", offset));
  const deals = await createAll("/deals", {
    name: fc.constant("Deal"),
    amount,
    probability,
    stage: fc.constantFrom(...dealStages),
  });
  const tasks = await createAll("/tasks", {
    title: fc.constant("Task"),
    due_date: days,
    status: fc.constantFrom(...taskStatuses),
  });

  expect(await mei.read("/deals/summary")).toEqual(
    dealSummary.apply(dealSummary.empty, asNew("deal", deals), {}, mei.session),
  );
  for (const date of fc.sample(days, { seed: 6, numRuns: 25 })) {
    const window = dashboardWindow({ date }, "Asia/Kolkata", "");
    expect(await mei.read("/dashboard", { date })).toEqual(
      dashboard.apply(
        dashboard.empty,
        [...asNew("task", tasks), ...asNew("deal", deals)],
        window,
        mei.session,
      ),
    );
  }
});

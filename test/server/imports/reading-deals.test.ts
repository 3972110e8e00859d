import { readFile } from "node:fs/promises";

import { sql } from "@placecard/database";
import { beforeAll, expect, test } from "vitest";

import { realServerForSuite } from "../../support/backends";
import { importingHotel } from "./importing";

const server = realServerForSuite();
let hotel, owner: string;
beforeAll(async () => {
  hotel = await importingHotel(server);
  owner = (await hotel.addAccount("Nadia Rahman", "manager")).id;
});

const dealsIn = (content, options = {}) => hotel.tryFile("deals", content, { owner, ...options });

async function column(field: string, cells: string[], options = {}) {
  const { created, refused } = await dealsIn(
    [`Deal;${field}`, ...cells.map((cell, n) => `Gala ${n};${cell}`)].join("\n"),
    options,
  );
  return [...new Set(created.map((deal) => deal[field])), ...refused];
}

test("dates are read however they are spelled", async () => {
  const spellings = [
    "2027-03-25",
    "2027/3/25 10:00",
    "25.03.27",
    "25/3/2027 1:00 PM",
    "25-Mar-27",
    "March 25th, 2027",
    "25 de marzo de 2027",
    "2027年3月25日",
    "46471",
    "2027-03-24T19:00:00Z",
  ];
  expect(await column("expected_close", spellings)).toEqual(["2027-03-25"]);
  expect(await column("expected_close", ["30/02/2027"])).toEqual([
    '1: Expected close "30/02/2027" is not a date',
  ]);
});

test("day or month first is settled by the other rows, or else asked", async () => {
  expect(await column("expected_close", ["01/02/2027", "01/13/2027"])).toEqual([
    "2027-01-02",
    "2027-01-13",
  ]);
  expect(await column("expected_close", ["01/02/2027"], { dateOrder: "day-first" })).toEqual([
    "2027-02-01",
  ]);
  for (const others of [[], ["13/01/2027", "01/13/2027"]])
    await expect(column("expected_close", ["01/02/2027", ...others])).rejects.toThrow(
      '"01/02/2027" in row 2 could be 2027-02-01 or 2027-01-02',
    );
});

test("amounts are read however they are spelled, in the hotel's currency alone", async () => {
  const spellings = [
    "150000.5",
    "₹1,50,000.50",
    "Rs. 150,000.50/-",
    "150.000,50 INR",
    "150\u00A0000,5",
    "1.500005E+05",
  ];
  expect(await column("amount", spellings)).toEqual(["150000.50"]);
  expect(await column("amount", ["$100", "5k", "-5"])).toEqual([
    '1: Amount "$100" is not an amount in INR',
    '2: Amount "5k" is not an amount in INR',
    '3: Amount "-5" is negative',
  ]);
  expect(await dealsIn("Deal,Amount,Currency\nA,5,USD\nB,5,INR")).toMatchObject({
    created: [{ name: "B" }],
    refused: ['1: Currency "USD" is not INR'],
  });
  await expect(dealsIn("Deal,Amount (USD)\nA,5")).rejects.toThrow("The amounts are in USD");
});

test("the decimal mark is settled by the other rows, or else asked", async () => {
  expect(await column("amount", ["1.234", "2,50"])).toEqual(["1234.00", "2.50"]);
  expect(await column("amount", ["1.234"], { decimalMark: "point" })).toEqual(["1.23"]);
  await expect(column("amount", ["1.234"])).rejects.toThrow("could be 1.23 or 1234.00");
});

test("probabilities may be fractions", async () => {
  expect(await column("probability", ["0,2", "1", "5%"])).toEqual([20, 100, 5]);
  expect(await column("probability", ["20.0", "1", "0"])).toEqual([20, 1, 0]);
});

test("other products' stages and owners find ours, and an old win keeps its day", async () => {
  const mei = await hotel.addAccount("Mei Chow", "staff");
  const file =
    "Title,Stage,Status,Owner,Close date\nA,Proposal Made,Won,mei chow,2020-03-10\nB,Contract Sent,Open,A Leaver,\nC,On ice,,,";
  expect(await dealsIn(file)).toMatchObject({
    created: [
      { stage: "won", probability: 100, owner_id: mei.id, closed_at: "2020-03-09T18:30:00.000Z" },
      { stage: "negotiation", probability: 75, owner_id: owner, closed_at: null },
    ],
    refused: [expect.stringContaining('3: Stage "On ice" is none of')],
  });
  await expect(hotel.tryFile("deals", file)).rejects.toThrow("Deals need an owner");
});

// Written by XlsxWriter: dates from 1904, a hidden sheet and a cover first, rich text and a formula.
test("a workbook's dates, percentages and formulas give their values", async () => {
  expect(
    (await dealsIn(await readFile(new URL("pipeline.xlsx", import.meta.url)))).created,
  ).toMatchObject([
    { name: "Penhale & Wick", amount: "1.23", probability: 57, expected_close: "2027-02-01" },
    { name: "Gala", amount: "1000.30", probability: 20, expected_close: "2027-03-04" },
  ]);
});

test("a deal finds its lead beside an archived copy, but not beside a namesake", async () => {
  const leads = [
    "Name,Phone,Archived",
    "Ann Lee,+918123000001,yes",
    "Ann Lee,+918123000001,no",
    "Bo Lee,+918123000002,yes",
    "Bo Lee,+918123000003,no",
  ];
  const [, ann] = (await hotel.importFile("leads", leads.join("\n"))).created;
  const { created } = await dealsIn("Deal,Contact name\nGala,Ann Lee\nForum,Bo Lee");
  expect(created.map(({ lead_id }) => lead_id)).toEqual([ann.id, null]);
});

test("a dry run holds no transaction for PostgreSQL to end while the file is read", async () => {
  const held = sql`select from pg_stat_activity where datname = current_database() and state = 'idle in transaction' and query like 'fetch%'`;
  expect.assertions(1);
  await hotel.tryFile("deals", "Deal\nGala", { owner }, async () => {
    expect(await server.services.database.system.rows(held)).toEqual([]);
  });
});

import { inOrder, leads, listFilter } from "@placecard/domain";
import fc from "fast-check";
import { expect, test } from "vitest";

import { realServerForSuite } from "../support/backends";
import { aLead, openHotel } from "../support/hotel";

const server = realServerForSuite();

async function everyPage(person, query) {
  const pages = [await person.read("/leads", query)];
  while (pages.at(-1).next_cursor)
    pages.push(await person.read("/leads", { ...query, cursor: pages.at(-1).next_cursor }));
  return pages.flatMap(({ items }) => items);
}

const offline = (records, query) => inOrder(leads, records.filter(listFilter(leads, query, "IN")));

test("the server and an offline phone find the same leads in the same order", async () => {
  const mei = await (await openHotel(server)).hire("Mei");
  const unit = fc.constantFrom(..."aAbéÉñßøİıΣς山न्ि٣1 0-+%_\\'’\"{},😀");
  const names = fc.sample(fc.string({ unit, maxLength: 12 }), { seed: 1, numRuns: 80 });
  const records = await Promise.all(
    names.map((company_name) => mei.create("/leads", aLead({ company_name }))),
  );

  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 3 }), async (q) => {
      expect(await everyPage(mei, { q })).toEqual(offline(records, { q }));
    }),
    { seed: 2, numRuns: 120 },
  );
});

test("a search that runs past the scanned rows into the index misses and repeats nothing", async () => {
  const mei = await (await openHotel(server)).hire("Mei");
  const records = [];
  for (let batch = 0; batch < 26; batch++) {
    const values = Array.from({ length: 50 }, (_, n) =>
      aLead({ last_name: n % 25 ? "Common" : "Rare", rating: n ? "hot" : "cold" }),
    );
    records.push(...(await Promise.all(values.map((lead) => mei.create("/leads", lead)))));
  }

  for (const query of [
    { q: "rare" },
    { q: "rare priya", rating: "hot" },
    { q: "common" },
    { q: "absent" },
  ]) {
    expect(await everyPage(mei, query)).toEqual(offline(records, query));
  }
  expect(await mei.list("/leads", { q: "rare", page: 2 })).toEqual(
    offline(records, { q: "rare" }).slice(30),
  );
});

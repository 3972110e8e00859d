import { inOrder, leads, listFilter } from "@placecard/domain";
import fc from "fast-check";
import { expect, test } from "vitest";

import { leadRows } from "../../apps/api/src/modules/leads/leads.queries";
import { insertRecords } from "../../apps/api/src/modules/records/records.queries";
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
  const model = await mei.create("/leads", aLead({ archived: true }));
  // In list order. "Rare" is among the first rows and earns the long scan; "Late" is not.
  const records = Array.from({ length: 4200 }, (_, place) => {
    const nearAnEdge = [150, 4000].some((edge) => Math.abs(place - edge) < 3);
    return {
      ...model,
      id: crypto.randomUUID(),
      archived: false,
      created_at: new Date(Date.parse(model.created_at) - place).toISOString(),
      last_name: place % 200 === 0 || nearAnEdge || place > 4180 ? "Rare" : "Common",
      company_name: place >= 150 && (place % 100 === 50 || nearAnEdge) ? "Late" : null,
      rating: place % 3 ? "hot" : "cold",
    };
  });
  await insertRecords(server.services.database.system, leadRows, records);

  for (const query of [
    { q: "rare" },
    { q: "rare priya", rating: "hot" },
    { q: "late" },
    { q: "common", rating: "cold" },
    { q: "absent" },
  ]) {
    expect(await everyPage(mei, query)).toEqual(offline(records, query));
  }
  expect(await mei.list("/leads", { q: "rare", page: 2 })).toEqual(
    offline(records, { q: "rare" }).slice(30),
  );
});

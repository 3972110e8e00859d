import { followUps, leads } from "@placecard/domain";
import { expect } from "vitest";

import { aLead, inHours } from "../support/hotel";
import { test } from "./fixtures";

const refusals = (phone) =>
  phone.workspace.outbox.entries().map(({ refusal }) => refusal?.error.code);

test("a chain made offline survives a restart and arrives whole, with no conflict", async ({
  phone,
  mei,
}) => {
  phone.network.always("offline");
  const { writes } = phone.workspace;
  let lead = await writes.create(leads, aLead());
  lead = await writes.edit(leads, lead, { rating: "cold" });
  await writes.create(followUps, { lead_id: lead.id, next_at: inHours(1) });
  await writes.edit(leads, lead, { last_name: "Raman" });

  await phone.start();
  expect(phone.workspace.records.all(leads)).toMatchObject([
    { rating: "cold", last_name: "Raman" },
  ]);
  expect(phone.workspace.records.all(followUps)).toMatchObject([{ parent_name: "Priya Raman" }]);
  await phone.reconnect();

  expect(refusals(phone)).toEqual([]);
  expect(await mei.list("/leads")).toMatchObject([
    { id: lead.id, rating: "cold", last_name: "Raman" },
  ]);
  expect(phone.workspace.records.all(leads)).toEqual(await mei.list("/leads"));
  expect(phone.workspace.records.all(followUps)).toEqual(await mei.list("/follow-ups"));
});

test.for(["lost-answer", "timeout", "portal", 503, 401] as const)(
  "after %s a write is retried by itself, and made once",
  async (fault, { phone, mei }) => {
    phone.network.failWrites(fault);

    await phone.workspace.writes.create(leads, aLead());

    await expect.poll(() => refusals(phone), { timeout: 10_000 }).toEqual([]);
    expect(phone.network.requests.filter(({ url }) => url === "/leads")).toHaveLength(2);
    expect(await mei.list("/leads")).toHaveLength(1);
  },
);

test("a form that stayed open across the user's own edit does not conflict with it", async ({
  phone,
  mei,
}) => {
  const seen = await mei.create("/leads", aLead());
  const { writes, sync } = phone.workspace;
  await writes.edit(leads, seen, { rating: "cold" });
  await sync();

  await writes.edit(leads, seen, { notes: "Typed slowly" });
  await sync();

  expect(await mei.list("/leads")).toMatchObject([{ rating: "cold", notes: "Typed slowly" }]);
});

test("a conflict parks that record's writes, lets others go, and is redone on their version", async ({
  phone,
  mei,
}) => {
  const seen = await mei.create("/leads", aLead());
  await mei.edit("/leads", seen, { rating: "warm", industry: "Theirs" });
  await phone.open(leads);
  const { writes, sync, records } = phone.workspace;

  await writes.edit(leads, await writes.edit(leads, seen, { rating: "cold" }), { notes: "Mine" });
  await writes.create(followUps, { lead_id: seen.id, next_at: inHours(1) });
  await sync();
  expect(refusals(phone)).toEqual(["conflict", undefined]);
  expect(await mei.list("/follow-ups")).toHaveLength(1);

  await writes.redo(leads, records.lookup(leads, seen.id), { last_name: "Raman" });
  await sync();
  expect(refusals(phone)).toEqual([]);
  expect(await mei.list("/leads")).toMatchObject([
    { rating: "cold", industry: "Theirs", notes: "Mine", last_name: "Raman" },
  ]);
});

test("what needs a refused record waits for it, and follows once it is fixed", async ({
  phone,
  mei,
  hotel,
}) => {
  const kofi = await hotel.hire("Kofi");
  const { writes, sync } = phone.workspace;
  const lead = await writes.create(leads, aLead({ assigned_to: kofi.id }));
  await writes.create(followUps, { lead_id: lead.id, next_at: inHours(1) });
  await sync();
  expect(refusals(phone)).toEqual(["forbidden", undefined]);

  await writes.redo(leads, lead, { assigned_to: mei.id });
  await sync();

  expect(await mei.list("/follow-ups")).toMatchObject([{ lead_id: lead.id }]);
});

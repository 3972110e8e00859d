import { accounts, leads, tasks } from "@placecard/domain";
import { expect } from "vitest";

import { convert } from "@/features/deals/lib/convert";

import { aLead } from "../support/hotel";
import { test } from "./fixtures";

const refusals = ({ workspace }) =>
  workspace.outbox.entries().map(({ refusal }) => refusal?.error.code);

test("a conversion waits for the refused edit of its lead", async ({ phone, mei }) => {
  const seen = await mei.create("/leads", aLead());
  await mei.edit("/leads", seen, { rating: "cold" });
  const { writes, records, sync } = phone.workspace;

  await convert(phone.workspace, await writes.edit(leads, seen, { phone: "+919876543210" }), {
    name: "Deal",
    lead_id: seen.id,
  });
  await sync();
  expect(await mei.list("/contacts")).toEqual([]);
  await writes.redo(leads, records.lookup(leads, seen.id), {});
  await sync();

  expect(await mei.list("/contacts")).toMatchObject([{ phone: "+919876543210" }]);
});

test("an edit of the account that a conversion expected to make goes to the one that was there", async ({
  phone,
  mei,
}) => {
  const { id } = await mei.create("/accounts", { name: "Norvanta" });
  const lead = await mei.create("/leads", aLead({ company_name: "Norvanta" }));
  const { writes, records, sync } = phone.workspace;
  phone.network.always("offline");
  await convert(phone.workspace, lead, { name: "Deal", lead_id: lead.id });
  await writes.edit(accounts, records.all(accounts)[0], { email: "events@example.com" });

  await phone.reconnect();
  expect(refusals(phone)).toEqual(["conflict"]);
  await writes.redo(accounts, records.lookup(accounts, id), {});
  await sync();

  expect(await mei.list("/accounts")).toMatchObject([{ id, email: "events@example.com" }]);
});

test("two people who close one task have no conflict", async ({ phone, mei }) => {
  const task = await mei.create("/tasks", { title: "Floor plan" });
  await mei.edit("/tasks", task, { status: "closed" });

  await phone.workspace.writes.edit(tasks, task, { status: "closed" });
  await phone.workspace.sync();

  expect(refusals(phone)).toEqual([]);
});

test("a write that a proxy always blocks steps aside, and is not hammered", async ({
  phone,
  mei,
}) => {
  const isBlocked = ({ body }) => body?.title === "Blocked";
  phone.network.fault = (request) => (isBlocked(request) ? "portal" : undefined);
  for (const title of ["Blocked", "Fine"]) await phone.workspace.writes.create(tasks, { title });

  // Each read that passes looks like the signal's return.
  for (let read = 0; read < 20; read++)
    await phone.open(leads).then(() => new Promise(setImmediate));

  expect(await mei.list("/tasks")).toMatchObject([{ title: "Fine" }]);
  expect(phone.network.requests.filter(isBlocked).length).toBeLessThan(7);
});

test("a copy that a later list contradicts is kept out of offline lists", async ({
  phone,
  mei,
}) => {
  const task = await mei.create("/tasks", { title: "Floor plan" });
  await phone.open(tasks, { ids: task.id });
  await mei.edit("/tasks", task, { status: "closed" });

  await phone.open(tasks, { open: true });

  expect(phone.workspace.records.listable(tasks).size).toBe(0);
});

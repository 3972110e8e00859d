import { sql } from "@placecard/database";
import { expect, test } from "vitest";

import { realServerForSuite } from "../support/backends";
import { openConsole, waitersOn } from "../support/console";

const server = realServerForSuite();

const settings = {
  name: "The Lotus",
  time_zone: "Europe/Dublin",
  currency: "EUR",
  region: "IE",
  categories: " Wedding \r\n\r\nGolf day\r\nWedding",
  task_types: "Sales",
  staff_assign_tasks: "on",
};

test("the organization's settings reach the app, and a refused form keeps what was typed", async () => {
  const { hotel, admin } = await openConsole(server);
  const other = await openConsole(server);
  expect((await admin.get("/organization")).html).toContain('value="Asia/Kolkata" selected');

  const refused = await admin.post("/organization", { ...settings, task_types: " " });
  expect(refused.html).toMatch(
    /value="Europe\/Dublin" selected.*Golf day.*List of task types is required/s,
  );

  await admin.post("/organization", { ...settings, id: other.hotel.id });
  expect((await hotel.hire("Mei Chow")).session.organization).toMatchObject({
    ...settings,
    id: hotel.id,
    categories: ["Wedding", "Golf day"],
    task_types: ["Sales"],
    staff_assign_tasks: true,
  });
  expect((await other.admin.get("/organization")).html).not.toContain("The Lotus");
});

test("the currency is fixed by the first deal, even one that is still being saved", async () => {
  const { hotel, admin } = await openConsole(server);
  const mei = await hotel.hire("Mei Chow");

  const [deal, change] = await server.services.database.system.transaction(async (queries) => {
    // A write stores its key last, so this holds the deal between its row and its commit.
    await queries.rows(sql`lock table idempotency_keys in share mode`);
    const saving = mei.post("/deals", { name: "Summit", amount: 100 }, { "idempotency-key": "k" });
    await waitersOn(server, 1);
    const changing = admin.post("/organization", settings);
    await waitersOn(server, 2);
    return [saving, changing];
  });
  expect((await deal).status).toBe(201);
  expect((await change).html).toContain("Currency cannot be changed");

  const { currency: _disabled, ...rest } = settings;
  expect((await admin.post("/organization", rest)).html).toMatch(/Saved.*value="INR" selected/s);
});

test("the log pages without gaps, and requests cannot rewrite it", async () => {
  const { hotel, admin } = await openConsole(server);
  await server.services.database.inOrganization(hotel.id, async (queries) => {
    await queries.rows(sql`
      insert into log_lines (org_id, at, kind, text)
      select ${hotel.id}, now(), 'export', 'Line ' || n from generate_series(1, 60) n`);
    await queries.rows(sql`update log_lines set text = 'Rewritten'`);
    await queries.rows(sql`delete from log_lines`);
  });

  const first = (await admin.get("/log?kind=export")).html;
  const second = (await admin.get(`/log?kind=export&${/before=[\w-]+/.exec(first)}`)).html;
  const lines = (first + second).match(/Line \d+/g);
  expect([lines.length, new Set(lines).size]).toEqual([60, 60]);
  expect(second).not.toMatch(/before=|Signed in/);
});

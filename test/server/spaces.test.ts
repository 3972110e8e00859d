import { sql } from "@placecard/database";
import { expect, test } from "vitest";

import { realServerForSuite } from "../support/backends";
import { openConsole, signInToConsole } from "../support/console";
import { openVenue } from "../support/diary";
import { adminCommandOn } from "../support/operator";

const server = realServerForSuite();

test("the console adds a space, keeps what was typed when it is refused, and hides it from other hotels", async () => {
  const { hotel, admin } = await openConsole(server);
  const typed = { name: "Hall <A>", capacity: " 1,220 ", banquet: "180", setup_minutes: "45" };
  const refused = await admin.post("/spaces/new", { ...typed, theatre: "many" });
  expect(refused.html).toMatch(/value="Hall &lt;A&gt;".*Theatre is not a valid value/s);

  await admin.post("/spaces/new", typed);
  const stored = await (await hotel.hire("Mei")).list("/spaces");
  expect(stored).toMatchObject([
    { capacity: 1220, capacities: { banquet: 180 }, setup_minutes: 45 },
  ]);
  expect((await admin.post("/spaces/new", typed)).html).toContain("already a space named");

  const other = await openConsole(server);
  expect((await other.admin.post(`/spaces/${stored[0].id}`, typed)).status).toBe(404);
});

test("a change to a space that would make two events overlap is refused, and names them", async () => {
  const { hotel, a, b, c, ab, mei } = await openVenue(server);
  const admin = await signInToConsole(server, await hotel.addAccount("Arjun", undefined, true));
  const [gala, forum] = [await mei.deal("Gala"), await mei.deal("Forum")];
  await mei.book(gala, ab, 10, 12, "confirmed");
  await mei.book(forum, a, 13, 15, "confirmed");
  await mei.book(forum, c, 11, 12, "confirmed");

  expect((await admin.post(`/spaces/${a}`, { name: "A", cleardown_minutes: "61" })).html).toContain(
    "Gala (AB) and Forum (A) would overlap on 2090-03-14",
  );
  const parts = Object.fromEntries([a, b, c].map((id) => [`part.${id}`, "on"]));
  expect((await admin.post(`/spaces/${ab}`, { name: "AB", ...parts })).html).toContain(
    "Forum (C) would overlap",
  );
  expect((await admin.post(`/spaces/${ab}`, { name: "AB", archived: "on" })).html).toContain(
    "Gala has it",
  );
  await expect(
    server.services.database.system.rows(sql`update spaces set setup_minutes = 61 where id = ${a}`),
  ).rejects.toThrow("one_deal_at_a_time");

  expect((await admin.post(`/spaces/${c}`, { name: "C", cleardown_minutes: "60" })).status).toBe(
    200,
  );
  expect((await mei.book(gala, c, 12.5, 14, "confirmed")).status).toBe(409);
});

test(
  "add-space prints the id, and a combination of combinations has their halls",
  { timeout: 60_000 },
  async () => {
    const { hotel, a, b, c, ab, bc, mei } = await openVenue(server);
    const add = (options) =>
      adminCommandOn(server.database.url)(`add-space --organization ${hotel.id} ${options}`);
    const [added, refused] = await Promise.all([
      add(`--name All --capacity 300 --parts ${ab},${bc}`),
      add("--name Attic --capacity lots"),
    ]);
    expect(await mei.read(`/spaces/${added.stdout}`)).toMatchObject({
      capacity: 300,
      part_ids: [a, b, c],
    });
    expect([refused.exitCode, refused.stderr]).toEqual([1, expect.stringContaining("--capacity")]);
  },
);

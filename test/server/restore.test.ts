import { cp } from "node:fs/promises";

import { raw, sql } from "@placecard/database";
import { execa } from "execa";
import { expect, onTestFinished, test } from "vitest";

import { loadDemo } from "../../dev/demo/hotel";
import { DEMO_PASSWORD, demoLogins } from "../../dev/demo/logins";
import { aLead, clientOf, openHotel } from "../support/hotel";
import { ownedDatabase } from "../support/operator";
import { filesOf, serveDatabase } from "../support/real-server";

type Server = Awaited<ReturnType<typeof serveDatabase>>;

/** Every record's row, and what a manager is given through the API: the records' files and a search. */
async function contentsOf(server: Server, orgId: string, refresh_token: string) {
  const { database } = server.services;
  const session = await clientOf(server.send).create("/auth/refresh", { refresh_token });
  const nadia = clientOf(server.send, session.access_token);

  // The feed is left out: a running server adds to it at 08:00.
  const tables = await database.system.rows<{ name: string }>(sql`
    select relname as name from pg_class join pg_attribute on attrelid = oid
    where relrowsecurity and attname = 'sort_key' and relname <> 'notifications'`);
  const rows: Record<string, Record<string, string>[]> = {};
  for (const { name } of tables) {
    rows[name] = await database.inOrganization(orgId, (queries) =>
      queries.rows(sql`select * from ${raw(name)} order by id`),
    );
  }

  const addresses = [
    ...rows.attachments.map(({ id }) => `/attachments/${id}/content`),
    ...rows.attachments
      .filter((row) => row.has_thumbnail)
      .map(({ id }) => `/attachments/${id}/thumbnail`),
    ...rows.profiles.filter((row) => row.team_photo_url).map(({ id }) => `/profiles/${id}/photo`),
  ];
  const files = await Promise.all(
    addresses.map(async (url) => (await nadia.read(url)).toString("base64")),
  );
  return { rows, files, found: await nadia.list("/leads", { q: "priya" }) };
}

test("a backup restored under another name and owner has every record and file", async () => {
  const [source, target] = [await ownedDatabase(), await ownedDatabase()];
  onTestFinished(target.drop);
  const credentials = { email: demoLogins.nadia.email, password: DEMO_PASSWORD };
  let orgId, session, before, dump;

  const old = await serveDatabase(source.url);
  try {
    orgId = await loadDemo(old.services);
    session = await clientOf(old.send).create("/auth/login", credentials);
    before = await contentsOf(old, orgId, session.refresh_token);
    dump = await execa("pg_dump", ["--format=custom", source.url], {
      encoding: "buffer",
      stripFinalNewline: false,
    });
    await cp(filesOf(source.url), filesOf(target.url), { recursive: true });
  } finally {
    // As on a new machine, the old owner and its tenant role are gone.
    await old.stop().finally(source.drop);
  }

  await execa(
    "pg_restore",
    ["--no-owner", "--no-privileges", "--single-transaction", "--dbname", target.url],
    { input: dump.stdout },
  );
  const server = await serveDatabase(target.url);
  onTestFinished(server.stop);

  expect(before.rows.attachments.length).toBeGreaterThan(0);
  expect(before.found.length).toBeGreaterThan(0);
  expect(await contentsOf(server, orgId, session.refresh_token)).toEqual(before);
  expect((await clientOf(server.send).post("/auth/login", credentials)).status).toBe(200);

  const stranger = await (await openHotel(server)).hire("Stranger");
  const { id } = await stranger.create("/leads", aLead());
  expect(await stranger.list("/leads")).toMatchObject([{ id }]);
  expect(
    await server.services.database.system.rows(sql`
      select proname from pg_proc where prosecdef and has_function_privilege('public', oid, 'execute')`),
  ).toEqual([]);
});

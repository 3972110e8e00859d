import { raw, sql } from "@placecard/database";
import { beforeAll, expect, test } from "vitest";

import { companies } from "../../dev/demo/clients";
import { loadDemo } from "../../dev/demo/hotel";
import { DEMO_PASSWORD, demoLogins } from "../../dev/demo/logins";
import { realServerForSuite } from "../support/backends";
import { upload } from "../support/files";
import { clientOf, inHours, openHotel, type Person } from "../support/hotel";

const server = realServerForSuite();

const OPEN_ROUTES = [
  "GET /health",
  "GET /openapi.json",
  "POST /auth/login",
  "POST /auth/code",
  "POST /auth/login-with-code",
  "POST /auth/reset-password",
  "POST /auth/refresh",
  "POST /auth/logout",
];

/** What a route needs to get past validation, where the record that it is aimed at is not enough. */
const QUERY = new URLSearchParams({ from: inHours(-9000), before: inHours(9000) });
const BODIES: Record<string, () => unknown> = {
  "POST /leads/:id/convert": () => ({}),
  "POST /tasks/:id/attachments": upload,
};

let demoId: string, owner: ReturnType<typeof clientOf>, stranger: Person;
let routes: { method: string; path: string; name: string }[];
let tables: { name: string; guarded: boolean }[];

const demoRows = async () =>
  Promise.all(
    tables.map(({ name }) =>
      server.services.database.system.rows<{ row: { id?: string } }>(
        sql`select to_jsonb(r) as row from ${raw(name)} r where org_id = ${demoId} order by 1`,
      ),
    ),
  );

beforeAll(async () => {
  demoId = await loadDemo(server.services);
  const session = await clientOf(server.send).create("/auth/login", {
    email: demoLogins.nadia.email,
    password: DEMO_PASSWORD,
  });
  owner = clientOf(server.send, session.access_token);
  stranger = await (await openHotel(server)).hire("Stranger", "manager");

  // Taken from the router itself, so a new route is walked without being listed.
  const names = server.app.routes
    .filter(({ method, path }) => method !== "ALL" && path.startsWith("/api/"))
    .map(({ method, path }) => `${method} ${path.slice("/api".length)}`);
  routes = [...new Set(names)]
    .filter((name) => !OPEN_ROUTES.includes(name))
    .map((name) => ({ name, method: name.split(" ")[0], path: name.split(" ")[1] }));

  tables = await server.services.database.system.rows(sql`
    select relname as name, relrowsecurity as guarded
    from pg_class join pg_attribute on attrelid = oid
    where attname = 'org_id' and relkind = 'r' and relname <> 'record_template'`);
});

test("the demo hotel has each account once", async () => {
  const names = (await owner.list("/accounts")).map(({ name }) => name);
  expect(names.sort()).toEqual(companies.map(({ name }) => name).sort());
});

test("nobody gets anything from any route", async () => {
  expect(routes.length).toBeGreaterThan(10);
  const forged = stranger.session.access_token.replace(/\.[^.]+$/, ".forged");
  for (const { name, method, path } of routes) {
    for (const headers of [{}, { authorization: `Bearer ${forged}` }]) {
      const { status } = await server.send({ method, url: path.replace(":id", demoId), headers });
      expect([name, status]).toEqual([name, 401]);
    }
  }
});

test("another organization's manager sees and changes nothing through any route", async () => {
  const before = await demoRows();
  const ids = before.flat().flatMap(({ row }) => row.id ?? []);
  const oneOfEachTable = [...new Set(before.flatMap((rows) => rows[0]?.row.id ?? []))];
  const headers = { authorization: `Bearer ${stranger.session.access_token}` };

  for (const { name, method, path } of routes) {
    for (const id of oneOfEachTable) {
      const theirs = await owner.get(`/${path.split("/")[1]}/${id}`);
      const body =
        method === "GET"
          ? undefined
          : (BODIES[name]?.() ??
            (theirs.status === 200
              ? { ...theirs.body, id: undefined }
              : { updated_at: inHours(0) }));

      const answer = await server.send({
        method,
        url: `${path.replace(":id", id)}?${QUERY}`,
        headers,
        body,
      });

      if (path.includes(":id")) expect([name, answer.status]).toEqual([name, 404]);
      const text = JSON.stringify(answer.body);
      expect([name, [demoId, ...ids].filter((each) => text.includes(each))]).toEqual([name, []]);
      if (answer.status < 300) expect([name, text.match(/":[1-9]/)]).toEqual([name, null]);
    }
  }
  expect(await demoRows()).toEqual(before);
});

test("another organization's id in a body is 404", async () => {
  const [{ id, assigned_to, ...lead }] = await owner.list("/leads");
  expect((await stranger.post("/leads", { ...lead, assigned_to })).status).toBe(404);
  expect((await stranger.post("/follow-ups", { lead_id: id, next_at: inHours(1) })).status).toBe(
    404,
  );
});

test("a query that forgets its `where` still sees one organization, and no passwords", async () => {
  const asStranger = (statement) =>
    server.services.database.inOrganization(stranger.session.organization.id, (queries) =>
      queries.rows(statement),
    );

  expect(tables.filter(({ guarded }) => !guarded)).toEqual([]);
  for (const { name } of tables) {
    expect(await asStranger(sql`select from ${raw(name)} where org_id = ${demoId}`)).toEqual([]);
  }
  expect(await asStranger(sql`select * from search_index('leads', '{%}')`)).toEqual([]);
  await expect(asStranger(sql`select * from auth_credentials`)).rejects.toThrow(
    "permission denied",
  );
});

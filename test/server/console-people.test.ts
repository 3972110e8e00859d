import { readdir } from "node:fs/promises";

import { sql } from "@placecard/database";
import { expect, test } from "vitest";

import { lockDiary } from "../../apps/api/src/modules/spaces/spaces.queries";
import { realServerForSuite } from "../support/backends";
import { openConsole, signInToConsole, waitersOn } from "../support/console";
import { picture, upload } from "../support/files";
import { aLead, inHours, signIn } from "../support/hotel";

const server = realServerForSuite();

test("a role, a name and the admin right count from the next request", async () => {
  const { hotel, admin, arjun } = await openConsole(server);
  const mei = await hotel.hire("Mei Chow");

  await admin.post(`/people/${mei.id}`, { name: "Mei <b>Li", role: "manager", admin: "on" });
  expect(await mei.list("/profiles", { q: "li" })).toMatchObject([{ role: "manager" }]);
  const meiConsole = await signInToConsole(server, mei);
  expect((await meiConsole.get("/log?kind=change")).html).toContain(
    "Gave Mei &lt;b&gt;Li the admin right",
  );

  await admin.post(`/people/${mei.id}`, { name: "Mei Li", role: "manager" });
  expect((await meiConsole.get("/people")).path).toBe("/admin/sign-in");
  expect((await admin.post(`/people/${mei.id}`, { name: "Mei Li", role: "" })).status).toBe(422);

  await admin.post(`/people/${arjun.id}`, { name: arjun.name, role: "staff", admin: "on" });
  expect((await signIn(server, arjun)).session.profile.role).toBe("staff");
});

test("ending sessions and deactivating sign a person out, with or without a profile", async () => {
  const { hotel, admin } = await openConsole(server);
  let mei = await hotel.hire("Mei Chow");
  await admin.post(`/people/${mei.id}/end-sessions`);
  expect((await mei.get("/leads")).status).toBe(401);

  mei = await signIn(server, mei);
  await admin.post(`/people/${mei.id}/deactivate`);
  await expect(signIn(server, mei)).rejects.toThrow("Account not authorized");
  await admin.post(`/people/${mei.id}/reactivate`);
  expect((await mei.get("/leads")).status).toBe(401);
  await signIn(server, mei);

  const ida = await hotel.addAccount("Ida Berg", undefined, true);
  const idaConsole = await signInToConsole(server, ida);
  await admin.post(`/people/${ida.id}/deactivate`);
  expect((await idaConsole.get("/people")).path).toBe("/admin/sign-in");
  await expect(signInToConsole(server, ida)).rejects.toThrow("403");
  expect((await admin.post(`/people/${ida.id}/reset-password`)).status).toBe(422);
});

test("the last administrator stays, also when two step down at once", async () => {
  const { hotel, admin, arjun } = await openConsole(server);
  expect((await admin.post(`/people/${arjun.id}/deactivate`)).html).toContain(
    "is the only administrator",
  );
  expect((await admin.post(`/people/${arjun.id}`, { name: arjun.name })).status).toBe(409);

  const ida = await hotel.addAccount("Ida Berg", undefined, true);
  const idaConsole = await signInToConsole(server, ida);
  const { system } = server.services.database;
  // Their rows are held until both requests wait, so that the two really overlap.
  const requests = await system.transaction(async (queries) => {
    await queries.rows(sql`select from members where org_id = ${hotel.id} for update`);
    const both = [
      admin.post(`/people/${arjun.id}/deactivate`),
      idaConsole.post(`/people/${ida.id}`, { name: ida.name }),
    ];
    await waitersOn(server, 2);
    return both;
  });
  expect((await Promise.all(requests)).map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(
    await system.rows(sql`select from members where org_id = ${hotel.id} and is_admin and active`),
  ).toHaveLength(1);
});

test("another organization's people and invitations are out of reach on every route", async () => {
  const { hotel, admin } = await openConsole(server);
  const mei = await hotel.hire("Mei Chow");
  await admin.post(`/people/${mei.id}/photo`, upload("mei.png", await picture().png().toBuffer()));
  await admin.post("/people/invitations", {
    name: "Olga",
    email: "olga@example.com",
    role: "staff",
  });
  const [, invitation] = /invitations\/([\w-]+)\/revoke/.exec((await admin.get("/people")).html);

  const { admin: stranger, arjun: own } = await openConsole(server);
  const routes = server.app.routes.filter(({ path }) => /^\/admin\/people.*:id/.test(path));
  expect(routes.length).toBeGreaterThan(10);
  for (const { method, path } of routes) {
    const url = path
      .slice("/admin".length)
      .replace(":id", path.includes("invitations") ? invitation : mei.id);
    const form = { name: "Taken", role: "staff", colleague: own.id };
    expect(
      (await (method === "GET" ? stranger.get(url) : stranger.post(url, form))).status,
      path,
    ).toBe(404);
  }
  expect((await stranger.post(`/people/${own.id}/hand-over`, { colleague: mei.id })).status).toBe(
    404,
  );
  for (const page of ["/people", "/log"])
    expect((await stranger.get(page)).html).not.toMatch(/Mei|Olga/);
  expect(await mei.list("/profiles")).toMatchObject([{ full_name: "Mei Chow" }]);
});

test("without a mail server an invitation shows its link, and renewing or revoking ends that link", async () => {
  const { admin } = await openConsole(server);
  const refused = await admin.post("/people/invitations", {
    name: "Olga",
    email: "olga@",
    role: "manager",
  });
  expect(refused.html).toMatch(
    /value="Olga".*value="olga@".*Email is not an email address.*value="manager" checked/s,
  );

  const pathOfLink = ({ html }) => /https:\/\/crm\.example\.com(\/set-password\/\w+)/.exec(html)[1];
  const opens = async (path: string) => (await fetch(server.origin + path)).ok;
  const first = pathOfLink(
    await admin.post("/people/invitations", {
      name: "Olga",
      email: "olga@example.com",
      role: "staff",
    }),
  );
  const [invitation] = /\/people\/invitations\/[\w-]+/.exec((await admin.get("/people")).html);
  const second = pathOfLink(await admin.post(`${invitation}/renew`));
  expect([await opens(first), await opens(second)]).toEqual([false, true]);
  await admin.post(`${invitation}/revoke`);
  expect(await opens(second)).toBe(false);
});

test("a team photo reaches the app, and neither a refused nor a removed one leaves a file", async () => {
  const { hotel, admin } = await openConsole(server);
  const mei = await hotel.hire("Mei Chow");
  const send = (content: Buffer | string) =>
    admin.post(`/people/${mei.id}/photo`, upload("mei.jpg", content));

  expect((await send("")).html).toContain("Photo is required");
  expect(
    (await send('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')).status,
  ).toBe(415);
  await send(await picture().jpeg().toBuffer());
  expect((await mei.get(`/profiles/${mei.id}/photo`)).status).toBe(200);

  await admin.post(`/people/${mei.id}/photo/remove`);
  expect(await mei.list("/profiles")).toMatchObject([{ team_photo_url: null }]);
  expect(await readdir(server.services.files.pathOf(`${hotel.id}/team`))).toEqual([]);
});

test("a hand-over moves all open work and nothing else, and tells of one record of each kind", async () => {
  const { hotel, admin } = await openConsole(server);
  const [mei, olga] = [await hotel.hire("Mei Chow", "manager"), await hotel.hire("Olga Petrenko")];
  const lead = await mei.create("/leads", aLead());
  const followUp = { lead_id: lead.id, next_at: inHours(100) };
  const task = { title: "Menus", type: "Sales", due_date: inHours(100).slice(0, 10) };
  const deal = { name: "Summit", amount: 100 };
  const add = async (path: string, values: object) => ({
    path,
    record: await mei.create(path, values),
  });
  const open = [
    { path: "/leads", record: lead },
    await add("/leads", aLead()),
    await add("/follow-ups", followUp),
    await add("/tasks", task),
    await add("/tasks", { ...task, assignee_ids: [mei.id, olga.id] }),
    await add("/deals", deal),
  ];
  const finished = [
    await add("/leads", aLead({ status: "lost" })),
    await add("/leads", aLead({ archived: true })),
    await add("/follow-ups", { ...followUp, status: "done" }),
    await add("/tasks", { ...task, status: "closed" }),
    await add("/deals", { ...deal, stage: "won" }),
  ];
  await olga.post("/notifications/read", {});

  const handOver = (colleague: string) => admin.post(`/people/${mei.id}/hand-over`, { colleague });
  expect((await handOver("")).html).toContain("Colleague is required");
  expect((await handOver(mei.id)).status).toBe(422);
  expect((await handOver(olga.id)).html).toContain(
    "Handed 2 leads, 1 follow-up, 2 tasks and 1 deal from Mei Chow to Olga Petrenko",
  );

  for (const { path, record } of open) {
    const moved = await olga.read(`${path}/${record.id}`);
    expect(moved.assignee_ids ?? [moved.assigned_to ?? moved.owner_id]).toEqual([olga.id]);
    await expect(mei.edit(path, record, { archived: true })).rejects.toThrow("conflict");
  }
  for (const { path, record } of finished)
    expect(await olga.read(`${path}/${record.id}`)).toEqual(record);
  const told = await olga.list("/notifications", { read: "false" });
  expect(told.map(({ entity }) => entity).sort()).toEqual(["deal", "follow_up", "lead", "task"]);
});

test("a hand-over waits its turn behind a write to the diary that needs the same records", async () => {
  const { hotel, admin } = await openConsole(server);
  const [mei, olga] = [await hotel.hire("Mei Chow"), await hotel.hire("Olga Petrenko")];
  await mei.create("/leads", aLead());
  await mei.create("/deals", { name: "Summit", amount: 100 });

  let handingOver;
  await server.services.database.inOrganization(hotel.id, async (queries) => {
    await lockDiary(queries);
    await queries.rows(sql`select from deals for update`);
    handingOver = admin.post(`/people/${mei.id}/hand-over`, { colleague: olga.id });
    const waiter = sql`select from pg_locks where pg_backend_pid() = any (pg_blocking_pids(pid))`;
    await expect.poll(() => queries.first(waiter), { timeout: 9000 }).toBeDefined();
    await queries.rows(sql`select from leads for update nowait`);
  });
  expect((await handingOver).html).toContain("Handed 1 lead and 1 deal");
});

import { readdir } from "node:fs/promises";

import { connect, sql } from "@placecard/database";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";

import { realServerForSuite } from "../../support/backends";
import { signInToConsole } from "../../support/console";
import { aLead, inHours, signIn } from "../../support/hotel";
import { serveDatabase } from "../../support/real-server";
import { importingHotel, manyLeads } from "./importing";

const server = realServerForSuite();
let hotel, nadia, browser;

beforeEach(async () => {
  hotel = await importingHotel(server);
  nadia = await signIn(server, await hotel.addAccount("Nadia Rahman", "manager", true));
  browser = await signInToConsole(server, nadia);
});

async function upload(content: string | Buffer, kind = "leads") {
  const form = new FormData();
  form.set("kind", kind);
  form.set("file", new File([content], "fair.csv"));
  const page = await browser.post("/import", form);
  return { ...page, path: page.path.replace("/admin", "") };
}

const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });
const comesToSay = (path: string, text: string) =>
  eventually(async () => expect((await browser.get(path)).html).toContain(text));

test("a file is previewed, corrected and imported, and its refused rows are fixed", async () => {
  const mei = await hotel.hire("Mei Chow");
  await nadia.create("/leads", aLead({ phone: "+918123456780" }));
  const { path, html } = await upload(
    "Name,Phone,Outfit\n<b>Ann,8123456781,Kite\nBo,+91 81,=Sol\nPriya,08123456780,",
  );
  expect(html).toContain("&lt;b&gt;Ann");
  expect(await nadia.list("/leads")).toHaveLength(1);

  const choices = {
    "column-0": "full_name",
    "column-1": "phone",
    "column-2": "company_name",
    owner: mei.id,
    start: "on",
  };
  await Promise.all([browser.post(path, choices), browser.post(path, choices)]);
  await comesToSay(path, "Imported 1 lead.");
  expect(await mei.list("/leads", { q: "kite" })).toMatchObject([
    { first_name: "<b>Ann", assigned_to: mei.id, created_by: mei.id },
  ]);
  expect(await mei.list("/notifications")).toEqual([]);
  expect((await browser.get("/log")).html.match(/Imported \d.*?csv/g)).toEqual([
    "Imported 1 lead from fair.csv",
  ]);

  const refused = (await browser.get(`${path}/refused`)).html;
  expect(refused).toBe(
    `Why refused,Name,Phone,Outfit\r\n"The phone ""+91 81"" is not a possible phone number",Bo,'+91 81,'=Sol\r\n`,
  );
  const fixed = await hotel.tryFile("leads", refused.replace("'+91 81", "'+91 81234 56782"));
  expect(fixed.created).toMatchObject([{ first_name: "Bo", phone: "+918123456782", notes: null }]);
});

test("a file that cannot be previewed leaves a way on", async () => {
  const { html } = await upload("Deal,Amount (USD),Rupees\nGala,100,8300", "deals");
  expect(html).toMatch(/amounts are in USD.*Update preview/s);
  expect((await upload("%PDF-1.7")).html).toMatch(/not a CSV.*Choose another file/s);
});

test("a file's encoding is asked for, and another server finishes the import", async () => {
  const { path, html } = await upload(Buffer.from("Firma\nCafé Müller", "latin1"), "accounts");
  expect(html).toContain('name="encoding"');
  const second = await serveDatabase(server.database.url);
  onTestFinished(second.stop);
  await (
    await signInToConsole(second, nadia)
  ).post(path, { encoding: "windows-1252", start: "on" });
  await comesToSay(path, "Imported 1 account.");
  expect(await nadia.list("/accounts")).toMatchObject([{ name: "Café Müller" }]);
});

test("a column chosen after the preview is read as the whole file writes it", async () => {
  const { path } = await upload(
    "Name,Phone,Misc\nAnn,8123456781,03/04/2031\nBo,8123456782,03/25/2031",
  );
  const columns = { "column-0": "full_name", "column-1": "phone", "column-2": "event_date" };
  await browser.post(path, { ...columns, start: "on" });
  await comesToSay(path, "Imported 2 leads.");
  expect(await nadia.list("/leads", { q: "ann" })).toMatchObject([{ event_date: "2031-03-04" }]);
});

test("an undo archives only what nobody has touched, and the file can then come in again", async () => {
  const { id, created } = await hotel.importFile("leads", manyLeads(3));
  const [edited, followed, untouched] = created;
  await nadia.edit("/leads", edited, { rating: "hot" });
  await nadia.create("/follow-ups", { lead_id: followed.id, next_at: inHours(2) });

  expect((await browser.post(`/import/${id}/undo`)).html).toContain("1 lead archived");
  expect(await nadia.list("/leads", { archived: true })).toMatchObject([{ id: untouched.id }]);
  expect((await browser.post(`/import/${id}/undo`)).status).toBe(409);
  expect((await hotel.importFile("leads", manyLeads(3))).duplicates).toEqual([1, 2]);
});

test("contacts join their accounts, and an undo takes back the accounts that it added", async () => {
  const kite = await nadia.create("/accounts", { name: "Paper Kite" });
  const { id, duplicates } = await hotel.importFile(
    "contacts",
    "Name,Company\nAnn,paper kite\nBo,Sol\nCy,SOL\nBo,Sol",
  );
  expect(duplicates).toEqual([4]);
  expect((await nadia.list("/contacts")).map((each) => each.account_name)).toEqual([
    "Paper Kite",
    "Sol",
    "Sol",
  ]);
  await browser.post(`/import/${id}/undo`);
  expect(await nadia.list("/accounts")).toEqual([kite]);
});

test("two imports of one file at once store each lead once", async () => {
  const both = await Promise.all([1, 2].map(() => hotel.importFile("leads", manyLeads(200))));
  expect(both.map(({ created }) => created.length).sort()).toEqual([0, 200]);
});

const runningSinceLongAgo = () =>
  server.services.database.system.rows(
    sql`update imports set status = 'running', started_at = now() - interval '1 hour' where org_id = ${hotel.id}`,
  );

test("an import shows its progress, and when cut short leaves nothing", async () => {
  const { system } = server.services.database;
  const mei = await hotel.addAccount("Mei Chow", "staff");
  const { path } = await upload(`${manyLeads(600).replace("Phone", "Phone,Owner")},Mei Chow`);

  // The last row's assignee is locked, so the import stops there with its first batch stored.
  const blocker = await connect(server.database.url);
  onTestFinished(() => blocker.end());
  await blocker.query(`begin; select from profiles where id = '${mei.id}' for update`);
  await browser.post(path, { start: "on" });
  await comesToSay(path, "00 of 600 rows");
  await runningSinceLongAgo();
  expect((await browser.get(path)).html).toContain("<progress");

  await eventually(async () =>
    expect(
      await system.rows(
        sql`select pg_terminate_backend(pid) from pg_stat_activity where ${blocker.processID} = any (pg_blocking_pids(pid))`,
      ),
    ).toHaveLength(1),
  );
  await comesToSay(path, "Nothing was imported.");
  await blocker.query("rollback");
  expect(await nadia.list("/leads")).toEqual([]);
});

test("an import whose server was killed can be run again", async () => {
  const { path } = await upload(manyLeads(2));
  await runningSinceLongAgo();
  expect((await browser.get(path)).html).toContain("Nothing was imported. It was cut short");
  await browser.post(path, { start: "on" });
  await comesToSay(path, "Imported 2 leads.");
});

test("another hotel's administrator cannot reach an import, and a discarded one leaves no file", async () => {
  const { path } = await upload(manyLeads(1));
  const other = await importingHotel(server);
  const stranger = await signInToConsole(server, await other.addAccount("Sam", undefined, true));
  for (const end of ["", "/refused", "/undo"])
    expect((await stranger.get(path + end)).status).toBe(404);
  for (const end of ["", "/discard", "/undo"])
    expect((await stranger.post(path + end)).status).toBe(404);
  const outsider = await other.addAccount("Kim", "staff");
  expect((await browser.post(path, { owner: outsider.id })).html).toContain(
    "must be an active member",
  );

  const stored = () => readdir(server.services.files.pathOf("imports"));
  expect(await stored()).toContain(path.split("/").at(-1));
  await browser.post(`${path}/discard`);
  expect(await stored()).not.toContain(path.split("/").at(-1));
});

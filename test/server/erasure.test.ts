import { randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";

import { mailUnreadEntries } from "@placecard/api";
import { raw, sql } from "@placecard/database";
import { beforeEach, expect, test, vi } from "vitest";

import { openConsole } from "../support/console";
import { pdf, upload } from "../support/files";
import { aLead, inHours } from "../support/hotel";
import { mailingServerForSuite } from "../support/mailing-server";

const { server, mail, queued, drained } = await mailingServerForSuite();
let hotel, admin, nadia, mei;

beforeEach(async () => {
  ({ hotel, admin } = await openConsole(server));
  [nadia, mei] = await Promise.all([hotel.hire("Nadia", "manager"), hotel.hire("Mei")]);
});

const erase = ({ id }) => admin.post(`/erase/${id}`, { sure: "on" });

/** Every table and kept file in which anything matches. A row as text has all its columns. */
async function placesOf(pattern: RegExp) {
  const { database, settings } = server.services;
  const places = [];
  for (const { name } of await database.system.rows(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  )) {
    const rows = await database.system.rows(sql`select r::text as row from ${raw(name)} r`);
    places.push(...rows.filter(({ row }) => pattern.test(row)).map(({ row }) => [name, row]));
  }
  for (const name of await readdir(settings.filesDir, { recursive: true })) {
    const content = await readFile(join(settings.filesDir, name), "utf8").catch(() => "");
    if (pattern.test(content)) places.push(["files", name]);
  }
  return places;
}

async function uploadImport(name: string, content: string) {
  const form = new FormData();
  form.set("kind", "leads");
  form.set("file", new File([content], name));
  return (await admin.post("/import", form)).path.replace("/admin", "");
}

async function runImport(name: string, content: string) {
  const path = await uploadImport(name, content);
  const columns = { "column-0": "first_name", "column-1": "last_name", "column-2": "phone" };
  await admin.post(path, { ...columns, start: "on" });
  await vi.waitFor(
    async () => expect((await admin.get(path)).html).toContain("Imported 1"),
    30_000,
  );
  return path;
}

test("nothing of an erased person is left anywhere, and the figures stay", async () => {
  const writes = [];
  async function write(method: string, url: string, body: object, who = nadia) {
    const key = { "idempotency-key": randomUUID() };
    const send = () => who[method](url, body, key);
    const answer = await send();
    expect(answer.status, JSON.stringify(answer.body)).toBeLessThan(300);
    writes.push({ send, answer });
    return answer.body;
  }
  const post = (url, body, who) => write("post", url, body, who);
  const patch = (url, { id, updated_at }, body) =>
    write("patch", `${url}/${id}`, { updated_at, ...body });

  const first = await post("/leads", {
    ...aLead({ first_name: "Zoë", last_name: "Maidenhair", phone: "081234 50001" }),
    email: "Zq@Example.org",
    designation: "Falconer",
    company_address: "9 Tallow Quay",
    notes: "Allergic to sesame",
    assigned_to: mei.id,
  });
  const lead = await patch("/leads", first, {
    last_name: "Quillfeather",
    phone: "081234 50002",
    rating: "warm",
  });
  const visit = await post("/follow-ups", {
    lead_id: lead.id,
    next_at: inHours(1),
    notes: "sesame",
  });
  const checkIn = { is_visit: true, checkin_lat: 73.344123, checkin_lng: -96.238612 };
  await patch("/follow-ups", visit, { ...checkIn, status: "done", notes: "No sesame" });
  await post("/comments", { lead_id: lead.id, text: "Keeps a kestrel" });
  await post("/comments", { follow_up_id: visit.id, text: "Saw the kestrel" });
  const deal = await post(`/leads/${lead.id}/convert`, {
    amount: 5000,
    stage: "won",
    owner_id: mei.id,
  });
  const [twin] = await nadia.list("/contacts");
  await patch("/contacts", twin, {
    full_name: "Mrs Zed Quillfeather",
    phone: null,
    whatsapp: null,
    email: null,
  });
  await post("/follow-ups", {
    deal_id: deal.id,
    next_at: inHours(2),
    notes: "The kestrel comes too",
  });
  const task = await post("/tasks", {
    title: "Ring Zoe",
    deal_id: deal.id,
    due_date: "2099-01-01",
    assignee_ids: [mei.id],
  });
  await patch("/deals", await nadia.read(`/deals/${deal.id}`), { kitchen_notes: "Ask Zoë" });
  const passport = Buffer.concat([pdf(), Buffer.from("Quillfeather")]);
  await post(`/tasks/${task.id}/attachments`, upload("Quillfeather passport.pdf", passport));
  await post(
    "/leads",
    aLead({ first_name: "zoe", last_name: "quillfeather", phone: lead.phone, archived: true }),
  );
  const referred = await post(
    "/leads",
    aLead({ reference_name: "Zoë Q.", reference_phone: first.phone }),
  );
  const noted = await patch("/leads", referred, { notes: "Friend of\nZOE QUILLFEATHER" });
  await patch("/leads", noted, { notes: "Ask +91 81234-50002 or zq@example.org about parking" });
  await post("/accounts", { name: "Kite", phone: lead.phone });
  for (const { id, entity } of await mei.list("/notifications"))
    if (entity === "task") await post(`/notifications/${id}/read`, {}, mei);

  const rows = "First,Last,Phone\nZoë,Quillfeather,12\nBo,Lind,34\nAnn,Oak,8123456781";
  const imported = await runImport("From Zoë Quillfeather.csv", rows);
  await uploadImport("again.csv", rows);
  mail.answerRecipients(() =>
    Promise.reject(Object.assign(new Error("Later"), { responseCode: 451 })),
  );
  server.setNow(inHours(0.2));
  await mailUnreadEntries(server.services);
  await expect
    .poll(async () => (await queued())[0].due_at - server.services.clock(), { timeout: 20_000 })
    .toBe(10_000);
  server.setNow(null);

  const details =
    /\bzo[eë]\b|\bzoë|\bzed\b|maidenhair|quillfeather|81234.?5000[12]|zq@|falconer|tallow|sesame|kestrel|73\.3441|96\.2386/i;
  const planted =
    "accounts attachments comments contacts deals event_changes follow_ups history idempotency_keys " +
    "import_batches imports leads log_lines notifications tasks files";
  const places = (await placesOf(details)).map(([place]) => place);
  expect(planted.split(" ").filter((place) => !places.includes(place))).toEqual([]);
  for (const q of ["quillf", "+91 81234 50002", "ZQ@example.org"])
    expect((await admin.post("/erase", { q })).html).toContain(lead.id);
  expect((await admin.get(`/erase/${twin.id}`)).html).toMatch(/Archived.*Ring Zoe.*again\.csv/s);
  expect((await admin.post(`/erase/${lead.id}`)).status).toBe(422);
  const days = { from: inHours(-48).slice(0, 10), to: inHours(48).slice(0, 10) };
  const figures = () => Promise.all([nadia.read("/deals/summary"), nadia.read("/reports", days)]);
  const [before, { updated_at }] = [await figures(), await nadia.read(`/leads/${lead.id}`)];
  const saved_at = inHours(0);

  expect((await erase(lead)).html).toContain("Their details are erased");

  for (const { send, answer } of writes) {
    const { status, body, headers } = await send();
    expect([status, body.id, Object.keys(body), headers["touched-rows"]]).toEqual([
      answer.status,
      answer.body.id,
      Object.keys(answer.body),
      answer.headers["touched-rows"],
    ]);
  }
  expect((await mei.patch(`/leads/${lead.id}`, { updated_at, notes: "sesame" })).status).toBe(409);
  const late = await mei.post("/comments", { lead_id: lead.id, text: "kestrel", saved_at });
  expect(late.body.error.fields).toEqual({ lead_id: "erased" });
  expect(await placesOf(details)).toEqual([]);

  expect(await figures()).toEqual(before);
  expect(await nadia.read(`/deals/${deal.id}`)).toMatchObject({ name: "Erased person – Wedding" });
  expect((await nadia.read(`/leads/${referred.id}`)).notes).toBe(
    "Ask [erased] or [erased] about parking",
  );
  expect(await nadia.list(`/leads/${lead.id}/history`)).toMatchObject([
    { follow_up: { status: "done", is_visit: true, checkin_at: expect.any(String) } },
    { type: "erased" },
    { changes: [{ field: "status" }] },
    { changes: [{ field: "rating" }] },
    { type: "created" },
  ]);
  expect((await admin.get(`${imported}/refused`)).html).toContain("Lind");
  expect((await admin.get("/log")).html).toContain("Erased a person");

  mail.answerRecipients();
  server.setNow(inHours(2));
  await drained();
  expect(
    mail
      .to(mei.email)
      .map(({ text }) => text)
      .join(),
  ).toContain("Erased person");
  expect(
    mail
      .to(mei.email)
      .map(({ subject, text }) => subject + text)
      .join(),
  ).not.toMatch(details);
}, 60_000);

test("a namesake, someone on the same number, and another hotel's client keep what is theirs", async () => {
  const will = { first_name: "Will", last_name: "O'Hare (Jr.)", phone: "081234 50003" };
  const lead = await mei.create("/leads", aLead(will));
  const own = await mei.create("/deals", { name: "Will will pay Williams", lead_id: lead.id });
  const namesake = await mei.create("/leads", aLead({ ...will, phone: "081234 50004" }));
  const deal = await mei.create("/deals", { name: "Will O'Hare (Jr.)", lead_id: namesake.id });
  const sister = await mei.create("/leads", aLead({ first_name: "Ann", phone: will.phone }));
  const elsewhere = await openConsole(server);
  const freya = await elsewhere.hotel.hire("Freya");
  const theirs = await freya.create("/leads", aLead(will));

  expect((await erase(theirs)).status).toBe(404);
  expect((await admin.get(`/erase/${lead.id}`)).html).toMatch(/Not erased.*Ann/s);
  await erase(lead);

  expect((await mei.read(`/deals/${own.id}`)).name).toBe("Erased person will pay Williams");
  expect(await mei.read(`/deals/${deal.id}`)).toEqual(deal);
  for (const other of [namesake, sister])
    expect(await mei.read(`/leads/${other.id}`)).toEqual(other);
  expect(await freya.list("/leads")).toEqual([theirs]);
});

test("a hand-over and an import's undo show in the timeline, as an administrator's", async () => {
  const path = await runImport("fair.csv", "First,Last,Phone\nAnn,Oak,8123456781");
  const [ann] = await mei.list("/leads");
  const lead = await mei.create("/leads", aLead());
  await admin.post(`/people/${mei.id}/hand-over`, { colleague: nadia.id });
  await admin.post(`${path}/undo`);

  for (const [{ id }, change] of [
    [lead, { field: "assigned_to", before: mei.id, after: nadia.id }],
    [ann, { field: "archived", before: false, after: true }],
  ]) {
    expect(await mei.list(`/leads/${id}/history`)).toMatchObject([
      { actor_id: null, changes: [change] },
      { type: "created" },
    ]);
  }
});

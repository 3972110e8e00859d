import { dayIn, plusDays } from "@placecard/domain";
import { expect, test } from "vitest";

import { realServerForSuite } from "../support/backends";
import { openConsole } from "../support/console";

const server = realServerForSuite();

const DAY = "2090-06-17";
const at = (day: string, time: string) => new Date(`${day}T${time}+05:30`).toISOString();
const evening = (day: string) => ({ starts_at: at(day, "18:00"), ends_at: at(day, "23:00") });

/** A hotel whose weddings give Olga a task 14 days before, and the deal's owner one 30 days before. */
async function openVenue() {
  const { hotel, admin } = await openConsole(server);
  const hall = await hotel.addSpace({ name: "Hall A" });
  const [mei, olga] = await Promise.all([hotel.hire("Mei Chow"), hotel.hire("Olga Petrenko")]);
  const item = { category: "Wedding", type: "Catering" };
  await admin.post("/checklists/new", {
    ...item,
    title: "Menu",
    assignee_id: olga.id,
    days_before: "14",
  });
  await admin.post("/checklists/new", { ...item, title: "Deposit", days_before: "30" });

  const sell = (values = {}) =>
    mei.create("/deals", {
      name: "Rao wedding",
      category: "Wedding",
      stage: "won",
      event_date: DAY,
      guests: 300,
      ...values,
    });
  const edit = async ({ id }, values, by = mei) =>
    by.edit("/deals", await by.read(`/deals/${id}`), values);
  const book = ({ id }, day: string, status = "confirmed") =>
    mei.create("/bookings", { deal_id: id, space_id: hall, status, ...evening(day) });
  const tasksOf = async ({ id }) =>
    Object.fromEntries(
      (await mei.list("/tasks", { deal_id: id })).map((task) => [task.title, task]),
    );
  return { hotel, admin, mei, olga, sell, edit, book, tasksOf };
}

const toSee = async (person) => (await person.read("/dashboard")).event_changes;
const linesFor = async (person) => (await toSee(person)).flatMap(({ lines }) => lines);

test("whoever wins a deal starts its category's checklist, once", async () => {
  const { hotel, mei, olga, sell, edit } = await openVenue();
  await sell({ category: "Conference" });
  await sell({ event_date: "2020-06-17" });
  const deal = await sell({ stage: "proposal" });
  expect(await mei.list("/tasks")).toEqual([]);

  const tomas = await hotel.hire("Tomas Reis");
  for (const stage of ["won", "negotiation", "won"]) await edit(deal, { stage }, tomas);
  expect(await mei.list("/tasks")).toMatchObject([
    { title: "Deposit", due_date: "2090-05-18", assignee_ids: [mei.id], deal_name: "Rao wedding" },
    { title: "Menu", due_date: "2090-06-03", assignee_ids: [olga.id], type: "Catering" },
  ]);
  expect((await linesFor(olga)).map(({ after }) => after)).toEqual(["won", "negotiation"]);
});

test("a deal whose owner has left is still won, and the owner's tasks go to whoever wins it", async () => {
  const { admin, mei, olga, sell, edit } = await openVenue();
  const deal = await sell({ stage: "proposal" });
  await admin.post(`/people/${mei.id}/deactivate`);
  expect(await edit(deal, { stage: "won" }, olga)).toMatchObject({
    stage: "won",
    owner_id: mei.id,
  });
  expect(await olga.list("/tasks", { q: "Deposit" })).toMatchObject([{ assignee_ids: [olga.id] }]);
});

test("the checklist waits for a date, which a confirmed booking also gives", async () => {
  const { mei, olga, sell, edit, book, tasksOf } = await openVenue();
  const [typed, booked] = [await sell({ event_date: null }), await sell({ event_date: null })];
  const early = await sell({ event_date: null, stage: "proposal" });
  const option = await book(booked, "2090-07-15", "option");
  await book(early, "2090-08-15");
  expect(await mei.list("/tasks")).toEqual([]);

  await edit(typed, { event_date: DAY });
  await mei.edit("/bookings", option, { status: "confirmed" });
  await edit(early, { stage: "won" });
  expect((await tasksOf(typed)).Menu.due_date).toBe("2090-06-03");
  expect((await tasksOf(booked)).Menu.due_date).toBe("2090-07-01");
  expect((await tasksOf(early)).Menu.due_date).toBe("2090-08-01");
  expect(await toSee(olga)).toEqual([]);
});

test("open tasks move with the event, keeping a date chosen for them, and closed ones stay", async () => {
  const { mei, sell, edit, book, tasksOf } = await openVenue();
  const deal = await sell({ event_date: plusDays(dayIn("Asia/Kolkata", new Date()), 3) });
  const { Menu } = await tasksOf(deal);
  expect(Menu.due_date).toBe(dayIn("Asia/Kolkata", Menu.created_at));

  await edit(deal, { event_date: DAY });
  const moved = await tasksOf(deal);
  expect(moved).toMatchObject({
    Menu: { due_date: "2090-06-03" },
    Deposit: { due_date: "2090-05-18" },
  });

  await mei.edit("/tasks", moved.Menu, { due_date: "2090-06-05" });
  await mei.edit("/tasks", moved.Deposit, { status: "closed" });
  const [eve, dinner] = [await book(deal, "2090-06-16"), await book(deal, DAY)];
  await mei.edit("/bookings", eve, evening("2090-06-23"));
  expect((await mei.read(`/deals/${deal.id}`)).event_date).toBe(DAY);
  await mei.edit("/bookings", dinner, evening("2090-06-24"));
  expect(await tasksOf(deal)).toMatchObject({
    Menu: { start_date: "2090-06-10", due_date: "2090-06-12" },
    Deposit: { due_date: "2090-05-18" },
  });
});

test("a change stays before everyone with a task until each has seen it", async () => {
  const { hotel, mei, olga, sell, edit, book, tasksOf } = await openVenue();
  const [luca, tomas] = await Promise.all([hotel.hire("Luca Bassi"), hotel.hire("Tomas Reis")]);
  const deal = await sell({ stage: "proposal" });
  await mei.edit("/bookings", await book(deal, "2090-06-16"), { guests: 40 });
  await mei.edit("/bookings", await book(deal, DAY), { guests: 300 });
  await edit(deal, { stage: "won" });
  await luca.create("/tasks", { title: "Stage", deal_id: deal.id });
  await olga.edit("/tasks", (await tasksOf(deal)).Menu, { status: "closed" });

  const { stamp } = await olga.read("/notifications/news");
  await edit(deal, { guests: 380, amount: "9000" });
  expect((await olga.read("/notifications/news")).stamp).not.toBe(stamp);
  const [change] = await toSee(olga);
  expect(change).toMatchObject({
    lines: [{ what: "guests", before: "300", after: "380" }],
    unseen_by: [luca.id, olga.id],
  });
  expect([await toSee(mei), await toSee(tomas)]).toEqual([[], []]);
  expect(await mei.list("/bookings")).toMatchObject([
    { guests: 40 },
    { guests: 380, status: "confirmed" },
  ]);

  const since = (await mei.read("/notifications/news")).stamp;
  await Promise.all(
    [olga, olga, tomas].map((each) => each.create(`/event-changes/${change.id}/seen`, {})),
  );
  expect((await mei.read("/notifications/news")).stamp).not.toBe(since);
  expect(await toSee(olga)).toEqual([]);
  expect(await toSee(luca)).toMatchObject([{ seen_by: [olga.id], unseen_by: [luca.id] }]);

  await tomas.edit("/tasks", (await tasksOf(deal)).Stage, { assignee_ids: [tomas.id] });
  expect(await mei.list("/event-changes", { deal_id: deal.id })).toMatchObject([
    { unseen_by: [tomas.id] },
  ]);
});

test("time, space, notes and a cancellation are changes, and settling the options is not", async () => {
  const { hotel, mei, olga, sell, edit, book } = await openVenue();
  const terrace = await hotel.addSpace({ name: "Terrace" });
  const deal = await sell({ stage: "proposal" });
  const [first, second] = [
    await book(deal, DAY, "option"),
    await book(deal, "2090-06-24", "option"),
  ];
  await edit(deal, { stage: "won", guests: 320 });
  const dinner = await mei.edit("/bookings", first, { status: "confirmed" });
  await mei.edit("/bookings", second, { status: "released" });
  expect(await toSee(olga)).toEqual([]);

  await mei.edit("/bookings", dinner, { space_id: terrace, starts_at: at(DAY, "19:00") });
  await edit(deal, { kitchen_notes: "No nuts" });
  await edit(deal, { stage: "lost" });
  expect(await linesFor(olga)).toMatchObject([
    { what: "stage", after: "lost" },
    { what: "kitchen_notes", before: null, after: "No nuts" },
    { what: "time", after: `${at(DAY, "19:00")}/${at(DAY, "23:00")}` },
    { what: "space", before: "Hall A", after: "Terrace" },
  ]);
});

test("those who were told of a new option are told what becomes of it", async () => {
  const { mei, olga, sell, book } = await openVenue();
  const deal = await sell();
  for (const status of ["released", "confirmed"])
    await mei.edit("/bookings", await book(deal, DAY, "option"), { status });
  expect(await linesFor(olga)).toMatchObject([
    { what: "status", before: "option", after: "confirmed" },
    { what: "booking", before: null },
    { what: "booking", after: null },
    { what: "booking", before: null },
  ]);
});

test("a deal and its booking can be edited at the same moment", async () => {
  const { mei, sell, book } = await openVenue();
  for (const day of ["2090-07-01", "2090-07-02", "2090-07-03", "2090-07-04"]) {
    const deal = await sell({ event_date: day });
    const { id, updated_at } = await book(deal, day);
    const [renamed, lost] = await Promise.all([
      mei.patch(`/bookings/${id}`, { updated_at, name: "Dinner" }),
      mei.edit("/deals", deal, { stage: "lost" }),
    ]);
    expect([renamed.status, lost.stage]).toEqual([expect.toBeOneOf([200, 409]), "lost"]);
  }
});

test("the console keeps checklists to their hotel, and shows them only beside spaces", async () => {
  const { admin, mei, olga, sell, tasksOf } = await openVenue();
  const other = await openConsole(server);
  expect((await other.admin.get("/people")).html).not.toContain("Checklists");
  expect((await admin.get("/people")).html).toContain("Checklists");

  const [path] = /\/checklists\/[\w-]{36}(?="><strong>Deposit)/.exec(
    (await admin.get("/checklists")).html,
  );
  const item = { category: "Wedding", title: "<b>Deposit", type: "Billing", days_before: "7" };
  for (const each of [path, `${path}/remove`])
    expect((await other.admin.post(each, item)).status).toBe(404);
  for (const wrong of [
    { days_before: "-1" },
    { days_before: "" },
    { days_before: "soon" },
    { assignee_id: other.arjun.id },
  ]) {
    expect((await admin.post(path, { ...item, ...wrong })).html).toMatch(
      /&lt;b&gt;Deposit.*aria-invalid/s,
    );
  }

  await admin.post(`${path}/remove`);
  await admin.post(`/people/${olga.id}/deactivate`);
  expect(Object.values(await tasksOf(await sell()))).toMatchObject([
    { title: "Menu", assignee_ids: [mei.id] },
  ]);
});

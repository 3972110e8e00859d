import { remindOfDueWork } from "@placecard/api";
import { sql } from "@placecard/database";
import { expect, onTestFinished, test } from "vitest";

import { realServerForSuite } from "../support/backends";
import { aLead, openHotel, signIn } from "../support/hotel";
import { serveDatabase } from "../support/real-server";

const server = realServerForSuite();

async function feedAt(person, instant: string) {
  server.setNow(instant);
  await Promise.all([remindOfDueWork(server.services), remindOfDueWork(server.services)]);
  const entries = await (await signIn(server, person)).list("/notifications");
  return entries.map(
    ({ kind, title, created_at }) => `${kind} ${title} ${created_at.slice(8, 16)}`,
  );
}

test("entries come at 08:00 in New York on both sides of the clock change, once each", async () => {
  server.setNow("2027-03-13T06:00:00Z");
  const mei = await (await openHotel(server, { time_zone: "America/New_York" })).hire("Mei");
  await mei.create("/tasks", { title: "Quote", due_date: "2027-03-13" });
  await mei.create("/tasks", { title: "Closed", due_date: "2027-03-13", status: "closed" });
  const lead = await mei.create("/leads", aLead());
  await mei.create("/follow-ups", { lead_id: lead.id, next_at: "2027-03-14T23:30:00-04:00" });

  expect(await feedAt(mei, "2027-03-13T12:59:00Z")).toEqual([]);
  expect(await feedAt(mei, "2027-03-13T13:00:00Z")).toEqual(["due Quote 13T13:00"]);
  expect(await feedAt(mei, "2027-03-14T11:59:00Z")).toEqual(["due Quote 13T13:00"]);
  expect(await feedAt(mei, "2027-03-14T12:00:00Z")).toEqual([
    "overdue Quote 14T12:00",
    "due Priya 14T12:00",
  ]);
  // As after a server that was down all morning.
  expect(await feedAt(mei, "2027-03-16T20:00:00Z")).toEqual([
    "overdue Quote 16T20:00",
    "overdue Priya 16T20:00",
  ]);
});

test("closing a task, or archiving a lead or a deal, takes their reminders out of the feed", async () => {
  server.setNow("2027-04-01T00:00:00Z");
  const mei = await (await openHotel(server)).hire("Mei");
  const task = await mei.create("/tasks", { title: "Quote" });
  const lead = await mei.create("/leads", aLead());
  await mei.create("/follow-ups", { lead_id: lead.id, next_at: "2027-04-01T10:00:00Z" });
  const deal = await mei.create("/deals", { name: "Gala" });
  await mei.create("/follow-ups", { deal_id: deal.id, next_at: "2027-04-01T10:00:00Z" });
  expect(await feedAt(mei, "2027-04-01T03:00:00Z")).toHaveLength(3);

  const later = await signIn(server, mei);
  await later.edit("/tasks", task, { status: "closed" });
  await later.edit("/leads", lead, { archived: true });
  await later.edit("/deals", deal, { archived: true });

  expect(await later.list("/notifications")).toEqual([]);
});

test("an assignment through one server wakes an app on another, also after their listeners were cut", async () => {
  const other = await serveDatabase(server.database.url);
  onTestFinished(other.stop);
  const hotel = await openHotel(server);
  const nadia = await hotel.hire("Nadia", "manager");
  const mei = await signIn(other, await hotel.addAccount("Mei", "staff"));

  for (const title of ["First", "Second", "Third"]) {
    // Without a time limit of its own, this ends only by a signal.
    const woken = other.services.signals.next(mei.id, new AbortController().signal);
    if (title === "Second") {
      await server.services.database.system.rows(
        sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen signals'`,
      );
    }
    await nadia.create("/tasks", { title, assignee_ids: [mei.id] });
    await woken;
    expect((await mei.list("/notifications/news"))[0].title).toBe(title);
  }
});

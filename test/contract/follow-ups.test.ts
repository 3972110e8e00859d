import { randomUUID } from "node:crypto";

import { followUps } from "@placecard/domain";
import { beforeEach, expect, test } from "vitest";

import { describeContract } from "../support/backends";
import { aLead, type Hotel, inHours, openHotel, type Person } from "../support/hotel";

describeContract("follow-ups", (backend) => {
  let hotel: Hotel, mei: Person, lead;
  beforeEach(async () => {
    hotel = await openHotel(backend);
    mei = await hotel.hire("Mei Chow");
    lead = await mei.create("/leads", aLead({ last_name: "Raman", company_name: "Norvanta" }));
  });
  const planned = (values = {}) => ({ lead_id: lead.id, next_at: inHours(24), ...values });
  const plan = (values = {}) => mei.create("/follow-ups", planned(values));
  const problems = async (request) => (await request).body.error?.fields;
  const editing = ({ id, updated_at }, changes) =>
    mei.patch(`/follow-ups/${id}`, { updated_at, ...changes });

  test("the first is fresh, the next repeat, whatever the client says", async () => {
    const first = await plan({ kind: "repeat" });
    const second = await plan({ kind: "fresh" });

    expect(followUps.record.parse(first)).toEqual(first);
    expect(first).toMatchObject({
      kind: "fresh",
      status: "pending",
      assigned_to_name: "Mei Chow",
      parent_name: "Priya Raman",
      parent_detail: "Norvanta",
      parent_phone: "+918123456789",
    });
    expect(await mei.list("/follow-ups", { kind: "repeat" })).toEqual([second]);
    expect(await mei.read(`/leads/${lead.id}`)).toEqual(lead);
  });

  test("of eight at once, one is fresh", async () => {
    const made = await Promise.all(Array.from({ length: 8 }, () => plan()));
    expect(made.filter(({ kind }) => kind === "fresh")).toHaveLength(1);
  });

  test("one still to do must lie after the moment it was saved", async () => {
    const creating = (values) => problems(mei.post("/follow-ups", planned(values)));

    expect(await creating({ next_at: inHours(-1) })).toEqual({ next_at: "not_in_future" });
    expect(await creating({ next_at: inHours(-1), status: "rescheduled" })).toEqual({
      next_at: "not_in_future",
    });
    expect(await creating({ next_at: inHours(-1), status: "done" })).toBeUndefined();
    expect(await creating({ next_at: inHours(-1), saved_at: inHours(-2) })).toBeUndefined();
    expect(await creating({ next_at: inHours(1), saved_at: inHours(2) })).toBeUndefined();
  });

  test("an overdue one takes new notes, but is not rescheduled into the past", async () => {
    const overdue = await plan({ next_at: inHours(-1), saved_at: inHours(-2) });

    expect(await problems(editing(overdue, { status: "rescheduled" }))).toEqual({
      next_at: "not_in_future",
    });
    expect((await editing(overdue, { notes: "No answer" })).body.notes).toBe("No answer");
  });

  test("an instant with an offset is stored in UTC", async () => {
    expect((await plan({ next_at: "2099-03-29T10:00:00+01:00" })).next_at).toBe(
      "2099-03-29T09:00:00.000Z",
    );
  });

  test("a check-in keeps its place and time, and cannot be edited", async () => {
    const saved_at = inHours(-1);
    const visit = await plan({ is_visit: true, checkin_lat: 0, checkin_lng: -6.2591, saved_at });

    expect(visit).toMatchObject({ checkin_lat: 0, checkin_lng: -6.2591, checkin_at: saved_at });
    expect(await problems(editing(visit, { checkin_lat: 1 }))).toEqual({ checkin_lat: "locked" });
    expect(await problems(editing(visit, { is_visit: false }))).toEqual({ is_visit: "locked" });
    expect((await editing(visit, { status: "done" })).body.checkin_lng).toBe(-6.2591);
  });

  test("a check-in has both coordinates or none, and belongs to a visit", async () => {
    expect(await plan({ is_visit: true, checkin_at: inHours(0) })).toMatchObject({
      checkin_lat: null,
      checkin_lng: null,
    });
    expect(
      await problems(mei.post("/follow-ups", planned({ is_visit: true, checkin_lat: 1 }))),
    ).toEqual({ checkin_lng: "required" });
    expect(
      await problems(mei.post("/follow-ups", planned({ checkin_lat: 1, checkin_lng: 1 }))),
    ).toEqual({ is_visit: "required" });
  });

  test("it needs a lead that exists, and stays with it", async () => {
    const other = await mei.create("/leads", aLead());
    expect((await mei.post("/follow-ups", planned({ lead_id: randomUUID() }))).status).toBe(404);
    expect(await problems(editing(await plan(), { lead_id: other.id }))).toEqual({
      lead_id: "locked",
    });
  });

  test("it has exactly one parent, and each parent's first is fresh", async () => {
    const account = await mei.create("/accounts", { name: "Norvanta", phone: "+918123400000" });
    const deal = await mei.create("/deals", { name: "May summit", account_id: account.id });
    const referred = await mei.create("/deals", { name: "Wedding", lead_id: lead.id });
    const on = (parent) => plan({ lead_id: null, ...parent });
    const shown = ({ kind, parent_name, parent_detail, parent_phone }) => [
      kind,
      parent_name,
      parent_detail,
      parent_phone,
    ];

    expect(shown(await on({ deal_id: deal.id }))).toEqual([
      "fresh",
      "May summit",
      "Norvanta",
      account.phone,
    ]);
    expect(shown(await on({ deal_id: referred.id }))).toEqual([
      "fresh",
      "Wedding",
      null,
      lead.phone,
    ]);
    expect(shown(await on({ account_id: account.id }))).toEqual([
      "fresh",
      "Norvanta",
      null,
      account.phone,
    ]);
    expect((await on({ account_id: account.id })).kind).toBe("repeat");
    expect((await plan()).kind).toBe("fresh");
    expect(await problems(mei.post("/follow-ups", planned({ lead_id: null })))).toEqual({
      lead_id: "required",
    });
    expect(await problems(mei.post("/follow-ups", planned({ deal_id: deal.id })))).toEqual({
      deal_id: "invalid",
    });

    await mei.edit("/accounts", account, { archived: true });
    await mei.edit("/deals", referred, { archived: true });
    expect((await mei.list("/follow-ups")).map(({ parent_name }) => parent_name).sort()).toEqual([
      "May summit",
      "Priya Raman",
    ]);
    expect(await mei.list("/follow-ups", { account_id: account.id })).toHaveLength(2);
  });

  test("a result makes a new lead contacted, leaves a later status alone, and goes on reopening", async () => {
    const result = { status: "done", outcome: "spoke" };
    const done = (await editing(await plan(), result)).body;
    const contacted = await mei.read(`/leads/${lead.id}`);
    expect(contacted.status).toBe("contacted");

    await mei.edit("/leads", contacted, { status: "qualified" });
    await plan(result);
    expect((await mei.read(`/leads/${lead.id}`)).status).toBe("qualified");
    expect((await editing(done, { status: "pending" })).body.outcome).toBeNull();
  });

  test("lists show what is still to do first, soonest first, then the rest, latest first", async () => {
    await plan({ notes: "long done", status: "done", next_at: inHours(-90) });
    await plan({ notes: "later", next_at: inHours(50) });
    await plan({ notes: "just done", status: "cancelled", next_at: inHours(-2) });
    await plan({ notes: "soon", status: "rescheduled", next_at: inHours(2) });

    const listed = await mei.list("/follow-ups", { lead_id: lead.id });
    expect(listed.map(({ notes }) => notes)).toEqual(["soon", "later", "just done", "long done"]);
  });

  test("the segments count what is still to do, and an archived lead's leave them", async () => {
    const nadia = await hotel.addAccount("Nadia", "manager");
    const day = { from: inHours(-5), before: inHours(5) };
    await plan();
    const mine = await plan({ next_at: inHours(1) });
    await plan({ next_at: inHours(1), assigned_to: nadia.id });
    const done = await plan({ next_at: inHours(-1), status: "done" });

    expect(await mei.read("/follow-ups/summary", day)).toEqual({ fresh: 1, repeat: 2, today: 1 });
    expect(await mei.list("/follow-ups", { ...day, assigned_to: mei.id })).toEqual([mine, done]);

    await mei.edit("/leads", lead, { archived: true });
    expect(await mei.read("/follow-ups/summary", day)).toEqual({ fresh: 0, repeat: 0, today: 0 });
    expect(await mei.list("/follow-ups")).toEqual([]);
    expect(await mei.list("/follow-ups", { lead_id: lead.id })).toHaveLength(4);
  });
});

import { randomUUID } from "node:crypto";

import { leads } from "@placecard/domain";
import { beforeAll, expect, test } from "vitest";

import { describeContract } from "../support/backends";
import { aLead, type Hotel, openHotel, type Person } from "../support/hotel";

describeContract("leads", (backend) => {
  let hotel: Hotel, mei: Person, kofi: Person, nadia: Person;
  beforeAll(async () => {
    hotel = await openHotel(backend);
    [mei, kofi, nadia] = await Promise.all([
      hotel.hire("Mei Chow"),
      hotel.hire("Kofi Mensah"),
      hotel.hire("Nadia Haddad", "manager"),
    ]);
  });

  test("a new lead is cleaned, starts as new and belongs to its creator", async () => {
    const { status, body } = await mei.post("/leads", aLead({ first_name: " Priya ", email: "" }));

    expect(status).toBe(201);
    expect(leads.record.parse(body)).toEqual(body);
    expect(body).toMatchObject({
      first_name: "Priya",
      last_name: null,
      email: null,
      phone: "+918123456789",
      status: "new",
      org_id: hotel.id,
      created_by: mei.id,
      assigned_to: mei.id,
      assigned_to_name: "Mei Chow",
      archived: false,
    });
    expect(await kofi.read(`/leads/${body.id}`)).toEqual(body);
  });

  test.each([
    [{ first_name: " " }, { first_name: "required" }],
    [{ first_name: "x".repeat(81) }, { first_name: "too_long" }],
    [{ phone: "12" }, { phone: "invalid_phone" }],
    [{ email: "priya@" }, { email: "invalid_email" }],
    [{ rating: "tepid" }, { rating: "invalid" }],
    [{ notes: "a\0b" }, { notes: "invalid" }],
    [{ notes: "\ud800" }, { notes: "invalid" }],
    [{ compnay_name: "Typo Ltd" }, { compnay_name: "unknown_field" }],
    [
      { source: undefined, category: undefined, rating: undefined },
      { source: "required", category: "required", rating: "required" },
    ],
  ])("%j is refused, naming the field", async (values, fields) => {
    const { status, body } = await mei.post("/leads", aLead(values));
    expect([status, body.error.fields]).toEqual([422, fields]);
  });

  test("text stays text", async () => {
    const values = {
      first_name: "Robert'); drop table leads;--",
      notes: '<b>"%s" \\ {} $1 🎉</b>\nline two',
    };
    const { id } = await mei.create("/leads", aLead(values));
    expect((await mei.list("/leads")).find((lead) => lead.id === id)).toMatchObject(values);
  });

  test("an edit changes what it names, and nothing that the server owns", async () => {
    const lead = await mei.create(
      "/leads",
      aLead({ status: "qualified", industry: "Pharma", notes: "Keep me" }),
    );

    const edited = await kofi.edit("/leads", lead, {
      rating: "cold",
      industry: null,
      created_by: kofi.id,
      org_id: randomUUID(),
    });

    expect(edited).toEqual({
      ...lead,
      rating: "cold",
      industry: null,
      updated_by: kofi.id,
      updated_at: edited.updated_at,
    });
    expect(edited.updated_at > lead.updated_at).toBe(true);
  });

  test("an archived lead leaves the list, and can be found and restored", async () => {
    const lead = await mei.create("/leads", aLead({ first_name: "Archibald" }));

    const archived = await mei.edit("/leads", lead, { archived: true });
    expect(await mei.list("/leads", { q: "Archibald" })).toEqual([]);
    expect(await mei.list("/leads", { archived: "true" })).toEqual([archived]);

    const restored = await mei.edit("/leads", archived, { archived: false });
    expect(await mei.list("/leads", { q: "Archibald" })).toEqual([restored]);
  });

  test("staff assign to themselves or a manager, and may keep an assignee", async () => {
    const statusFor = async (assigned_to) =>
      (await mei.post("/leads", aLead({ assigned_to }))).status;
    expect([
      await statusFor(mei.id),
      await statusFor(nadia.id),
      await statusFor(kofi.id),
      await statusFor(randomUUID()),
    ]).toEqual([201, 201, 403, 404]);

    const kofis = await nadia.create("/leads", aLead({ assigned_to: kofi.id }));
    expect(await mei.edit("/leads", kofis, { assigned_to: kofi.id, rating: "warm" })).toMatchObject(
      { assigned_to_name: "Kofi Mensah" },
    );
  });

  test("not even a manager assigns to someone who has left", async () => {
    const leaver = await hotel.addAccount("Leaver", "staff");
    await backend.deactivate(leaver.id);
    expect((await nadia.post("/leads", aLead({ assigned_to: leaver.id }))).status).toBe(403);
  });

  test("an id that names nothing is 404", async () => {
    expect((await mei.get(`/leads/${randomUUID()}`)).status).toBe(404);
    expect((await mei.get("/leads/not-an-id")).status).toBe(404);
  });
});

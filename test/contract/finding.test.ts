import { MOST_FOUND, MOST_UNPLANNED, searchAll } from "@placecard/domain";
import { beforeEach, expect, test } from "vitest";

import { describeContract } from "../support/backends";
import { aLead, type Hotel, inHours, openHotel, type Person } from "../support/hotel";

describeContract("finding records, and those that could slip", (backend) => {
  let hotel: Hotel, mei: Person;
  beforeEach(async () => {
    hotel = await openHotel(backend, { region: "GB" });
    mei = await hotel.hire("Mei Chow");
  });
  const phone = "07700 900123";
  const addLead = (values = {}, by = mei) => by.create("/leads", aLead({ phone, ...values }));
  const item = (entity, record) => ({ entity, id: record.id, record });
  const stranger = async () => (await openHotel(backend, { region: "GB" })).hire("Stranger");

  test("one search covers five kinds, as each list would search", async () => {
    const lead = await addLead({ company_name: "Nørvanta Pharma" });
    const made = [
      item("lead", lead),
      item("contact", await mei.create("/contacts", { full_name: "Ana Norvanta" })),
      item("account", await mei.create("/accounts", { name: "NORVANTA" })),
      item("deal", await mei.create("/deals", { name: "Norvanta summit" })),
      item(
        "task",
        await mei.create("/tasks", { title: "Quote for Norvanta", due_date: "2030-01-01" }),
      ),
    ];
    await addLead({ company_name: "Norvanta", archived: true });
    await addLead({ company_name: "Norvanta" }, await stranger());

    const answer = await mei.read("/search", { q: "norvan" });
    expect(answer).toEqual({ items: made });
    expect(searchAll.answer.parse(answer)).toEqual(answer);
    expect(await mei.list("/search", { q: "900123" })).toEqual([item("lead", lead)]);
    for (const q of ["", "%", "norvanta wedding"])
      expect(await mei.list("/search", { q })).toEqual([]);
    expect((await mei.get(`/search?q=${"a".repeat(201)}`)).status).toBe(422);
  });

  test("many of one kind crowd out no other", async () => {
    await Promise.all(Array.from({ length: MOST_UNPLANNED + 1 }, () => addLead()));
    const deal = await mei.create("/deals", { name: "Priya's wedding" });
    const leads = await mei.list("/leads");

    expect(await mei.list("/search", { q: "priya" })).toEqual([
      ...leads.slice(0, MOST_FOUND).map((lead) => item("lead", lead)),
      item("deal", deal),
    ]);
    expect((await mei.read("/dashboard")).unplanned).toEqual({
      leads: leads.slice(0, MOST_UNPLANNED),
      deals: [deal],
    });
  });

  test("a number matches whole, in any spelling, and never blocks a save", async () => {
    const lead = await addLead();
    const contact = await mei.create("/contacts", { full_name: "Ana", whatsapp: phone });
    await addLead({ phone: "07700 900124", reference_phone: phone });
    await addLead({ archived: true });
    await addLead({}, await stranger());

    for (const spelling of [phone, "+44 (0)7700-900123", "00447700900123"])
      expect(await mei.list("/matches", { phone: spelling })).toEqual([
        item("lead", lead),
        item("contact", contact),
      ]);
    expect(await mei.list("/matches", { phone: "900123" })).toEqual([]);
    expect((await mei.get("/matches")).status).toBe(422);
    expect((await mei.post("/leads", aLead({ phone }))).status).toBe(201);
  });

  test("the dashboard names the caller's open leads and deals with nothing planned", async () => {
    const lead = await addLead();
    const deal = await mei.create("/deals", { name: "Summit" });
    const ofLead = await mei.create("/deals", { name: "Gala", lead_id: lead.id });
    await addLead({ status: "lost" });
    await addLead({ archived: true });
    await addLead({}, await hotel.hire("Omar"));
    await mei.create("/deals", { name: "Won", stage: "won" });
    const named = async () => {
      const { leads, deals } = (await mei.read("/dashboard")).unplanned;
      return new Set([...leads, ...deals].map(({ id }) => id));
    };
    const plan = (link) => mei.create("/follow-ups", { ...link, next_at: inHours(24 * 90) });

    expect(await named()).toEqual(new Set([lead.id, deal.id, ofLead.id]));
    const call = await plan({ lead_id: lead.id });
    expect(await named()).toEqual(new Set([deal.id]));
    await plan({ deal_id: deal.id });
    await mei.edit("/follow-ups", call, { status: "done" });
    expect(await named()).toEqual(new Set([lead.id, ofLead.id]));
    await plan({ lead_id: lead.id });
    await mei.edit("/leads", await mei.read(`/leads/${lead.id}`), { archived: true });
    expect(await named()).toEqual(new Set([ofLead.id]));
  });

  test("a lead has a reason only while it is lost", async () => {
    const lost = await addLead({ status: "lost", lost_reason: "price" });
    expect(lost.lost_reason).toBe("price");
    expect((await mei.edit("/leads", lost, { status: "contacted" })).lost_reason).toBeNull();
  });
});

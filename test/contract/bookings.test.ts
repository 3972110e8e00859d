import { expect, test } from "vitest";

import { describeContract } from "../support/backends";
import { at, openVenue } from "../support/diary";
import { aLead } from "../support/hotel";

describeContract("bookings", (backend) => {
  test("a combination takes its halls, buffers count, and the loser learns who has it", async () => {
    const { a, b, c, ab, bc, mei } = await openVenue(backend, {
      A: { setup_minutes: 60, cleardown_minutes: 30 },
    });
    const [gala, forum] = [await mei.deal("Gala"), await mei.deal("Forum")];
    const confirm = async (...place) => (await mei.book(...place, "confirmed")).status;

    expect(await confirm(gala, a, 18, 25)).toBe(201);
    expect(await mei.book(forum, ab, 20, 22, "confirmed")).toMatchObject({
      status: 409,
      body: {
        error: {
          code: "space_taken",
          message: "Gala has A at that time",
          held_by: { deal_id: gala.id, deal_name: "Gala" },
        },
      },
    });
    expect(await confirm(forum, a, 26.25, 28)).toBe(409);
    expect(await confirm(forum, a, 26.5, 28)).toBe(201);
    expect(await confirm(forum, bc, 18, 22)).toBe(201);
    expect(await confirm(gala, c, 19, 20)).toBe(409);
    // One deal may overlap itself.
    expect(await confirm(forum, b, 19, 20)).toBe(201);
    expect((await mei.read("/diary", { from: at(24), before: at(48) })).bookings).toHaveLength(2);
  });

  test("moving, reviving and restoring a confirmed booking are judged like confirming", async () => {
    const { a, b, mei } = await openVenue(backend);
    const [gala, forum] = [await mei.deal("Gala"), await mei.deal("Forum")];
    await mei.book(gala, a, 10, 12, "confirmed");
    for (const [{ body }, change] of [
      [await mei.book(forum, a, 12, 14, "confirmed"), { starts_at: at(11) }],
      [await mei.book(forum, b, 10, 12, "confirmed"), { space_id: a }],
      [await mei.book(forum, a, 10, 12, "released"), { status: "confirmed" }],
      [await mei.book(forum, a, 10, 12, "confirmed", { archived: true }), { archived: false }],
    ]) {
      expect((await mei.change(body, change)).body.error.code).toBe("space_taken");
      expect(await mei.read(`/bookings/${body.id}`)).toEqual(body);
    }
  });

  test("only a manager gets past a colleague's earlier option, however it is approached", async () => {
    const { a, ab, mei, tomas, nadia } = await openVenue(backend);
    const forum = await tomas.deal("Forum");
    const older = (await tomas.book(forum, a, 6, 8, "confirmed")).body;
    await mei.book(await mei.deal("Gala"), a, 10, 12);
    const second = (
      await tomas.book(forum, ab, 11, 13, "option", { saved_at: "2020-01-01T00:00:00Z" })
    ).body;

    expect(await tomas.change(second, { status: "confirmed" })).toMatchObject({
      status: 403,
      body: { error: { held_by: { deal_name: "Gala" } } },
    });
    expect((await tomas.book(forum, a, 10, 11, "confirmed")).status).toBe(403);
    expect((await tomas.change(older, { ends_at: at(11) })).status).toBe(403);
    const passed = await nadia.change(second, { status: "confirmed" });
    expect(passed.body.confirmed_at).not.toBeNull();
    expect((await tomas.change(passed.body, { ends_at: at(14) })).status).toBe(200);
  });

  test("winning always succeeds, live bookings bar archiving, and losing releases them", async () => {
    const { a, mei } = await openVenue(backend);
    await mei.book(await mei.deal("Gala"), a, 10, 12, "confirmed");
    let forum = await mei.deal("Forum");
    const { body: option } = await mei.book(forum, a, 10, 12);
    expect(option.decision_date).toMatch(/^\d{4}-/);

    forum = await mei.edit("/deals", forum, { stage: "won" });
    const archiving = await mei.patch(`/deals/${forum.id}`, {
      updated_at: forum.updated_at,
      archived: true,
    });
    expect([archiving.status, archiving.body.error.code]).toEqual([409, "has_bookings"]);

    forum = await mei.edit("/deals", forum, { stage: "lost", lost_reason: "price" });
    expect(await mei.list("/bookings", { deal_id: forum.id })).toMatchObject([
      { status: "released" },
    ]);
    expect((await mei.book(forum, a, 1, 2)).body.error.fields).toEqual({ deal_id: "not_bookable" });
    expect(await mei.edit("/deals", forum, { archived: true })).toMatchObject({
      lost_reason: "price",
    });
  });

  test("converting a lead carries its enquiry over", async () => {
    const { mei } = await openVenue(backend);
    const enquiry = { event_date: "2090-03-14", guests: 300, guest_rooms: 40, category: "Wedding" };
    const lead = await mei.create("/leads", aLead(enquiry));
    expect(await mei.create(`/leads/${lead.id}/convert`, {})).toMatchObject(enquiry);
  });
});

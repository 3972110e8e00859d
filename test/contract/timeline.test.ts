import { timelines } from "@placecard/domain";
import { beforeEach, expect, test } from "vitest";

import { describeContract } from "../support/backends";
import { aLead, type Hotel, inHours, openHotel, type Person } from "../support/hotel";

describeContract("timelines", (backend) => {
  let hotel: Hotel, mei: Person, lead;
  beforeEach(async () => {
    hotel = await openHotel(backend);
    mei = await hotel.hire("Mei Chow");
    lead = await mei.create("/leads", aLead({ rating: "warm" }));
  });

  test("a lead's has its follow-ups, changes and comments, and ends with its creation", async () => {
    const tomas = await hotel.hire("Tomas");
    const edited = await tomas.edit("/leads", lead, { rating: "hot", last_name: "Raman" });
    const same = await mei.edit("/leads", edited, { rating: "hot" });
    await mei.patch(`/leads/${lead.id}`, { updated_at: lead.updated_at, rating: "cold" });
    const follow_up = await mei.create("/follow-ups", { lead_id: lead.id, next_at: inHours(5) });
    const saved_at = inHours(-2);
    const comment = await mei.create("/comments", { lead_id: lead.id, text: "Keen", saved_at });

    const page = await mei.read(`/leads/${lead.id}/history`);
    expect(timelines.get("lead").answer.parse(page)).toMatchObject({
      next_cursor: null,
      follow_up_count: 1,
      items: [
        { type: "follow_up", follow_up },
        {
          type: "changed",
          actor_id: tomas.id,
          at: edited.updated_at,
          changes: [
            { field: "last_name", before: null, after: "Raman" },
            { field: "rating", before: "warm", after: "hot" },
          ],
        },
        { type: "comment", at: saved_at, comment: { ...comment, author_name: "Mei Chow" } },
        { type: "created", actor_id: mei.id, at: lead.created_at },
      ],
    });
    expect((await mei.read(`/leads/${lead.id}`)).updated_at).toBe(same.updated_at);
  });

  test("every other kind has one, with values as its record gives them", async () => {
    const nadia = await hotel.hire("Nadia", "manager");
    const planned = { lead_id: lead.id, next_at: inHours(1) };
    for (const [path, link, values, field, value] of [
      ["/deals", "deal_id", { name: "Gala", amount: 10 }, "amount", 12.5],
      ["/tasks", "task_id", { title: "Menu", due_date: "2099-01-01" }, "assignee_ids", [nadia.id]],
      ["/accounts", "account_id", { name: "Kite" }, "archived", true],
      ["/contacts", "contact_id", { full_name: "Ann" }, "phone", "081234 56780"],
      ["/follow-ups", "follow_up_id", planned, "next_at", inHours(2)],
    ]) {
      const before = await mei.create(path, values);
      const after = await mei.edit(path, before, { [field]: value });
      await mei.create("/comments", { [link]: before.id, text: "Noted", saved_at: inHours(-1) });
      expect(await mei.list(`${path}/${before.id}/history`)).toMatchObject([
        { changes: [{ field, before: before[field], after: after[field] }] },
        { comment: { text: "Noted" } },
        { type: "created" },
      ]);
      expect((await mei.get(`${path}/${lead.id}/history`)).status).toBe(404);
    }
  });

  test("pages give each item once, also when all share one instant", async () => {
    backend.setNow(inHours(0));
    const url = `/leads/${lead.id}/history`;
    for (let n = 0; n < 32; n++) await mei.create("/comments", { lead_id: lead.id, text: `${n}` });
    for (let n = 0; n < 3; n++) lead = await mei.edit("/leads", lead, { guests: n });

    const first = await mei.read(url);
    const second = await mei.read(url, { cursor: first.next_cursor });

    expect([first.items.length, second.items.length, second.next_cursor]).toEqual([30, 6, null]);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(36);
    expect((await mei.get(`${url}?cursor=x`)).status).toBe(422);
  });

  test("a comment is on one record, its author edits it, and a manager may archive it", async () => {
    const [tomas, nadia] = [await hotel.hire("Tomas"), await hotel.hire("Nadia", "manager")];
    for (const links of [{}, { lead_id: lead.id, deal_id: lead.id }])
      expect((await mei.post("/comments", { text: "Hi", ...links })).status).toBe(422);
    const first = await mei.create("/comments", { lead_id: lead.id, text: "Hi" });
    const { id, updated_at } = await mei.edit("/comments", first, { text: "Hello" });

    expect((await tomas.patch(`/comments/${id}`, { updated_at, archived: true })).status).toBe(403);
    expect((await nadia.patch(`/comments/${id}`, { updated_at, text: "Bye" })).status).toBe(422);
    await nadia.edit("/comments", { id, updated_at }, { archived: true });
    expect(await mei.list(`/leads/${lead.id}/history`)).toMatchObject([{ type: "created" }]);
  });
});

import { randomUUID } from "node:crypto";

import { beforeEach, expect, test } from "vitest";

import { describeContract } from "../support/backends";
import { aLead, type Hotel, inHours, openHotel, type Person } from "../support/hotel";

describeContract("writes", (backend) => {
  let hotel: Hotel, mei: Person;
  beforeEach(async () => {
    hotel = await openHotel(backend);
    mei = await hotel.hire("Mei");
  });
  const key = { "idempotency-key": "one" };
  const touched = (answer) => JSON.parse(answer.headers["touched-rows"]);

  test("an edit on an old base gets 409 with the row, even within one millisecond", async () => {
    backend.setNow(inHours(0));
    const lead = await mei.create("/leads", aLead());
    const theirs = await mei.edit("/leads", lead, { rating: "cold" });

    const { status, body } = await mei.patch(`/leads/${lead.id}`, {
      updated_at: lead.updated_at,
      rating: "warm",
    });

    expect([status, body.error.code, body.current]).toEqual([409, "conflict", theirs]);
  });

  test("of ten edits on one base, one wins", async () => {
    const { id, updated_at } = await mei.create("/leads", aLead());
    const answers = await Promise.all(
      Array.from({ length: 10 }, (_, n) =>
        mei.patch(`/leads/${id}`, { updated_at, notes: `${n}` }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
  });

  test("an edit must name its base", async () => {
    const { id } = await mei.create("/leads", aLead());
    expect((await mei.patch(`/leads/${id}`, { rating: "warm" })).body.error.fields).toEqual({
      updated_at: "required",
    });
  });

  test("an answer names the rows that the write touched", async () => {
    const created = await mei.post("/leads", aLead());
    const { id, updated_at } = created.body;
    const edited = await mei.patch(`/leads/${id}`, { updated_at, rating: "warm" });

    expect(touched(created)).toEqual([{ id, before: null, after: updated_at }]);
    expect(touched(edited)).toEqual([{ id, before: updated_at, after: edited.body.updated_at }]);
  });

  test("one key makes one lead, also when its requests arrive at once", async () => {
    const answers = await Promise.all(
      Array.from({ length: 12 }, () => mei.post("/leads", aLead(), key)),
    );

    for (const answer of answers) {
      expect([answer.status, answer.body, touched(answer)]).toEqual([
        201,
        answers[0].body,
        touched(answers[0]),
      ]);
    }
    expect(await mei.list("/leads")).toHaveLength(1);
  });

  test("an edit sent again gets its first answer, not a conflict, and changes nothing", async () => {
    const { id, updated_at } = await mei.create("/leads", aLead());
    const first = await mei.patch(`/leads/${id}`, { updated_at, rating: "warm" }, key);
    const later = await mei.edit("/leads", first.body, { rating: "cold" });

    const again = await mei.patch(`/leads/${id}`, { updated_at, rating: "warm" }, key);

    expect([again.status, again.body]).toEqual([200, first.body]);
    expect(await mei.read(`/leads/${id}`)).toEqual(later);
  });

  test("a key is its user's own, and a refusal does not use it up", async () => {
    const kofi = await hotel.hire("Kofi");
    await mei.post("/leads", aLead({ phone: "12" }), key);
    await mei.post("/leads", aLead(), key);
    await kofi.post("/leads", aLead(), key);
    expect(await mei.list("/leads")).toHaveLength(2);
  });

  test("the client's id is kept, and never overwrites a record", async () => {
    const id = randomUUID();
    const lead = await mei.create("/leads", aLead({ id }));

    const { status, body } = await mei.post("/leads", aLead({ id, first_name: "Other" }));

    expect(lead.id).toBe(id);
    expect([status, body.error.code, body.current]).toEqual([409, "already_exists", lead]);
  });
});

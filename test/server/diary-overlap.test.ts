import { sql } from "@placecard/database";
import { freeStretches, rankOf } from "@placecard/domain";
import fc from "fast-check";
import { expect, test } from "vitest";

import { realServerForSuite } from "../support/backends";
import { at, openVenue } from "../support/diary";

const server = realServerForSuite();

const buffers = {
  A: { setup_minutes: 60 },
  B: { cleardown_minutes: 60 },
  BC: { setup_minutes: 120 },
};

/** The plain model: each hall that a space takes, with the hours that it needs before and after. */
const model = {
  a: [["A", 1, 0]],
  b: [["B", 0, 1]],
  c: [["C", 0, 0]],
  ab: [
    ["A", 1, 0],
    ["B", 0, 1],
  ],
  bc: [
    ["B", 2, 1],
    ["C", 2, 0],
  ],
};
const names = Object.keys(model);

const hallHours = ({ space, from, to }) =>
  model[space].flatMap(([hall, before, after]) =>
    Array.from({ length: before + to - from + after }, (_, hour) => hall + (from - before + hour)),
  );
const clash = (x, y) =>
  x.deal !== y.deal && hallHours(x).some((hour) => hallHours(y).includes(hour));

test("fifty simultaneous confirmations across combinations and their parts leave no overlap", async () => {
  const { nadia, ...venue } = await openVenue(server, buffers);
  const wishes = await Promise.all(
    Array.from({ length: 50 }, async (_, index) => {
      const [space, from] = [names[index % 5], 10 + (index % 7)];
      const deal = await nadia.deal(`Deal ${index}`);
      const place = [deal, venue[space], from, from + 3];
      const option = index % 2 && (await nadia.book(...place)).body;
      const confirm = () =>
        option ? nadia.change(option, { status: "confirmed" }) : nadia.book(...place, "confirmed");
      return { deal: deal.id, space, from, to: from + 3, confirm };
    }),
  );
  const answers = await Promise.all(wishes.map(({ confirm }) => confirm()));

  const winners = wishes.filter((_, index) => answers[index].status < 300);
  expect(winners.filter((x) => winners.some((y) => clash(x, y)))).toEqual([]);
  const stored = await nadia.list("/bookings", { status: "confirmed" });
  expect(stored.map(({ deal_id }) => deal_id).sort()).toEqual(
    winners.map(({ deal }) => deal).sort(),
  );
  for (const [index, { status, body }] of answers.entries()) {
    if (status < 300) continue;
    expect([status, body.error.code]).toEqual([409, "space_taken"]);
    const holder = winners.find(({ deal }) => deal === body.error.held_by.deal_id);
    expect(clash(wishes[index], holder)).toBe(true);
  }
});

const step = fc.record({
  /** A number that no booking has yet makes a new one. */
  target: fc.nat(9),
  deal: fc.nat(2),
  space: fc.constantFrom(...names),
  from: fc.nat(12),
  hours: fc.integer({ min: 1, max: 5 }),
  status: fc.constantFrom("confirmed", "confirmed", "option", "option", "released"),
});

test(
  "the routes, the constraint and what the app calls free agree with a plain interval model",
  { timeout: 120_000 },
  async () => {
    const { nadia, ...venue } = await openVenue(server, buffers);
    const deals = await Promise.all(["X", "Y", "Z"].map((name) => nadia.deal(name)));
    const spaces = await nadia.list("/spaces");
    const seen = { refused: 0, forced: 0 };
    let start = 0;

    async function agrees(steps) {
      start += 24 * 7;
      const rows = [];
      const taken = (row) =>
        rows.some((other) => other.status === "confirmed" && clash(row, other));

      for (const { target, deal, space, hours, status, ...each } of steps) {
        const [old, from] = [rows[target], start + each.from];
        const row = { deal: old?.deal ?? deal, space, from, to: from + hours, status };
        const answer = old
          ? await nadia.change(old.stored, {
              space_id: venue[space],
              starts_at: at(from),
              ends_at: at(row.to),
              status,
            })
          : await nadia.book(deals[deal], venue[space], from, row.to, status);
        const refused = status === "confirmed" && taken(row);
        expect(answer.body.error?.code).toBe(refused ? "space_taken" : undefined);
        if (refused) seen.refused++;
        else rows[old ? target : rows.length] = { ...row, stored: answer.body };
      }

      const { bookings } = await nadia.read("/diary", { from: at(start), before: at(start + 24) });
      const diary = { spaces, bookings };
      const live = rows.filter(({ status }) => status !== "released");
      const day = { from: Date.parse(at(start)), to: Date.parse(at(start + 24)) };
      const hours = Array.from({ length: 24 }, (_, hour) => start + hour);
      for (const space of names) {
        const stretches = freeStretches(
          spaces.find(({ id }) => id === venue[space]),
          day,
          diary,
        );
        const isFree = (hour) =>
          stretches.some(
            ({ from, to }) => from <= Date.parse(at(hour)) && Date.parse(at(hour)) < to,
          );
        expect(hours.filter(isFree)).toEqual(
          hours.filter((from) => !live.some((row) => clash(row, { space, from, to: from + 1 }))),
        );
      }

      const options = rows.filter(({ status }) => status === "option");
      for (const row of options) {
        const ahead = options.filter(
          (other) => clash(row, other) && other.stored.held_since < row.stored.held_since,
        );
        expect(rankOf(row.stored, diary)).toBe(1 + new Set(ahead.map(({ deal }) => deal)).size);
      }

      // Past every rule, straight at the table.
      for (const row of rows.filter(({ status }) => status !== "confirmed")) {
        const state = await server.services.database.system
          .rows(sql`update bookings set status = 'confirmed' where id = ${row.stored.id}`)
          .then(
            () => "stored",
            (error) => error.constraint,
          );
        expect(state).toBe(taken(row) ? "one_deal_at_a_time" : "stored");
        if (state === "stored") row.status = "confirmed";
        else seen.forced++;
      }
    }

    await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 14 }), agrees), {
      seed: 6,
      numRuns: 25,
    });
    expect(Math.min(seen.refused, seen.forced)).toBeGreaterThan(10);
  },
);

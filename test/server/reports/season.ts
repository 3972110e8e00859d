import { dealStages, leadSources, leadStatuses } from "@placecard/domain";
import fc from "fast-check";

import { aLead } from "../../support/hotel";

export const ZONE = "Europe/Berlin";

/** Berlin's midnights around March 2026, and 02:00 on the 29th, when its clocks went forward. */
const edges = [
  "2026-03-01T00:00+01:00",
  "2026-03-23T00:00+01:00",
  "2026-03-29T00:00+01:00",
  "2026-03-29T02:00+01:00",
  "2026-03-30T00:00+02:00",
  "2026-04-01T00:00+02:00",
];
const moments = edges.flatMap((edge) =>
  [-1_800_000, -1, 0, 1_800_000].map((off) => new Date(Date.parse(edge) + off).toISOString()),
);

/** Each record as plain facts. Every moment gets its turn as `at`. */
const sample = (seed, shape) =>
  fc
    .sample(
      fc.record({
        ...shape,
        who: fc.constantFrom(0, 1, 2),
        archived: fc.constantFrom(false, false, false, false, false, true),
      }),
      { seed, numRuns: moments.length * 3 },
    )
    .map((facts, index) => ({ ...facts, at: moments[index % moments.length] }));

const reason = fc.constantFrom("price", "other", "other_venue", null);

/** Plays a seeded season through the API, and gives the facts with their records' ids. */
export async function playSeason(server, team) {
  const leads = sample(1, {
    source: fc.constantFrom(...leadSources),
    status: fc.constantFrom(...leadStatuses, "lost", "lost", "lost"),
    reason,
  }).map((facts, index) => ({ ...facts, closedAt: moments[Math.floor(index / 3)] }));
  const calls = sample(2, {
    lead: fc.nat(leads.length - 1),
    sort: fc.constantFrom("call", "call", "visit", "check-in", "cancelled"),
  });
  const deals = sample(3, {
    stage: fc.constantFrom(...dealStages, "won", "won", "lost"),
    cents: fc.bigInt(0n, 10n ** 14n - 1n),
    probability: fc.nat(100),
    closes: fc.constantFrom(null, "2026-02-28", "2026-03-01", "2026-03-29", "2026-04-01"),
    reason,
  });

  async function play(records, url, bodyOf) {
    for (const moment of moments) {
      server.setNow(moment);
      const due = records.filter(({ at }) => at === moment);
      await Promise.all(
        due.map(async (facts) => {
          const { archived, who } = facts;
          const { id, updated_at } = await team[who].create(url, { ...bodyOf(facts), archived });
          Object.assign(facts, { id, updated_at, user_id: team[who].id });
        }),
      );
    }
  }
  await play(leads, "/leads", ({ source }) => aLead({ source, phone: "+447400123456" }));
  await play(calls, "/follow-ups", ({ lead, sort, at }) => ({
    lead_id: leads[lead].id,
    status: sort === "cancelled" ? sort : "done",
    next_at: at,
    is_visit: sort === "visit" || sort === "check-in",
    checkin_at: sort === "check-in" ? at : null,
  }));
  await play(deals, "/deals", ({ stage, cents, probability, closes, reason }) => ({
    name: "Dinner",
    stage,
    amount: asMoney(cents),
    probability,
    expected_close: closes,
    lost_reason: reason,
  }));
  server.setNow("2026-05-01T00:00:00Z");
  await Promise.all(
    leads.map((lead) =>
      team[lead.who].edit("/leads", lead, {
        status: lead.status,
        lost_reason: lead.reason,
        saved_at: lead.closedAt,
      }),
    ),
  );
  return { leads, calls, deals };
}

const asMoney = (cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, "0")}`;
export const sumOf = (amounts) => asMoney(amounts.reduce((sum, cents) => sum + cents, 0n));

import {
  convertLead,
  dayOf,
  deals,
  followUps,
  type Lead,
  leads,
  type LostReason,
  setTargets,
  yearMonthOf,
} from "@placecard/domain";
import { addHours } from "date-fns/addHours";
import { addMonths } from "date-fns/addMonths";

import { client, companies } from "./clients";
import { type Actor, type Cast, dayAt, nth, type Stage } from "./stage";

const OUTCOME_COUNT = 56;

const occasions = [
  ["annual conference", "Conference", 31400],
  ["awards dinner", "Corporate event", 18250],
  ["wedding", "Wedding", 22800],
  ["training week", "Conference", 12600],
  ["tour group", "Group stay", 15900],
  ["anniversary party", "Social event", 6400],
  ["product launch", "Corporate event", 26500],
] as const;
const sources = [
  "referral",
  "web",
  "walk_in",
  "referral",
  "event",
  "web",
  "cold_call",
  "referral",
] as const;
const hoursToAnswer = { walk_in: 1, referral: 3, web: 6, cold_call: 22, event: 27 };
const reasons: LostReason[] = [
  "price",
  "date_not_free",
  "price",
  "other_venue",
  "date_not_free",
  "price",
  "cancelled",
];

async function enquire(stage: Stage, seller: Actor, index: number, daysAgo: number): Promise<Lead> {
  const [, category] = nth(occasions, index);
  const { designation, ...person } = client(400 + index);
  const isPrivate = category === "Wedding" || category === "Social event";
  const source = nth(sources, index);
  const arrival = dayAt(-daysAgo, 10, index);
  stage.travelTo(arrival);
  const lead = await seller.create(leads, {
    ...person,
    ...(!isPrivate && { designation, company_name: nth(companies, index).name }),
    source,
    category,
    rating: "warm",
  });
  const called = addHours(arrival, hoursToAnswer[source]);
  stage.travelTo(called);
  await seller.create(followUps, {
    lead_id: lead.id,
    status: "done",
    outcome: "spoke",
    next_at: called.toISOString(),
    notes: "Took the brief and promised a quote.",
  });
  return lead;
}

/** Six months of enquiries that were won or lost, a pipeline for the months ahead, and targets. */
export async function addPastBusiness(stage: Stage, { nadia, tomas, mei }: Cast): Promise<void> {
  for (let index = 0; index < OUTCOME_COUNT + 6; index++) {
    const seller = nth([tomas, mei, nadia, tomas, mei], index);
    const [occasion, , price] = nth(occasions, index);
    const stillOpen = index - OUTCOME_COUNT;
    const closesIn = stillOpen < 0 ? -1 - Math.floor(index * 3.3) : 62 + stillOpen * 17;
    const lead = await enquire(
      stage,
      seller,
      index,
      stillOpen < 0 ? 6 + (index % 9) - closesIn : 6 + stillOpen * 3,
    );
    const deal = await seller.call(
      convertLead,
      {
        name: `${lead.company_name ?? lead.last_name} ${occasion}`,
        stage: nth(["proposal", "prospect", "proposal"], index),
        amount: price + ((index * 1850) % 7000),
        expected_close: dayOf(dayAt(closesIn, 12)),
      },
      lead.id,
    );
    if (stillOpen >= 0) continue;
    stage.travelTo(dayAt(closesIn, 15));
    await seller.edit(
      deals,
      deal,
      index % 3 === 0 ? { stage: "lost", lost_reason: nth(reasons, index / 3) } : { stage: "won" },
    );
  }

  for (let offset = -6; offset <= 2; offset++) {
    const month = addMonths(new Date(), offset);
    // Autumn and the run-up to Christmas sell best.
    const lift = month.getMonth() >= 8 ? 5000 : 0;
    await nadia.call(setTargets, {
      month: yearMonthOf(dayOf(month)),
      items: [
        { user_id: tomas.id, amount: 80000 + lift },
        { user_id: mei.id, amount: 70000 + lift },
        { user_id: nadia.id, amount: 40000 + lift },
      ],
    });
  }
}

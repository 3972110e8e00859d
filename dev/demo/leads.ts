import { followUps, type Lead, type LeadFields, leads, leadSources } from "@placecard/domain";

import { client, companies } from "./clients";
import { type Actor, type Cast, dayAt, nth, type Stage } from "./stage";

const LEAD_COUNT = 150;

const enquiries = [
  {
    category: "Conference",
    company: true,
    wants: "Two-day summit in May, about 160 delegates.",
    next: "Confirm numbers for the May summit",
  },
  {
    category: "Group stay",
    company: true,
    wants: "24 twin rooms for three nights, with coach parking.",
    next: "Send the group rate and rooming list",
  },
  {
    category: "Wedding",
    company: false,
    wants: "A summer Saturday, 120 guests, ceremony on the terrace.",
    next: "Offer dates for a menu tasting",
  },
  {
    category: "Corporate event",
    company: true,
    wants: "Awards dinner for 200, with a stage and a band.",
    next: "Go through the revised quote",
  },
  {
    category: "Corporate rate",
    company: true,
    wants: "About 300 room nights a year, mostly midweek.",
    next: "Agree next year's rate",
  },
  {
    category: "Social event",
    company: false,
    wants: "Sixtieth birthday lunch for 45.",
    next: "Ask about the drinks package",
  },
  {
    category: "Conference",
    company: true,
    wants: "Board away-day for 16, with dinner.",
    next: "Check that the boardroom suits them",
  },
];
const outcomes = [
  "Spoke. Comparing us with two other venues.",
  "Left menus and the rate card.",
  "Wants Hall A and 60 rooms.",
  "Budget is agreed; waiting for their director.",
  "Liked the terrace. Asked about parking.",
];
const statuses = [
  "qualified",
  "new",
  "contacted",
  "contacted",
  "qualified",
  "contacted",
  "new",
  "lost",
  "contacted",
  "qualified",
  "lost",
] as const;
const ratings = ["hot", "warm", "hot", "warm", "warm", "cold", "warm", "cold"] as const;

function leadValues(index: number): Partial<LeadFields> {
  const { designation, ...person } = client(index);
  const enquiry = nth(enquiries, index);
  const company = nth(companies, index);
  const source = nth(leadSources, index + 1);
  const referrer = client(index + 200);
  return {
    ...person,
    ...(enquiry.company && {
      designation,
      company_name: company.name,
      company_address: company.address,
      industry: company.industry,
    }),
    ...(source === "referral" && {
      reference_name: `${referrer.first_name} ${referrer.last_name}`,
      reference_phone: referrer.phone,
    }),
    source,
    category: enquiry.category,
    rating: nth(ratings, index),
    status: nth(statuses, index),
    lost_reason: nth(["no_reply", "date_not_free", "price", "no_reply", "other_venue"], index),
    notes: enquiry.wants,
  };
}

async function followUp(
  stage: Stage,
  seller: Actor,
  lead: Lead,
  index: number,
  age: number,
): Promise<void> {
  const made = lead.status === "new" ? 0 : lead.status === "qualified" ? 2 : 1;
  for (let n = 1; n <= made; n++) {
    const moment = dayAt(n - age, 10 + (index % 6), 15 * (n % 4));
    stage.travelTo(moment);
    await seller.create(followUps, {
      lead_id: lead.id,
      status: "done",
      next_at: moment.toISOString(),
      notes: nth(outcomes, index + n - 1),
      ...(n === 2 && { is_visit: true, checkin_at: moment.toISOString() }),
      ...(n === 2 &&
        index % 5 !== 4 && {
          checkin_lat: 51.4492 + index / 9000,
          checkin_lng: -2.5998 + index / 7000,
        }),
    });
  }
  if (index >= 40 || lead.status === "lost") return;
  await seller.create(followUps, {
    lead_id: lead.id,
    status: index % 8 === 5 ? "rescheduled" : "pending",
    next_at: dayAt(
      nth([0, 1, 0, -2, 3, -1, 0, 6, 2, 1, 9], index),
      nth([15, 10, 11, 14, 9, 16, 17], index),
      30 * ((index + 1) % 2),
    ).toISOString(),
    is_visit: index % 4 === 2,
    notes: nth(enquiries, index).next,
  });
}

/** Gives the leads, newest first. */
export async function addLeads(stage: Stage, { nadia, tomas, mei }: Cast): Promise<Lead[]> {
  const added: Lead[] = [];
  for (let index = 0; index < LEAD_COUNT; index++) {
    const seller = nth([nadia, tomas, mei], index);
    const age = 5 + Math.floor(index / 2);
    stage.travelTo(dayAt(-age, index % 2 ? 10 : 15, index % 60));
    const lead = await seller.create(leads, leadValues(index));
    await followUp(stage, seller, lead, index, age);
    added.push(lead);
  }
  return added;
}

import { commandLine, saveChecklistItem } from "@placecard/api";
import type { Database } from "@placecard/database";
import {
  dayOf,
  type Deal,
  type DealFields,
  deals,
  eventChanges,
  markRead,
  markSeen,
  notifications,
  tasks,
} from "@placecard/domain";

import { type Cast, dayAt, type Stage } from "./stage";

type Item = [title: string, type: string, daysBefore: number, assignee?: keyof Cast];

const checklists: Record<string, Item[]> = {
  Wedding: [
    ["Collect the balance", "Billing", 14],
    ["Confirm menu and allergies", "Catering", 10, "olga"],
    ["Walk through with the couple", "Site visit", 5],
    ["Make up the bridal suite", "Housekeeping", 0, "olga"],
  ],
  Conference: [
    ["Get the delegate list", "Sales", 7],
    ["Test screens and microphones", "Event set-up", 1, "olga"],
  ],
  "Social event": [
    ["Collect deposit", "Billing", 21],
    ["Book stage and lighting", "Event set-up", 11, "mei"],
    ["Confirm menu and allergies", "Catering", 10, "olga"],
    ["Brief the floor staff", "Event set-up", 1, "nadia"],
  ],
  "Corporate event": [["Confirm numbers and refreshments", "Catering", 2, "olga"]],
};

const notes: Record<string, Partial<DealFields>> = {
  Wedding: {
    kitchen_notes: "Three courses, 18 vegetarian, 6 children. The cake arrives at 11:00.",
    setup_notes: "Rounds of 10 and a top table for 8. The ceremony moves to Hall B if it rains.",
    billing_notes: "Half paid on signing. Bar on account up to £1,500, then guests pay.",
  },
  Conference: {
    kitchen_notes: "Coffee at 08:30, 10:45 and 15:00. Standing lunch at 12:30.",
    setup_notes: "Lectern, two screens and two roving microphones. Registration desk in the foyer.",
    billing_notes: "Day delegate rate. The invoice must quote their order number.",
  },
  "Social event": {
    kitchen_notes: "Three courses, 46 vegetarian. Two severe nut allergies on table 4.",
    setup_notes: "Tables of 10, with a stage for the auction and the band. Keep both exits clear.",
    billing_notes: "Charity rate. The bar closes at 23:30, and auction takings go to the Trust.",
  },
  "Corporate event": { kitchen_notes: "Coffee, tea and still water on arrival." },
};

/** How far ahead operations have begun to prepare. */
const DAYS_AHEAD = 24;
const GALA = "Harbour Trust gala dinner";

/** Gives the ids of the tasks that the event's checklist made. */
async function prepare(stage: Stage, cast: Cast, deal: Deal): Promise<string[]> {
  const actorFor = (id?: string): Cast[keyof Cast] =>
    Object.values(cast).find((each) => each.id === id) ?? cast.nadia;
  const [seller, { category }] = [actorFor(deal.owner_id), deal];
  stage.travelTo(new Date(deal.closed_at ?? deal.created_at));
  // It was won before there were checklists. Being given its category starts one.
  const noted = await seller.edit(deals, deal, { ...notes[category ?? ""], category: null });
  await seller.edit(deals, noted, { category });

  const made = await seller.list(tasks, { deal_id: deal.id });
  for (const task of made.filter(({ due_date }) => due_date < dayOf(new Date()))) {
    stage.travelTo(new Date(`${task.due_date}T17:00`));
    await actorFor(task.assignee_ids[0]).edit(tasks, task, { status: "closed" });
  }
  return made.map(({ id }) => id);
}

/** Checklists, the sheets of the next weeks, and a change that Mei has seen and Nadia and Olga have not. */
export async function addEvents(
  database: Database,
  hotelId: string,
  stage: Stage,
  cast: Cast,
): Promise<void> {
  for (const [category, items] of Object.entries(checklists)) {
    for (const [title, type, days_before, who] of items) {
      const item = { category, title, type, days_before, assignee_id: who ? cast[who].id : null };
      await saveChecklistItem(database, commandLine(hotelId), item);
    }
  }

  const { tomas, mei, olga } = cast;
  const [today, horizon] = [dayOf(new Date()), dayOf(dayAt(DAYS_AHEAD, 12))];
  const made: string[] = [];
  for (const deal of await tomas.list(deals, { stage: "won" })) {
    const day = deal.event_date ?? "";
    if (day >= today && day <= horizon) made.push(...(await prepare(stage, cast, deal)));
  }
  for (const person of Object.values(cast)) {
    const old = (await person.list(notifications, {})).filter(({ entity_id }) =>
      made.includes(entity_id),
    );
    await Promise.all(old.map(({ id }) => person.call(markRead, {}, id)));
  }

  for (const gala of await tomas.list(deals, { q: GALA })) {
    stage.travelTo(dayAt(-1, 16));
    for (const task of await olga.list(tasks, { q: "gala floor plan" }))
      await olga.edit(tasks, task, { deal_id: gala.id });
    stage.travelTo(dayAt(0, 9, 12));
    await tomas.edit(deals, gala, { guests: 380 });
  }
  for (const { id } of await mei.list(eventChanges, {})) await mei.call(markSeen, {}, id);
}

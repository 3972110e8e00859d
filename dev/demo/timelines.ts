import {
  accounts,
  comments,
  contacts,
  deals,
  leads,
  listEndpoint,
  type RecordKind,
  tasks,
} from "@placecard/domain";
import { subMinutes } from "date-fns/subMinutes";

import { type Actor, type Cast, nth, type Stage } from "./stage";

const remarks: [RecordKind, string[]][] = [
  [
    leads,
    [
      "They held their summer party here two years ago. Worth a mention.",
      "Best reached before ten, and prefers WhatsApp to e-mail.",
      "I can join the site visit if that helps.",
    ],
  ],
  [
    deals,
    [
      "We can go to 8% off the rooms, but not on the hall.",
      "Their finance team wants the deposit in two parts.",
    ],
  ],
  [tasks, ["Started on this. Waiting to hear from the supplier.", "Shout if you need a hand."]],
  [accounts, ["Invoices need a purchase order number.", "Their rate is up for review in spring."]],
  [contacts, ["Does not work on Fridays."]],
];

const RECORDS_OF_EACH_KIND = 8;

/** Gives the records at the top of each list a comment, and some leads a change of mind. */
export async function addTimelines(stage: Stage, { nadia, tomas, mei }: Cast): Promise<void> {
  const sellers = [tomas, mei, nadia];
  const seller = (id: string | null): Actor => sellers.find((each) => each.id === id) ?? nadia;
  const travel = (notBefore: string, minutesAgo: number): void =>
    stage.travelTo(new Date(Math.max(Date.parse(notBefore), +subMinutes(new Date(), minutesAgo))));

  const { items: newest } = await nadia.call(listEndpoint(leads));
  for (const [index, lead] of newest.slice(0, RECORDS_OF_EACH_KIND).entries()) {
    if (lead.rating !== "hot") continue;
    const owner = seller(lead.assigned_to);
    travel(lead.updated_at, 3000 + 41 * index);
    const cooled = await owner.edit(leads, lead, { rating: "warm" });
    travel(lead.updated_at, 1500 + 23 * index);
    await owner.edit(leads, cooled, { rating: "hot", guests: (lead.guests ?? 100) + 20 });
  }

  for (const [kind, texts] of remarks) {
    const { items } = await nadia.call(listEndpoint(kind));
    for (const [index, { id, created_at }] of items.slice(0, RECORDS_OF_EACH_KIND).entries()) {
      travel(created_at, 130 + 37 * index);
      await nth(sellers, index).create(comments, {
        [`${kind.entity}_id`]: id,
        text: nth(texts, index),
      });
    }
  }
}

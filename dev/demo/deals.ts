import {
  accounts,
  contacts,
  convertLead,
  dayOf,
  deals,
  type DealStage,
  fold,
  followUps,
  type Lead,
} from "@placecard/domain";

import { client, companies } from "./clients";
import { type Cast, dayAt, nth, type Stage } from "./stage";

/** One for each company, in their order. */
const business: [name: string, DealStage, amount: string, closesIn: number][] = [
  ["Spring sales summit", "proposal", "46500", 18],
  ["Summer coach series", "prospect", "31200", 40],
  ["Harbour Trust gala dinner", "won", "38400", -4],
  ["Drivers' safety day", "prospect", "7850", 25],
  ["Studio anniversary dinner", "proposal", "12600", 12],
  ["Dealer launch", "negotiation", "28000", 6],
  ["Regatta prize night", "lost", "9400", -9],
  ["Investor briefing", "prospect", "15750", 55],
  ["Partners' retreat", "won", "21900", -35],
  ["Leadership forum", "negotiation", "42000", 4],
  ["Veldt Alumni dinner", "won", "16800", -2],
  ["Quillon board meeting", "won", "4250", -66],
  ["Autumn book launch", "proposal", "6900", 30],
];

/** Prospects have none, so that the dashboard has deals without a next step to name. */
const nextSteps: Partial<Record<DealStage, string>> = {
  proposal: "Ask what they made of the proposal",
  negotiation: "Agree the room rate and the deposit",
  won: "Drop in with next year's dates and rates",
};

export async function addDeals(
  stage: Stage,
  { nadia, tomas, mei }: Cast,
  leads: Lead[],
): Promise<void> {
  // Converting past enquiries has made these, with no more than a name.
  const known = await nadia.list(accounts, {});
  for (const [index, [name, dealStage, amount, closesIn]] of business.entries()) {
    const seller = nth([nadia, mei, tomas], index);
    const company = nth(companies, index);
    stage.travelTo(dayAt(Math.min(closesIn, 0) - 10 - index, 11));
    const account = known.find((each) => each.name === company.name);
    if (!account) throw new Error(`No past enquiry came from ${company.name}`);
    const { id: account_id } = await seller.edit(accounts, account, {
      address: company.address,
      // Ofcom keeps 0117 496 0xxx for fiction.
      phone: `0117 496 0${100 + index * 7}`,
      email: `${fold(company.name).split(" ")[0]}@example.com`,
    });
    for (const { first_name, last_name, ...person } of [client(300 + index), client(330 + index)]) {
      await seller.create(contacts, {
        ...person,
        full_name: `${first_name} ${last_name}`,
        whatsapp: person.phone,
        account_id,
      });
    }
    const deal = await seller.create(deals, {
      name,
      amount,
      account_id,
      expected_close: dayOf(dayAt(closesIn, 12)),
    });
    stage.travelTo(dayAt(Math.min(closesIn, -1), 14, index));
    if (dealStage !== "prospect")
      await seller.edit(deals, deal, {
        stage: dealStage,
        probability: dealStage === "proposal" ? 50 : 75,
      });
    const notes = nextSteps[dealStage];
    if (notes)
      await seller.create(followUps, {
        ...(dealStage === "won" ? { account_id, is_visit: true } : { deal_id: deal.id }),
        next_at: dayAt(index % 4, 9 + (index % 7), 15).toISOString(),
        notes,
      });
  }

  const weddings = leads
    .slice(45)
    .filter(({ category, status }) => category === "Wedding" && status === "qualified");
  for (const [index, lead] of weddings.slice(0, 3).entries()) {
    stage.travelTo(dayAt(-3 - index * 6, 16));
    const deal = {
      name: `${lead.last_name} wedding`,
      stage: nth(["negotiation", "proposal", "won"], index),
      amount: 24000 - index * 3500,
      owner_id: lead.assigned_to,
      expected_close: dayOf(dayAt(14, 12)),
    };
    await nadia.call(convertLead, deal, lead.id);
  }
}

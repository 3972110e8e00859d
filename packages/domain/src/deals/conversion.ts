import type { AccountFields } from "../accounts/account";
import type { ContactFields } from "../accounts/contact";
import { endpoint } from "../contract/endpoint";
import { type Lead, leads } from "../leads/lead";
import { writeBody } from "../records/endpoints";
import { Refusal } from "../refusal";
import { id, limits } from "../values/schemas";
import { type DealFields, deals } from "./deal";

export const convertLead = endpoint({
  method: "POST",
  path: "/leads/{id}/convert",
  summary: "Make a deal, a contact and an account from a lead, and give the deal",
  status: 201,
  body: writeBody(deals, {
    id: id.optional(),
    contact_id: id.optional(),
    new_account_id: id.optional(),
  }),
  answer: deals.record,
});

/** What the deal made from a lead starts with. */
export function dealFromLead(lead: Lead): Partial<DealFields> {
  const name = `${lead.company_name ?? leads.title(lead)} – ${lead.category}`;
  const { category, event_date, guests, guest_rooms } = lead;
  return {
    name: name.length > limits.shortText ? leads.title(lead) : name,
    lead_id: lead.id,
    category,
    event_date,
    guests,
    guest_rooms,
  };
}

type Clients = {
  contact: Partial<ContactFields>;
  /** A private client has no company, and gets no account. */
  account: Pick<AccountFields, "name" | "address"> | null;
};

/** The contact and the account that a lead becomes. Throws when it already has. */
export function clientsFromLead(lead: Lead): Clients {
  if (lead.status === "converted")
    throw new Refusal("already_converted", "This lead has already been converted");
  const { designation, phone, email, company_name } = lead;
  return {
    contact: { full_name: leads.title(lead), designation, phone, whatsapp: phone, email },
    account: company_name ? { name: company_name, address: lead.company_address } : null,
  };
}

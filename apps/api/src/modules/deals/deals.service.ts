import { clientsFromLead, type CreateBody, type Deal, dealFromLead } from "@placecard/domain";

import { accountTable, claimAccountName, contactTable } from "../accounts/accounts.queries";
import { settleBookings } from "../bookings/deal-bookings";
import { followDeal, withBookedDay } from "../events/events.service";
import { silenceWhenArchived } from "../follow-ups/archived-parent";
import { leadTable } from "../leads/leads.service";
import { change, create, hold } from "../records/records.service";
import type { Write } from "../records/write";
import { insertConversion } from "./conversions.queries";
import { dealRows } from "./deals.queries";

export const dealTable: typeof dealRows = {
  ...dealRows,
  complete: withBookedDay,
  async stored(write, deal, previous) {
    await silenceWhenArchived("deal")(write, deal, previous);
    await settleBookings(write, deal, previous);
    await followDeal(write, deal, previous);
  },
};

type Conversion = CreateBody & { contact_id?: string; new_account_id?: string };

export async function convert(write: Write, leadId: string, body: Conversion): Promise<Deal> {
  const lead = await hold(write, leadTable, leadId);
  const { contact, account } = clientsFromLead(lead);

  const account_id =
    body.account_id ??
    (account &&
      ((await claimAccountName(write.queries, account.name)) ??
        (await create(write, accountTable, { ...account, id: body.new_account_id })).id));

  const twin = await create(write, contactTable, { ...contact, account_id, id: body.contact_id });
  await insertConversion(write.queries, lead.id, twin.id);
  await change(write, leadTable, lead, { status: "converted" });
  return create(write, dealTable, { ...dealFromLead(lead), ...body, account_id, lead_id: lead.id });
}

import { contactedLeadId, followUpKind, type Parent, parentOf } from "@placecard/domain";

import { accountTable } from "../accounts/accounts.queries";
import { dealRows } from "../deals/deals.queries";
import { leadTable } from "../leads/leads.service";
import { change, hold } from "../records/records.service";
import type { Table } from "../records/table";
import { followUpRows, hasFollowUp } from "./follow-ups.queries";

const parentTables: Record<Parent["entity"], Table> = {
  lead: leadTable,
  account: accountTable,
  deal: dealRows,
};

export const followUpTable: typeof followUpRows = {
  ...followUpRows,
  async complete(write, followUp, previous) {
    if (previous) return followUp;
    const parent = parentOf(followUp);
    // Under the parent's lock, two follow-ups that arrive at once give one fresh.
    await hold(write, parentTables[parent.entity], parent.id);
    return {
      ...followUp,
      kind: followUpKind(await hasFollowUp(write.queries, parent)),
    };
  },
  async stored(write, followUp, previous) {
    const leadId = contactedLeadId(followUp, previous);
    const lead = leadId ? await hold(write, leadTable, leadId) : null;
    if (lead?.status === "new") await change(write, leadTable, lead, { status: "contacted" });
  },
};

import { followUpKind } from "@placecard/domain";

import { leadTable } from "../leads/leads.service";
import { hold } from "../records/records.service";
import { followUpRows, leadHasFollowUp } from "./follow-ups.queries";

export const followUpTable: typeof followUpRows = {
  ...followUpRows,
  async complete(write, followUp, previous) {
    if (previous) return followUp;
    // Under the lead's lock, two follow-ups that arrive at once give one fresh.
    await hold(write, leadTable, followUp.lead_id);
    return {
      ...followUp,
      kind: followUpKind(await leadHasFollowUp(write.queries, followUp.lead_id)),
    };
  },
};

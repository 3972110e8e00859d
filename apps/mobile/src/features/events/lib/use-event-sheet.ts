import {
  type Booking,
  bookings,
  type Contact,
  contacts,
  type Deal,
  type EventChange,
  eventChanges,
  leads,
  type Task,
  tasks,
} from "@placecard/domain";

import { useList } from "@/shared/lib/data/use-list";
import { useRecord } from "@/shared/lib/data/use-record";

export type EventContact = Pick<Contact, "id" | "full_name" | "designation" | "phone" | "email"> & {
  entity: "lead" | "contact";
};

export type EventSheet = {
  deal: Deal;
  schedule: Booking[];
  checklist: Task[];
  changes: EventChange[];
  contacts: EventContact[];
};

/** A sheet is `whole` once the server has answered for each of its parts, now or earlier. */
type SheetState = { sheet: EventSheet; whole: boolean; loading: boolean; retry(): void };

const MOST_CONTACTS = 3;

/** Made of records, so that it is saved with them and shows the user's unsent changes. */
export function useEventSheet(deal: Deal): SheetState {
  const { id: deal_id, account_id } = deal;
  const booked = useList(bookings, { deal_id, live: true }, { whole: true });
  const work = useList(tasks, { deal_id }, { whole: true });
  const changes = useList(eventChanges, { deal_id }, { whole: true });
  const { record: lead, ...enquiry } = useRecord(leads, deal.lead_id);
  const people = useList(contacts, account_id ? { account_id } : {});

  // Whoever enquired is the event's contact. A deal made without a lead has its account's.
  const byAccount = !deal.lead_id && account_id !== null;
  const reachable: EventContact[] = lead
    ? [{ ...lead, entity: "lead", full_name: leads.title(lead) }]
    : (byAccount ? people.items : [])
        .slice(0, MOST_CONTACTS)
        .map((each) => ({ ...each, entity: "contact" }));

  const missing = [booked, work, changes, ...(byAccount ? [people] : [])].filter(
    ({ fetched }) => !fetched,
  );
  const awaited = [...missing, ...(deal.lead_id && !lead ? [enquiry] : [])];
  return {
    sheet: {
      deal,
      schedule: booked.items,
      // Not by status, so that a row stays under the finger that ticks it.
      checklist: [...work.items].sort((a, b) =>
        a.due_date + a.title < b.due_date + b.title ? -1 : 1,
      ),
      changes: changes.items,
      contacts: reachable,
    },
    whole: awaited.length === 0,
    loading: awaited.some(({ loading }) => loading),
    retry: () => awaited.forEach(({ retry }) => retry()),
  };
}

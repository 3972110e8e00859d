import {
  accounts,
  clientsFromLead,
  contacts,
  convertLead,
  type Deal,
  deals,
  editRecord,
  fold,
  type Lead,
  leads,
  pathTo,
  type Values,
} from "@placecard/domain";

import type { Workspace } from "@/shared/lib/session/workspace";
import { effectOf, entryFor } from "@/shared/lib/sync/record-entries";

/** Queues a conversion as one write, and shows at once the deal, contact and account that it will make. */
export async function convert(
  { writes, records, outbox }: Workspace,
  lead: Lead,
  values: Values,
): Promise<Deal> {
  const now = writes.context();
  const clients = clientsFromLead(lead);
  const company = clients.account;

  // A guess: the server looks for the company's name among all the accounts, not only those saved here.
  const known = records
    .all(accounts)
    .find(({ id, name, archived }) =>
      values.account_id
        ? id === values.account_id
        : !archived && company && fold(name) === fold(company.name),
    );
  const added =
    !known && !values.account_id && company ? writes.compose(accounts, company, now) : undefined;
  const account = known ?? added;
  const link = account && { account_id: account.id, account_name: account.name };

  const contact = {
    ...writes.compose(contacts, clients.contact, now),
    account_name: null,
    ...link,
  };
  const deal = { ...writes.compose(deals, values, now), ...link };
  const entry = entryFor(records, { kind: deals, before: null, after: deal, savedAt: now.savedAt });
  const body = {
    ...entry.request.body,
    account_id: values.account_id,
    contact_id: contact.id,
    new_account_id: added?.id,
  };

  await outbox.add({
    ...entry,
    action: "convert",
    after: [lead.id],
    request: { method: convertLead.method, path: pathTo(convertLead, lead.id), body },
    effects: [
      ...entry.effects,
      effectOf("lead", lead, editRecord(leads, lead, { status: "converted" }, now)),
      effectOf("contact", null, contact),
      ...(added ? [effectOf("account", null, added)] : []),
    ],
  });
  return deal;
}

import * as z from "zod";

import {
  baseFields,
  baseFilters,
  type RecordKind,
  trackedColumns,
  type ValuesOf,
} from "../records/kind";
import { id, limits, optionalText, requiredText } from "../values/schemas";
import { fold, searchText } from "../values/search";
import { accounts, reachFields } from "./account";

const fields = {
  // Room for a lead's first and last name together.
  full_name: requiredText(2 * limits.name + 1),
  designation: optionalText(limits.shortText),
  account_id: id.nullable(),
  ...reachFields,
  ...baseFields,
};

const columns = { ...trackedColumns, ...fields };
const record = z
  .object({ ...columns, account_name: z.string().nullable() })
  .meta({ id: "Contact" });
const filters = z.object({ ...baseFilters, account_id: id.optional() });

export type Contact = z.infer<typeof record>;
export type ContactFields = ValuesOf<typeof fields>;
export type ContactFilters = z.infer<typeof filters>;

export const contacts: RecordKind<Contact, ContactFields, ContactFilters> = {
  entity: "contact",
  path: "/contacts",
  fields,
  columns,
  record,
  filters,
  links: { account_id: "account" },
  defaults: () => ({}),
  labels: ({ account_id }, lookup) => ({
    account_name: account_id && lookup(accounts, account_id)?.name,
  }),
  assignees: () => [],
  title: (contact) => contact.full_name,
  searchText: (contact) =>
    searchText(
      [contact.full_name, contact.designation, contact.email],
      [contact.phone, contact.whatsapp],
    ),
  sortKey: (contact) => fold(contact.full_name),
  matches: (contact, { account_id }) => !account_id || contact.account_id === account_id,
};

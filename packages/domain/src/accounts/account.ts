import * as z from "zod";

import {
  baseFields,
  baseFilters,
  type RecordKind,
  trackedColumns,
  type ValuesOf,
} from "../records/kind";
import {
  email,
  limits,
  optionalPhone,
  optionalText,
  orBlank,
  requiredText,
} from "../values/schemas";
import { fold, searchText } from "../values/search";

/** How a company or a person is reached. */
export const reachFields = { phone: optionalPhone, email: orBlank(email), whatsapp: optionalPhone };

const fields = {
  name: requiredText(limits.shortText),
  ...reachFields,
  address: optionalText(limits.shortText),
  ...baseFields,
};

const columns = { ...trackedColumns, ...fields };
const record = z.object(columns).meta({ id: "Account" });

export type Account = z.infer<typeof record>;
export type AccountFields = ValuesOf<typeof fields>;

export const accounts: RecordKind<Account, AccountFields> = {
  entity: "account",
  path: "/accounts",
  fields,
  columns,
  record,
  filters: z.object(baseFilters),
  defaults: () => ({}),
  labels: () => ({}),
  assignees: () => [],
  title: (account) => account.name,
  searchText: (account) =>
    searchText([account.name, account.email], [account.phone, account.whatsapp]),
  sortKey: (account) => fold(account.name),
  matches: () => true,
};

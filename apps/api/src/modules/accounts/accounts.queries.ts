import { type Queries, sql } from "@placecard/database";
import {
  type Account,
  accounts,
  type Contact,
  type ContactFilters,
  contacts,
  fold,
} from "@placecard/domain";

import { silenceWhenArchived } from "../follow-ups/archived-parent";
import { equalities, type RecordTable } from "../records/table";

export const accountName = sql`(select name from accounts a where a.id = r.account_id)`;

export const accountTable: RecordTable<Account> = {
  kind: accounts,
  name: "accounts",
  where: () => [],
  stored: silenceWhenArchived("account"),
};

export const contactTable: RecordTable<Contact, ContactFilters> = {
  kind: contacts,
  name: "contacts",
  labels: sql`${accountName} as account_name`,
  where: (filters) => equalities(["account_id"], filters),
};

/** The id of the account with this name. The name is held, so that two transactions cannot both add it. */
export async function claimAccountName(
  queries: Queries,
  name: string,
): Promise<string | undefined> {
  const [, account] = await Promise.all([
    queries.rows(
      sql`select pg_advisory_xact_lock(hashtextextended(current_org_id() || ${fold(name)}::text, 0))`,
    ),
    queries.first<{ id: string }>(
      sql`select id from accounts where not archived and sort_key = ${fold(name)} order by created_at limit 1`,
    ),
  ]);
  return account?.id;
}

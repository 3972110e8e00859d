import { type Queries, sql } from "@placecard/database";
import {
  type Colleague,
  type Identity,
  type Organization,
  type Profile,
  type ProfileFilters,
  profiles,
} from "@placecard/domain";

import type { Actor } from "../log/log.queries";
import { equalities, recordJson, type Table } from "../records/table";

export const profileTable: Table<Profile, ProfileFilters> = {
  kind: profiles,
  name: "profiles",
  where: (filters) => equalities(["active"], filters),
};

export function findColleagues(queries: Queries, ids: string[]): Promise<Colleague[]> {
  return queries.rows(sql`select id, role, active from profiles where id = any(${ids})`);
}

/** Records can name only an administrator who has a profile, which the command line never has. */
export async function findProfileOf(
  queries: Queries,
  { userId }: Actor,
): Promise<Colleague | undefined> {
  return userId ? (await findColleagues(queries, [userId]))[0] : undefined;
}

export function findActiveIdentity(system: Queries, userId: string): Promise<Identity | undefined> {
  return system.first(sql`
    select ${recordJson(profileTable)} as profile, row_to_json(o) as organization
    from members m
    join profiles r on (r.org_id, r.id) = (m.org_id, m.id)
    join organizations o on o.id = m.org_id
    where m.id = ${userId} and r.active`);
}

export function findOrganization(queries: Queries, id: string): Promise<Organization | undefined> {
  return queries.first(sql`select * from organizations where id = ${id}`);
}

type NewAccount = {
  id: string;
  orgId: string;
  email: string;
  name: string;
  passwordHash: string;
  isAdmin: boolean;
};

/** False when the address already has an account, which is then left as it is. */
export async function insertAccount(system: Queries, account: NewAccount): Promise<boolean> {
  const member = await system.first(sql`
    with account as (
      insert into auth_users (id, name, email, "emailVerified")
      values (${account.id}, ${account.name}, ${account.email}, true)
      on conflict (email) do nothing
      returning id
    ), credential as (
      insert into auth_credentials ("userId", "accountId", "providerId", password)
      select id, id, 'credential', ${account.passwordHash} from account
    )
    insert into members (org_id, id, is_admin)
    select ${account.orgId}, id, ${account.isAdmin} from account
    returning id`);
  return member !== undefined;
}

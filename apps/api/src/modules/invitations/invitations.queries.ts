import { type Queries, sql } from "@placecard/database";
import type { Role } from "@placecard/domain";

import { type Account, accounts } from "../auth/auth.queries";

export type Invitation = {
  /** Also the id that the account will have. */
  id: string;
  orgId: string;
  organization: string;
  email: string;
  name: string;
  role: Role | null;
  admin: boolean;
  expiresAt: Date;
};

type Secret = { tokenHash: string; expiresAt: Date };

const columns = sql`id, org_id as "orgId", email, name, role, is_admin as admin, expires_at as "expiresAt",
  (select o.name from organizations o where o.id = org_id) as organization`;

/** Inviting an address again keeps the id and ends the earlier link. Undefined for an unknown organization. */
export function upsertInvitation(
  system: Queries,
  { orgId, email, name, role, admin }: Omit<Invitation, "id" | "organization" | "expiresAt">,
  { tokenHash, expiresAt }: Secret,
): Promise<Invitation | undefined> {
  return system.first(sql`
    insert into invitations (org_id, email, name, role, is_admin, token_hash, expires_at)
    select id, ${email}, ${name}, ${role}, ${admin}, ${tokenHash}, ${expiresAt}
    from organizations where id = ${orgId}
    on conflict (org_id, email) do update set name = excluded.name, role = excluded.role,
      is_admin = excluded.is_admin, token_hash = excluded.token_hash, expires_at = excluded.expires_at
    returning ${columns}`);
}

export function findInvitations(system: Queries, orgId: string, now: Date): Promise<Invitation[]> {
  return system.rows(sql`
    select ${columns} from invitations i
    where org_id = ${orgId} and expires_at > ${now}
      and not exists (select from ${accounts} a where (a."orgId", a.email) = (i.org_id, i.email))
    order by name, email`);
}

/** In a transaction, it holds the invitation against another use. */
export function findInvitation(
  system: Queries,
  tokenHash: string,
  now: Date,
): Promise<Invitation | undefined> {
  return system.first(sql`
    select ${columns} from invitations where token_hash = ${tokenHash} and expires_at > ${now} for update`);
}

export function deleteInvitation(
  system: Queries,
  orgId: string,
  id: string,
): Promise<Invitation | undefined> {
  return system.first(
    sql`delete from invitations where org_id = ${orgId} and id = ${id} returning ${columns}`,
  );
}

export async function upsertResetLink(
  system: Queries,
  { orgId, id }: Account,
  { tokenHash, expiresAt }: Secret,
): Promise<void> {
  await system.rows(sql`
    insert into reset_links values (${orgId}, ${id}, ${tokenHash}, ${expiresAt})
    on conflict (org_id, user_id) do update set token_hash = excluded.token_hash, expires_at = excluded.expires_at`);
}

/** In a transaction, it holds the link against another use. */
export function findAccountToReset(
  system: Queries,
  tokenHash: string,
  now: Date,
): Promise<Account | undefined> {
  return system.first(sql`
    select a.* from reset_links l join ${accounts} a on a.id = l.user_id
    where l.token_hash = ${tokenHash} and l.expires_at > ${now} and a."inUse" for update of l`);
}

export async function deleteExpiredLinks(system: Queries, now: Date): Promise<void> {
  await system.rows(sql`
    with resets as (delete from reset_links where expires_at <= ${now})
    delete from invitations where expires_at <= ${now}`);
}

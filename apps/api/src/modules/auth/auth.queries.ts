import { type Queries, type Sql, sql } from "@placecard/database";

export type Account = {
  id: string;
  orgId: string;
  organization: string;
  email: string;
  name: string;
  /** False once deactivated. An administrator without a profile is in use. */
  inUse: boolean;
  hasProfile: boolean;
  admin: boolean;
};

/** Every organization's accounts, to select from. */
export const accounts: Sql = sql`(
  select u.id, m.org_id as "orgId", o.name as organization, u.email, coalesce(p.full_name, u.name) as name,
    m.active and p.active is not false as "inUse", p.id is not null as "hasProfile", m.is_admin as admin
  from auth_users u
  join members m on m.id = u.id
  join organizations o on o.id = m.org_id
  left join profiles p on (p.org_id, p.id) = (m.org_id, m.id)
)`;

export function findAccount(system: Queries, email: string): Promise<Account | undefined> {
  return system.first(sql`select * from ${accounts} a where email = ${email}`);
}

export function findAccountById(system: Queries, id: string): Promise<Account | undefined> {
  return system.first(sql`select * from ${accounts} a where id = ${id}`);
}

export function findSignedInAccount(
  system: Queries,
  sessionId: string,
): Promise<(Account & { passwordHash: string }) | undefined> {
  return system.first(sql`
    select a.*, c.password as "passwordHash"
    from auth_sessions s
    join ${accounts} a on a.id = s."userId"
    join auth_credentials c on c."userId" = a.id and c."providerId" = 'credential'
    where s.id = ${sessionId} and s."expiresAt" > now() and a."inUse"`);
}

/** Gives a session the one day that Better Auth gives those that are not remembered. */
export async function shortenSession(system: Queries, token: string): Promise<void> {
  await system.rows(
    sql`update auth_sessions set "expiresAt" = "createdAt" + interval '24 hours' where token = ${token}`,
  );
}

/** Also clears a push token that they set, so that the phone's next user gets none of their alerts. */
async function deleteSessions(system: Queries, which: Sql): Promise<void> {
  await system.rows(sql`
    with ended as (delete from auth_sessions where ${which} returning id)
    update preferences set chosen = chosen - 'push_token' from ended where push_session = ended.id`);
}

export function deleteSession(system: Queries, sessionId: string): Promise<void> {
  return deleteSessions(system, sql`id = ${sessionId}`);
}

function deleteSessionsOf(
  system: Queries,
  userId: string,
  keptSessionId: string | null = null,
): Promise<void> {
  return deleteSessions(system, sql`"userId" = ${userId} and id is distinct from ${keptSessionId}`);
}

export async function clearPushToken(system: Queries, userId: string): Promise<void> {
  await system.rows(
    sql`update preferences set chosen = chosen - 'push_token' where user_id = ${userId}`,
  );
}

export async function deleteExpiredSessions(system: Queries): Promise<void> {
  await system.rows(sql`delete from auth_sessions where "expiresAt" < now()`);
}

export async function deleteExpiredCodes(system: Queries): Promise<void> {
  await system.rows(sql`delete from auth_verifications where "expiresAt" < now()`);
}

/** Ends the codes and the reset link that would still open the account. */
export async function deleteSecretsOf(system: Queries, userId: string): Promise<void> {
  await system.rows(sql`
    with links as (delete from reset_links where user_id = ${userId})
    delete from auth_verifications using auth_users u
    where u.id = ${userId} and identifier in ('sign-in-otp-' || u.email, 'forget-password-otp-' || u.email)`);
}

/** Call it in a transaction. Whatever opened the account before no longer does, the kept session aside. */
export async function replacePassword(
  system: Queries,
  userId: string,
  passwordHash: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await system.rows(sql`
    update auth_credentials set password = ${passwordHash}, "updatedAt" = now()
    where "userId" = ${userId} and "providerId" = 'credential'`);
  await deleteSessionsOf(system, userId, keptSessionId);
  await deleteSecretsOf(system, userId);
}

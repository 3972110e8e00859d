import { type Queries, sql } from "@placecard/database";
import { notFound, type Role } from "@placecard/domain";

/** An account as its organization's administrators see it. */
export type Member = {
  id: string;
  name: string;
  email: string;
  /** Null without a profile. */
  role: Role | null;
  admin: boolean;
  active: boolean;
  team_photo_url: string | null;
  sessions: number;
  last_sign_in: string | null;
};

const members = sql`
  select m.id, a.name, a.email, p.role, m.is_admin as admin, m.active, p.team_photo_url, a.sessions,
    iso((select max(at) from log_lines where actor_id = m.id and kind = 'sign_in')) as last_sign_in
  from members m
  join member_accounts() a on a.id = m.id
  left join profiles p on p.id = m.id`;

const byName = new Intl.Collator("en").compare;

/** By name, with those who are deactivated last. */
export async function listMembers(queries: Queries): Promise<Member[]> {
  const rows = await queries.rows<Member>(members);
  return rows.sort((a, b) => Number(b.active) - Number(a.active) || byName(a.name, b.name));
}

export async function requireMember(queries: Queries, id: string): Promise<Member> {
  const member = await queries.first<Member>(sql`${members} where m.id = ${id}`);
  if (!member) throw notFound("person");
  return member;
}

export async function updateMember(
  queries: Queries,
  { id, name, admin, active }: Member,
): Promise<void> {
  await queries.rows(sql`
    update members set is_admin = ${admin}, active = ${active} where id = ${id}
    returning rename_account(id, ${name})`);
}

export async function hasAdministrator(queries: Queries): Promise<boolean> {
  return Boolean(await queries.first(sql`select from members where is_admin and active limit 1`));
}

export async function endSessionsOf(queries: Queries, id: string): Promise<void> {
  await queries.rows(sql`select end_sessions_of(${id})`);
}

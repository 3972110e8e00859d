import { empty, type Queries, sql } from "@placecard/database";

export const logKinds = ["sign_in", "export", "change"] as const;
export type LogKind = (typeof logKinds)[number];

/** Who acts, in which organization and from which network address. */
export type Actor = { orgId: string; userId: string | null; address: string | null };

export function commandLine(orgId: string): Actor {
  return { orgId, userId: null, address: null };
}

/**
 * Adds a line to the organization's log, such as "Deactivated Mei Chow". Pass the transaction that
 * makes the change, so that neither stands without the other.
 */
export async function writeLog(
  queries: Queries,
  { orgId, userId, address }: Actor,
  kind: LogKind,
  text: string,
): Promise<void> {
  await queries.rows(sql`
    insert into log_lines (org_id, kind, actor_id, address, text)
    values (${orgId}, ${kind}, ${userId}, ${address}, ${text})`);
}

export type LogLine = {
  id: string;
  at: string;
  kind: LogKind;
  actor_name: string | null;
  address: string | null;
  text: string;
};

/** Newest first, from the line after `before`. */
export function listLog(
  queries: Queries,
  { kind, before }: { kind?: LogKind; before?: string },
  limit: number,
): Promise<LogLine[]> {
  return queries.rows(sql`
    select l.id, iso(l.at) as at, l.kind, a.name as actor_name, l.address, l.text
    from (
      select * from log_lines
      where true
        ${kind ? sql`and kind = ${kind}` : empty}
        ${before ? sql`and (at, id) < ((select at from log_lines where id = ${before}), ${before})` : empty}
      order by at desc, id desc
      limit ${limit}
    ) l
    left join member_accounts() a on a.id = l.actor_id
    order by l.at desc, l.id desc`);
}

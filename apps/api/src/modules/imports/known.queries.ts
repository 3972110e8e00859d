import { type Queries, raw, sql } from "@placecard/database";
import { fold, type Values } from "@placecard/domain";

import { tables } from "../records/catalog";
import type { ImportKind } from "./import-kinds";

type Named = { id: string; name: string };

/** Ids by folded name. A name that two bear gives null. */
function byName(rows: Named[]): Map<string, string | null> {
  const ids = new Map<string, string | null>();
  for (const { id, name } of rows) {
    const key = fold(name);
    ids.set(key, ids.has(key) && ids.get(key) !== id ? null : id);
  }
  return ids;
}

/** Active colleagues, by name, by e-mail address and by id. */
export async function findColleagueIds(queries: Queries): Promise<Map<string, string | null>> {
  return byName(
    await queries.rows(
      sql`select id, unnest(array[full_name, email, id::text]) as name from profiles where active`,
    ),
  );
}

/** An archived copy of a live lead, as an undone import leaves, does not make its name ambiguous. */
export async function findLeadIds(queries: Queries): Promise<Map<string, string | null>> {
  return byName(
    await queries.rows(sql`
      select id, concat_ws(' ', first_name, last_name) as name from leads l
      where not (archived and exists (
        select from leads live where not live.archived and live.phone = l.phone
          and (live.first_name, live.last_name) is not distinct from (l.first_name, l.last_name)
      ))`),
  );
}

/** By folded name. Of two with one name, the older. */
export async function findAccountIds(queries: Queries): Promise<Map<string, string>> {
  const rows = await queries.rows<Named>(
    sql`select id, name from accounts where not archived order by created_at desc`,
  );
  return new Map(rows.map(({ id, name }) => [fold(name), id]));
}

/** What identifies each stored record of a kind, or each that has one of these phones. */
export async function* findStored(
  queries: Queries,
  kind: ImportKind,
  phones?: string[],
): AsyncGenerator<Values[]> {
  const { name } = tables[kind.records.entity];
  const stored = sql`select archived, ${raw(kind.identifiedBy.join(", "))} from ${raw(name)}`;
  if (phones) return yield await queries.rows(sql`${stored} where phone = any (${phones})`);

  // Statements are prepared by their text, so cursors with different columns need different names.
  const cursor = raw(`stored_${name}`);
  await queries.rows(sql`declare ${cursor} cursor for ${stored}`);
  for (;;) {
    const rows = await queries.rows<Values>(sql`fetch 5000 from ${cursor}`);
    if (rows.length === 0) return;
    yield rows;
  }
}

/** Those who can own what is imported. */
export function findTeam(queries: Queries): Promise<Named[]> {
  return queries.rows(
    sql`select id, full_name as name from profiles where active order by sort_key`,
  );
}

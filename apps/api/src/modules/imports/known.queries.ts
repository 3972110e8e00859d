import { type Queries, raw, sql } from "@placecard/database";
import { fold, type Values } from "@placecard/domain";

import { plainTable } from "../exports/exports.queries";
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

export async function findLeadIds(queries: Queries): Promise<Map<string, string | null>> {
  return byName(
    await queries.rows(sql`select id, concat_ws(' ', first_name, last_name) as name from leads`),
  );
}

/** By folded name. Of two with one name, the older. */
export async function findAccountIds(queries: Queries): Promise<Map<string, string>> {
  const rows = await queries.rows<Named>(
    sql`select id, name from accounts where not archived order by created_at desc`,
  );
  return new Map(rows.map(({ id, name }) => [fold(name), id]));
}

/** What identifies each stored record of a kind. */
export async function* findStored(queries: Queries, kind: ImportKind): AsyncGenerator<Values[]> {
  // Statements are prepared by their text, so cursors with different columns need different names.
  const { name } = plainTable(kind.records);
  const cursor = raw(`stored_${name}`);
  await queries.rows(sql`
    declare ${cursor} cursor for select archived, ${raw(kind.identifiedBy.join(", "))} from ${raw(name)}`);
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

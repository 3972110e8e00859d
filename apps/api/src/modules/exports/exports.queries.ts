import { type Queries, raw, sql } from "@placecard/database";
import type { BaseRecord, ListedKind } from "@placecard/domain";

import { tables } from "../records/catalog";
import { recordJson } from "../records/table";

/** Every id, oldest first, as comma-separated pages: a fraction of the memory of one string each. */
export async function findIdPages(queries: Queries, kind: ListedKind): Promise<string[]> {
  const pages = await queries.rows<{ ids: string }>(sql`
    select string_agg(id::text, ',' order by place) as ids
    from (select id, row_number() over (order by created_at, id) as place from ${raw(tables[kind.entity].name)}) placed
    group by place / 1000 order by place / 1000`);
  return pages.map(({ ids }) => ids);
}

/** In the order of the ids. */
export async function findRecords(
  queries: Queries,
  kind: ListedKind,
  ids: string[],
): Promise<BaseRecord[]> {
  const table = tables[kind.entity];
  const rows = await queries.rows<{ record: BaseRecord | null }>(sql`
    select (select ${recordJson(table)} from ${raw(table.name)} r where r.id = wanted.id) as record
    from unnest(${ids}::uuid[]) with ordinality wanted (id, place) order by place`);
  return rows.flatMap(({ record }) => record ?? []);
}

export async function countRecords(queries: Queries, kind: ListedKind): Promise<number> {
  const row = await queries.first<{ count: number }>(
    sql`select count(*)::int from ${raw(tables[kind.entity].name)}`,
  );
  return row?.count ?? 0;
}

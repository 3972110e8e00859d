import { type Queries, sql } from "@placecard/database";
import { type Space, spaces } from "@placecard/domain";

import { recordJson, type Table } from "../records/table";

export const spaceTable: Table<Space> = { kind: spaces, name: "spaces", where: () => [] };

/** All of them, with the archived last. */
export async function findSpaces(queries: Queries): Promise<Space[]> {
  const rows = await queries.rows<{ space: Space }>(
    sql`select ${recordJson(spaceTable)} as space from spaces r order by r.archived, r.sort_key, r.id`,
  );
  return rows.map(({ space }) => space);
}

export async function hasSpace(queries: Queries): Promise<boolean> {
  return Boolean(await queries.first(sql`select from spaces limit 1`));
}

/**
 * One hotel's diary changes one transaction at a time, so that each sees the queue as it is and racing
 * confirmations cannot deadlock in the constraint. Take it before locking any booking or deal.
 */
export async function lockDiary(queries: Queries): Promise<void> {
  await queries.rows(
    sql`select pg_advisory_xact_lock(hashtextextended('diary ' || current_org_id(), 0))`,
  );
}

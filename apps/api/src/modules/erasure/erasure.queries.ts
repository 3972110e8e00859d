import { type Queries, raw, type Sql, sql } from "@placecard/database";
import { type BaseRecord, type FieldChange, searchText } from "@placecard/domain";

import type { Import } from "../imports/imports.queries";
import { recordJson, type Table } from "../records/table";

/** `where` may end in an order, a limit or a lock. */
export async function findWhere<R extends BaseRecord>(
  queries: Queries,
  table: Table<R>,
  where: Sql,
): Promise<R[]> {
  const rows = await queries.rows<{ record: R }>(
    sql`select ${recordJson(table)} as record from ${raw(table.name)} r where ${where}`,
  );
  return rows.map(({ record }) => record);
}

export async function findColleagueNames(queries: Queries): Promise<string[]> {
  const rows = await queries.rows<{ full_name: string }>(sql`select full_name from profiles`);
  return rows.map(({ full_name }) => full_name);
}

export type HistoryRow = { record_id: string; at: string; changes: FieldChange[] };

/** Latest first. */
export function findHistory(queries: Queries, where: Sql): Promise<HistoryRow[]> {
  return queries.rows(sql`
    select record_id, iso(at) as at, changes from history
    where changes is not null and (${where}) order by history.at desc`);
}

export async function rewriteHistory(
  queries: Queries,
  { record_id, at, changes }: HistoryRow,
): Promise<void> {
  const row = sql`record_id = ${record_id} and at = ${at}`;
  await queries.rows(
    changes.length > 0
      ? sql`update history set changes = ${JSON.stringify(changes)} where ${row}`
      : sql`delete from history where ${row}`,
  );
}

export async function markErased(
  queries: Queries,
  { id, updated_at }: BaseRecord,
  actorId: string | null,
): Promise<void> {
  await queries.rows(
    sql`insert into history (record_id, at, actor_id) values (${id}, ${updated_at}, ${actorId})`,
  );
}

export type Titled = { id: string; entity_id: string; title: string };

export function findNotificationTitles(queries: Queries, pattern: string): Promise<Titled[]> {
  return queries.rows(sql`select * from notification_titles(${pattern})`);
}

export async function retitleNotification(
  queries: Queries,
  { id, title }: Titled,
  now: string,
): Promise<void> {
  await queries.rows(
    sql`select retitle_notification(${id}, ${title}, ${searchText([title])}, ${now})`,
  );
}

export type StoredAnswer = { user_id: string; key: string; answer: string };

/** Those that match, or that are one of these records. A record's JSON begins with its id. */
export function findAnswers(
  queries: Queries,
  ids: string[],
  pattern: string,
): Promise<StoredAnswer[]> {
  return queries.rows(sql`
    select user_id, key, answer from idempotency_keys
    where split_part(left(answer, 50), '"', 4) = any (${ids}) or answer ~ ${pattern}`);
}

export async function rewriteAnswer(
  queries: Queries,
  { user_id, key, answer }: StoredAnswer,
): Promise<void> {
  await queries.rows(
    sql`update idempotency_keys set answer = ${answer} where user_id = ${user_id} and key = ${key}`,
  );
}

export type RefusedBatch = { import_id: string; first_row: number; refused_lines: string };

export function findRefusedBatches(queries: Queries, pattern: string): Promise<RefusedBatch[]> {
  return queries.rows(
    sql`select import_id, first_row, refused_lines from import_batches where refused_lines ~ ${pattern}`,
  );
}

export async function rewriteRefusedBatch(queries: Queries, batch: RefusedBatch): Promise<void> {
  await queries.rows(sql`
    update import_batches set refused_lines = ${batch.refused_lines}
    where import_id = ${batch.import_id} and first_row = ${batch.first_row}`);
}

export function findAllImports(queries: Queries): Promise<Import[]> {
  return queries.rows(sql`select * from imports order by created_at`);
}

export async function renameImport(
  queries: Queries,
  { id, file_name, headers }: Import,
): Promise<void> {
  await queries.rows(
    sql`update imports set file_name = ${file_name}, headers = ${headers} where id = ${id}`,
  );
}

export async function unlogFileName(queries: Queries, fileName: string): Promise<void> {
  await queries.rows(sql`select unlog_file_name(${fileName})`);
}

import { setTimeout as sleep } from "node:timers/promises";

import { join, type Queries, raw, sql } from "@placecard/database";
import { type RecordKind, recordKinds } from "@placecard/domain";

import { tables } from "../records/catalog";
import { updateStatement } from "../records/history.queries";
import type { ImportKindName, ImportOptions } from "./options";
import type { Survey } from "./survey";

export type Counts = { created: number; duplicate: number; refused: number };

export type Import = Counts & {
  org_id: string;
  id: string;
  kind: ImportKindName;
  file_name: string;
  status: "draft" | "running" | "done" | "undone";
  options: ImportOptions;
  /** What a draft's file showed when it was last read through, and with which choices. */
  surveyed: { choices: string; survey: Survey } | null;
  failure: string | null;
  headers: string[];
  total: number;
  archived: number;
  created_at: Date;
  stored_at: Date | null;
};

export type NewImport = Pick<Import, "id" | "kind" | "file_name" | "options">;

export async function insertImport(queries: Queries, added: NewImport): Promise<void> {
  await queries.rows(sql`
    insert into imports (id, kind, file_name, options)
    values (${added.id}, ${added.kind}, ${added.file_name}, ${JSON.stringify(added.options)})`);
}

export function findImport(queries: Queries, id: string): Promise<Import | undefined> {
  return queries.first(sql`select * from imports where id = ${id}`);
}

export function findImports(queries: Queries): Promise<Import[]> {
  return queries.rows(sql`select * from imports order by created_at desc limit 100`);
}

export async function saveOptions(
  queries: Queries,
  id: string,
  options: ImportOptions,
): Promise<void> {
  await queries.rows(sql`
    update imports set options = ${JSON.stringify(options)}, failure = null
    where id = ${id} and status = 'draft'`);
}

export async function saveSurvey(
  queries: Queries,
  id: string,
  surveyed: Import["surveyed"],
): Promise<void> {
  await queries.rows(
    sql`update imports set surveyed = ${JSON.stringify(surveyed)} where id = ${id} and status = 'draft'`,
  );
}

/** False when it is no draft, as after a second click. */
export async function markRunning(queries: Queries, id: string, total: number): Promise<boolean> {
  const marked = await queries.first(sql`
    update imports
    set status = 'running', started_at = now(), surveyed = null,
      total = ${total}, created = 0, duplicate = 0, refused = 0
    where id = ${id} and status = 'draft' returning id`);
  return marked !== undefined;
}

/** The lock shows every server that the import is alive, and still lets its progress be written. */
export async function holdRunning(queries: Queries, id: string): Promise<boolean> {
  const held = await queries.first(
    sql`select id from imports where id = ${id} and status = 'running' for key share`,
  );
  return held !== undefined;
}

export async function markFailed(queries: Queries, id: string, failure: string): Promise<void> {
  await queries.rows(
    sql`update imports set status = 'draft', failure = ${failure} where id = ${id} and status = 'running'`,
  );
}

/** Imports that no transaction holds, though they have had the time to begin: their server is gone. */
export function findCutShort(queries: Queries): Promise<{ id: string }[]> {
  return queries.rows(sql`
    select id from imports where status = 'running' and started_at < now() - interval '15 seconds'
    for update skip locked`);
}

/** An organization's imports take turns, so that each sees the other's rows as duplicates. */
export async function waitForOtherImports(queries: Queries): Promise<void> {
  // Asked again and again, since the wait may be longer than any one statement is given.
  const turn = sql`select where pg_try_advisory_xact_lock(hashtextextended('import ' || current_org_id(), 0))`;
  while (!(await queries.first(turn))) await sleep(200);
}

export async function saveProgress(queries: Queries, id: string, counts: Counts): Promise<void> {
  await queries.rows(sql`
    update imports set created = ${counts.created}, duplicate = ${counts.duplicate}, refused = ${counts.refused}
    where id = ${id} and status in ('draft', 'running')`);
}

export async function finishImport(
  queries: Queries,
  id: string,
  { counts, headers, now }: { counts: Counts; headers: string[]; now: string },
): Promise<void> {
  await saveProgress(queries, id, counts);
  await queries.rows(sql`
    update imports
    set status = 'done', failure = null, headers = ${headers}, stored_at = ${now}, total = created + duplicate + refused
    where id = ${id}`);
}

type Batch = { firstRow: number; recordIds: string[]; accountIds: string[]; refusedLines: string };

export async function insertBatch(queries: Queries, id: string, batch: Batch): Promise<void> {
  await queries.rows(sql`
    insert into import_batches (import_id, first_row, record_ids, account_ids, refused_lines)
    values (${id}, ${batch.firstRow}, ${batch.recordIds}, ${batch.accountIds}, ${batch.refusedLines})`);
}

export function findRefusedAfter(
  queries: Queries,
  id: string,
  row: number,
): Promise<{ first_row: number; refused_lines: string } | undefined> {
  return queries.first(sql`
    select first_row, refused_lines from import_batches
    where import_id = ${id} and first_row > ${row} and refused_lines <> '' order by first_row limit 1`);
}

/**
 * Archives the import's records that are as it left them, and gives their number. One that a live
 * record links to, such as a lead with a follow-up, is in use and stays.
 */
export async function archiveUntouched(
  queries: Queries,
  { id, stored_at }: Import,
  { kind, ids, now }: { kind: RecordKind; ids: "record_ids" | "account_ids"; now: string },
): Promise<number> {
  const links = recordKinds.flatMap((other) =>
    Object.entries(other.links ?? {})
      .filter(([, entity]) => entity === kind.entity)
      .map(([field]) => ({ table: raw(tables[other.entity].name), field: raw(field) })),
  );
  const batches = await queries.rows<{ batch: string }>(sql`
    select ${raw(ids)}::text as batch from import_batches where import_id = ${id} and ${raw(ids)} <> '{}'`);

  let count = 0;
  for (const { batch } of batches) {
    const inUse = links.map(
      ({ table, field }) =>
        sql`select ${field} from ${table} where ${field} = any (${batch}::uuid[]) and archived is not true`,
    );
    // With `not archived`, the planner would walk the list's index instead of going by id.
    const archived = await queries.rows(
      updateStatement(tables[kind.entity], {
        set: sql`archived = true, updated_by = null`,
        where: sql`updated_at = ${stored_at} and archived is not true
        and id = any (array(${join([sql`select unnest(${batch}::uuid[])`, ...inUse], " except ")}))`,
        now,
        giving: sql`r.id`,
      }),
    );
    count += archived.length;
  }
  return count;
}

export async function markUndone(queries: Queries, id: string, archived: number): Promise<void> {
  await queries.rows(
    sql`update imports set status = 'undone', archived = ${archived} where id = ${id}`,
  );
}

export function deleteDraft(queries: Queries, id: string): Promise<Import | undefined> {
  return queries.first(sql`delete from imports where id = ${id} and status = 'draft' returning *`);
}

export function deleteOldDrafts(system: Queries): Promise<Import[]> {
  return system.rows(sql`
    delete from imports
    where status in ('draft', 'running') and coalesce(started_at, created_at) < now() - interval '7 days'
    returning *`);
}

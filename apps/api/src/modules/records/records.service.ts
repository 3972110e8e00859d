import { type Queries, type Sql, sql, type UserDatabase } from "@placecard/database";
import {
  alreadyExists,
  type BaseFilters,
  type BaseRecord,
  type Caller,
  type CreateBody,
  createRecord,
  type EditBody,
  editRecord,
  mayBePhone,
  newAssignees,
  notFound,
  type Paging,
  type Region,
  requireAssignable,
  requireBase,
  searchWords,
  type TrackedRecord,
  type Values,
  wordsOf,
} from "@placecard/domain";

import { notify } from "../notifications/notify";
import { findColleagues } from "../people/people.queries";
import { requireNoErasureSince } from "./history.queries";
import { pageQuery } from "./list.queries";
import { insertRecord, lockRecord, recordQuery, updateRecord } from "./records.queries";
import type { RecordTable, Table } from "./table";
import type { Write } from "./write";

/** Runs a statement that gives its answer as text in a column named `json`. */
export async function readJson(
  source: Pick<Queries, "first">,
  statement: Sql,
  what = "record",
): Promise<string> {
  const row = await source.first<{ json: string }>(statement);
  if (!row) throw notFound(what);
  return row.json;
}

/** Like `readJson`, for a statement that depends on who asks. That takes a second round trip. */
export async function readForCaller(
  database: UserDatabase,
  statement: (caller: Caller) => Sql,
): Promise<string> {
  return readJson(database, statement(await database.caller()));
}

/**
 * Like `readJson`, for a statement that searches. A number's spelling depends on the phone region.
 * Bare digits seldom change, so they are sought while it is asked for, and again only if they do.
 */
export async function readSearched(
  database: UserDatabase,
  q: string | undefined = "",
  statement: (words: string[]) => Sql,
): Promise<string> {
  if (!mayBePhone(q)) return readJson(database, statement(wordsOf(q)));
  const asTyped = /^[1-9]\d*$/.test(q) ? statement([q]) : sql`null`;
  const found = await database.first<{ json: string | null; region: Region }>(
    sql`select (${asTyped}) as json, region from organizations`,
  );
  if (!found) throw notFound("organization");
  const words = searchWords(q, found.region);
  return (words.join() === q && found.json) || readJson(database, statement(words));
}

export function readPage(
  database: UserDatabase,
  table: Table,
  query: BaseFilters & Paging,
): Promise<string> {
  return readSearched(database, query.q, (words) => pageQuery(table, query, words));
}

export function readRecord(database: UserDatabase, table: Table, id: string): Promise<string> {
  return readJson(database, recordQuery(table, id), table.kind.entity);
}

export async function findRecord<R extends BaseRecord>(
  database: UserDatabase,
  table: Table<R>,
  id: string,
): Promise<R> {
  return JSON.parse(await readRecord(database, table, id)) as R;
}

/** The record, held against other writers for the rest of the write. */
export async function hold<R extends BaseRecord>(
  write: Write,
  table: Table<R>,
  id: string,
): Promise<R> {
  const record = await lockRecord(write.queries, table, id);
  if (!record) throw notFound(table.kind.entity);
  return record;
}

async function insertUnlessErased<R extends TrackedRecord>(
  { queries, savedAt }: Write,
  table: RecordTable<R>,
  record: R,
): Promise<R | undefined> {
  // In this order: the insert waits for an erasure that holds its parent, and the check then sees it.
  const [stored] = await Promise.all([
    insertRecord<R>(queries, table, record),
    requireNoErasureSince(queries, savedAt, table.kind, record),
  ]);
  return stored;
}

async function store<R extends TrackedRecord>(
  write: Write,
  table: RecordTable<R>,
  record: R,
  previous: R | null,
): Promise<R> {
  const { queries, now } = write;
  const assignees = newAssignees(table.kind, previous, record, write);
  if (assignees.length > 0)
    requireAssignable(
      write,
      table.kind.entity,
      assignees,
      await findColleagues(queries, assignees),
    );

  const complete = (await table.complete?.(write, record, previous)) ?? record;
  const stored = previous
    ? await updateRecord<R>(queries, table, complete, now)
    : await insertUnlessErased(write, table, complete);
  if (!stored) throw alreadyExists(await hold<R>(write, table, record.id));

  write.touched.push({
    id: stored.id,
    before: previous?.updated_at ?? null,
    after: stored.updated_at,
  });
  await notify(write, table.kind, stored, previous);
  await table.stored?.(write, stored, previous);
  return stored;
}

export function create<R extends TrackedRecord>(
  write: Write,
  table: RecordTable<R>,
  body: CreateBody,
  /** Columns that are not the user's to set. */
  decided?: Partial<NoInfer<R>>,
): Promise<R> {
  const identity = { id: body.id ?? crypto.randomUUID(), created_at: write.now };
  return store(
    write,
    table,
    { ...createRecord(table.kind, identity, body, write), ...decided },
    null,
  );
}

/** Changes a record that the write holds. */
export function change<R extends TrackedRecord>(
  write: Write,
  table: RecordTable<R>,
  held: R,
  values: Values,
): Promise<R> {
  return store(write, table, editRecord(table.kind, held, values, write), held);
}

export async function edit<R extends TrackedRecord>(
  write: Write,
  table: RecordTable<R>,
  id: string,
  body: EditBody,
): Promise<R> {
  const held = await hold<R>(write, table, id);
  requireBase(held, body.updated_at);
  return change(write, table, held, body);
}

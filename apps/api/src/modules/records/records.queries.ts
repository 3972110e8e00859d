import { join, type Queries, raw, type Sql, sql } from "@placecard/database";
import type { BaseRecord, Values } from "@placecard/domain";

import { updateStatement } from "./history.queries";
import { recordJson, type Table } from "./table";

/** Folding can turn one letter into 18, and a sort key must fit an index row and, as a cursor, a URL. */
const SORT_KEY_START = /^.{0,500}/su;

/** The two columns that the domain works out for lists. */
function listKeys<R extends BaseRecord>({ kind }: Table<R>, record: R): Values {
  return {
    search: kind.searchText(record),
    sort_key: SORT_KEY_START.exec(kind.sortKey(record))?.[0],
  };
}

function storedValues<R extends BaseRecord>(table: Table<R>, record: R): Values {
  const values = listKeys(table, record);
  for (const name in table.kind.columns) values[name] = record[name as keyof R];
  return values;
}

export function recordQuery(table: Table, id: string): Sql {
  return sql`select ${recordJson(table)}::text as json from ${raw(table.name)} r where r.id = ${id}`;
}

async function oneRecord<R>(queries: Queries, statement: Sql): Promise<R | undefined> {
  const row = await queries.first<{ json: string }>(statement);
  return row && (JSON.parse(row.json) as R);
}

/** Reads a record and holds it against other writers until the transaction ends. */
export async function lockRecord<R extends BaseRecord>(
  queries: Queries,
  table: Table<R>,
  id: string,
): Promise<R | undefined> {
  // Two statements, so that the second sees what the writer before us did to the rows around it.
  const [, record] = await Promise.all([
    queries.rows(sql`select from ${raw(table.name)} where id = ${id} for no key update`),
    oneRecord<R>(queries, recordQuery(table, id)),
  ]);
  return record;
}

/** Gives the stored record with its labels, or nothing when its id is taken. */
export function insertRecord<R extends BaseRecord>(
  queries: Queries,
  table: Table<R>,
  record: R,
): Promise<R | undefined> {
  const values = storedValues(table, record);
  return oneRecord(
    queries,
    sql`insert into ${raw(table.name)} as r (${raw(Object.keys(values).join(", "))})
        values (${join(Object.values(values))})
        on conflict (org_id, id) do nothing
        returning ${recordJson(table)}::text as json`,
  );
}

/** Stores a record that the transaction has locked, and gives it with its new `updated_at`. */
export async function updateRecord<R extends BaseRecord>(
  queries: Queries,
  table: Table<R>,
  record: R,
  now: string,
  { forget = false } = {},
): Promise<R> {
  const { id, org_id: _org, updated_at: _base, ...values } = storedValues(table, record);
  const assignments = Object.entries(values).map(([name, value]) => sql`${raw(name)} = ${value}`);
  const stored = await oneRecord<R>(
    queries,
    updateStatement(table, {
      set: join(assignments),
      where: sql`r.id = ${id}`,
      now,
      giving: sql`${recordJson(table)}::text as json`,
      forget,
    }),
  );
  if (!stored) throw new Error(`A locked row of ${table.name} is gone`);
  return stored;
}

const BATCH_SIZE = 2000;

/** Stores many new records, a few thousand to a statement. */
export async function insertRecords<R extends BaseRecord>(
  queries: Queries,
  table: Table<R>,
  records: R[],
): Promise<void> {
  const [name, columns] = [raw(table.name), raw(Object.keys(table.kind.columns).join(", "))];
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    const batch = records.slice(start, start + BATCH_SIZE);
    const keys = batch.map((record) => listKeys(table, record));
    await queries.rows(sql`
      insert into ${name} (${columns}, search, sort_key)
      select ${columns}, value ->> 'search', value ->> 'sort_key' from rows from (
        json_populate_recordset(null::${name}, ${JSON.stringify(batch)}),
        jsonb_array_elements(${JSON.stringify(keys)})
      )`);
  }
}

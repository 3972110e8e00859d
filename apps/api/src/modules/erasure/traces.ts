import { empty, join, type Queries, raw, type Sql, sql } from "@placecard/database";
import {
  type BaseRecord,
  differences,
  type Entity,
  type RecordKind,
  timelines,
  type Values,
} from "@placecard/domain";
import { parse } from "csv-parse/sync";

import { csvLines } from "../exports/csv";
import type { Import } from "../imports/imports.queries";
import { tables } from "../records/catalog";
import type { Table } from "../records/table";
import { type Bond, cleaned, textColumns } from "./cleaning";
import {
  findAllImports,
  findHistory,
  findNotificationTitles,
  findRefusedBatches,
  findWhere,
  type HistoryRow,
  type RefusedBatch,
  type Titled,
} from "./erasure.queries";
import type { Mentions } from "./mentions";
import { findPerson, type Person } from "./person";

/** Each comes after those that it links to. */
const SEARCHED: Entity[] = [
  "lead",
  "account",
  "contact",
  "deal",
  "follow_up",
  "task",
  "booking",
  "event_change",
  "attachment",
  "comment",
];

export type RecordTrace = {
  table: Table;
  record: BaseRecord & Values;
  bond: Bond;
  patch: Values;
  /** Its history's rows that must change, as they will be. */
  history: HistoryRow[];
};

/** Where a person's details are, with what will stand in their place. */
export type Traces = {
  person: Person;
  records: Map<string, RecordTrace>;
  notifications: Titled[];
  refused: (RefusedBatch & { removed: number })[];
  imports: Import[];
};

function linksOf({ kind }: Table): string[] {
  return kind.entity === "event_change"
    ? ["deal_id"]
    : Object.keys((kind as RecordKind).links ?? {});
}

/** `parents` are the traced records that this one links to. */
function bondOf({ kind }: Table, parents: RecordTrace[]): Bond {
  if (kind.entity === "follow_up" && parents.some(({ bond }) => bond)) return "own";
  if (kind.entity === "comment") return parents[0]?.bond ?? null;
  return parents.some(({ bond }) => bond) ? "about" : null;
}

function cleanedHistory(row: HistoryRow, clean: (values: Values) => Values): HistoryRow[] {
  const [before = {}, after = {}] = (["before", "after"] as const).map((side) =>
    clean(Object.fromEntries(row.changes.map((change) => [change.field, change[side]]))),
  );
  const changes = row.changes.map(({ field }) => ({
    field,
    before: before[field],
    after: after[field],
  }));
  if (
    changes.every(
      (change, at) => Object.keys(differences(row.changes[at] ?? {}, change)).length === 0,
    )
  )
    return [];
  const stillDiffering = differences(before, after);
  return [{ ...row, changes: changes.filter(({ field }) => field in stillDiffering) }];
}

/** The records that are the person's, mention them or once did, or show the name of one that does. */
async function traceRecords(
  queries: Queries,
  { entries, mentions }: Person,
  lock: Sql,
): Promise<Traces["records"]> {
  const ownIds = entries.map(({ record }) => record.id);
  // Unescaped, since in JSON a line break reads as a letter.
  const edits = await findHistory(
    queries,
    sql`replace(changes::text, '\\n', ' ') ~ ${mentions.anywhere}`,
  );
  const wanted = [...ownIds, ...edits.map(({ record_id }) => record_id)];

  const traced: Traces["records"] = new Map();
  for (const entity of SEARCHED) {
    const table = tables[entity];
    const links = linksOf(table);
    const text = raw(["search", ...textColumns(table.kind)].map((name) => `r.${name}`).join());
    const ways = [
      sql`r.id = any (${wanted})`,
      ...links.map((link) => sql`r.${raw(link)} = any (${[...traced.keys()]})`),
      sql`concat_ws(' ', ${text}) ~ ${mentions.anywhere}`,
    ];
    for (const record of (await findWhere(
      queries,
      table,
      sql`${join(ways, " or ")} ${lock}`,
    )) as RecordTrace["record"][]) {
      const parents = links.flatMap((link) => traced.get(String(record[link])) ?? []);
      const bond = ownIds.includes(record.id) ? "own" : bondOf(table, parents);
      const clean = (values: Values): Values => cleaned(table.kind, values, mentions, bond);
      const patch = differences(record, clean(record));
      const rows = timelines.has(table.kind.entity)
        ? await findHistory(queries, sql`record_id = ${record.id}`)
        : [];
      const history = rows.flatMap((row) => cleanedHistory(row, clean));
      const relabelled = parents.some((parent) => Object.keys(parent.patch).length > 0);
      if (bond || relabelled || history.length > 0 || Object.keys(patch).length > 0)
        traced.set(record.id, { table, record, bond, patch, history });
    }
  }
  return traced;
}

/** A refused row that mentions them goes whole, since its other cells are their details too. */
function withoutTheirRows(batch: RefusedBatch, mentions: Mentions): Traces["refused"] {
  const rows: string[][] = parse(batch.refused_lines, { relax_column_count: true });
  const kept = rows.filter((cells) => mentions.remove(cells.join(), false) === cells.join());
  const removed = rows.length - kept.length;
  return removed > 0 ? [{ ...batch, refused_lines: csvLines(kept), removed }] : [];
}

export function concerns(
  { records }: Pick<Traces, "records">,
  recordId: string | null | undefined,
): boolean {
  return Boolean(records.get(recordId ?? "")?.bond);
}

/** Changes nothing, so without a `lock` it also serves to show what would go. */
export async function findTraces(queries: Queries, id: string, lock: Sql = empty): Promise<Traces> {
  const person = await findPerson(queries, id, lock);
  const { mentions } = person;
  const records = await traceRecords(queries, person, lock);
  const titled = await findNotificationTitles(queries, mentions.nearby);
  const batches = await findRefusedBatches(queries, mentions.anywhere);
  return {
    person,
    records,
    notifications: titled.flatMap((entry) => {
      const title = mentions.remove(entry.title, concerns({ records }, entry.entity_id));
      return title === entry.title ? [] : [{ ...entry, title }];
    }),
    refused: batches.flatMap((batch) => withoutTheirRows(batch, mentions)),
    imports: await findAllImports(queries),
  };
}

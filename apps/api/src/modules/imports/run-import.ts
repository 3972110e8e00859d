import { setImmediate as breathe } from "node:timers/promises";

import { type Database, expectManyInserts, type Queries } from "@placecard/database";
import { notFound } from "@placecard/domain";

import { accountTable } from "../accounts/accounts.queries";
import { findOrganization } from "../people/people.queries";
import { tables } from "../records/catalog";
import { insertRecords } from "../records/records.queries";
import { type Counts, finishImport, insertBatch, waitForOtherImports } from "./imports.queries";
import { type Judge, openJudge, type Verdict } from "./judge";
import { filledRows } from "./layout";
import type { Plan } from "./plan";
import { refusedLines } from "./refused-file";
import type { SheetRow } from "./sheets/sheet";

/** `row` counts the records of the file from 1, whatever stands above and between them. */
export type JudgedRow = SheetRow & Verdict & { row: number };

/** Hears of each batch of rows, with the counts so far. */
export type Listener = (rows: JudgedRow[], counts: Counts) => void | Promise<void>;

/** Few enough to be collected as young garbage. Larger batches swell the heap, and are no faster. */
const BATCH_ROWS = 100;
/** Sent and not yet stored, so that neither side waits for the other. */
const BATCHES_AHEAD = 16;
/** A few milliseconds of work, after which requests that are waiting get their turn. */
const ROWS_PER_TURN = 50;

/** Reading this many rows twice is quicker than fetching the phone of every lead of a large hotel. */
const FEW_ROWS = 2000;

type Reading = { orgId: string; plan: Plan; now: string; most?: number };

async function judgeRows(
  judge: Judge,
  { plan, most = Infinity }: Reading,
  listener: Listener,
): Promise<Counts> {
  const counts: Counts = { created: 0, duplicate: 0, refused: 0 };
  const batch: JudgedRow[] = [];
  let row = 0;
  const leftOut = new Set(plan.survey.leftOut);
  for await (const rows of filledRows(plan.layout.sheet)) {
    for (const { line, cells } of rows) {
      if (line <= plan.layout.headerLine || leftOut.has(line)) continue;
      if ((row += 1) > most) break;
      const verdict = judge(cells);
      counts[verdict.outcome] += 1;
      if (batch.push({ row, line, cells, ...verdict }) === BATCH_ROWS)
        await listener(batch.splice(0), { ...counts });
      if (row % ROWS_PER_TURN === 0) await breathe();
    }
    if (row > most) break;
  }
  await listener(batch, counts);
  return counts;
}

async function judgeFor(queries: Queries, reading: Reading): Promise<Judge> {
  const { orgId, plan, now, most = Infinity } = reading;
  const organization = await findOrganization(queries, orgId);
  if (!organization) throw notFound("organization");
  const knowing = (phones?: string[]): Promise<Judge> =>
    openJudge(queries, organization, plan, now, phones);
  if (plan.kind.records.entity !== "lead" || Math.min(most, plan.survey.rows) > FEW_ROWS)
    return knowing();

  const phones: string[] = [];
  await judgeRows(await knowing([]), reading, (rows) => {
    for (const row of rows) if (row.outcome !== "refused") phones.push(String(row.record.phone));
  });
  return knowing(phones);
}

/** What an import would do with the file, or with its first `most` rows. */
export async function tryImport(
  database: Database,
  trial: Reading,
  listener: Listener,
): Promise<Counts> {
  const judge = await database.inOrganization(trial.orgId, (queries) => judgeFor(queries, trial));
  // Outside the transaction, which PostgreSQL would end as idle while a large file is read.
  return judgeRows(judge, trial, listener);
}

/** Not `async`, which would keep the rows in memory for as long as they wait. */
function storeBatch(queries: Queries, id: string, plan: Plan, rows: JudgedRow[]): Promise<unknown> {
  const [first] = rows;
  if (!first) return Promise.resolve();
  const created = rows.filter((row) => row.outcome === "created");
  const records = created.map(({ record }) => record);
  const accounts = created.flatMap(({ account }) => account ?? []);
  return Promise.all([
    insertRecords(queries, accountTable, accounts),
    insertRecords(queries, tables[plan.kind.records.entity], records),
    insertBatch(queries, id, {
      firstRow: first.row,
      recordIds: records.map((record) => record.id),
      accountIds: accounts.map((account) => account.id),
      refusedLines: refusedLines(plan.layout.headers, rows),
    }),
  ]);
}

/**
 * Stores the file's rows and marks import `id` as done, all in the caller's transaction, so that an
 * import that is cut short leaves nothing. Nobody is notified.
 */
export async function runImport(
  queries: Queries,
  run: Reading & { id: string },
  listener: Listener,
): Promise<Counts> {
  await Promise.all([waitForOtherImports(queries), expectManyInserts(queries)]);
  const storing: Promise<unknown>[] = [];
  let counts: Counts;
  try {
    counts = await judgeRows(await judgeFor(queries, run), run, async (rows, soFar) => {
      const stored = storeBatch(queries, run.id, run.plan, rows);
      // Its failure is met when its turn comes.
      stored.catch(() => undefined);
      storing.push(stored);
      await storing.at(-BATCHES_AHEAD);
      await listener(rows, soFar);
    });
  } finally {
    // Also after a failure, or a late statement would run once the transaction has ended.
    await Promise.all(storing);
  }
  await finishImport(queries, run.id, { counts, headers: run.plan.layout.headers, now: run.now });
  return counts;
}

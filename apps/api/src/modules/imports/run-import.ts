import { setImmediate as breathe } from "node:timers/promises";

import { type Database, expectManyInserts, type Queries } from "@placecard/database";
import { notFound } from "@placecard/domain";

import { accountTable } from "../accounts/accounts.queries";
import { plainTable } from "../exports/exports.queries";
import { findOrganization } from "../people/people.queries";
import { insertRecords } from "../records/records.queries";
import { type Counts, finishImport, insertBatch, waitForOtherImports } from "./imports.queries";
import { openJudge, type Verdict } from "./judge";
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

async function judgeRows(
  queries: Queries,
  { orgId, plan, now, most = Infinity }: { orgId: string; plan: Plan; now: string; most?: number },
  listener: Listener,
): Promise<Counts> {
  const organization = await findOrganization(queries, orgId);
  if (!organization) throw notFound("organization");
  const judge = await openJudge(queries, organization, plan, now);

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

/** What an import would do with the file, or with its first `most` rows. */
export function tryImport(
  database: Database,
  trial: { orgId: string; plan: Plan; now: string; most?: number },
  listener: Listener,
): Promise<Counts> {
  return database.inOrganization(trial.orgId, (queries) => judgeRows(queries, trial, listener));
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
    insertRecords(queries, plainTable(plan.kind.records), records),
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
  run: { id: string; orgId: string; plan: Plan; now: string },
  listener: Listener,
): Promise<Counts> {
  await Promise.all([waitForOtherImports(queries), expectManyInserts(queries)]);
  const storing: Promise<unknown>[] = [];
  let counts: Counts;
  try {
    counts = await judgeRows(queries, run, async (rows, soFar) => {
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

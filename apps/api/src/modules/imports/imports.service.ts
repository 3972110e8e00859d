import { type Database, LONG_PATIENCE_MS, type Queries } from "@placecard/database";
import { accounts, notFound, Refusal } from "@placecard/domain";

import { type Actor, writeLog } from "../log/log.queries";
import { importKinds } from "./import-kinds";
import {
  archiveUntouched,
  type Counts,
  findImport,
  findRefusedAfter,
  type Import,
  insertImport,
  markUndone,
  type NewImport,
  waitForOtherImports,
} from "./imports.queries";
import type { Plan } from "./plan";
import { refusedHeader } from "./refused-file";
import { type Listener, runImport } from "./run-import";

export type Run = { actor: Actor; added: NewImport; plan: Plan; now: string };

/** "1 lead", "1,200 leads". */
export function counted(count: number, plural: string): string {
  return `${count.toLocaleString("en")} ${count === 1 ? plural.slice(0, -1) : plural}`;
}

export async function requireImport(queries: Queries, id: string): Promise<Import> {
  const found = await findImport(queries, id);
  if (!found) throw notFound("import");
  return found;
}

export async function runAndLog(
  queries: Queries,
  { actor, added, plan, now }: Run,
  listener: Listener,
): Promise<Counts> {
  const counts = await runImport(
    queries,
    { id: added.id, orgId: actor.orgId, plan, now },
    listener,
  );
  const line = `Imported ${counted(counts.created, added.kind)} from ${added.file_name}`;
  await writeLog(queries, actor, "change", line);
  return counts;
}

/** An import with no draft before it, as the command line makes. */
export function importAtOnce(database: Database, run: Run, listener: Listener): Promise<Counts> {
  return database.inOrganization(
    run.actor.orgId,
    async (queries) => {
      await insertImport(queries, run.added);
      return runAndLog(queries, run, listener);
    },
    LONG_PATIENCE_MS,
  );
}

/** Archives the import's records that nobody has touched since, and says what it did. */
export function undoImport(
  database: Database,
  actor: Actor,
  id: string,
  now: string,
): Promise<string> {
  return database.inOrganization(actor.orgId, async (queries) => {
    await waitForOtherImports(queries);
    const done = await requireImport(queries, id);
    if (done.status !== "done")
      throw new Refusal(
        "conflict",
        `This import ${done.status === "undone" ? "is already undone" : "has not finished"}`,
      );

    const kind = importKinds[done.kind].records;
    const archived = await archiveUntouched(queries, done, { kind, ids: "record_ids", now });
    await archiveUntouched(queries, done, { kind: accounts, ids: "account_ids", now });
    await markUndone(queries, id, archived);
    const line = `Undid the import of ${done.file_name}: ${counted(archived, done.kind)} archived`;
    await writeLog(queries, actor, "change", line);
    return line;
  });
}

/** The refused rows as they were, each with its reason. */
export async function* refusedCsv(
  database: Database,
  { org_id, id, headers }: Import,
): AsyncGenerator<string> {
  yield refusedHeader(headers);
  for (let row = 0; ;) {
    const batch = await database.inOrganization(org_id, (queries) =>
      findRefusedAfter(queries, id, row),
    );
    if (!batch) return;
    row = batch.first_row;
    yield batch.refused_lines;
  }
}

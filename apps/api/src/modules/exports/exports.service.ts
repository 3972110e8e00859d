import { Readable } from "node:stream";

import type { Database } from "@placecard/database";
import { type ListedKind, notFound, type Values } from "@placecard/domain";

import { type Actor, writeLog } from "../log/log.queries";
import { findOrganization } from "../people/people.queries";
import { csvHeader, csvLines } from "./csv";
import { exportCell, exportColumns } from "./export-columns";
import { findIdPages, findRecords } from "./exports.queries";

/** Each page has a transaction of its own, so a slow download holds no connection. */
async function* csvOf(
  database: Database,
  orgId: string,
  kind: ListedKind,
  pages: string[],
): AsyncGenerator<string> {
  const columns = exportColumns(kind);
  yield csvHeader(columns);
  const read = (page: string): Promise<Values[]> =>
    database.inOrganization(orgId, (queries) => findRecords(queries, kind, page.split(",")));
  // PostgreSQL reads one page while the last is written out.
  const readPages: AsyncIterable<Values[]> = Readable.from(pages).map(read, { concurrency: 2 });
  for await (const records of readPages) {
    yield csvLines(
      records.map((record) => columns.map((name) => exportCell(kind, name, record[name]))),
    );
  }
}

/** Logs the export, and gives every record of the kind as CSV, archived ones too. */
export async function exportCsv(
  database: Database,
  actor: Actor,
  kind: ListedKind,
): Promise<AsyncIterable<string>> {
  const pages = await database.inOrganization(actor.orgId, async (queries) => {
    if (!(await findOrganization(queries, actor.orgId))) throw notFound("organization");
    await writeLog(queries, actor, "export", `Exported ${kind.path.slice(1)}`);
    return findIdPages(queries, kind);
  });
  return csvOf(database, actor.orgId, kind, pages);
}

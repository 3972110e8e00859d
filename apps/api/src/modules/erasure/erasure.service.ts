import { LONG_PATIENCE_MS, type Queries, sql } from "@placecard/database";
import { differences, Refusal } from "@placecard/domain";

import type { Services } from "../../lib/services";
import { recoverCutShort, storedName } from "../imports/drafts.service";
import { deleteDraft, waitForOtherImports } from "../imports/imports.queries";
import { type Actor, writeLog } from "../log/log.queries";
import { rewordQueuedMail } from "../mail/mail.service";
import { findProfileOf } from "../people/people.queries";
import { lockRecord, recordQuery, updateRecord } from "../records/records.queries";
import { readJson } from "../records/records.service";
import { lockDiary } from "../spaces/spaces.queries";
import { withoutMentions } from "./cleaning";
import {
  findAnswers,
  markErased,
  renameImport,
  retitleNotification,
  rewriteAnswer,
  rewriteHistory,
  rewriteRefusedBatch,
  unlogFileName,
} from "./erasure.queries";
import { concerns, findTraces, type Traces } from "./traces";

/** Every version moves on, so that phones take the new copy and an edit made on the old one conflicts. */
async function eraseFromRecords(
  queries: Queries,
  { records }: Traces,
  by: string | null,
  now: string,
): Promise<void> {
  for (const { table, record, bond, patch, history } of records.values()) {
    // Read again, since its search text may come from the name of one that has just changed.
    const current = (await lockRecord(queries, table, record.id)) ?? record;
    const left = { ...current, ...patch, updated_by: by };
    const stored = await updateRecord(queries, table, left, now, { forget: true });
    await Promise.all(history.map((row) => rewriteHistory(queries, row)));
    const { entity } = table.kind;
    if (bond === "own" ? entity !== "comment" : bond && entity === "deal")
      await markErased(queries, stored, by);
  }
}

/**
 * A stored answer becomes its record as it now is. Its key and touched rows stay, so a replay
 * changes nothing, and its sender does not take the erasure for an edit of their own.
 */
async function eraseFromAnswers(queries: Queries, traces: Traces): Promise<void> {
  const { records, notifications, person } = traces;
  const ids = [...records.keys(), ...notifications.map(({ id }) => id)];
  for (const stored of await findAnswers(queries, ids, person.mentions.anywhere)) {
    const old = JSON.parse(stored.answer) as { id?: string; entity_id?: string } | null;
    const trace = records.get(old?.id ?? "");
    const answer = trace
      ? await readJson(queries, recordQuery(trace.table, trace.record.id))
      : JSON.stringify(withoutMentions(old, person.mentions, concerns(traces, old?.entity_id)));
    // Those who share a number with the person keep it, in their answers too.
    const anothers =
      !trace && person.others.some(({ record }) => stored.answer.includes(record.id));
    if (!anothers) await rewriteAnswer(queries, { ...stored, answer });
  }
}

/** Gives the names of the files to remove. An uploaded file cannot be mended, so every draft goes. */
async function eraseFromImports(
  queries: Queries,
  { imports, refused, person }: Traces,
): Promise<string[]> {
  await Promise.all(refused.map((batch) => rewriteRefusedBatch(queries, batch)));
  const unfinished = imports.filter(({ status }) => status === "draft" || status === "running");
  for (const { id } of unfinished) {
    if (!(await deleteDraft(queries, id)))
      throw new Refusal("conflict", "An import is running. Try again when it has finished.");
  }
  for (const each of imports) {
    const { file_name, headers } = each;
    const changed = differences(
      each,
      withoutMentions({ file_name, headers }, person.mentions, false),
    );
    if (changed.file_name) await unlogFileName(queries, file_name);
    if (Object.keys(changed).length > 0) await renameImport(queries, { ...each, ...changed });
  }
  return unfinished.map(({ id }) => storedName(id));
}

/** The queue is every organization's, so a mail is known as ours by the records that it links to. */
function eraseFromMail(services: Services, traces: Traces): Promise<void> {
  const { remove } = traces.person.mentions;
  const recordIdOf = ({ url }: { url: string }): string => url.slice(url.lastIndexOf("/") + 1);
  return rewordQueuedMail(services, ({ items = [], ...letter }) => {
    if (!items.some((item) => traces.records.has(recordIdOf(item)))) return null;
    const about = items.map((item) => concerns(traces, recordIdOf(item)));
    return {
      ...letter,
      subject: remove(letter.subject, about.includes(true)),
      items: items.map((item, at) => ({ ...item, title: remove(item.title, Boolean(about[at])) })),
    };
  });
}

function attachedFiles({ records }: Traces): string[] {
  return [...records.values()]
    .filter(({ patch }) => "file_name" in patch)
    .map(({ record }) => String(record.file_path));
}

/** What erasing the person would change. */
export function reviewErasure({ database }: Services, orgId: string, id: string): Promise<Traces> {
  return database.inOrganization(orgId, (queries) => findTraces(queries, id), LONG_PATIENCE_MS);
}

/** Erases the person behind a lead or a contact, for good. */
export async function erasePerson(services: Services, actor: Actor, id: string): Promise<void> {
  const { database, files, clock } = services;
  await recoverCutShort(services, actor.orgId);
  async function erase(queries: Queries): Promise<void> {
    await waitForOtherImports(queries);
    await lockDiary(queries);
    // This lock also keeps out new rows that would link to theirs.
    const traces = await findTraces(queries, id, sql`for update of r`);
    const now = clock().toISOString();
    const author = await findProfileOf(queries, actor);

    const drafts = await eraseFromImports(queries, traces);
    await eraseFromRecords(queries, traces, author?.id ?? null, now);
    await Promise.all(
      traces.notifications.map((entry) => retitleNotification(queries, entry, now)),
    );
    await eraseFromAnswers(queries, traces);
    await writeLog(queries, actor, "change", "Erased a person's details");

    // Before the commit: should these fail, the person can still be found and erased again.
    await eraseFromMail(services, traces);
    await files.remove(...drafts, ...attachedFiles(traces));
  }
  await database.inOrganization(actor.orgId, erase, LONG_PATIENCE_MS);
}

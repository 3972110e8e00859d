import { setTimeout as sleep } from "node:timers/promises";

import { LONG_PATIENCE_MS } from "@placecard/database";
import { invalid, limits, parseOrRefuse, Refusal } from "@placecard/domain";
import * as z from "zod";

import type { Services } from "../../lib/services";
import { receiveUpload } from "../../lib/upload";
import { refusalFor } from "../../middleware/refusals";
import { releaseFile, withNewFile } from "../files/loose-files";
import type { Actor } from "../log/log.queries";
import { findProfileOf } from "../people/people.queries";
import { importKinds } from "./import-kinds";
import {
  deleteDraft,
  deleteOldDrafts,
  findCutShort,
  holdRunning,
  type Import,
  insertImport,
  markFailed,
  markRunning,
  saveProgress,
  saveSurvey,
} from "./imports.queries";
import { type Run, runAndLog } from "./imports.service";
import { type Layout, readLayout } from "./layout";
import { importKindNames, importOptions } from "./options";
import { type Plan, planImport } from "./plan";
import type { Listener } from "./run-import";
import { importLimits, tooLarge } from "./sheets/sheet";
import { surveyFile } from "./survey";

/** Each holds one of the server's few connections for as long as it runs. */
const MOST_AT_ONCE = 2;

const PROGRESS_EVERY_MS = 500;

const running = new WeakMap<Services, number>();

export const storedName = (id: string): string => `imports/${id}`;

/** Keeps the form's file where every server finds it, and gives the draft's id. */
export function receiveDraft(
  services: Services,
  actor: Actor,
  request: Request,
  /** Is told the chosen kind, so that a refused form can show it again. */
  typed: { kind?: string },
): Promise<string> {
  const { database, files } = services;
  const id = crypto.randomUUID();
  const name = storedName(id);
  return withNewFile(services, actor.orgId, name, async (keep) => {
    const upload = await receiveUpload(request, {
      files,
      name,
      maxBytes: importLimits.bytes,
      tooLarge,
    });
    typed.kind = upload.fields.get("kind");
    if (upload.bytes === 0) throw invalid({ file: upload.fileName ? "empty_file" : "required" });
    const kind = parseOrRefuse(z.enum(importKindNames), typed.kind, "kind");
    const file_name = upload.fileName
      .replace(/\p{Cc}/gu, "")
      .slice(-limits.shortText)
      .toWellFormed();
    await database.inOrganization(actor.orgId, async (queries) => {
      const self = kind === "deals" ? await findProfileOf(queries, actor) : undefined;
      const options = importOptions.parse({ owner: self?.active ? self.id : undefined });
      await insertImport(queries, { id, kind, file_name: file_name || kind, options });
      await keep(queries);
    });
    return id;
  });
}

export function draftLayout({ files }: Services, draft: Import): Promise<Layout> {
  return readLayout(importKinds[draft.kind], files.pathOf(storedName(draft.id)), draft.options);
}

/** The file never changes, so it is read through again only for other choices. */
export function planDraft({ database }: Services, draft: Import, layout: Layout): Promise<Plan> {
  return planImport(importKinds[draft.kind], layout, draft.options, async (_, mapping, options) => {
    const { encoding, dateOrder, decimalMark } = options;
    const choices = JSON.stringify([layout.sheet.name, mapping, encoding, dateOrder, decimalMark]);
    if (draft.surveyed?.choices === choices) return draft.surveyed.survey;
    const survey = await surveyFile(layout, mapping, options);
    await database.inOrganization(draft.org_id, (queries) =>
      saveSurvey(queries, draft.id, { choices, survey }),
    );
    return survey;
  });
}

async function runDraft({ database, files, logger }: Services, run: Run): Promise<void> {
  const [{ orgId }, { id }] = [run.actor, run.added];
  let reporting: Promise<unknown> | undefined;
  const report: Listener = (_, soFar) => {
    // From another connection, to be seen before the end. The import never waits for it.
    reporting ??= database
      .inOrganization(orgId, (other) => saveProgress(other, id, soFar))
      .catch(() => undefined)
      .then(() => sleep(PROGRESS_EVERY_MS))
      .finally(() => (reporting = undefined));
  };
  try {
    const counts = await database.inOrganization(
      orgId,
      async (queries) => {
        if (!(await holdRunning(queries, id))) return undefined;
        await releaseFile(queries, storedName(id));
        return runAndLog(queries, run, report);
      },
      LONG_PATIENCE_MS,
    );
    if (counts) await files.remove(storedName(id));
  } catch (error) {
    const { message } = refusalFor(error, logger);
    await database.inOrganization(orgId, (queries) => markFailed(queries, id, message));
  }
}

/** Checks the file, then resolves while the import goes on. Its row tells how it fares. */
export async function startDraft(services: Services, actor: Actor, draft: Import): Promise<void> {
  const count = (change: number): void =>
    void running.set(services, (running.get(services) ?? 0) + change);
  if (running.get(services) === MOST_AT_ONCE)
    throw new Refusal(
      "rate_limited",
      "The server is busy with other imports. Try again in a minute.",
      { retryAfterSeconds: 60 },
    );

  let finished: Promise<unknown> = Promise.resolve();
  count(1);
  try {
    const plan = await planDraft(services, draft, await draftLayout(services, draft));
    const isOurs = await services.database.inOrganization(actor.orgId, (queries) =>
      markRunning(queries, draft.id, plan.survey.rows),
    );
    if (isOurs)
      finished = runDraft(services, {
        actor,
        added: draft,
        plan,
        now: services.clock().toISOString(),
      });
  } finally {
    void finished
      .catch((err: unknown) => services.logger.warn({ err }, "could not record a failed import"))
      .finally(() => count(-1));
  }
}

/** Makes drafts again of the imports whose server died. PostgreSQL has already dropped their rows. */
export function recoverCutShort({ database }: Services, orgId: string): Promise<void> {
  return database.inOrganization(orgId, async (queries) => {
    for (const { id } of await findCutShort(queries))
      await markFailed(queries, id, "It was cut short when the server or its database stopped.");
  });
}

export async function discardDraft(
  { database, files }: Services,
  orgId: string,
  id: string,
): Promise<void> {
  await database.inOrganization(orgId, async (queries) => {
    if (!(await deleteDraft(queries, id)))
      throw new Refusal("conflict", "This import has already begun");
    await releaseFile(queries, storedName(id));
  });
  await files.remove(storedName(id));
}

export function forgetOldDrafts({ database, files }: Services): Promise<void> {
  return database.system.transaction(async (system) => {
    const drafts = await deleteOldDrafts(system);
    await files.remove(...drafts.map(({ id }) => storedName(id)));
  });
}

import { type FileHandle, open } from "node:fs/promises";
import { basename, resolve } from "node:path";

import type { Database } from "@placecard/database";
import { fold, notFound, parseOrRefuse, Refusal } from "@placecard/domain";

import { gatheringTargets, type Mapping, type Target } from "../../modules/imports/columns/targets";
import { type ImportKind, importKinds } from "../../modules/imports/import-kinds";
import { importAtOnce } from "../../modules/imports/imports.service";
import { findColleagueIds } from "../../modules/imports/known.queries";
import { type Layout, readLayout } from "../../modules/imports/layout";
import { type ImportKindName, importOptions } from "../../modules/imports/options";
import { type Plan, planImport } from "../../modules/imports/plan";
import { refusedHeader, refusedLines } from "../../modules/imports/refused-file";
import { type Listener, tryImport } from "../../modules/imports/run-import";
import { ChoiceNeeded } from "../../modules/imports/sheets/sheet";
import { commandLine } from "../../modules/log/log.queries";
import { findOrganization } from "../../modules/people/people.queries";
import { jsonReport, textReport } from "./import-report";

export type ImportFlags = {
  organization: string;
  owner?: string;
  dryRun?: true;
  json?: true;
  refused?: string;
  column?: string[];
};

const flagsFor: Record<ChoiceNeeded["choice"], string> = {
  encoding: "--encoding LABEL",
  dateOrder: "--date-order day-first or --date-order month-first",
  decimalMark: "--decimal-mark point or --decimal-mark comma",
  columns: '--column "HEADER=FIELD"',
  sheet: "--sheet NAME",
  owner: "--owner EMAIL",
};

/** npm runs the command in the project's folder, wherever it was typed. */
const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? "", path);

function chosenColumns(
  kind: ImportKind,
  { headers, guessed }: Layout,
  flags: ImportFlags,
): Mapping {
  const corrections = new Map<number, Target | null>();
  for (const pair of flags.column ?? []) {
    const [, header = pair, field = "?"] = /^(.*)=(\w*)$/s.exec(pair) ?? [];
    const named = headers.findIndex((each) => fold(each) === fold(header));
    const index = named < 0 ? Number(header) - 1 : named;
    if (headers[index] === undefined)
      throw new Refusal("invalid", `The file has no column "${header}".`);
    if (field && !Object.hasOwn(kind.headers, field))
      throw new ChoiceNeeded("columns", `The fields are: ${Object.keys(kind.headers).join(", ")}.`);
    corrections.set(index, (field as Target) || null);
  }

  const replaced = [...corrections.values()].filter(
    (target) => target && !gatheringTargets.includes(target),
  );
  if (!flags.owner) replaced.push("owner");
  return guessed.map((guess, index) => {
    const corrected = corrections.get(index);
    return corrected === undefined && !replaced.includes(guess) ? guess : (corrected ?? null);
  });
}

async function planFromFlags(
  database: Database,
  kind: ImportKind,
  path: string,
  flags: ImportFlags,
): Promise<Plan> {
  const owner = await database.inOrganization(flags.organization, async (queries) => {
    if (!(await findOrganization(queries, flags.organization))) throw notFound("organization");
    if (flags.owner === undefined) return undefined;
    const found = (await findColleagueIds(queries)).get(fold(flags.owner));
    if (found) return found;
    throw new Refusal(
      "not_found",
      `${flags.owner} is not an active member of this organization's team.`,
    );
  });
  const options = parseOrRefuse(importOptions, { ...flags, owner });
  try {
    const layout = await readLayout(kind, path, options);
    return await planImport(kind, layout, {
      ...options,
      columns: chosenColumns(kind, layout, flags),
    });
  } catch (error) {
    if (error instanceof ChoiceNeeded) error.message += ` Use ${flagsFor[error.choice]}.`;
    throw error;
  }
}

function createFile(path: string): Promise<FileHandle> {
  // Never over a file, which may be the one being imported, or hold someone's fixes.
  return open(typedPath(path), "wx").catch(({ code }: NodeJS.ErrnoException) => {
    throw new Refusal(
      "invalid",
      `${path} ${code === "EEXIST" ? "already exists" : `cannot be written (${code})`}.`,
    );
  });
}

export async function importFile(
  database: Database,
  kind: ImportKindName,
  path: string,
  flags: ImportFlags,
): Promise<void> {
  const plan = await planFromFlags(database, importKinds[kind], typedPath(path), flags);
  const added = { id: crypto.randomUUID(), kind, file_name: basename(path), options: plan.options };
  const report = flags.json ? jsonReport() : textReport(plan, added, !flags.dryRun);
  const { headers } = plan.layout;

  const refused = flags.refused ? await createFile(flags.refused) : undefined;
  try {
    await refused?.appendFile(refusedHeader(headers));
    const listener: Listener = async (rows) => {
      report.add(rows);
      await refused?.appendFile(refusedLines(headers, rows));
    };
    const [orgId, now] = [flags.organization, new Date().toISOString()];
    report.print(
      flags.dryRun
        ? await tryImport(database, { orgId, plan, now }, listener)
        : await importAtOnce(database, { actor: commandLine(orgId), added, plan, now }, listener),
    );
  } finally {
    await refused?.close();
  }
}

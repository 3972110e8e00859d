import type { Queries } from "@placecard/database";
import {
  type Account,
  accounts,
  createRecord,
  fold,
  instant,
  instantAtStartOf,
  type Organization,
  problemTexts,
  Refusal,
  type TrackedRecord,
  type Values,
  type WriteContext,
} from "@placecard/domain";

import { readChoice, yesOrNo } from "./cells/choices";
import { requireCurrency, signsOf } from "./cells/numbers";
import { quoted, RowProblem } from "./cells/row-problem";
import { MappedRow } from "./columns/mapped-row";
import type { Setting } from "./import-kinds";
import { findAccountIds, findColleagueIds, findLeadIds, findStored } from "./known.queries";
import type { Plan } from "./plan";
import { ChoiceNeeded } from "./sheets/sheet";

export type Verdict =
  /** `account` is one that the row names and the organization did not have. */
  | { outcome: "created"; record: TrackedRecord & Values; account?: Account }
  | { outcome: "duplicate"; record: TrackedRecord & Values }
  | { outcome: "refused"; message: string };

/** The rules need an author. Without an owner, this one stands in and is then taken off. */
const NOBODY = "00000000-0000-0000-0000-000000000000";

function inWords({ details }: Refusal, values: Values, subject?: string): RowProblem {
  const reasons = Object.entries(details.fields ?? {}).map(([field, problem]) => {
    const [name, value] = [subject ?? field.replaceAll("_", " "), values[field]];
    if (problem === "required") return `The ${name} is missing`;
    return `The ${name} ${typeof value === "string" ? `${quoted(value)} ` : ""}${problemTexts[problem]}`;
  });
  return new RowProblem(reasons.join(". "));
}

function requireWhole(cells: string[], { headers, isExport }: Plan["layout"]): void {
  if (cells.length > headers.length)
    throw new RowProblem(
      "The row has more cells than the header. Name the last column, or put quotation marks around a text that holds the separator",
    );
  if (!isExport && cells.some((cell) => /^"[^"\n]*\n[^"]*[,;\t]"/.test(cell)))
    throw new RowProblem("A quotation mark is never closed, so several rows ran together");
}

async function settingFor(
  queries: Queries,
  organization: Organization,
  plan: Plan,
): Promise<Setting> {
  const { options, mapping, survey, layout } = plan;
  const colleagues = await findColleagueIds(queries);
  if (options.owner && !colleagues.has(options.owner))
    throw new ChoiceNeeded("owner", "The owner must be an active member of the team.");
  requireCurrency(layout.headers[mapping.indexOf("amount")] ?? "", organization.currency);
  const leadIds = mapping.includes("lead") ? await findLeadIds(queries) : undefined;
  const categories = new Map(organization.categories.map((name) => [fold(name), name]));
  return {
    organization,
    options,
    survey,
    currencySigns: signsOf(organization.currency),
    category: (typed) => (layout.isExport ? typed : (categories.get(fold(typed)) ?? typed)),
    owner(row) {
      const named = row.text("owner");
      return (named && colleagues.get(fold(named))) ?? options.owner ?? null;
    },
    lead: (name) => (name && leadIds?.get(fold(name))) ?? null,
  };
}

/** Decides each row. It remembers what it has let in, stores nothing and needs no database. */
export type Judge = (cells: string[]) => Verdict;

/** With `phones`, the judge knows only the stored records that have one of them. */
export async function openJudge(
  queries: Queries,
  organization: Organization,
  plan: Plan,
  now: string,
  phones?: string[],
): Promise<Judge> {
  const { kind, layout, mapping, options } = plan;
  const setting = await settingFor(queries, organization, plan);
  const row = new MappedRow(layout.headers, mapping, layout.isExport);
  const accountIds = mapping.includes("account") ? await findAccountIds(queries) : undefined;

  // An archived record stands in the way of no live one, so an undone import can be made again.
  const identityOf = (record: Values): string =>
    `${record.archived ? "-" : ""}${kind.identity(record)}`;
  const known = new Set<string>();
  for await (const records of findStored(queries, kind, phones))
    for (const record of records) known.add(identityOf(record));

  const author = options.owner ?? null;
  const profile = { id: author ?? NOBODY, role: "manager" } as const;
  function make(
    records: Plan["kind"]["records"],
    values: Values,
    subject?: string,
  ): TrackedRecord & Values {
    const { created_at = now, closed_at = now } = values as Record<string, string | undefined>;
    const context: WriteContext = { organization, profile, savedAt: closed_at };
    try {
      const record = createRecord(
        records,
        { id: crypto.randomUUID(), created_at },
        values,
        context,
      );
      // A lead that came in as lost, on no known day, must not count as lost today.
      if (records.entity === "lead" && !values.closed_at)
        Object.assign(record, { closed_at: null });
      return Object.assign(record, { created_by: author, updated_by: author, updated_at: now });
    } catch (error) {
      throw error instanceof Refusal ? inWords(error, values, subject) : error;
    }
  }

  /** A deal that was won last year must not count as won today. */
  function addHistory(values: Values, cells: string[]): void {
    const past = (moment?: string): string | undefined =>
      moment && moment < now ? moment : undefined;
    if (layout.isExport) {
      for (const name of ["created_at", "closed_at"])
        values[name] = past(instant.safeParse(cells[layout.headers.indexOf(name)] || now).data);
    } else if (typeof values.expected_close === "string" && /won|lost/.test(String(values.stage)))
      values.closed_at = past(instantAtStartOf(values.expected_close, organization.time_zone));
  }

  /** An export also brings the fields that no column can be chosen for, so a new field needs no work here. */
  function addOtherFields(values: Values, cells: string[]): void {
    for (const [name, schema] of Object.entries(kind.records.fields)) {
      const cell = cells[layout.headers.indexOf(name)];
      if (!cell || name in values || kind.records.links?.[name]) continue;
      const readings = [cell, Number(cell), cell.toLowerCase() === "true"];
      values[name] = readings.find((reading) => schema.safeParse(reading).success) ?? cell;
    }
  }

  function decide(cells: string[]): Verdict {
    if (!layout.sheet.name) requireWhole(cells, layout);
    row.cells = cells;
    const values = kind.values(row, setting);
    const archived = row.value("archived");
    values.archived = archived !== undefined && readChoice(archived, yesOrNo) === "yes";
    addHistory(values, cells);
    if (layout.isExport) addOtherFields(values, cells);

    const name = row.value("account") && row.text("account");
    const accountId = name && accountIds?.get(fold(name));
    const account =
      name && !accountId ? (make(accounts, { name }, "account") as Account) : undefined;
    values.account_id = accountId ?? account?.id;

    const record = make(kind.records, values);
    if ("account_id" in record) record.account_name = name ?? null;
    // In an export, two records with one phone are two records.
    const identity = identityOf(record);
    const inFile = (layout.isExport && cells[layout.headers.indexOf("id")]) || identity;
    if (known.has(identity) || known.has(inFile)) return { outcome: "duplicate", record };
    known.add(inFile);
    if (account) accountIds?.set(fold(account.name), account.id);
    return { outcome: "created", record, account };
  }

  return (cells) => {
    try {
      return decide(cells);
    } catch (error) {
      if (error instanceof RowProblem) return { outcome: "refused", message: error.message };
      throw error;
    }
  };
}

import {
  accounts,
  contacts,
  deals,
  dealStages,
  fold,
  isOpenStage,
  leads,
  type Organization,
  type RecordKind,
  type Values,
} from "@placecard/domain";

import {
  ratingWordings,
  readChoice,
  sourceWordings,
  stageWordings,
  statusWordings,
  type Wordings,
} from "./cells/choices";
import { readDay } from "./cells/dates";
import { readCount, readMoney, readPercent } from "./cells/numbers";
import { firstEmail, splitName } from "./cells/people";
import { bestPhone } from "./cells/phones";
import { quoted, RowProblem } from "./cells/row-problem";
import type { MappedRow } from "./columns/mapped-row";
import {
  accountHeaders,
  contactHeaders,
  dealHeaders,
  type HeaderPatterns,
  leadHeaders,
  type Target,
  targetLabels,
} from "./columns/targets";
import type { ImportKindName, ImportOptions } from "./options";
import type { Survey } from "./survey";

/** What a row is read against. */
export type Setting = {
  organization: Organization;
  options: ImportOptions;
  survey: Survey;
  currencySigns: string[];
  /** The organization's spelling of a category. */
  category(typed: string): string;
  /** The colleague whom the row names, or else the import's owner. */
  owner(row: MappedRow): string | null;
  lead(name: string | null): string | null;
};

export type ImportKind = {
  records: RecordKind;
  headers: HeaderPatterns;
  /** The row as field values, for the domain's rules to judge. */
  values(row: MappedRow, setting: Setting): Values;
  /** Two records are the same when this is. It may read only `identifiedBy`. */
  identity(record: Values): string;
  identifiedBy: string[];
};

function personName(row: MappedRow): { first: string | null; last: string | null } {
  const [first, last, full] = [
    row.text("first_name"),
    row.text("last_name"),
    row.text("full_name"),
  ];
  if (first && (last || !full)) return { first, last };
  // Products that require only a last name get whole names typed there.
  return splitName(full ?? last ?? "");
}

function reach(row: MappedRow, { organization }: Setting): Values {
  return {
    phone: bestPhone(row.phones("phone"), organization.region),
    whatsapp: bestPhone(row.phones("whatsapp"), organization.region, targetLabels.whatsapp),
    email: firstEmail(row.all("email")),
  };
}

/** Other products have values that we lack. The lead is worth having, so the word goes in its notes. */
function choice<Value extends string>(
  row: MappedRow,
  target: Target,
  wordings: Wordings<Value>,
  notes: string[],
): Value | undefined {
  const cell = row.value(target);
  const value = cell === undefined ? undefined : readChoice(cell, wordings);
  if (cell && !value) notes.push(`${targetLabels[target]}: ${cell}`);
  return value;
}

/** A cell that cannot be read is passed on as it stands, for the rules to refuse by name. */
function enquiry(row: MappedRow, { survey, organization }: Setting): Values {
  const date = row.value("event_date");
  const [guests, guest_rooms] = [row.value("guests"), row.value("guest_rooms")].map(
    (cell) => cell && (readCount(cell) ?? cell),
  );
  const event_date = date && (readDay(date, survey.dateOrder, organization.time_zone) ?? date);
  return { event_date, guests, guest_rooms };
}

function leadValues(row: MappedRow, setting: Setting): Values {
  const { organization, options } = setting;
  const notes = row.all("notes");
  const { first, last } = personName(row);
  const category = row.text("category");
  return {
    first_name: first,
    last_name: last,
    phone: bestPhone(row.phones("phone"), organization.region),
    email: firstEmail(row.all("email")),
    designation: row.text("designation"),
    company_name: row.text("company_name"),
    company_address: row.address(),
    industry: row.text("industry"),
    source: choice(row, "source", sourceWordings, notes) ?? options.source,
    category: category ? setting.category(category) : options.category,
    rating: choice(row, "rating", ratingWordings, notes) ?? options.rating,
    status: choice(row, "status", statusWordings, notes),
    reference_name: row.text("reference_name"),
    reference_phone: bestPhone(
      row.phones("reference_phone"),
      organization.region,
      targetLabels.reference_phone,
    ),
    notes: notes.join("\n"),
    assigned_to: setting.owner(row),
    ...enquiry(row, setting),
  };
}

/** Some products keep a deal's last open stage, and say won or lost in a second column. */
function stageOf(row: MappedRow): string | undefined {
  const stages = row.all("stage").flatMap((cell) => readChoice(cell, stageWordings) ?? []);
  const cell = row.value("stage");
  if (cell && stages.length === 0)
    throw new RowProblem(`Stage ${quoted(cell)} is none of ${dealStages.join(", ")}`);
  return (
    stages.find((stage) => !isOpenStage(stage)) ??
    dealStages.findLast((stage) => stages.includes(stage))
  );
}

function dealValues(row: MappedRow, setting: Setting): Values {
  const { organization, survey, currencySigns } = setting;
  const [amount, currency, probability, close] = (
    ["amount", "currency", "probability", "expected_close"] as const
  ).map((target) => row.value(target));
  if (
    currency &&
    !fold(currency)
      .split(/[ ()-]/)
      .some((word) => currencySigns.includes(word))
  )
    throw new RowProblem(`Currency ${quoted(currency)} is not ${organization.currency}`);
  const day = close && readDay(close, survey.dateOrder, organization.time_zone);
  if (close && !day) throw new RowProblem(`Expected close ${quoted(close)} is not a date`);
  return {
    name: row.text("name"),
    lead_id: setting.lead(row.text("lead")),
    stage: stageOf(row),
    amount: amount && readMoney(amount, survey.decimalMark, currencySigns),
    probability: probability && readPercent(probability, survey.fractions),
    expected_close: day,
    owner_id: setting.owner(row),
    category: setting.category(row.text("category") ?? ""),
    ...enquiry(row, setting),
  };
}

export const importKinds: Record<ImportKindName, ImportKind> = {
  leads: {
    records: leads,
    headers: leadHeaders,
    values: leadValues,
    identifiedBy: ["phone"],
    identity: ({ phone }) => String(phone),
  },
  accounts: {
    records: accounts,
    headers: accountHeaders,
    values: (row, setting) => ({
      name: row.text("name"),
      ...reach(row, setting),
      address: row.address(),
    }),
    identifiedBy: ["name"],
    identity: ({ name }) => fold(String(name)),
  },
  contacts: {
    records: contacts,
    headers: contactHeaders,
    values: (row, setting) => ({
      full_name: row.text("full_name") ?? [row.text("first_name"), row.text("last_name")].join(" "),
      designation: row.text("designation"),
      ...reach(row, setting),
    }),
    identifiedBy: ["phone", "whatsapp", "email", "full_name", "account_id"],
    identity: ({ phone, whatsapp, email, full_name, account_id }) =>
      String(phone ?? whatsapp ?? fold(`${full_name} ${email ?? account_id}`)),
  },
  deals: {
    records: deals,
    headers: dealHeaders,
    values: dealValues,
    identifiedBy: ["name", "account_id", "amount", "expected_close", "event_date"],
    identity: ({ name, account_id, amount, expected_close, event_date }) =>
      fold(`${name} ${account_id} ${amount} ${expected_close} ${event_date}`),
  },
};

import { type Queries, type Sql, sql } from "@placecard/database";
import {
  type Contact,
  contacts,
  fold,
  type Lead,
  leads,
  notFound,
  type Region,
  searchWords,
  type Values,
} from "@placecard/domain";

import { contactTable } from "../accounts/accounts.queries";
import { findTwinIds } from "../deals/conversions.queries";
import { leadRows } from "../leads/leads.queries";
import { likePatterns } from "../records/list.queries";
import type { Table } from "../records/table";
import { findColleagueNames, findHistory, findWhere } from "./erasure.queries";
import { type Details, ERASED_NAME, type Mentions, mentionsOf } from "./mentions";

/** A lead or a contact, as the console lists it. */
export type Entry = Details & {
  record: Lead | Contact;
  entity: "lead" | "contact";
  name: string;
  company: string | null;
};

export type Person = {
  entries: Entry[];
  /** Those of another name who have the same number or address. They keep it. */
  others: Entry[];
  mentions: Mentions;
};

export const MOST_FOUND = 50;

const given = (values: (string | null)[]): string[] => [
  ...new Set(values.flatMap((value) => value || [])),
];

function entryOf(record: Lead | Contact): Entry {
  const isLead = "first_name" in record;
  const name = isLead ? leads.title(record) : contacts.title(record);
  return {
    record,
    name,
    entity: isLead ? "lead" : "contact",
    company: isLead ? record.company_name : record.account_name,
    names: [name],
    phones: given([record.phone, isLead ? null : record.whatsapp]),
    emails: given([record.email?.toLowerCase() ?? null]),
  };
}

function detailsOf(entries: Details[]): Details {
  const all = (sort: keyof Details): string[] => given(entries.flatMap((entry) => entry[sort]));
  return {
    names: all("names").filter((name) => name !== ERASED_NAME && /[\p{L}\p{N}]/u.test(name)),
    phones: all("phones"),
    emails: all("emails"),
  };
}

type Where = (table: Table) => Sql;

async function findEntries(queries: Queries, where: Where): Promise<Entry[]> {
  const found = await Promise.all([
    findWhere(queries, leadRows, where(leadRows)),
    findWhere(queries, contactTable, where(contactTable)),
  ]);
  return found.flat().map(entryOf);
}

const withWords =
  (words: string[]): Where =>
  (table) =>
    sql`r.id in (select id from search_index(${table.name}, ${likePatterns(["", ...words])}))`;

const isErased = (entry: Entry): boolean => Object.values(detailsOf([entry])).flat().length === 0;

/** Leads and contacts by name, phone or e-mail, archived ones too. Gives more than `MOST_FOUND` if there are more. */
export async function findPeople(queries: Queries, q: string, region: Region): Promise<Entry[]> {
  const found = await findEntries(
    queries,
    (table) => sql`
      (${withWords(searchWords(q, region))(table)} or lower(r.email) = lower(${q}))
      order by r.sort_key limit ${MOST_FOUND + 1}`,
  );
  return found.filter((entry) => !isErased(entry));
}

function findReachedAs(queries: Queries, { phones, emails }: Details): Promise<Entry[]> {
  return findEntries(
    queries,
    (table) => sql`
      r.phone = any (${phones}) or lower(r.email) = any (${emails})
      or ${table === contactTable ? sql`r.whatsapp = any (${phones})` : sql`false`}`,
  );
}

/** Each earlier state of an entry, by undoing its edits one after another. */
async function earlierStates(queries: Queries, { record }: Entry): Promise<Entry[]> {
  let state: Values = record;
  return (await findHistory(queries, sql`record_id = ${record.id}`)).map(({ changes }) => {
    state = { ...state, ...Object.fromEntries(changes.map((each) => [each.field, each.before])) };
    return entryOf(state as Lead | Contact);
  });
}

async function isShared(queries: Queries, name: string, ownIds: string[]): Promise<boolean> {
  const words = fold(name).split(" ");
  if (words.length === 1) return true;
  const others = await findEntries(
    queries,
    (table) => sql`${withWords(words)(table)} and r.id <> all (${ownIds})`,
  );
  return [...others.map((other) => other.name), ...(await findColleagueNames(queries))].some(
    (other) => words.every((word) => fold(other).split(" ").includes(word)),
  );
}

/**
 * The person behind a lead or a contact: that record, its twin by Convert, and every other of the
 * same name with the same number or address.
 */
export async function findPerson(queries: Queries, id: string, lock: Sql): Promise<Person> {
  const entries: Entry[] = [];
  const isNew = (other: string): boolean => entries.every(({ record }) => record.id !== other);
  for (let wanted = [id]; wanted.length > 0;) {
    const ids = wanted;
    entries.push(...(await findEntries(queries, () => sql`r.id = any (${ids}) ${lock}`)));
    const known = detailsOf(entries);
    const reached = await findReachedAs(queries, known);
    const namesakes = reached.filter(({ name }) => known.names.map(fold).includes(fold(name)));
    const twins = await Promise.all(ids.map((each) => findTwinIds(queries, each)));
    wanted = [...twins.flat(), ...namesakes.map(({ record }) => record.id)].filter(isNew);
  }
  if (entries.every(isErased)) throw notFound("person");

  const earlier = await Promise.all(entries.map((entry) => earlierStates(queries, entry)));
  const details = detailsOf([...entries, ...earlier.flat()]);
  const ownIds = entries.map(({ record }) => record.id);
  const shared = await Promise.all(details.names.map((name) => isShared(queries, name, ownIds)));
  return {
    entries,
    others: (await findReachedAs(queries, details)).filter(({ record }) => isNew(record.id)),
    mentions: mentionsOf(
      details,
      details.names.filter((_name, index) => shared[index]),
    ),
  };
}

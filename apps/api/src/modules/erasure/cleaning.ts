import { type Entity, type ListedKind, type Values, valueTypeOf } from "@placecard/domain";

import { ERASED, ERASED_NAME, type Mentions } from "./mentions";

/**
 * How near a record is to the person. An `own` one is about nothing else: their lead or contact,
 * a follow-up with them, a comment on those. One `about` them is their deal, or belongs to it.
 */
export type Bond = "own" | "about" | null;

/** The person's own records lose every other text. What reports count by stays. */
const IMPERSONAL = ["industry"];

/** What else becomes of those records. */
const emptied: Partial<Record<Entity, Values>> = {
  lead: {
    first_name: ERASED_NAME,
    last_name: null,
    phone: "",
    email: null,
  },
  contact: {
    full_name: ERASED_NAME,
    account_id: null,
    phone: null,
    email: null,
    whatsapp: null,
  },
  follow_up: { checkin_lat: null, checkin_lng: null },
  comment: { text: ERASED, archived: true },
};

/** Another person keeps these, even where the two share a name or a switchboard. */
const IDENTITY = ["first_name", "last_name", "full_name", "phone", "whatsapp", "email"];
/** Picked from a list or set by the server, so never about a person. */
const NOT_PROSE = ["category", "type", "file_path", "mime_type"];
/** Of no use once a part is gone. */
const ALL_OR_NOTHING = ["phone", "whatsapp", "email"];
const REFERENCE = ["reference_name", "reference_phone"];

const textColumnsOf = new Map<ListedKind, string[]>();

/** The columns that could mention someone: those that take any words, a number or an address. */
export function textColumns(kind: ListedKind): string[] {
  const isPerson = kind.entity === "lead" || kind.entity === "contact";
  const names =
    textColumnsOf.get(kind) ??
    Object.entries(kind.columns)
      .filter(([name]) => !NOT_PROSE.includes(name) && !(isPerson && IDENTITY.includes(name)))
      .filter(
        ([name, schema]) =>
          ["email", "lines"].includes(name) ||
          valueTypeOf(schema) === "phone" ||
          schema.safeParse("any words").success,
      )
      .map(([name]) => name);
  textColumnsOf.set(kind, names);
  return names;
}

/** Any JSON value, with the person taken out of every string in it. */
export function withoutMentions<T>(value: T, mentions: Mentions, about: boolean): T {
  return JSON.parse(JSON.stringify(value), (_key, each: unknown) =>
    typeof each === "string" ? mentions.remove(each, about) : each,
  ) as T;
}

/** Some or all of a record's values, as they are once the person is gone. */
export function cleaned(kind: ListedKind, values: Values, mentions: Mentions, bond: Bond): Values {
  const changes: Values = {};
  for (const name of textColumns(kind).filter((each) => each in values)) {
    const theirs = bond === "own" && !IMPERSONAL.includes(name);
    const left = theirs ? null : withoutMentions(values[name], mentions, bond !== null);
    if (JSON.stringify(left) !== JSON.stringify(values[name]))
      changes[name] = ALL_OR_NOTHING.includes(name) ? null : left;
  }
  if (REFERENCE.some((name) => name in changes)) for (const name of REFERENCE) changes[name] = null;
  // A file that is named after them is theirs, and goes with its name.
  if ("file_name" in changes) changes.archived = true;
  if (bond === "own") Object.assign(changes, emptied[kind.entity]);

  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, name in changes ? changes[name] : value]),
  );
}

import type * as z from "zod";

import { type FieldProblems, invalid, Refusal } from "../refusal";
import { onceEach } from "../values/once-each";
import { type Parsed, tryParse } from "../values/parse";
import { normalizePhone, type Region } from "../values/phone";
import { valueTypeOf } from "../values/schemas";
import type { BaseFields, BaseRecord, RecordKind, TrackedRecord, WriteContext } from "./kind";

/** Field values as someone typed or sent them. One that is undefined was not given. */
export type Values = Record<string, unknown>;

type Field = { name: string; schema: z.ZodType; whenNull: Parsed<unknown> };

// Most of a record's fields are blank, so what a blank reads as is worked out once.
const listOf = onceEach((fields: Record<string, z.ZodType>): Field[] =>
  Object.entries(fields).map(([name, schema]) => ({
    name,
    schema,
    whenNull: tryParse(schema, null, name),
  })),
);

function readField(
  { name, schema, whenNull }: Field,
  input: unknown,
  region: Region,
): Parsed<unknown> {
  if (input === null) return whenNull;
  const parsed = tryParse(schema, input, name);
  if (parsed.problems || typeof parsed.value !== "string") return parsed;
  if (valueTypeOf(schema) !== "phone") return parsed;
  const value = normalizePhone(parsed.value, region);
  return value ? { value } : { problems: { [name]: "invalid_phone" } };
}

/** Filling a copy of this is several times faster than adding each name to an empty object. */
const unfilled = onceEach((fields: object): Values =>
  Object.fromEntries(Object.keys(fields).map((name) => [name, undefined])),
);

/**
 * Cleans the given values and finds every problem at once. An edit is judged on the fields that it
 * names, and on the rules across fields.
 */
export function checkWrite<R extends TrackedRecord, Fields extends BaseFields>(
  kind: RecordKind<R, Fields>,
  previous: R | null,
  values: Values,
  context: WriteContext,
): { fields: Partial<Fields>; problems: FieldProblems } {
  const defaults: Values = previous ? {} : { archived: false, ...kind.defaults(context, values) };
  const fields: Values = previous ? {} : { ...unfilled(kind.fields) };
  const problems: FieldProblems = {};

  for (const field of listOf(kind.fields)) {
    const { name } = field;
    if (previous && values[name] === undefined) continue;
    const input = values[name] === undefined ? (defaults[name] ?? null) : values[name];
    const parsed = readField(field, input, context.organization.region);
    fields[name] = parsed.problems ? undefined : parsed.value;
    if (parsed.problems) Object.assign(problems, parsed.problems);
  }

  const draft = (previous ? { ...previous, ...fields } : fields) as Partial<Fields>;
  return {
    fields: fields as Partial<Fields>,
    problems: { ...kind.check?.(draft, previous, context), ...problems },
  };
}

function finish<R extends TrackedRecord, Fields extends BaseFields>(
  kind: RecordKind<R, Fields>,
  start: Partial<TrackedRecord>,
  previous: R | null,
  values: Values,
  context: WriteContext,
): R {
  const { fields, problems } = checkWrite(kind, previous, values, context);
  if (Object.keys(problems).length > 0) throw invalid(problems);
  // Every field has passed its schema, and `derive` adds the other columns.
  const record = Object.assign({}, start, fields, {
    updated_by: context.profile.id,
  }) as unknown as R;
  return Object.assign(record, kind.derive?.(record, previous, context, values as Partial<Fields>));
}

/** The record that these values make, still without its labels. Throws when they break a rule. */
export function createRecord<R extends TrackedRecord, Fields extends BaseFields>(
  kind: RecordKind<R, Fields>,
  identity: { id: string; created_at: string },
  values: Values,
  context: WriteContext,
): R {
  const start = {
    id: identity.id,
    created_at: identity.created_at,
    org_id: context.organization.id,
    created_by: context.profile.id,
    updated_at: identity.created_at,
  };
  return finish(kind, start, null, values, context);
}

/** The record after an edit, with `updated_at` left to whoever stores it. Throws when it breaks a rule. */
export function editRecord<R extends TrackedRecord, Fields extends BaseFields>(
  kind: RecordKind<R, Fields>,
  previous: R,
  values: Values,
  context: WriteContext,
): R {
  if (kind.mayEdit?.(previous, context) === false) {
    throw new Refusal("forbidden", "Only its author or a manager may change this");
  }
  return finish(kind, previous, previous, values, context);
}

/** Refuses an edit that was not made on the row as it stands. */
export function requireBase(current: BaseRecord, base: string): void {
  if (current.updated_at !== base) {
    throw new Refusal("conflict", "Changed by someone else", { current });
  }
}

export function alreadyExists(current: BaseRecord): Refusal {
  return new Refusal("already_exists", "A record with this id exists", { current });
}

/** A device's clock may run ahead, so a write never counts as saved later than it arrived. */
export function savedAtOf(claimed: string | undefined, now: string): string {
  return claimed !== undefined && claimed < now ? claimed : now;
}

/** The values of `after` that `before` does not have. */
export function differences<T extends object>(before: object, after: T): Partial<T> {
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify((before as Values)[name]),
  );
  return Object.fromEntries(changed) as Partial<T>;
}

/** Whether an edit changed anything that users set. */
export function changesAField<R extends object>(
  { fields }: { fields: object },
  previous: R | null,
  record: R,
): boolean {
  return (
    previous !== null && Object.keys(differences(previous, record)).some((name) => name in fields)
  );
}

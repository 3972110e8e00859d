import { empty, raw, type Sql, sql } from "@placecard/database";
import {
  type BaseFields,
  type BaseFilters,
  type BaseRecord,
  type ListedKind,
  onceEach,
  type RecordKind,
  type TrackedRecord,
  valueTypeOf,
} from "@placecard/domain";
import type * as z from "zod";

import type { Write } from "./write";

/** Where one kind of record is kept. In its SQL, `r` is the record's row. */
export type Table<R extends BaseRecord = BaseRecord, Filters extends BaseFilters = BaseFilters> = {
  kind: ListedKind<R, Filters>;
  name: string;
  /** Each user sees only their own rows, which the organization-wide search index cannot tell. */
  personal?: true;
  /** What the record shows beyond its columns, as a select list. */
  labels?: Sql;
  /** Joins that the labels need. They must keep each row exactly once. */
  joins?: Sql;
  /** Conditions for the kind's own filters: the twin of its `matches`. */
  where(filters: Filters): Condition[];
};

export type RecordTable<
  R extends TrackedRecord = TrackedRecord,
  Filters extends BaseFilters = BaseFilters,
> = Table<R, Filters> & {
  kind: RecordKind<R, BaseFields, Filters>;
  /** Adds what only the server can decide, just before the row is stored. */
  complete?(write: Write, record: R, previous: R | null): Promise<R>;
  /** What else must happen in the same transaction, once the row is stored. */
  stored?(write: Write, record: R, previous: R | null): Promise<void>;
};

/** A filter that was not given leaves a falsy value, which is skipped. */
export type Condition = Sql | false | "" | undefined;

export function equalities<Name extends string>(
  names: readonly Name[],
  filters: Partial<Record<Name, unknown>>,
): Condition[] {
  return names.map((name) => filters[name] !== undefined && sql`r.${raw(name)} = ${filters[name]}`);
}

/** For a filter that is true, false or not given. */
export function whether(wanted: boolean | undefined, condition: Sql): Condition {
  return wanted !== undefined && (wanted ? condition : sql`not (${condition})`);
}

export function profileName(column: string): Sql {
  return sql`(select full_name from profiles p where (p.org_id, p.id) = (r.org_id, r.${raw(column)}))`;
}

/** A column's value in the form that the API gives it. */
export function valueAsShown(column: string, schema: z.ZodType): string {
  const type = valueTypeOf(schema);
  if (type === "instant") return `iso(${column})`;
  return type === "money" ? `${column}::text` : column;
}

const shown = onceEach((table: Table): Sql => {
  const columns = Object.entries(table.kind.columns).map(
    ([name, schema]) => `${valueAsShown(`r.${name}`, schema)} as ${name}`,
  );
  return sql`(
    select ${raw(columns.join(", "))} ${table.labels ? sql`, ${table.labels}` : empty}
    from (select) one ${table.joins ?? empty}
  ) shown`;
});

/** The row `r` as the API's JSON. */
export const recordJson = onceEach(
  (table: Table): Sql => sql`(select row_to_json(shown) from ${shown(table)})`,
);

/** One label of the row `r`. */
export function labelOf(table: Table, name: string): Sql {
  return sql`(select ${raw(name)} from ${shown(table)})`;
}

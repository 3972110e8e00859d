import * as z from "zod";

import type { Caller } from "../people/caller";
import type { FieldProblems } from "../refusal";
import { flag, id, instant, limits, text } from "../values/schemas";

export type Entity =
  | "profile"
  | "lead"
  | "follow_up"
  | "task"
  | "attachment"
  | "deal"
  | "account"
  | "contact"
  | "comment"
  | "space"
  | "booking"
  | "event_change"
  | "notification";

export const baseColumns = { id, org_id: id, created_at: instant, updated_at: instant };

/** The columns of every record that staff write. An import has no author. */
export const trackedColumns = {
  ...baseColumns,
  created_by: id.nullable(),
  updated_by: id.nullable(),
};

export const baseFields = { archived: z.boolean() };

export const baseFilters = {
  q: text(limits.shortText).optional(),
  archived: flag.optional(),
  /** Ids with commas between them. */
  ids: text(4000)
    .toLowerCase()
    .refine((ids) => ids.split(",").every((each) => id.safeParse(each).success))
    .optional(),
};

export type ValuesOf<S extends z.ZodRawShape> = z.infer<z.ZodObject<S>>;
export type Shape<T> = { [Name in keyof T]: z.ZodType<T[Name]> };

export type BaseRecord = ValuesOf<typeof baseColumns>;
export type BaseFields = ValuesOf<typeof baseFields>;
export type BaseFilters = ValuesOf<typeof baseFilters>;
export type TrackedRecord = ValuesOf<typeof trackedColumns> & BaseFields;

/** Finds a record among those that the caller holds. */
export type Lookup = <R extends BaseRecord>(
  kind: Pick<ListedKind<R>, "entity" | "record">,
  recordId: string | null,
) => R | undefined;

/** What it takes to list, search and order one kind of record. */
export type ListedKind<
  R extends BaseRecord = BaseRecord,
  Filters extends BaseFilters = BaseFilters,
> = {
  entity: Entity;
  path: string;
  /** What is stored. */
  columns: Record<string, z.ZodType>;
  /** What the API gives: the columns, and the names that the record's row shows. */
  record: z.ZodType<R> & { shape: z.ZodRawShape };
  filters: z.ZodType<Filters> & { shape: z.ZodRawShape };
  title(record: R): string;
  searchText(record: R): string;
  /** Lists run in ascending order of this key, then of id. */
  sortKey(record: R): string;
  /** The kind's own filters; `q` and `archived` work alike for all. */
  matches(record: R, filters: Filters): boolean;
};

export type WriteContext = Caller & {
  /** When the user saved, which for a write made offline is before it arrives. */
  savedAt: string;
};

/** A kind of record that staff create and edit, with its rules. */
export type RecordKind<
  R extends TrackedRecord = TrackedRecord,
  Fields extends BaseFields = BaseFields,
  Filters extends BaseFilters = BaseFilters,
> = ListedKind<R, Filters> & {
  /** What users may set. */
  fields: Shape<Fields>;
  /** Fields that hold another record's id. */
  links?: Record<string, Entity>;
  /** A new record's values. A field that may be blank starts blank without being named. */
  defaults(context: WriteContext, given: Record<string, unknown>): Partial<Fields>;
  /** Rules across fields. A field with a problem of its own is missing from `draft`. */
  check?(draft: Partial<Fields>, previous: R | null, context: WriteContext): FieldProblems;
  /** Values that follow from the others. `given` is what this write named. */
  derive?(record: R, previous: R | null, context: WriteContext, given: Partial<Fields>): Partial<R>;
  /** The names that the record shows of the records that it links to. */
  labels(record: R, lookup: Lookup): Partial<R>;
  /** What the server does to it when a record that it links to changes, for showing that at once. */
  follows?(record: R, lookup: Lookup): Partial<R>;
  assignees(record: R): string[];
  /** The day or instant by which it is still to be done, for kinds that people are reminded of. */
  due?(record: R): string | null;
  /** Without this, everyone in the organization may. */
  mayEdit?(record: R, caller: Caller): boolean;
};

import { type Queries, raw, type Sql, sql } from "@placecard/database";
import { invalid, onceEach, type RecordKind, timelines, type Values } from "@placecard/domain";

import { type Table, valueAsShown } from "./table";

type Update = {
  set: Sql;
  /** The rows must be locked, or be asked for by their version. */
  where: Sql;
  now: string;
  /** A select list over each changed row `r`. */
  giving: Sql;
  /** For an erasure: the old values are not kept. */
  forget?: boolean;
};

/** The fields in which the rows `was` and `r` differ, as a JSON list, or null when none does. */
const changedFields = onceEach(({ fields }: RecordKind): Sql => {
  const pairs = Object.entries(fields).map(([name, schema], place) => {
    const [before, after] = ["was", "r"].map((row) => valueAsShown(`${row}.${name}`, schema));
    return `(${place}, '${name}', to_jsonb(${before}), to_jsonb(${after}))`;
  });
  return sql`
    select jsonb_agg(jsonb_build_object('field', field, 'before', before, 'after', after) order by place) as changes
    from (values ${raw(pairs.join(", "))}) pairs (place, field, before, after)
    where before is distinct from after`;
});

/** The one statement by which records change. It moves their versions on and writes their history. */
export function updateStatement(table: Table, { set, where, now, giving, forget }: Update): Sql {
  const name = raw(table.name);
  // `updated_at` is the edit base, so it must move on even within one millisecond.
  const update = sql`
    update ${name} r set ${set}, updated_at = greatest(${now}, updated_at + interval '1 ms')
    where ${where}`;
  if (forget || !timelines.has(table.kind.entity)) return sql`${update} returning ${giving}`;

  // All parts of a statement see the table as it stood before it, so `was` has the old values.
  return sql`
    with changed as (${update} returning r.*), remembered as (
      insert into history (org_id, record_id, at, actor_id, changes)
      select r.org_id, r.id, r.updated_at, r.updated_by, differing.changes
      from changed r,
        lateral (select * from ${name} where (org_id, id) = (r.org_id, r.id) offset 0) was,
        lateral (${changedFields(table.kind as RecordKind)}) differing
      where differing.changes is not null
    )
    select ${giving} from changed r`;
}

/** A record that waited on a phone while its person was erased could bring their details back. */
export async function requireNoErasureSince(
  queries: Queries,
  savedAt: string,
  { links = {} }: RecordKind,
  record: Values,
): Promise<void> {
  const fields = Object.keys(links).filter((field) => record[field]);
  if (fields.length === 0) return;
  const erased = await queries.first<{ record_id: string }>(sql`
    select record_id from history
    where record_id = any (${fields.map((field) => record[field])}) and changes is null and at > ${savedAt}`);
  const field = fields.find((each) => record[each] === erased?.record_id);
  if (field) throw invalid({ [field]: "erased" });
}

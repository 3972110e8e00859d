import { empty, join, raw, type Sql, sql } from "@placecard/database";
import { hasFollowUps, type ListedKind, PAGE_SIZE, readTimelineCursor } from "@placecard/domain";

import { followUpRows } from "../follow-ups/follow-ups.queries";
import { tables } from "../records/catalog";
import { recordJson } from "../records/table";
import { commentTable } from "./comments.queries";

const size = raw(String(PAGE_SIZE));

/** One sort of item: its rows `r`, their columns for when and who, and its own keys and values. */
type Source = { rows: Sql; at: string; actor: string; own: Sql };

function itemJson({ at, actor, own }: Omit<Source, "rows">): Sql {
  return sql`json_build_object('id', r.id, 'at', iso(r.${raw(at)}), 'actor_id', r.${raw(actor)}, ${own})`;
}

/** One row more than a page, to tell whether another follows. */
function latest(source: Source, cursor: string | undefined): Sql {
  const at = raw(`r.${source.at}`);
  const earlier = cursor ? sql`and (${at}, r.id) < (${join(readTimelineCursor(cursor))})` : empty;
  return sql`
    select ${at} as at, r.id, ${itemJson(source)} as item
    from (select * from ${source.rows} ${earlier} order by ${at} desc, r.id desc limit ${size} + 1) r`;
}

/** A page of a record's timeline as JSON text, or no row when there is no such record. */
export function timelineQuery(kind: ListedKind, id: string, cursor: string | undefined): Sql {
  const followUps = hasFollowUps(kind.entity)
    ? // With `not archived`, the planner would walk the list's index instead of the parent's.
      sql`follow_ups r where r.${raw(`${kind.entity}_id`)} = ${id} and r.archived is not true`
    : sql`follow_ups r where false`;
  const sources: Source[] = [
    {
      rows: sql`history r where r.record_id = ${id}`,
      at: "at",
      actor: "actor_id",
      own: sql`'type', case when r.changes is null then 'erased' else 'changed' end, 'changes', r.changes`,
    },
    {
      rows: sql`comments r where r.record_id = ${id} and r.archived is not true`,
      at: "written_at",
      actor: "created_by",
      own: sql`'type', 'comment', 'comment', ${recordJson(commentTable)}`,
    },
    {
      rows: followUps,
      at: "next_at",
      actor: "created_by",
      own: sql`'type', 'follow_up', 'follow_up', ${recordJson(followUpRows)}`,
    },
  ];
  const creation = itemJson({ at: "created_at", actor: "created_by", own: sql`'type', 'created'` });
  const items = [
    ...sources.map((source) => latest(source, cursor)),
    sql`select '-infinity', r.id, ${creation}`,
  ];

  return sql`
    select (
      select json_build_object(
        'items', json_agg(item order by place) filter (where place <= ${size}),
        'next_cursor', case when count(*) > ${size} then min(iso(at) || '_' || id) filter (where place = ${size}) end,
        'follow_up_count', (select count(*) from ${followUps})
      )::text
      from (
        select *, row_number() over (order by at desc, id desc) as place
        from (${join(items, " union all ")}) items
      ) placed
    ) as json
    from ${raw(tables[kind.entity].name)} r where r.id = ${id}`;
}

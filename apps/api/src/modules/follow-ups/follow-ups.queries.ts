import { type Queries, raw, type Sql, sql } from "@placecard/database";
import {
  asksForHistory,
  type DayBounds,
  exactFollowUpFilters,
  type FollowUp,
  type FollowUpFilters,
  followUps,
  type Parent,
} from "@placecard/domain";

import { equalities, profileName, type RecordTable, whether } from "../records/table";
import { followUpFigureConditions } from "../reports/figure-filters";

const toDo = sql`r.status in ('pending', 'rescheduled')`;
const parentIsLive = sql`
  not exists (select from leads l where l.id = r.lead_id and l.archived)
  and not exists (select from accounts a where a.id = r.account_id and a.archived)
  and not exists (select from deals d where d.id = r.deal_id and d.archived)`;

export const followUpRows: RecordTable<FollowUp, FollowUpFilters> = {
  kind: followUps,
  name: "follow_ups",
  // Not `coalesce`: under row-level security PostgreSQL will not look that up in an index.
  joins: sql`
    left join deals d on d.id = r.deal_id
    left join leads l on l.id = case when r.deal_id is null then r.lead_id else d.lead_id end
    left join accounts a on a.id = case when r.deal_id is null then r.account_id else d.account_id end`,
  labels: sql`
    ${profileName("assigned_to")} as assigned_to_name,
    coalesce(d.name, a.name, concat_ws(' ', l.first_name, l.last_name)) as parent_name,
    case when r.deal_id is null then coalesce(l.company_name, l.category) else a.name end as parent_detail,
    case when l.id is null then a.phone else l.phone end as parent_phone,
    coalesce(d.archived, a.archived, l.archived) as parent_archived`,
  where: (filters) => [
    ...equalities(exactFollowUpFilters, filters),
    ...followUpFigureConditions(filters),
    whether(filters.open, toDo),
    filters.from && sql`r.next_at >= ${filters.from}`,
    filters.before && sql`r.next_at < ${filters.before}`,
    !asksForHistory(filters) && parentIsLive,
  ],
};

export async function hasFollowUp(queries: Queries, { entity, id }: Parent): Promise<boolean> {
  return Boolean(
    await queries.first(sql`select from follow_ups where ${raw(`${entity}_id`)} = ${id} limit 1`),
  );
}

export function summaryQuery({ from, before }: DayBounds): Sql {
  return sql`
    select json_build_object(
      'fresh', count(*) filter (where r.kind = 'fresh'),
      'repeat', count(*) filter (where r.kind = 'repeat'),
      'today', count(*) filter (
        where r.assigned_to = (select current_user_id()) and r.next_at >= ${from} and r.next_at < ${before}
      )
    )::text as json
    from follow_ups r
    where not r.archived and ${toDo} and ${parentIsLive}`;
}

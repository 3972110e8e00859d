import { type Queries, type Sql, sql } from "@placecard/database";
import {
  type DayBounds,
  exactFollowUpFilters,
  type FollowUp,
  type FollowUpFilters,
  followUps,
} from "@placecard/domain";

import { equalities, profileName, type RecordTable, whether } from "../records/table";

const toDo = sql`r.status in ('pending', 'rescheduled')`;
const parentIsLive = sql`not exists (select from leads l where l.id = r.lead_id and l.archived)`;

export const followUpRows: RecordTable<FollowUp, FollowUpFilters> = {
  kind: followUps,
  name: "follow_ups",
  joins: sql`join leads l on l.id = r.lead_id`,
  labels: sql`
    ${profileName("assigned_to")} as assigned_to_name,
    concat_ws(' ', l.first_name, l.last_name) as parent_name,
    coalesce(l.company_name, l.category) as parent_detail,
    l.phone as parent_phone,
    l.archived as parent_archived`,
  where: (filters) => [
    ...equalities(exactFollowUpFilters, filters),
    whether(filters.open, toDo),
    filters.from && sql`r.next_at >= ${filters.from}`,
    filters.before && sql`r.next_at < ${filters.before}`,
    !filters.lead_id && parentIsLive,
  ],
};

export async function leadHasFollowUp(queries: Queries, leadId: string): Promise<boolean> {
  return Boolean(
    await queries.first(sql`select from follow_ups where lead_id = ${leadId} limit 1`),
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

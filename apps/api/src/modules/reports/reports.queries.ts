import { join, raw, type Sql, sql } from "@placecard/database";
import {
  type Caller,
  instantAtStartOf,
  lookingBack,
  monthsIn,
  type Report,
  reportLists,
  type ReportPeriod,
} from "@placecard/domain";

import { dealRows } from "../deals/deals.queries";
import { followUpRows } from "../follow-ups/follow-ups.queries";
import { leadRows } from "../leads/leads.queries";
import { matchingRows } from "../records/list.queries";

const worth = sql`count(*), sum(r.amount)::text as amount`;
const expectedWorth = sql`count(*), sum(r.expected_value)::text as amount`;
const reason = sql`coalesce(r.lost_reason, 'none') collate "C" as reason`;

/** The hotel's month in which `r` was closed. Not `at time zone`: PostgreSQL may not know the zone's name. */
function closingMonth(days: ReportPeriod, timeZone: string): Sql {
  const months = monthsIn(lookingBack(days));
  const starts = months.map((month) => instantAtStartOf(`${month}-01`, timeZone));
  return sql`(${months}::text[])[width_bucket(r.closed_at, ${starts}::timestamptz[])]`;
}

/** One statement, so that all the tables are of the same moment. */
export function reportQuery(days: ReportPeriod, caller: Caller): Sql {
  const lists = reportLists(days, caller);
  const tables: Record<keyof Report, Sql> = {
    activity: sql`
      select r.assigned_to as user_id, count(*),
        count(*) filter (where not r.is_visit) as calls,
        count(*) filter (where r.is_visit) as visits,
        count(r.checkin_at) as check_ins
      from ${matchingRows(followUpRows, lists.activity)} group by 1 order by 1`,
    won: sql`
      select r.owner_id as user_id, ${worth}
      from ${matchingRows(dealRows, lists.won)} group by 1 order by 1`,
    won_by_month: sql`
      select ${closingMonth(days, caller.organization.time_zone)} collate "C" as month,
        r.owner_id as user_id, ${worth}
      from ${matchingRows(dealRows, lists.won_by_month)} group by 1, 2 order by 1, 2`,
    expected: sql`
      select r.owner_id as user_id, ${expectedWorth}
      from ${matchingRows(dealRows, lists.expected)} group by 1 order by 1`,
    expected_by_month: sql`
      select to_char(r.expected_close::timestamp, 'YYYY-MM') collate "C" as month, ${expectedWorth}
      from ${matchingRows(dealRows, lists.expected_by_month)} group by 1 order by 1 nulls first`,
    sources: sql`
      select r.source, count(*),
        count(*) filter (where r.status = 'converted') as converted,
        count(r.first_contact_at) as contacted,
        sum(greatest(0, floor(date_part('epoch', r.first_contact_at - r.created_at))))::bigint as wait_seconds
      from ${matchingRows(leadRows, lists.sources)} group by 1 order by 1`,
    lost_deals: sql`
      select ${reason}, ${worth}
      from ${matchingRows(dealRows, lists.lost_deals)} group by 1 order by 1`,
    lost_leads: sql`
      select ${reason}, count(*)
      from ${matchingRows(leadRows, lists.lost_leads)} group by 1 order by 1`,
  };
  const columns = Object.entries(tables).map(
    ([name, rows]) => sql`(select coalesce(json_agg(t), '[]') from (${rows}) t) as ${raw(name)}`,
  );
  return sql`select row_to_json(report)::text as json from (select ${join(columns)}) report`;
}

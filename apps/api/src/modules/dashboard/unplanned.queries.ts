import { join, raw, type Sql, sql } from "@placecard/database";
import { type BaseFilters, MOST_UNPLANNED, ownOpenFilters } from "@placecard/domain";

import { dealRows } from "../deals/deals.queries";
import { leadRows } from "../leads/leads.queries";
import { matchingRows } from "../records/list.queries";
import { recordJson, type Table } from "../records/table";

/** `links` are the ways in which a follow-up `f` can be about the row `r`. */
function withoutStep(table: Table, filters: BaseFilters, links: Sql[]): Sql {
  const none = links.map(
    (link) => sql`not exists (
      select from follow_ups f where ${link} and not f.archived and f.status in ('pending', 'rescheduled')
    )`,
  );
  // Ids first, so that the many rows that do have a step are passed over in the indexes alone.
  return sql`array(
    select ${recordJson(table)} from ${raw(table.name)} r where r.id = any (array(
      select r.id from ${matchingRows(table, filters)} and ${join(none, " and ")}
      order by r.sort_key, r.id limit ${raw(String(MOST_UNPLANNED))}
    )) order by r.sort_key, r.id
  )`;
}

const ofLiveLead = sql`f.lead_id = r.lead_id and not (select archived from leads l where l.id = f.lead_id)`;

export function unplannedJson(userId: string): Sql {
  const own = ownOpenFilters(userId);
  return sql`json_build_object(
    'leads', ${withoutStep(leadRows, own.leads, [sql`f.lead_id = r.id`])},
    'deals', ${withoutStep(dealRows, own.deals, [sql`f.deal_id = r.id`, ofLiveLead])}
  )`;
}

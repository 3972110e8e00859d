import { join, type Sql, sql } from "@placecard/database";
import {
  type Deal,
  type DealFilters,
  deals,
  dealStages,
  exactDealFilters,
} from "@placecard/domain";

import { accountName } from "../accounts/accounts.queries";
import { matchingRows } from "../records/list.queries";
import { equalities, profileName, type RecordTable, whether } from "../records/table";
import { dealFigureConditions } from "../reports/figure-filters";

const isOpen = sql`stage not in ('won', 'lost')`;

export const dealRows: RecordTable<Deal, DealFilters> = {
  kind: deals,
  name: "deals",
  labels: sql`
    ${accountName} as account_name,
    (select concat_ws(' ', first_name, last_name) from leads l where l.id = r.lead_id) as lead_name,
    ${profileName("owner_id")} as owner_name`,
  where: (filters) => [
    ...equalities(exactDealFilters, filters),
    ...dealFigureConditions(filters),
    whether(filters.open, isOpen),
  ],
};

export function summaryQuery(filters: DealFilters, words: string[]): Sql {
  return sql`
    select json_build_object(
      'count', sum(count) filter (where ${isOpen}),
      'amount', (sum(amount) filter (where ${isOpen}))::text,
      'expected_value', (sum(expected) filter (where ${isOpen}))::text,
      'stages', json_agg(json_build_object(
        'stage', stage, 'count', count, 'amount', amount::text, 'expected_value', expected::text
      ) order by place)
    )::text as json
    from unnest(array[${join([...dealStages])}]) with ordinality stages (stage, place), lateral (
      select count(*),
        coalesce(sum(r.amount_cents), 0) * 0.01 as amount,
        coalesce(sum(r.expected_cents), 0) * 0.01 as expected
      from ${matchingRows(dealRows, filters, words)} and r.stage = stages.stage
    ) totals`;
}

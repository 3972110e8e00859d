import { empty, type Queries, sql } from "@placecard/database";
import {
  type Caller,
  figuresLimitedTo,
  type SalesTarget,
  targetsAfter,
  type TargetSetting,
} from "@placecard/domain";

export function findTargets(queries: Queries, caller: Caller): Promise<SalesTarget[]> {
  const person = figuresLimitedTo(caller);
  return queries.rows(sql`
    select month, user_id, amount from targets
    ${person ? sql`where user_id = ${person}` : empty}
    order by month, user_id`);
}

export async function storeTargets(queries: Queries, setting: TargetSetting): Promise<void> {
  const people = setting.items.map(({ user_id }) => user_id);
  await queries.rows(
    sql`delete from targets where month = ${setting.month} and user_id = any (${people})`,
  );
  // The conflict is with another manager who sets the same target at the same time.
  await queries.rows(sql`
    insert into targets (month, user_id, amount)
    select month, user_id, amount
    from json_populate_recordset(null::targets, ${JSON.stringify(targetsAfter([], setting))})
    on conflict (org_id, month, user_id) do update set amount = excluded.amount`);
}

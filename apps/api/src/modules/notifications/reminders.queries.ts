import { type Queries, sql } from "@placecard/database";
import type { NotificationFacts } from "@placecard/domain";

import { bookingRows } from "../bookings/bookings.queries";
import { followUpRows } from "../follow-ups/follow-ups.queries";
import { matchingRows } from "../records/list.queries";
import { labelOf } from "../records/table";
import { taskTable } from "../tasks/tasks.queries";

export type Morning = { orgId: string; timeZone: string; lastDay: string | null };

export function findMornings(system: Queries): Promise<Morning[]> {
  return system.rows(sql`
    select o.id as "orgId", o.time_zone as "timeZone", d.local_day as "lastDay"
    from organizations o left join reminder_days d on d.org_id = o.id`);
}

/** False when another server has this day, or a later one. */
export async function claimDay(queries: Queries, day: string): Promise<boolean> {
  const claim = await queries.first(sql`
    insert into reminder_days as d values (current_org_id(), ${day})
    on conflict (org_id) do update set local_day = excluded.local_day where d.local_day < excluded.local_day
    returning org_id`);
  return claim !== undefined;
}

export async function clearReminders(queries: Queries): Promise<void> {
  await queries.rows(sql`select withdraw_reminders()`);
}

/** One entry per assignee of whatever is due on `day`, which runs between the two instants, or overdue. */
export function findDue(
  queries: Queries,
  day: string,
  start: string,
  end: string,
): Promise<NotificationFacts[]> {
  return queries.rows(sql`
    select unnest(r.assignee_ids) as user_id, 'task' as entity, r.id as entity_id, r.title, null as actor_id,
      to_char(r.due_date, 'YYYY-MM-DD') as due, case when r.due_date < ${day} then 'overdue' else 'due' end as kind
    from ${matchingRows(taskTable, { open: true, due_to: day })}
    union all
    select r.assigned_to, 'follow_up', r.id, ${labelOf(followUpRows, "parent_name")}, null,
      iso(r.next_at), case when r.next_at < ${start} then 'overdue' else 'due' end
    from ${matchingRows(followUpRows, { open: true, before: end })}
    union all
    select ${labelOf(bookingRows, "owner_id")}, 'booking', r.id,
      ${labelOf(bookingRows, "deal_name")} || ' · ' || ${labelOf(bookingRows, "space_name")}, null,
      to_char(r.decision_date, 'YYYY-MM-DD'), case when r.decision_date < ${day} then 'overdue' else 'due' end
    from ${matchingRows(bookingRows, { status: "option", decision_to: day, from: start })}`);
}

import { type Queries, sql } from "@placecard/database";
import { type EventChange, type EventChangeFilters, eventChanges } from "@placecard/domain";

import { equalities, profileName, type Table } from "../records/table";

/** The tasks `t` that the change `r` concerns. One made afterwards was made for the event as it now is. */
const concernedTasks = sql`
  tasks t where t.deal_id = r.deal_id and not t.archived and t.created_at <= r.created_at`;

export const changeTable: Table<EventChange, EventChangeFilters> = {
  kind: eventChanges,
  name: "event_changes",
  joins: sql`join deals d on d.id = r.deal_id`,
  labels: sql`
    array(
      select p.id from profiles p
      where p.id = any (array(select unnest(t.assignee_ids) from ${concernedTasks}))
        and p.active and p.id <> all (r.seen_by || r.actor_id)
      order by p.sort_key, p.id
    ) as unseen_by,
    d.name as deal_name,
    d.event_date,
    ${profileName("actor_id")} as actor_name`,
  where: ({ unseen_by, ...filters }) => [
    ...equalities(["deal_id"], filters),
    unseen_by &&
      sql`${unseen_by} <> all (r.seen_by || r.actor_id)
        and (select active from profiles where id = ${unseen_by})
        and exists (select from ${concernedTasks} and ${unseen_by} = any (t.assignee_ids))`,
  ],
};

/** Everyone else who has a task on the event. */
export async function colleaguesOn(queries: Queries, dealId: string): Promise<string[]> {
  const found = await queries.rows<{ id: string }>(sql`
    select distinct p.id from tasks t join profiles p on p.id = any (t.assignee_ids)
    where t.deal_id = ${dealId} and not t.archived and p.active and p.id <> current_user_id()`);
  return found.map(({ id }) => id);
}

/** Wakes the open apps of whoever made the change and of the deal's owner, who wait to see it confirmed. */
export async function signalSeen(queries: Queries, change: EventChange): Promise<void> {
  await queries.rows(sql`
    select pg_notify('signals', owner_id::text), pg_notify('signals', ${change.actor_id})
    from deals where id = ${change.deal_id}`);
}

export async function hasChanged(queries: Queries, dealId: string): Promise<boolean> {
  return Boolean(
    await queries.first(sql`select from event_changes where deal_id = ${dealId} limit 1`),
  );
}

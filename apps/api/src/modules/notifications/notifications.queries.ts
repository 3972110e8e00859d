import { type Queries, raw, type Sql, sql } from "@placecard/database";
import {
  exactNotificationFilters,
  FEED_NEWS_SIZE,
  newNotification,
  type Notification,
  type NotificationFacts,
  type NotificationFilters,
  notifications,
  type Parent,
} from "@placecard/domain";

import { insertRecords } from "../records/records.queries";
import { equalities, profileName, recordJson, type Table } from "../records/table";

// Row-level security shows each user only their own entries.
export const notificationTable: Table<Notification, NotificationFilters> = {
  kind: notifications,
  name: "notifications",
  personal: true,
  labels: sql`${profileName("actor_id")} as actor_name`,
  where: (filters) => equalities(exactNotificationFilters, filters),
};

export function insertNotifications(
  queries: Queries,
  org_id: string,
  entries: NotificationFacts[],
  now: string,
): Promise<void> {
  const records = entries.map((facts) =>
    newNotification(facts, { id: crypto.randomUUID(), org_id }, now),
  );
  return insertRecords(queries, notificationTable, records);
}

export async function withdrawUnreadUpdates(
  queries: Queries,
  recordId: string,
  userIds: string[],
): Promise<void> {
  await queries.rows(
    sql`select withdraw_notifications(${[recordId]}, ${userIds}, '{updated}', false)`,
  );
}

export async function withdrawReminders(
  queries: Queries,
  recordId: string,
  userIds: string[],
): Promise<void> {
  await queries.rows(
    sql`select withdraw_notifications(${[recordId]}, ${userIds}, '{due,overdue}', true)`,
  );
}

export async function withdrawFollowUpReminders(
  queries: Queries,
  { entity, id }: Parent,
): Promise<void> {
  await queries.rows(sql`
    select withdraw_notifications(array_agg(id), array_agg(assigned_to), '{due,overdue}', true)
    from follow_ups where ${raw(`${entity}_id`)} = ${id}`);
}

export async function setReadUntil(queries: Queries, until: string, now: string): Promise<void> {
  await queries.rows(sql`
    update notifications set read = true, updated_at = greatest(${now}, updated_at + interval '1 ms')
    where not read and created_at <= ${until}`);
}

export const unreadCountQuery: Sql = sql`select json_build_object('unread', count(*))::text as json from notifications where not read`;

/**
 * The stamp stands for the set of unread entries, so it also changes when one commits out of order.
 * It moves too when a change to an event is confirmed, which makes no entry.
 */
export const newsQuery: Sql = sql`
  select stamp, json_build_object('stamp', stamp, 'items', array(
    select ${recordJson(notificationTable)} from notifications r where not read
    order by created_at desc, id limit ${raw(String(FEED_NEWS_SIZE))}
  ))::text as json
  from (
    select concat(coalesce(sum(uuid_hash_extended(id, 0)), 0), (select iso(max(updated_at)) from event_changes)) as stamp
    from notifications where not read
  ) unread`;

import { type Queries, sql } from "@placecard/database";
import type { Notification, Preferences } from "@placecard/domain";

/** One mail names this many records, and counts the rest. */
const MOST_ENTRIES = 30;

/** Keeps each statement short, however many hotels have their morning at once. */
const MOST_BATCHES = 10;

export type MailedEntry = Pick<
  Notification,
  "kind" | "entity" | "entity_id" | "title" | "due" | "actor_name"
>;

/** One person's assignments, or their 08:00 list. */
export type Batch = {
  kind: "assigned" | "due";
  email: string;
  timeZone: string;
  chosen: Partial<Preferences> | null;
  count: number;
  overdue: number;
  entries: [MailedEntry, ...MailedEntry[]];
};

/**
 * Takes a few people's unread entries whose time for e-mail has come. Once a person's oldest assignment is from
 * `assignedBy` or before, their newer ones go with it. Call it in the transaction that queues the mail.
 */
export async function takeBatches(system: Queries, assignedBy: Date): Promise<Batch[]> {
  // One server at a time, or two could split a person's entries between two mails.
  await system.rows(sql`select pg_advisory_xact_lock(hashtext('placecard.unread-mail'))`);

  const waiting = sql`not read and not mail_settled and kind in ('due', 'overdue', 'assigned')`;
  return system.rows(sql`
    with people as (
      select org_id, user_id, kind = 'assigned' as assigned from notifications
      where ${waiting} and (kind <> 'assigned' or created_at <= ${assignedBy})
      group by 1, 2, 3 limit ${MOST_BATCHES}
    ), ripe as (
      select org_id, id from notifications n join people using (org_id, user_id)
      where ${waiting} and (kind = 'assigned') = assigned
      for update of n skip locked
    ), taken as (
      update notifications n set mail_settled = true from ripe
      where (n.org_id, n.id) = (ripe.org_id, ripe.id)
      returning n.*
    ), entries as (
      select distinct on (t.user_id, t.kind, t.entity_id) t.*, actor.full_name as actor_name
      from taken t left join profiles actor on (actor.org_id, actor.id) = (t.org_id, t.actor_id)
      order by t.user_id, t.kind, t.entity_id, t.created_at desc
    ), batches as (
      select org_id, user_id, case kind when 'assigned' then kind else 'due' end as kind,
        count(*)::int, count(*) filter (where kind = 'overdue')::int as overdue,
        -- Today's come before the overdue, so that a long backlog cannot crowd them out.
        (array_agg(json_build_object(
          'kind', kind, 'entity', entity, 'entity_id', entity_id, 'title', title, 'due', due, 'actor_name', actor_name
        ) order by kind, sort_key, id))[:${MOST_ENTRIES}] as entries
      from entries group by 1, 2, 3
    )
    select b.kind, b.count, b.overdue, b.entries, p.email, o.time_zone as "timeZone", f.chosen
    from batches b
    join profiles p on (p.org_id, p.id) = (b.org_id, b.user_id)
    join organizations o on o.id = b.org_id
    left join preferences f on (f.org_id, f.user_id) = (b.org_id, b.user_id)`);
}

import { type Queries, sql } from "@placecard/database";

/** Wakes every server's sender. */
export const MAIL_SIGNAL = "mail";

export type ClaimedMail = { id: string; sealed: string; attempts: number };

export async function insertMail(
  system: Queries,
  mail: { topic: string | null; sealed: string; expiresAt: Date },
): Promise<void> {
  // A replacement takes a new id, so that a sender busy with the old mail does not remove it.
  await system.rows(sql`
    insert into mail_queue (topic, sealed, expires_at)
    values (${mail.topic}, ${mail.sealed}, ${mail.expiresAt})
    on conflict (topic) do update set id = default, attempts = default, due_at = default,
      sealed = excluded.sealed, expires_at = excluded.expires_at
    returning pg_notify('signals', ${MAIL_SIGNAL})`);
}

/** Takes the most urgent mail that is due. No other server gets it before `until`. */
export function claimMail(
  system: Queries,
  now: Date,
  until: Date,
): Promise<ClaimedMail | undefined> {
  return system.first(sql`
    update mail_queue set due_at = ${until}, attempts = attempts + 1
    where id = (
      select id from mail_queue where due_at <= ${now} and expires_at > ${now}
      order by expires_at limit 1 for update skip locked
    )
    returning id, sealed, attempts`);
}

export async function postponeMail(system: Queries, id: string, until: Date): Promise<void> {
  await system.rows(sql`update mail_queue set due_at = ${until} where id = ${id}`);
}

export async function deleteMail(system: Queries, id: string): Promise<void> {
  await system.rows(sql`delete from mail_queue where id = ${id}`);
}

export async function withdrawMail(system: Queries, topic: string): Promise<void> {
  await system.rows(sql`delete from mail_queue where topic = ${topic}`);
}

/** Gives how many there were. */
export async function deleteExpiredMail(system: Queries, now: Date): Promise<number> {
  return (await system.rows(sql`delete from mail_queue where expires_at <= ${now} returning id`))
    .length;
}

export function findQueuedMail(system: Queries): Promise<{ id: string; sealed: string }[]> {
  return system.rows(sql`select id, sealed from mail_queue`);
}

export async function resealMail(system: Queries, id: string, sealed: string): Promise<void> {
  await system.rows(sql`update mail_queue set sealed = ${sealed} where id = ${id}`);
}

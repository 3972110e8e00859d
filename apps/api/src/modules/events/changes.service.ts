import { type ChangeLine, type Deal, type EventChange, onceSeen } from "@placecard/domain";

import { insertNotifications, withdrawUnreadUpdates } from "../notifications/notifications.queries";
import { insertRecord, updateRecord } from "../records/records.queries";
import { hold } from "../records/records.service";
import type { Write } from "../records/write";
import { changeTable, colleaguesOn, signalSeen } from "./changes.queries";

/** Puts a change before everyone with a task on the event, and alerts them through their feeds. */
export async function announce(write: Write, deal: Deal, lines: ChangeLine[]): Promise<void> {
  const { queries, organization, profile, now } = write;
  const told = lines.length > 0 ? await colleaguesOn(queries, deal.id) : [];
  if (told.length === 0) return;

  const about = { entity_id: deal.id, title: deal.name, actor_id: profile.id, due: null };
  await Promise.all([
    insertRecord(queries, changeTable, {
      id: crypto.randomUUID(),
      org_id: organization.id,
      created_at: now,
      updated_at: now,
      deal_id: deal.id,
      deal_name: deal.name,
      event_date: deal.event_date,
      actor_id: profile.id,
      actor_name: "",
      lines,
      seen_by: [],
      unseen_by: told,
    }),
    withdrawUnreadUpdates(queries, deal.id, told),
    insertNotifications(
      queries,
      organization.id,
      told.map((user_id) => ({ ...about, user_id, kind: "updated", entity: "deal" })),
      now,
    ),
  ]);
}

export async function setSeen(write: Write, id: string): Promise<EventChange> {
  const { queries, profile, now } = write;
  const change = await hold(write, changeTable, id);
  if (!change.unseen_by.includes(profile.id)) return change;
  await signalSeen(queries, change);
  return updateRecord(queries, changeTable, { ...change, ...onceSeen(change, profile.id) }, now);
}

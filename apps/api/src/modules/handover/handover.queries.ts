import { type Queries, type Sql, sql } from "@placecard/database";
import type { NotificationFacts } from "@placecard/domain";

import { dealRows } from "../deals/deals.queries";
import { followUpRows } from "../follow-ups/follow-ups.queries";
import { leadRows } from "../leads/leads.queries";
import { updateStatement } from "../records/history.queries";
import { matchingRows } from "../records/list.queries";
import type { Table } from "../records/table";
import { taskTable } from "../tasks/tasks.queries";

/** One kind of record that a leaver may hold. No kind's `search` or `sort_key` has its assignee in it. */
export type Work = {
  entity: NotificationFacts["entity"];
  table: Table;
  openRowsOf(userId: string): Sql;
  reassignment(from: string, to: string): Sql;
};

export const kindsOfWork: Work[] = [
  {
    entity: "lead",
    table: leadRows,
    openRowsOf: (assigned_to) => matchingRows(leadRows, { open: true, assigned_to }),
    reassignment: (_from, to) => sql`assigned_to = ${to}`,
  },
  {
    entity: "follow_up",
    table: followUpRows,
    openRowsOf: (assigned_to) => matchingRows(followUpRows, { open: true, assigned_to }),
    reassignment: (_from, to) => sql`assigned_to = ${to}`,
  },
  {
    entity: "task",
    table: taskTable,
    openRowsOf: (assigned_to) => matchingRows(taskTable, { open: true, assigned_to }),
    reassignment: (from, to) => sql`assignee_ids = case
      when ${to} = any (assignee_ids) then array_remove(assignee_ids, ${from})
      else array_replace(assignee_ids, ${from}, ${to}) end`,
  },
  {
    entity: "deal",
    table: dealRows,
    openRowsOf: (owner_id) => matchingRows(dealRows, { open: true, owner_id }),
    reassignment: (_from, to) => sql`owner_id = ${to}`,
  },
];

export type Tally = { entity: Work["entity"]; count: number };

export function countOpenWork(queries: Queries, userId: string): Promise<Tally[]> {
  return Promise.all(
    kindsOfWork.map(async ({ entity, openRowsOf }) => {
      const row = await queries.first<{ count: number }>(
        sql`select count(*)::integer from ${openRowsOf(userId)}`,
      );
      return { entity, count: row?.count ?? 0 };
    }),
  );
}

export type Handover = { from: string; to: string; by: string | null; now: string };

/** Keeps each statement far inside the database's time limit. */
const BATCH_SIZE = 5000;

/** Gives the ids in list order. The leaver's feed loses its assignments and reminders of them. */
export async function reassign(
  queries: Queries,
  work: Work,
  { from, to, by, now }: Handover,
): Promise<string[]> {
  const held = await queries.rows<{ id: string }>(
    sql`select r.id from ${work.openRowsOf(from)} order by r.sort_key, r.id for no key update of r`,
  );
  const ids = held.map(({ id }) => id);
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    const batch = ids.slice(start, start + BATCH_SIZE);
    // `updated_at` moves on, so that an edit made on the old row conflicts and cannot undo this unseen.
    await queries.rows(
      updateStatement(work.table, {
        set: sql`${work.reassignment(from, to)}, updated_by = ${by}`,
        where: sql`id = any (${batch})`,
        now,
        giving: sql`r.id`,
      }),
    );
    await queries.rows(
      sql`select withdraw_notifications(${batch}, ${[from]}, '{assigned,due,overdue}', true)`,
    );
  }
  return ids;
}

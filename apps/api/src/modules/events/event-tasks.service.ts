import { sql } from "@placecard/database";
import { datesAfterMove, dayIn, type Deal, dueBefore, type EventMove } from "@placecard/domain";

import { findColleagues } from "../people/people.queries";
import { matchingRows } from "../records/list.queries";
import { change, create, hold } from "../records/records.service";
import type { Write } from "../records/write";
import { taskTable } from "../tasks/tasks.queries";
import { checklistOf, plannedTasks, storePlan } from "./checklists.queries";

async function moveOpenTasks(write: Write, deal_id: string, move: EventMove): Promise<void> {
  const { queries } = write;
  const [plans, open] = await Promise.all([
    plannedTasks(queries, deal_id),
    queries.rows<{ id: string }>(sql`
      select r.id from ${matchingRows(taskTable, { deal_id, open: true })}
      order by r.sort_key, r.id for no key update of r`),
  ]);
  for (const { id } of open) {
    const task = await hold(write, taskTable, id);
    const plan = plans.find((each) => each.task_id === id && each.planned_for === task.due_date);
    const dates = datesAfterMove(task, move, plan?.days_before);
    if (dates.due_date === task.due_date) continue;
    await change(write, taskTable, task, dates);
    if (plan) await storePlan(queries, deal_id, { ...plan, planned_for: dates.due_date });
  }
}

async function startChecklist(write: Write, deal: Deal, { to, today }: EventMove): Promise<void> {
  const { queries, organization } = write;
  if (!deal.category || (await plannedTasks(queries, deal.id)).length > 0) return;
  // An administrator chose the assignees, so whoever wins the deal needs no right to assign them.
  const entitled = { ...write, organization: { ...organization, staff_assign_tasks: true } };
  // Nothing can be assigned to an owner who has left, and that must not stop the win.
  const [owner] = await findColleagues(queries, [deal.owner_id]);
  const seller = owner?.active ? owner.id : write.profile.id;

  for (const item of await checklistOf(queries, deal.category)) {
    const { title, type, days_before } = item;
    const due = dueBefore(to, days_before, today);
    const task = await create(entitled, taskTable, {
      title,
      type,
      deal_id: deal.id,
      start_date: due,
      due_date: due,
      assignee_ids: [item.assignee_active ? item.assignee_id : seller],
    });
    await storePlan(queries, deal.id, { task_id: task.id, days_before, planned_for: due });
  }
}

/** Keeps an event's tasks in step with its deal, which the write holds. */
export async function planTasks(write: Write, deal: Deal, previous: Deal | null): Promise<void> {
  if (!deal.event_date) return;
  const today = dayIn(write.organization.time_zone, write.now);
  const move = { from: previous?.event_date ?? null, to: deal.event_date, today };
  const moved = move.from !== move.to;
  if (previous && moved) await moveOpenTasks(write, deal.id, move);

  const news = moved || deal.stage !== previous?.stage || deal.category !== previous.category;
  const toPrepare = deal.stage === "won" && !deal.archived && move.to >= today;
  if (news && toPrepare) await startChecklist(write, deal, move);
}

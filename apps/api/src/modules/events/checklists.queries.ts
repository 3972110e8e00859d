import { type Queries, type Sql, sql } from "@placecard/database";
import { type ChecklistItemFields, notFound } from "@placecard/domain";

export type ChecklistItem = ChecklistItemFields & {
  id: string;
  assignee_name: string | null;
  /** False also when the item names nobody. */
  assignee_active: boolean;
};

function itemsWhere(queries: Queries, condition: Sql): Promise<ChecklistItem[]> {
  return queries.rows(sql`
    select i.id, i.category, i.title, i.type, i.assignee_id, i.days_before,
      p.full_name as assignee_name, p.active is true as assignee_active
    from checklist_items i left join profiles p on p.id = i.assignee_id
    where ${condition} order by i.days_before desc, i.title, i.id`);
}

export function allItems(queries: Queries): Promise<ChecklistItem[]> {
  return itemsWhere(queries, sql`true`);
}

export function checklistOf(queries: Queries, category: string): Promise<ChecklistItem[]> {
  return itemsWhere(queries, sql`i.category = ${category}`);
}

export async function requireItem(queries: Queries, id: string): Promise<ChecklistItem> {
  const [item] = await itemsWhere(queries, sql`i.id = ${id}`);
  if (!item) throw notFound("checklist task");
  return item;
}

export async function storeItem(
  queries: Queries,
  id: string,
  { category, title, type, assignee_id, days_before }: ChecklistItemFields,
): Promise<void> {
  const columns = sql`category, title, type, assignee_id, days_before`;
  const values = sql`${category}, ${title}, ${type}, ${assignee_id}, ${days_before}`;
  await queries.rows(sql`
    insert into checklist_items (id, ${columns}) values (${id}, ${values})
    on conflict (org_id, id) do update set (${columns}) = (${values})`);
}

export async function deleteItem(queries: Queries, id: string): Promise<void> {
  await queries.rows(sql`delete from checklist_items where id = ${id}`);
}

export type PlannedTask = { task_id: string; days_before: number; planned_for: string };

export function plannedTasks(queries: Queries, dealId: string): Promise<PlannedTask[]> {
  return queries.rows(
    sql`select task_id, days_before, planned_for::text from checklist_tasks where deal_id = ${dealId}`,
  );
}

export async function storePlan(
  queries: Queries,
  dealId: string,
  { task_id, days_before, planned_for }: PlannedTask,
): Promise<void> {
  await queries.rows(sql`
    insert into checklist_tasks (deal_id, task_id, days_before, planned_for)
    values (${dealId}, ${task_id}, ${days_before}, ${planned_for})
    on conflict (org_id, deal_id, task_id) do update set planned_for = excluded.planned_for`);
}

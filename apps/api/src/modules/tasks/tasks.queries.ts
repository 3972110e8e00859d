import { type Sql, sql } from "@placecard/database";
import { exactTaskFilters, type Task, type TaskFilters, tasks } from "@placecard/domain";

import { attachmentRows } from "../attachments/attachments.queries";
import { profileTable } from "../people/people.queries";
import { matchingRows } from "../records/list.queries";
import { equalities, recordJson, type RecordTable, whether } from "../records/table";

export const taskTable: RecordTable<Task, TaskFilters> = {
  kind: tasks,
  name: "tasks",
  joins: sql`cross join (select r.id) task`,
  labels: sql`
    array(
      select (select full_name from profiles p where p.id = assignee) from unnest(r.assignee_ids) assignee
    ) as assignee_names,
    (select name from deals d where d.id = r.deal_id) as deal_name,
    array(
      select ${recordJson(attachmentRows)} from attachments r
      where r.task_id = task.id and not r.archived order by r.created_at, r.id
    ) as attachments`,
  where: (filters) => [
    ...equalities(exactTaskFilters, filters),
    whether(filters.open, sql`r.status <> 'closed'`),
    filters.assigned_to && sql`${filters.assigned_to} = any (r.assignee_ids)`,
    filters.due_from && sql`r.due_date >= ${filters.due_from}`,
    filters.due_to && sql`r.due_date <= ${filters.due_to}`,
  ],
};

export function summaryQuery(filters: TaskFilters, words: string[]): Sql {
  return sql`
    select json_build_object('types', coalesce(json_object_agg(type, count), '{}'))::text as json
    from (select r.type, count(*) from ${matchingRows(taskTable, filters, words)} group by r.type) counted`;
}

export function assigneesQuery(taskId: string): Sql {
  return sql`
    select json_build_object('next_cursor', null, 'items', array(
      select ${recordJson(profileTable)}::jsonb || jsonb_build_object('task_id', t.id, 'user_id', r.id)
      from profiles r where r.id = any (t.assignee_ids) order by array_position(t.assignee_ids, r.id)
    ))::text as json
    from tasks t where t.id = ${taskId}`;
}

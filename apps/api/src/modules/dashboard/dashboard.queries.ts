import { raw, type Sql, sql } from "@placecard/database";
import { agendaFilters, type DashboardWindow, periodFilters } from "@placecard/domain";

import { changeTable } from "../events/changes.queries";
import { followUpRows } from "../follow-ups/follow-ups.queries";
import { matchingRows } from "../records/list.queries";
import { recordJson, type Table } from "../records/table";
import { taskTable } from "../tasks/tasks.queries";
import { unplannedJson } from "./unplanned.queries";

/** The lists hold this many of the latest overdue and as many of the soonest ahead, so that neither hides the other. */
const MOST_LISTED = raw("50");

function card(condition: Sql): Sql {
  return sql`json_build_object(
    'open', count(*) filter (where ${condition} and r.status <> 'closed'),
    'closed', count(*) filter (where ${condition} and r.status = 'closed'),
    'total', count(*) filter (where ${condition})
  )`;
}

export function dashboardQuery(window: DashboardWindow, userId: string): Sql {
  const { overdue, ahead } = agendaFilters(window, userId);
  const today = sql`r.due_date = ${window.date}`;
  const mine = sql`${userId} = any (r.assignee_ids)`;

  const agenda = (table: Table, name: keyof typeof ahead, when: Sql): Sql => sql`array(
    select ${recordJson(table)} from (
      (select * from ${matchingRows(table, overdue[name])} order by ${when} desc limit ${MOST_LISTED})
      union all
      (select * from ${matchingRows(table, ahead[name])} order by ${when} limit ${MOST_LISTED})
    ) r order by r.sort_key, r.id
  )`;

  return sql`
    select json_build_object(
      'date', ${window.date}::text, 'from', ${window.from}::text, 'before', ${window.before}::text,
      'today', ${card(today)},
      'month', ${card(sql`true`)},
      'mine', json_build_object('today', ${card(sql`${mine} and ${today}`)}, 'month', ${card(mine)}),
      'tasks', ${agenda(taskTable, "tasks", sql`r.due_date`)},
      'follow_ups', ${agenda(followUpRows, "follow_ups", sql`r.next_at`)},
      'event_changes', array(
        select ${recordJson(changeTable)} from (
          select * from ${matchingRows(changeTable, { unseen_by: userId })}
          order by r.created_at limit ${MOST_LISTED}
        ) r order by r.sort_key, r.id
      ),
      'unplanned', ${unplannedJson(userId)},
      'overdue', (select count(*) from ${matchingRows(taskTable, overdue.tasks)})
        + (select count(*) from ${matchingRows(followUpRows, overdue.follow_ups)})
    )::text as json
    from ${matchingRows(taskTable, periodFilters("month", window.date))}`;
}

import { join, raw, type Sql, sql } from "@placecard/database";
import { MOST_FOUND } from "@placecard/domain";

import { accountTable, contactTable } from "../accounts/accounts.queries";
import { dealRows } from "../deals/deals.queries";
import { leadRows } from "../leads/leads.queries";
import { listedRows, matchingRows } from "../records/list.queries";
import { recordJson, type Table } from "../records/table";
import { taskTable } from "../tasks/tasks.queries";

function itemsOf(table: Table, rows: Sql): Sql {
  return sql`array(
    select json_build_object('entity', ${table.kind.entity}::text, 'id', r.id, 'record', ${recordJson(table)})
    from (${rows} limit ${raw(String(MOST_FOUND))}) r
  )`;
}

function answerOf(items: Sql[]): Sql {
  return sql`select json_build_object('items', ${join([sql`'{}'::json[]`, ...items], " || ")})::text as json`;
}

export const nothingFound = answerOf([]);

export function searchQuery(words: string[]): Sql {
  const tables: Table[] = [leadRows, contactTable, accountTable, dealRows, taskTable];
  return answerOf(tables.map((table) => itemsOf(table, listedRows(table, {}, words))));
}

export function matchesQuery(phone: string): Sql {
  const having = (table: Table, condition: Sql): Sql =>
    itemsOf(
      table,
      sql`select * from ${matchingRows(table, {})} and ${condition} order by r.sort_key, r.id`,
    );
  return answerOf([
    having(leadRows, sql`r.phone = ${phone}`),
    having(contactTable, sql`(r.phone = ${phone} or r.whatsapp = ${phone})`),
  ]);
}

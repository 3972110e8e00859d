import { join, raw, type Sql, sql } from "@placecard/database";
import {
  type BaseFilters,
  type BaseRecord,
  id,
  invalid,
  PAGE_SIZE,
  type Paging,
} from "@placecard/domain";

import { type Condition, recordJson, type Table, whether } from "./table";

/** A search reads this many rows in list order before it turns to the trigram index. */
const SCANNED = raw("150");
/** As many, when those first rows hold a match, which suggests a common word. */
const SCANNED_IF_COMMON = raw("4000");

function allOf(conditions: Condition[]): Sql {
  return join([sql`true`, ...conditions.filter(Boolean)], " and ");
}

/** A cursor is the last row's id and sort key, in hexadecimal. */
function pastCursor(cursor: string): Sql {
  const text = Buffer.from(cursor, "hex").toString();
  const lastId = id.safeParse(text.slice(0, 36)).data;
  if (!lastId || text.includes("\0")) throw invalid({ cursor: "invalid" });
  return sql`(r.sort_key, r.id) > (${text.slice(36)}, ${lastId})`;
}

function filterConditions(table: Table, filters: BaseFilters): Condition[] {
  const archived = "archived" in table.kind.columns ? sql`r.archived` : sql`false`;
  return [
    whether(filters.archived ?? false, archived),
    filters.ids && sql`r.id = any (${filters.ids.split(",")})`,
    ...table.where(filters),
  ];
}

/** Every row `r` that a list with these filters has, to stand after `from`. */
export function matchingRows<R extends BaseRecord, Filters extends BaseFilters>(
  table: Table<R, Filters>,
  filters: NoInfer<Filters>,
  words: string[] = [],
): Sql {
  const found =
    words.length > 0 &&
    sql`r.id in (select id from search_index(${table.name}, ${likePatterns(words)}))`;
  return sql`${raw(table.name)} r where ${allOf([...filterConditions(table, filters), found])}`;
}

export function likePatterns(words: string[]): string[] {
  return words.map((word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`);
}

/**
 * A common word fills its page from the first rows of the list, and the index is never read. For
 * a rare one the index has few rows to give.
 */
function searchedRows(table: Table, wanted: Sql, words: string[]): Sql {
  const patterns = likePatterns(words);
  return sql`
    with head as (
      select r.id, r.sort_key, r.search like all (${patterns}) as matches
      from ${raw(table.name)} r where ${wanted}
      order by r.sort_key, r.id limit ${SCANNED_IF_COMMON}
    ), scanned as (
      select case
        when exists (select from (table head limit ${SCANNED}) h where matches)
        then ${SCANNED_IF_COMMON} else ${SCANNED}
      end
    ), found as (
      select id from (table head limit (table scanned)) h where matches
      union all
      select rest.id
      from (table head offset (table scanned) - 1 limit 1) edge, lateral (
        select s.id from search_index(${table.name}, ${patterns}) s
        where (s.sort_key collate "C", s.id) > (edge.sort_key, edge.id)
        order by s.sort_key collate "C", s.id
      ) rest
    )
    select r.* from found, lateral (
      select * from ${raw(table.name)} r where r.id = found.id offset 0
    ) r where ${wanted}`;
}

/** A list's rows in its order, from the cursor on, to stand before a `limit`. */
export function listedRows(table: Table, query: BaseFilters & Paging, words: string[]): Sql {
  const { cursor } = query;
  const wanted = allOf([
    ...filterConditions(table, query),
    cursor && pastCursor(cursor),
    table.personal && sql`r.search like all (${likePatterns(words)})`,
  ]);
  return words.length > 0 && !table.personal
    ? searchedRows(table, wanted, words)
    : sql`select r.* from ${raw(table.name)} r where ${wanted} order by r.sort_key, r.id`;
}

/** One page of a list as JSON text, in a column named `json`. */
export function pageQuery(table: Table, query: BaseFilters & Paging, words: string[]): Sql {
  const { cursor, page = 1 } = query;
  const rows = listedRows(table, query, words);
  const size = raw(String(PAGE_SIZE));
  // A literal zero lets PostgreSQL keep one plan for the pages that the app asks for.
  const skipped = cursor || page === 1 ? raw("0") : (page - 1) * PAGE_SIZE;

  // One row more than the page tells whether another follows.
  return sql`
    select format(
      '{"items":[%s],"next_cursor":%s}',
      array_to_string(items[:${size}], ','),
      case when cardinality(ids) > ${size}
        then '"' || encode(convert_to(ids[${size}] || keys[${size}], 'UTF8'), 'hex') || '"'
        else 'null'
      end
    ) as json
    from (
      select array_agg(${recordJson(table)}) as items, array_agg(r.id) as ids, array_agg(r.sort_key) as keys
      from (${rows} limit ${size} + 1 offset ${skipped}) r
    ) page`;
}

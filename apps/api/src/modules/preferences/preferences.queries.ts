import { type Queries, type Sql, sql } from "@placecard/database";
import { type Preferences, preferences } from "@placecard/domain";

const defaults = sql`${JSON.stringify(preferences.empty)}::jsonb`;

// Row-level security shows each user only their own row.
export const preferencesQuery: Sql = sql`select (${defaults} || coalesce((select chosen from preferences), '{}'))::text as json`;

export async function mergePreferences(
  queries: Queries,
  chosen: Partial<Preferences>,
): Promise<Preferences> {
  const row = await queries.first<{ chosen: Partial<Preferences> }>(sql`
    insert into preferences as p (chosen) values (${JSON.stringify(chosen)})
    on conflict (org_id, user_id) do update set chosen = p.chosen || excluded.chosen
    returning chosen`);
  return { ...preferences.empty, ...row?.chosen };
}

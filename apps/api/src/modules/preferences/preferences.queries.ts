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
    insert into preferences as p (chosen, push_session)
    values (
      ${JSON.stringify(chosen)},
      case when ${Boolean(chosen.push_token)} then current_setting('placecard.session_id')::uuid end
    )
    on conflict (org_id, user_id) do update
    set chosen = p.chosen || excluded.chosen, push_session = coalesce(excluded.push_session, p.push_session)
    returning chosen`);
  return { ...preferences.empty, ...row?.chosen };
}

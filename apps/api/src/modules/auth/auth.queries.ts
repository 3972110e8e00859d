import { type Queries, sql } from "@placecard/database";

/** Also clears the user's push token, so that the phone's next user gets none of their alerts. */
export async function deleteSession(system: Queries, sessionId: string): Promise<void> {
  await system.rows(sql`
    with ended as (delete from auth_sessions where id = ${sessionId} returning "userId")
    update preferences set chosen = chosen - 'push_token' from ended where user_id = "userId"`);
}

export async function deleteExpiredSessions(system: Queries): Promise<void> {
  await system.rows(sql`delete from auth_sessions where "expiresAt" < now()`);
}

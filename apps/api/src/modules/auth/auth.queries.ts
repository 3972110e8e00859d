import { type Queries, sql } from "@placecard/database";

export async function deleteSession(system: Queries, sessionId: string): Promise<void> {
  await system.rows(sql`delete from auth_sessions where id = ${sessionId}`);
}

export async function deleteExpiredSessions(system: Queries): Promise<void> {
  await system.rows(sql`delete from auth_sessions where "expiresAt" < now()`);
}

import { type Signals, sql, type UserDatabase } from "@placecard/database";
import type { Notification } from "@placecard/domain";

import { updateRecord } from "../records/records.queries";
import { hold, readJson } from "../records/records.service";
import type { Write } from "../records/write";
import { newsQuery, notificationTable } from "./notifications.queries";

/** Under the app's 20 s timeout, and under any proxy's. */
const LONGEST_WAIT_MS = 15_000;

/** Gives the feed's news once it differs from `since`. No database connection is held meanwhile. */
export async function awaitNews(
  database: UserDatabase,
  signals: Signals,
  since: string | undefined,
): Promise<string> {
  const user = await database.first<{ id: string }>(sql`select current_user_id() as id`);
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), LONGEST_WAIT_MS);
  try {
    // Listening starts before the first look, so nothing can slip between the two.
    const signalled = signals.next(user?.id ?? "", waiting.signal);
    const news = await database.first<{ stamp: string; json: string }>(newsQuery);
    if (news && news.stamp !== since) return news.json;
    await signalled;
    return await readJson(database, newsQuery);
  } finally {
    clearTimeout(timer);
    waiting.abort();
  }
}

export async function setRead(write: Write, id: string): Promise<Notification> {
  const entry = await hold(write, notificationTable, id);
  return entry.read
    ? entry
    : updateRecord(write.queries, notificationTable, { ...entry, read: true }, write.now);
}

import { randomUUID } from "node:crypto";

import {
  type Caller,
  FEED_NEWS_SIZE,
  isReminder,
  newNotification,
  noLongerReminded,
  noticesOf,
  type Notification,
  type Preferences,
  preferences,
  type RecordKind,
  type TrackedRecord,
} from "@placecard/domain";

/** One organization's notifications and preferences. */
export class Feed {
  entries: Notification[] = [];
  readonly pushSessions = new Map<string, string>();
  readonly chosen = new Map<string, Partial<Preferences>>();
  /** Hears of each assignment, with its user's push token. */
  onPush = (_token: string | null, _entry: Notification) => {};
  private waiters: (() => void)[] = [];

  preferencesOf = (userId: string) => ({ ...preferences.empty, ...this.chosen.get(userId) });

  choose(userId: string, values: Partial<Preferences>, session?: string) {
    if (values.push_token) this.pushSessions.set(userId, session);
    this.chosen.set(userId, { ...this.chosen.get(userId), ...values });
    return this.preferencesOf(userId);
  }

  of = (userId: string) => this.entries.filter((entry) => entry.user_id === userId);

  private replace(entries: Notification[]) {
    this.entries = entries;
    this.waiters.splice(0).forEach((wake) => wake());
  }

  notify(
    write: Caller & { now: string },
    kind: RecordKind,
    record: TrackedRecord,
    previous: TrackedRecord | null,
  ) {
    const added = noticesOf(kind, previous, record, write).map((facts) => ({
      ...newNotification(facts, { id: randomUUID(), org_id: record.org_id }, write.now),
      actor_name: write.profile.full_name,
    }));
    const relieved = previous ? noLongerReminded(kind, previous, record) : [];
    const outdated = (entry: Notification) =>
      isReminder(entry)
        ? relieved.includes(entry.user_id)
        : entry.kind === "updated" &&
          !entry.read &&
          added.some(({ kind, user_id }) => kind === "updated" && user_id === entry.user_id);

    this.replace([
      ...this.entries.filter((entry) => entry.entity_id !== record.id || !outdated(entry)),
      ...added,
    ]);
    for (const entry of added.filter(({ kind }) => kind === "assigned"))
      this.onPush(this.preferencesOf(entry.user_id).push_token, entry);
  }

  setRead(ids: string[]) {
    this.replace(
      this.entries.map((entry) => (ids.includes(entry.id) ? { ...entry, read: true } : entry)),
    );
  }

  async news(userId: string, since: string | undefined) {
    for (;;) {
      const unread = this.of(userId).filter(({ read }) => !read);
      const stamp = `${unread.length} ${unread.at(-1)?.id}`;
      if (stamp !== since) return { stamp, items: unread.reverse().slice(0, FEED_NEWS_SIZE) };
      await new Promise<void>((resolve) => this.waiters.push(resolve));
    }
  }
}

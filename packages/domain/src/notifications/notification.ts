import * as z from "zod";

import { endpoint } from "../contract/endpoint";
import { changesTo, recount, view } from "../contract/view";
import { baseColumns, baseFilters, type ListedKind } from "../records/kind";
import { matchesExactly } from "../records/list";
import { latestFirst } from "../records/order";
import { flag, id, instant } from "../values/schemas";
import { searchText } from "../values/search";

export const notifiedEntities = ["lead", "follow_up", "task", "deal", "booking"] as const;

/** What happens in the queue for a space. */
export const diaryNewsKinds = ["date_free", "moved_up", "passed_over"] as const;

const facts = {
  user_id: id,
  kind: z.enum(["due", "overdue", "assigned", "updated", ...diaryNewsKinds]),
  entity: z.enum(notifiedEntities),
  entity_id: id,
  /** The record's name. The app words the rest. */
  title: z.string(),
  actor_id: id.nullable(),
  /** For due and overdue: the date, or the follow-up's instant. For the diary's news: the event's date. */
  due: z.string().nullable(),
};

const columns = { ...baseColumns, ...facts, read: z.boolean() };
const record = z
  .object({ ...columns, actor_name: z.string().nullable() })
  .meta({ id: "Notification" });
const filters = z.object({ ...baseFilters, kind: facts.kind.optional(), read: flag.optional() });

export type Notification = z.infer<typeof record>;
export type NotificationFacts = Pick<Notification, keyof typeof facts>;
export type NotificationFilters = z.infer<typeof filters>;

export const exactNotificationFilters = ["kind", "read"] as const;

export function isReminder({ kind }: Pick<Notification, "kind">): boolean {
  return kind === "due" || kind === "overdue";
}

export const notifications: ListedKind<Notification, NotificationFilters> = {
  entity: "notification",
  path: "/notifications",
  columns,
  record,
  filters,
  title: (entry) => entry.title,
  searchText: (entry) => searchText([entry.title]),
  sortKey: (entry) => (isReminder(entry) ? `0${entry.due}` : `1${latestFirst(entry.created_at)}`),
  matches: (entry, wanted) => matchesExactly(exactNotificationFilters, entry, wanted),
};

export function newNotification(
  given: NotificationFacts,
  identity: { id: string; org_id: string },
  now: string,
): Notification {
  return { ...given, ...identity, read: false, actor_name: null, created_at: now, updated_at: now };
}

export const unreadCount = view({
  path: "/notifications/summary",
  summary: "Count the caller's unread entries",
  answer: z.object({ unread: z.int() }),
  reads: ["notification"],
  empty: { unread: 0 },
  apply: ({ unread }, changes) => ({
    unread: recount(unread, changesTo(notifications, changes), (entry) => !entry.read),
  }),
});

export const FEED_NEWS_SIZE = 20;

export const feedNews = endpoint({
  method: "GET",
  path: "/notifications/news",
  summary:
    "Give the newest unread entries. While their `stamp` is `since`, wait up to 15 s for a change",
  query: z.object({ since: z.string().optional() }),
  answer: z.object({ stamp: z.string(), items: z.array(record) }),
});

export const markRead = endpoint({
  method: "POST",
  path: "/notifications/{id}/read",
  summary: "Mark one entry read",
  answer: record,
});

export const markAllRead = endpoint({
  method: "POST",
  path: "/notifications/read",
  summary: "Mark every entry read, or those made up to `until`",
  status: 204,
  body: z.object({ until: instant.optional() }),
});

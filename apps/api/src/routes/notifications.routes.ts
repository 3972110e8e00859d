import {
  feedNews,
  markAllRead,
  markRead,
  preferences,
  savePreferences,
  unreadCount,
} from "@placecard/domain";

import type { Router } from "../lib/router";
import type { Services } from "../lib/services";
import {
  notificationTable,
  setReadUntil,
  unreadCountQuery,
} from "../modules/notifications/notifications.queries";
import { awaitNews, setRead } from "../modules/notifications/notifications.service";
import { mergePreferences, preferencesQuery } from "../modules/preferences/preferences.queries";
import { readJson } from "../modules/records/records.service";
import { serveList } from "./records.routes";

export function serveNotifications(router: Router, { signals }: Services): void {
  router.read(unreadCount, (database) => readJson(database, unreadCountQuery));
  router.read(feedNews, (database, { query }) => awaitNews(database, signals, query.since));
  serveList(router, notificationTable);
  router.write(markRead, (write, { id }) => setRead(write, id));
  router.write(markAllRead, ({ queries, now }, { body }) =>
    setReadUntil(queries, body.until ?? now, now),
  );

  router.read(preferences, (database) => readJson(database, preferencesQuery));
  router.write(savePreferences, ({ queries }, { body: { saved_at: _, ...chosen } }) =>
    mergePreferences(queries, chosen),
  );
}

import { FEED_NEWS_SIZE, feedNews, type Notification } from "@placecard/domain";

import { type ApiClient, call } from "@/shared/lib/api/api-client";

const PAUSE_MS = 2000;

/** Waits on the server for changes to the feed until `signal` aborts. `first` marks what was there already. */
export async function followFeed(
  client: ApiClient,
  signal: AbortSignal,
  onNews: (unread: Notification[], first: boolean) => void,
): Promise<void> {
  let since: string | undefined;
  // Behind a full answer wait older entries. They come into sight as others are read, and are no news.
  let floor = "";
  while (!signal.aborted) {
    const asked = Date.now();
    const news = await call(client, feedNews, { query: { since }, signal }).catch(() => null);
    if (signal.aborted) return;
    if (news && news.stamp !== since) {
      onNews(
        news.items.filter(({ created_at }) => created_at > floor),
        since === undefined,
      );
      const oldest = news.items[FEED_NEWS_SIZE - 1]?.created_at;
      if (oldest && oldest > floor) floor = oldest;
      since = news.stamp;
    } else {
      // Only after an answer that came early: without signal, or from a server that is stopping.
      await new Promise((resolve) =>
        setTimeout(resolve, Math.min(PAUSE_MS, asked + PAUSE_MS - Date.now())),
      );
    }
  }
}

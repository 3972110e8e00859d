import { markAllRead, notifications, unreadCount } from "@placecard/domain";
import { useStore } from "zustand";

import { useWorkspace } from "../session/use-session";
import { useUnsentWrite } from "../sync/use-outbox";
import { useView } from "./use-view";

export function useUnread(): number {
  const { records } = useWorkspace();
  const counted = useView(unreadCount, undefined).answer?.unread ?? 0;
  // An unsent "Mark all read" also covers the older entries that were never fetched.
  const allMarked = useUnsentWrite(markAllRead.path) !== undefined;
  return useStore(records.store, () =>
    allMarked ? records.all(notifications).filter(({ read }) => !read).length : counted,
  );
}

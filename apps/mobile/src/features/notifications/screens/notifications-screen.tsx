import { isReminder, type Notification, notifications } from "@placecard/domain";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import type { ReactNode } from "react";

import { type Group, ListScreen } from "@/shared/components/records/list-screen";
import { IconButton } from "@/shared/components/ui/button";
import { useList } from "@/shared/lib/data/use-list";
import { useUnread } from "@/shared/lib/data/use-unread";
import { t } from "@/shared/lib/i18n/i18n";
import { useWorkspace } from "@/shared/lib/session/use-session";

import { FeedRow } from "../components/feed-row";
import { readAll } from "../lib/reading";

function groupOf(entry: Notification): Group {
  return {
    title: t(isReminder(entry) ? "notification.groups.reminders" : "notification.groups.news"),
  };
}

export function NotificationsScreen(): ReactNode {
  const workspace = useWorkspace();
  const unread = useUnread();
  return (
    <ListScreen
      title={t("notification.many")}
      actions={
        unread > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t("notification.markAllRead")}
            onPress={() => readAll(workspace)}
          />
        )
      }
      list={useList(notifications, {})}
      row={FeedRow}
      groupOf={groupOf}
      empty={{ icon: Bell, message: t("notification.empty") }}
    />
  );
}

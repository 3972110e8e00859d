import type { Notification } from "@placecard/domain";
import { isSameDay } from "date-fns/isSameDay";
import CalendarArrowUp from "lucide-react-native/icons/calendar-arrow-up";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Pencil from "lucide-react-native/icons/pencil";
import UserPlus from "lucide-react-native/icons/user-plus";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import type { RowProps } from "@/shared/components/records/list-screen";
import { IconWell } from "@/shared/components/ui/avatar";
import type { Glyph } from "@/shared/components/ui/icon";
import { Row } from "@/shared/components/ui/row";
import { Stress, Text } from "@/shared/components/ui/text";
import { dayText, timeText } from "@/shared/lib/format/dates";
import { useHotelToday, useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { useWorkspace } from "@/shared/lib/session/use-session";

import { wordsOf } from "../lib/notification-words";
import { openEntry } from "../lib/reading";

const icons: Record<Notification["kind"], Glyph> = {
  due: Clock,
  overdue: CircleAlert,
  assigned: UserPlus,
  updated: Pencil,
  date_free: CalendarCheck,
  moved_up: CalendarArrowUp,
  passed_over: CalendarX,
};

export const FeedRow = memo(function FeedRow({
  record: entry,
  last,
}: RowProps<Notification>): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const { title, news, tone, about } = wordsOf(entry, today, useHotelToday());
  const made = new Date(entry.created_at);
  return (
    <Row
      start={<IconWell icon={icons[entry.kind]} tone={tone === "quiet" ? "ink" : tone} />}
      title={<Text variant={entry.read ? "body" : "strong"}>{title}</Text>}
      note={
        <>
          <Stress label={news} tone={tone} />
          {about && ` · ${about}`}
        </>
      }
      end={
        <>
          <View className="h-[18px] justify-center">
            {!entry.read && (
              <View
                role="img"
                aria-label={t("notification.unread")}
                className="h-2 w-2 rounded-full bg-ink"
              />
            )}
          </View>
          <Text variant="note" tone="quiet">
            {isSameDay(made, today) ? timeText(made) : dayText(made, today)}
          </Text>
        </>
      }
      last={last}
      onPress={() => openEntry(workspace, entry)}
    />
  );
});

import type { FollowUp } from "@placecard/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconWell } from "@/shared/components/ui/avatar";
import { Row } from "@/shared/components/ui/row";
import { Text } from "@/shared/components/ui/text";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { openRecord } from "@/shared/lib/navigation/record-routes";

import { timingOf } from "../lib/follow-up-looks";

export function NextFollowUp({ followUp }: { followUp: FollowUp }): ReactNode {
  const { label, tone } = timingOf(followUp, useToday());
  return (
    <View className="border-b border-rule">
      <Row
        start={<IconWell icon={CalendarClock} tone={tone} />}
        title={
          <>
            {`${t("follow_up.next")} · `}
            <Text variant="strong" tone={tone}>
              {label}
            </Text>
          </>
        }
        note={followUp.notes}
        chevron
        last
        onPress={() => openRecord("follow_up", followUp.id)}
      />
    </View>
  );
}

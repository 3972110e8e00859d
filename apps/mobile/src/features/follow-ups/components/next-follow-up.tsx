import { type FollowUp, followUps, isToDo, type Parent, parentLink } from "@placecard/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactNode } from "react";

import { IconWell } from "@/shared/components/ui/avatar";
import { Box } from "@/shared/components/ui/elements";
import { Row } from "@/shared/components/ui/row";
import { Text } from "@/shared/components/ui/text";
import { useList } from "@/shared/lib/data/use-list";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { openRecord } from "@/shared/lib/navigation/record-routes";

import { isDueVisit, timingOf } from "../lib/follow-up-looks";
import { CheckInButton } from "./follow-up-control";

/** The first of these that is still to do. */
export function NextAmong({ planned }: { planned: FollowUp[] }): ReactNode {
  const today = useToday();
  const followUp = planned.find(isToDo);
  if (!followUp) return null;
  const { label, tone } = timingOf(followUp, today);
  const dueVisit = isDueVisit(followUp, today);
  return (
    <Box className="border-b border-rule">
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
        wraps
        chevron={!dueVisit}
        control={dueVisit && <CheckInButton followUp={followUp} compact />}
        last
        onPress={() => openRecord("follow_up", followUp.id)}
      />
    </Box>
  );
}

export function NextFollowUp({ parent }: { parent: Parent }): ReactNode {
  return <NextAmong planned={useList(followUps, parentLink(parent)).items} />;
}

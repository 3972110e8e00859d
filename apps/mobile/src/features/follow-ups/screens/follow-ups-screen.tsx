import {
  type FollowUp,
  followUps,
  type FollowUpSegment,
  followUpSegments,
  followUpSummary,
  parentOf,
} from "@placecard/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { type ReactNode, useCallback, useState } from "react";

import { ListScreen } from "@/shared/components/records/list-screen";
import { Segments } from "@/shared/components/ui/segments";
import { useList } from "@/shared/lib/data/use-list";
import { useView } from "@/shared/lib/data/use-view";
import { dayBounds } from "@/shared/lib/format/dates";
import { counted } from "@/shared/lib/format/text";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity } from "@/shared/lib/session/use-session";

import { FollowUpRow } from "../components/follow-up-row";
import { timingGroup } from "../lib/follow-up-looks";
import { planFollowUp } from "../lib/plan-follow-up";

const segmentNames: FollowUpSegment[] = ["fresh", "repeat", "today"];

const shapeOf = (followUp: FollowUp): string => parentOf(followUp).entity;

export function FollowUpsScreen(): ReactNode {
  const { profile } = useIdentity();
  const today = useToday();
  const [segment, setSegment] = useState<FollowUpSegment | "archived">("fresh");
  const filters = {
    ...followUpSegments(profile.id, dayBounds(today)),
    archived: { archived: true },
  };
  const { answer: counts } = useView(followUpSummary, dayBounds(today));
  // The archive has a segment only while something is in it.
  const hasArchive =
    useList(followUps, filters.archived).items.length > 0 || segment === "archived";
  const groupOf = useCallback(
    (followUp: FollowUp) => ({ title: t(`follow_up.groups.${timingGroup(followUp, today)}`) }),
    [today],
  );

  return (
    <ListScreen
      title={t("follow_up.many")}
      list={useList(followUps, filters[segment])}
      row={FollowUpRow}
      groupOf={segment === "archived" ? undefined : groupOf}
      shapeOf={shapeOf}
      empty={{ icon: CalendarClock, message: t(`follow_up.empty.${segment}`) }}
      create={{ label: t("follow_up.new"), onPress: () => planFollowUp() }}
    >
      <Segments<typeof segment>
        label={t("follow_up.many")}
        choices={[
          ...segmentNames.map((value) => ({
            value,
            label: counted(t(`follow_up.segments.${value}`), counts?.[value]),
          })),
          ...(hasArchive ? [{ value: "archived" as const, label: t("record.archived") }] : []),
        ]}
        value={segment}
        onChange={setSegment}
      />
    </ListScreen>
  );
}

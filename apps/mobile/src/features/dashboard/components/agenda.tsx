import { ROW_HEIGHT } from "@placecard/brand";
import { type FollowUp, parentOf } from "@placecard/domain";
import { memo, type ReactNode, useDeferredValue } from "react";
import { useWindowDimensions } from "react-native";

import { FollowUpControl } from "@/features/follow-ups/components/follow-up-control";
import { ParentMark } from "@/features/follow-ups/components/parent-mark";
import { timingOf } from "@/features/follow-ups/lib/follow-up-looks";
import { TaskRow } from "@/features/tasks/components/task-row";
import type { RowProps } from "@/shared/components/records/list-screen";
import { SyncBadge } from "@/shared/components/records/sync-badge";
import { Box } from "@/shared/components/ui/elements";
import { Row } from "@/shared/components/ui/row";
import { Stress, Text } from "@/shared/components/ui/text";
import { dotted } from "@/shared/lib/format/text";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { openRecord } from "@/shared/lib/navigation/record-routes";

import type { AgendaItem } from "../lib/use-dashboard";

/** The other rows follow once these are on screen. */
const ABOVE_THE_FOLD = 7;

const DueFollowUp = memo(function DueFollowUp({
  record: followUp,
  last,
}: RowProps<FollowUp>): ReactNode {
  const { id, parent_name: name, parent_detail, is_visit } = followUp;
  const about = dotted(is_visit && t("follow_up.visit"), parent_detail);
  return (
    <Row
      start={<ParentMark entity={parentOf(followUp).entity} name={name} />}
      title={name}
      flag={<SyncBadge id={id} />}
      note={
        <>
          <Stress {...timingOf(followUp, useToday())} />
          {about ? ` · ${about}` : null}
        </>
      }
      control={<FollowUpControl followUp={followUp} />}
      last={last}
      onPress={() => openRecord("follow_up", id)}
    />
  );
});

type AgendaProps = {
  items: AgendaItem[];
  empty: string;
  /** Until the page has moved, rows past a screenful cannot be seen and only have their room kept. */
  scrolled: boolean;
};

export function Agenda({ items, empty, scrolled }: AgendaProps): ReactNode {
  const screenful = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const drawn = useDeferredValue(scrolled ? Infinity : screenful, ABOVE_THE_FOLD);
  if (items.length === 0)
    return (
      <Text tone="quiet" className="py-2">
        {empty}
      </Text>
    );
  return (
    <Box style={{ paddingBottom: Math.max(0, items.length - drawn) * ROW_HEIGHT }}>
      {items.slice(0, drawn).map((item, index) => {
        const last = index === items.length - 1;
        return "task" in item ? (
          <TaskRow key={item.id} record={item.task} last={last} />
        ) : (
          <DueFollowUp key={item.id} record={item.followUp} last={last} />
        );
      })}
    </Box>
  );
}

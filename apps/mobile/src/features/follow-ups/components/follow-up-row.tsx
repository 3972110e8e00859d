import { type FollowUp, parentOf } from "@placecard/domain";
import { memo, type ReactNode } from "react";

import { followUpIcon } from "@/shared/components/records/follow-up-marks";
import type { RowProps } from "@/shared/components/records/list-screen";
import { SyncBadge } from "@/shared/components/records/sync-badge";
import { Badge, Remark } from "@/shared/components/ui/badge";
import { Row } from "@/shared/components/ui/row";
import { dotted } from "@/shared/lib/format/text";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { openRecord } from "@/shared/lib/navigation/record-routes";

import { isDueVisit, statusOf, timingOf } from "../lib/follow-up-looks";
import { CheckInButton } from "./follow-up-control";
import { ParentMark } from "./parent-mark";

export const FollowUpRow = memo(function FollowUpRow({
  record: followUp,
  last,
}: RowProps<FollowUp>): ReactNode {
  const today = useToday();
  const { label, tone } = timingOf(followUp, today);
  const unlocated = followUp.checkin_at !== null && followUp.checkin_lat === null;
  return (
    <Row
      start={<ParentMark entity={parentOf(followUp).entity} name={followUp.parent_name} />}
      title={followUp.parent_name}
      flag={<SyncBadge id={followUp.id} />}
      note={dotted(unlocated && t("follow_up.checkIn.noLocation"), followUp.parent_detail)}
      end={
        <>
          <Badge {...statusOf(followUp)} />
          <Remark
            icon={followUpIcon(followUp)}
            label={label}
            tone={tone}
            strong={tone !== "quiet"}
          />
        </>
      }
      control={isDueVisit(followUp, today) && <CheckInButton followUp={followUp} compact />}
      last={last}
      onPress={() => openRecord("follow_up", followUp.id)}
    />
  );
});

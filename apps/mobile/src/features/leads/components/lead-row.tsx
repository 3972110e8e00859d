import { type Lead, leads } from "@placecard/domain";
import { memo, type ReactNode } from "react";

import type { RowProps } from "@/shared/components/records/list-screen";
import { SyncBadge } from "@/shared/components/records/sync-badge";
import { useOpening } from "@/shared/components/shell/list-detail";
import { Avatar } from "@/shared/components/ui/avatar";
import { Badge, Remark } from "@/shared/components/ui/badge";
import { Row } from "@/shared/components/ui/row";

import { leadNote, ratingOf, statusOf } from "../lib/lead-looks";

export const LeadRow = memo(function LeadRow({ record: lead, last }: RowProps<Lead>): ReactNode {
  const name = leads.title(lead);
  return (
    <Row
      {...useOpening("lead", lead.id)}
      start={<Avatar name={name} />}
      title={name}
      flag={<SyncBadge id={lead.id} />}
      note={leadNote(lead)}
      end={
        <>
          <Badge {...statusOf(lead)} />
          <Remark strong {...ratingOf(lead)} />
        </>
      }
      last={last}
    />
  );
});

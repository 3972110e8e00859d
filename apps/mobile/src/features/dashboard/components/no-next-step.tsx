import {
  leads,
  MOST_UNPLANNED,
  type Parent,
  type Unplanned,
  withNewlyUnplanned,
} from "@placecard/domain";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { type ReactNode, useMemo, useState } from "react";

import { clientOf, stageOf } from "@/features/deals/lib/deal-looks";
import { ParentMark } from "@/features/follow-ups/components/parent-mark";
import { planFollowUp } from "@/features/follow-ups/lib/plan-follow-up";
import { leadNote, statusOf } from "@/features/leads/lib/lead-looks";
import { SyncBadge } from "@/shared/components/records/sync-badge";
import { IconButton, TextButton } from "@/shared/components/ui/button";
import { Box } from "@/shared/components/ui/elements";
import { Row } from "@/shared/components/ui/row";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { dotted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";
import { openRecord } from "@/shared/lib/navigation/record-routes";
import { useScreenStore } from "@/shared/lib/navigation/use-screen-store";
import { useIdentity, useWorkspace } from "@/shared/lib/session/use-session";

/** Of each kind, until the user asks for more. */
const FEW = 3;

type Line = Parent & { name: string; note: string };

function UnplannedRow({ name, note, last, ...parent }: Line & { last: boolean }): ReactNode {
  return (
    <Row
      start={<ParentMark entity={parent.entity} name={name} />}
      title={name}
      flag={<SyncBadge id={parent.id} />}
      note={note}
      control={
        <Box className="rounded-full bg-well">
          <IconButton
            icon={CalendarPlus}
            label={t("unplanned.plan", { name })}
            onPress={() => planFollowUp(parent)}
          />
        </Box>
      }
      last={last}
      onPress={() => openRecord(parent.entity, parent.id)}
    />
  );
}

function countText(kind: keyof Unplanned, count: number): string | false {
  return count > 0 && t(`unplanned.${kind}`, { count, more: count === MOST_UNPLANNED ? "+" : "" });
}

export function NoNextStep({ fetched }: { fetched: Unplanned }): ReactNode {
  const { records } = useWorkspace();
  const identity = useIdentity();
  const pending = useScreenStore(records.store, (state) => state.pending);
  const shown = useMemo(
    () => withNewlyUnplanned(fetched, pending, identity, (kind) => records.all(kind)),
    [fetched, pending, identity, records],
  );
  const [most, setMost] = useState(FEW);

  const lines = [
    ...shown.leads.slice(0, most).map((lead): Line => ({
      entity: "lead",
      id: lead.id,
      name: leads.title(lead),
      note: dotted(statusOf(lead).label, leadNote(lead)),
    })),
    ...shown.deals.slice(0, most).map((deal): Line => ({
      entity: "deal",
      id: deal.id,
      name: deal.name,
      note: dotted(stageOf(deal).label, clientOf(deal)),
    })),
  ];
  if (lines.length === 0) return null;
  const hidden = shown.leads.length + shown.deals.length - lines.length;

  return (
    <>
      <SectionTitle
        title={t("unplanned.title")}
        note={dotted(
          countText("leads", shown.leads.length),
          countText("deals", shown.deals.length),
        )}
      />
      {lines.map((line, index) => (
        <UnplannedRow key={line.id} {...line} last={index === lines.length - 1} />
      ))}
      {hidden > 0 && (
        <TextButton
          label={t("unplanned.showMore", { count: hidden })}
          onPress={() => setMost(MOST_UNPLANNED)}
        />
      )}
    </>
  );
}

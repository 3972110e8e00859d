import { type FollowUp, type Lead, profiles } from "@placecard/domain";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";

import { ReadFallback } from "@/shared/components/records/read-fallback";
import { SyncBadge } from "@/shared/components/records/sync-badge";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { TimelineItem } from "@/shared/components/ui/timeline-item";
import type { List } from "@/shared/lib/data/use-list";
import { useSavedRecord } from "@/shared/lib/data/use-record";
import { dayText, momentText } from "@/shared/lib/format/dates";
import { dotted } from "@/shared/lib/format/text";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { openRecord } from "@/shared/lib/navigation/record-routes";

import { iconOf, statusOf } from "../lib/follow-up-looks";
import { CheckInRemark } from "./check-in-remark";

export function FollowUpHistory({ lead, list }: { lead: Lead; list: List<FollowUp> }): ReactNode {
  const today = useToday();
  const creator = useSavedRecord(profiles, lead.created_by);
  const latestFirst = [...list.items].sort((a, b) => b.next_at.localeCompare(a.next_at));
  const count = latestFirst.length;

  return (
    <>
      <SectionTitle
        title={t("follow_up.history")}
        note={list.fetched ? t("follow_up.count", { count }) : undefined}
        className="pb-3 pt-5"
      />
      {(list.error ?? (list.loading && count === 0)) && <ReadFallback state={list} count={1} />}
      {latestFirst.map((followUp) => (
        <TimelineItem
          key={followUp.id}
          icon={iconOf(followUp)}
          title={dotted(
            t(followUp.is_visit ? "follow_up.visit" : "follow_up.call"),
            statusOf(followUp).label,
          )}
          when={momentText(new Date(followUp.next_at), today)}
          note={followUp.notes}
          onPress={() => openRecord("follow_up", followUp.id)}
        >
          <CheckInRemark visit={followUp} />
          <SyncBadge id={followUp.id} />
        </TimelineItem>
      ))}
      <TimelineItem
        icon={UserPlus}
        title={t("lead.created")}
        when={dayText(new Date(lead.created_at), today)}
        note={creator && t("lead.createdBy", { name: creator.full_name })}
        last
      />
    </>
  );
}

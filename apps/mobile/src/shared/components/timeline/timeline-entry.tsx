import {
  type Comment,
  comments,
  type FollowUp,
  type RecordKind,
  type TimelineItem as Item,
} from "@placecard/domain";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Eraser from "lucide-react-native/icons/eraser";
import MessageSquare from "lucide-react-native/icons/message-square";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import UserPlus from "lucide-react-native/icons/user-plus";
import { memo, type ReactNode } from "react";

import { dayText, momentText } from "@/shared/lib/format/dates";
import { dotted } from "@/shared/lib/format/text";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { choiceLabel } from "@/shared/lib/i18n/record-words";
import { openRecord } from "@/shared/lib/navigation/record-routes";
import { useIdentity } from "@/shared/lib/session/use-session";

import { CheckInRemark, followUpIcon } from "../records/follow-up-marks";
import { SyncBadge } from "../records/sync-badge";
import { Text } from "../ui/text";
import { TimelineItem } from "../ui/timeline-item";
import { ChangeLine } from "./change-line";

type Place = { when: string; last: boolean };

function FollowUpEntry({ followUp, ...place }: Place & { followUp: FollowUp }): ReactNode {
  const { id, is_visit, status, outcome, notes, assigned_to_name: name } = followUp;
  return (
    <TimelineItem
      {...place}
      icon={followUpIcon(followUp)}
      title={dotted(
        t(is_visit ? "follow_up.visit" : "follow_up.call"),
        choiceLabel("follow_up", outcome ? "outcome" : "status", outcome ?? status),
      )}
      note={t(status === "done" ? "timeline.by" : "timeline.for", { name })}
      onPress={() => openRecord("follow_up", id)}
    >
      {notes ? <Text className="w-full">{notes}</Text> : null}
      <CheckInRemark visit={followUp} />
      <SyncBadge id={id} />
    </TimelineItem>
  );
}

function CommentEntry({ comment, ...place }: Place & { comment: Comment }): ReactNode {
  const identity = useIdentity();
  const editable = comments.mayEdit?.(comment, identity);
  return (
    <TimelineItem
      {...place}
      icon={MessageSquare}
      title={comment.author_name}
      onPress={editable ? () => openRecord("comment", comment.id) : undefined}
    >
      <Text selectable={!editable} className="w-full">
        {comment.text}
      </Text>
      <SyncBadge id={comment.id} />
    </TimelineItem>
  );
}

const changeIcons = { changed: Pencil, archived: Archive, restored: ArchiveRestore };

type TimelineEntryProps = { kind: RecordKind; item: Item; actorName?: string; last: boolean };

export const TimelineEntry = memo(function TimelineEntry({
  kind,
  item,
  actorName,
  last,
}: TimelineEntryProps): ReactNode {
  const today = useToday();
  const place = { when: momentText(new Date(item.at), today), last };
  const by = actorName && t("timeline.by", { name: actorName });
  const byAnyone = item.actor_id ? by : t("timeline.byAdministrator");

  switch (item.type) {
    case "follow_up":
      return <FollowUpEntry {...place} followUp={item.follow_up} />;
    case "comment":
      return <CommentEntry {...place} comment={item.comment} />;
    case "erased":
      return <TimelineItem {...place} icon={Eraser} title={t("timeline.erased")} note={byAnyone} />;
    case "created":
      return (
        <TimelineItem
          icon={kind.entity === "lead" || kind.entity === "contact" ? UserPlus : Plus}
          title={t("timeline.created", { kind: t(`${kind.entity}.one`, { defaultValue: "" }) })}
          when={dayText(new Date(item.at), today)}
          note={by}
          last
        />
      );
    case "changed": {
      const archiving = item.changes.find(({ field }) => field === "archived");
      const what = archiving ? (archiving.after ? "archived" : "restored") : "changed";
      return (
        <TimelineItem
          {...place}
          icon={changeIcons[what]}
          title={t(`timeline.${what}`)}
          note={byAnyone}
        >
          {item.changes.map(
            (change) =>
              change !== archiving && <ChangeLine key={change.field} kind={kind} change={change} />,
          )}
        </TimelineItem>
      );
    }
  }
});

import { hasFollowUps, type RecordKind, timelines, type TimelineView } from "@placecard/domain";
import { router } from "expo-router";
import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import { memo, type ReactNode, useState } from "react";

import { useTeam } from "@/shared/lib/data/use-team";
import { useView } from "@/shared/lib/data/use-view";
import { t } from "@/shared/lib/i18n/i18n";
import { useUnsentWrite } from "@/shared/lib/sync/use-outbox";

import { ReadFallback } from "../records/read-fallback";
import { BelowTheFold } from "../ui/below-the-fold";
import { Button } from "../ui/button";
import { Box } from "../ui/elements";
import { SectionTitle } from "../ui/section-title";
import { Text } from "../ui/text";
import { TimelineEntry } from "./timeline-entry";

type TimelineProps = { kind: RecordKind; id: string };

function Head({ kind, id, followUps }: TimelineProps & { followUps?: number }): ReactNode {
  const counted = followUps !== undefined && hasFollowUps(kind.entity);
  return (
    <>
      <SectionTitle
        title={t("timeline.title")}
        note={counted ? t("follow_up.count", { count: followUps }) : undefined}
        className="pb-3 pt-5"
      />
      <Button
        icon={MessageSquarePlus}
        label={t("comment.add")}
        onPress={() => router.navigate(`/comments/new?${kind.entity}_id=${id}`)}
        className="mb-4"
      />
    </>
  );
}

/** The page after `cursor`, and those that the user has opened below it. */
function Pages({
  cursor,
  ...props
}: TimelineProps & { view: TimelineView; cursor?: string }): ReactNode {
  const { kind, id, view } = props;
  const { answer = view.empty, fetched, ...state } = useView(view, { id, cursor });
  const { items, next_cursor, follow_up_count } = answer;
  const team = useTeam();
  const [continued, setContinued] = useState(false);
  // Of a record that the server does not have yet, the device has the whole timeline.
  const unsent = useUnsentWrite(id);
  const whole = fetched || (unsent !== undefined && !unsent.base);

  return (
    <>
      {!cursor && <Head kind={kind} id={id} followUps={whole ? follow_up_count : undefined} />}
      {items.map((item) => (
        <TimelineEntry
          key={item.id}
          kind={kind}
          item={item}
          actorName={team.find((colleague) => colleague.id === item.actor_id)?.full_name}
          last={!next_cursor && item === items.at(-1)}
        />
      ))}
      {!whole &&
        (state.loading || state.error ? (
          <ReadFallback state={state} count={1} />
        ) : (
          <Text variant="note" tone="quiet">
            {t("timeline.partial")}
          </Text>
        ))}
      {next_cursor &&
        (continued ? (
          <Pages {...props} cursor={next_cursor} />
        ) : (
          <Button label={t("timeline.earlier")} onPress={() => setContinued(true)} />
        ))}
    </>
  );
}

/** A record's follow-ups, comments and changes, latest first, with the unsent ones laid over. */
export const Timeline = memo(function Timeline({ kind, id }: TimelineProps): ReactNode {
  const view = timelines.get(kind.entity);
  return (
    view && (
      <Box>
        <BelowTheFold>
          <Pages key={id} kind={kind} id={id} view={view} />
        </BelowTheFold>
      </Box>
    )
  );
});

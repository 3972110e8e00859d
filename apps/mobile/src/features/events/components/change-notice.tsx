import type { EventChange } from "@placecard/domain";
import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ColleagueAvatar } from "@/shared/components/records/colleague";
import { Button } from "@/shared/components/ui/button";
import { Icon } from "@/shared/components/ui/icon";
import { Text } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { momentText } from "@/shared/lib/format/dates";
import { dotted } from "@/shared/lib/format/text";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity, useWorkspace } from "@/shared/lib/session/use-session";
import { hasLargeText } from "@/shared/lib/theme/layout";

import { changeTexts } from "../lib/change-text";
import { confirmSeen } from "../lib/confirm-seen";
import { useNames } from "../lib/use-names";

const MOST_FACES = 3;
/** Past this many characters a line takes the whole width, and Seen goes below it. */
const LONGEST_BESIDE = 40;

/** Around unseen changes: from edge to edge, or rounded where the page does not reach the edges. */
export const changeBand = "-mx-5 gap-px overflow-hidden lg:mx-0 lg:mt-4 lg:rounded-field";

type ChangeNoticeProps = {
  change: EventChange;
  /** Away from the event's sheet: the notice then names the event, and leads to it. */
  onOpen?(): void;
};

/** What changed and who changed it, with Seen for a user who has yet to confirm it. */
export function ChangeNotice({ change, onOpen }: ChangeNoticeProps): ReactNode {
  const [workspace, { profile }] = [useWorkspace(), useIdentity()];
  const [clock, today] = [useHotelClock(), useToday()];
  const { unseen_by, event_date } = change;
  const texts = changeTexts(change, clock);
  const waiting = unseen_by.length > 0;

  const layout = clsx(
    "min-h-11 shrink grow flex-row items-center gap-3 rounded-small",
    hasLargeText() || texts.some(({ length }) => length > LONGEST_BESIDE)
      ? "basis-full"
      : "basis-44",
  );
  const words = (
    <>
      <Icon glyph={waiting ? TriangleAlert : CheckCheck} tone={waiting ? "caution" : "good"} />
      <View className="flex-1">
        {texts.map((text, index) => (
          <Text
            key={index}
            className={texts.length > 1 ? "pb-1.5" : undefined}
            variant="strong"
            tone={waiting ? "caution" : "ink"}
          >
            {text}
          </Text>
        ))}
        {onOpen && (
          <Text variant="note" numberOfLines={2}>
            {dotted(event_date && clock.dateText(event_date), change.deal_name)}
          </Text>
        )}
        <Text variant="note" tone="quiet">
          {dotted(change.actor_name, momentText(new Date(change.created_at), today))}
        </Text>
      </View>
    </>
  );
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      {onOpen ? (
        <Touchable onPress={onOpen} className={layout}>
          {words}
        </Touchable>
      ) : (
        <View className={layout}>{words}</View>
      )}
      {unseen_by.includes(profile.id) && (
        <Button
          look="main"
          tall={false}
          icon={Check}
          label={t("event_change.seen")}
          onPress={() => confirmSeen(workspace, change)}
        />
      )}
    </View>
  );
}

/** Who has seen a change, and who has not. */
export function Witnesses({ change: { seen_by, unseen_by } }: { change: EventChange }): ReactNode {
  const names = useNames();
  const count = seen_by.length + unseen_by.length;
  return (
    <View className="flex-row items-center gap-1 pl-8">
      {seen_by.slice(0, MOST_FACES).map((id) => (
        <ColleagueAvatar key={id} id={id} name="" size="small" />
      ))}
      <View className={seen_by.length > 0 ? "flex-1 pl-1" : "flex-1"}>
        {seen_by.length > 0 && (
          <Text variant="note" tone="quiet">
            {t("event_change.seenBy", { names: names(seen_by), seen: seen_by.length, count })}
          </Text>
        )}
        {unseen_by.length > 0 && (
          <Text variant="label">{t("event_change.unseenBy", { names: names(unseen_by) })}</Text>
        )}
      </View>
    </View>
  );
}

import {
  type Diary,
  fits,
  freeStretches,
  type HotelDay,
  hotelDay,
  occupancyOf,
  seatsOf,
  type Space,
} from "@placecard/domain";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/shared/components/ui/badge";
import { Text } from "@/shared/components/ui/text";
import { dotted } from "@/shared/lib/format/text";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";

import { useDiary } from "../lib/use-diary";
import { DiaryAge } from "./diary-age";

function SpaceLine({
  space,
  day,
  diary,
}: {
  space: Space;
  day: HotelDay;
  diary: Diary;
}): ReactNode {
  const { timesText } = useHotelClock();
  const stretches = freeStretches(space, { from: day.opens, to: day.to }, diary);
  const allDay = stretches.some(({ from, to }) => from === day.opens && to === day.to);
  const seats = seatsOf(space);
  const badges = {
    free: {
      label: t(allDay ? "diary.freeAllDay" : "diary.occupancy.free"),
      tone: "good",
      icon: Check,
    },
    option: { label: t("diary.onOption"), tone: "caution" },
    confirmed:
      stretches.length > 0
        ? ({ label: t("diary.partlyTaken"), tone: "caution" } as const)
        : ({ label: t("diary.taken"), tone: "bad" } as const),
  } as const;
  return (
    <View role="listitem" className="flex-row items-center justify-between gap-3">
      <View className="shrink">
        <Text variant="strong">{space.name}</Text>
        <Text variant="note" tone="quiet">
          {dotted(
            seats !== null && t("space.seats", { count: seats }),
            !allDay &&
              stretches.length > 0 &&
              t("diary.freeAt", { times: stretches.map(timesText).join(", ") }),
          )}
        </Text>
      </View>
      <Badge {...badges[occupancyOf(space, day, diary)]} />
    </View>
  );
}

/** The spaces that hold this many, with what is free of each on the day. The tightest fit comes first. */
export function FreeSpaces({ day, guests }: { day: string; guests: number | null }): ReactNode {
  const read = useDiary([day]);
  const { diary } = read;
  const { zone, dayText } = useHotelClock();
  const bounds = hotelDay(day, zone);
  const title = t("diary.spacesOn", { day: dayText(bounds.opens) });
  const fitting = diary?.spaces
    .filter((space) => fits(space, guests))
    .sort((a, b) => (seatsOf(a) ?? 0) - (seatsOf(b) ?? 0));

  return (
    <View
      role="status"
      aria-label={title}
      className="gap-3 rounded-field border border-rule bg-card p-4"
    >
      <Text variant="label">{title}</Text>
      {diary && (
        <View role="list" className="gap-3">
          {fitting?.map((space) => (
            <SpaceLine key={space.id} space={space} day={bounds} diary={diary} />
          ))}
        </View>
      )}
      {fitting?.length === 0 && (
        <Text tone="caution">{t("diary.noneFits", { count: guests ?? 0 })}</Text>
      )}
      <DiaryAge read={read} />
    </View>
  );
}

import { type Diary, fits, type HotelDay, hotelDay, seatsOf, type Space } from "@placecard/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/shared/components/ui/badge";
import { Text } from "@/shared/components/ui/text";
import { dotted } from "@/shared/lib/format/text";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";

import { availabilityOf } from "../lib/availability";
import { timesOn } from "../lib/day-layout";
import { useDiary } from "../lib/use-diary";
import { DiaryAge } from "./diary-age";

/** `askerId` is the record that asks. A deal's own bookings are not in its way. */
type SpaceLineProps = { space: Space; day: HotelDay; diary: Diary; askerId?: string };

function SpaceLine({ space, day, diary, askerId }: SpaceLineProps): ReactNode {
  const clock = useHotelClock();
  const { look, own, stretches } = availabilityOf(space, day, diary, askerId);
  const seats = seatsOf(space);
  const times = (own.length > 0 ? own : stretches)
    .map((span) => timesOn(day, span, clock))
    .join(", ");
  return (
    <View role="listitem">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong" className="shrink">
          {space.name}
        </Text>
        <Badge {...look} />
      </View>
      <Text variant="note" tone="quiet">
        {dotted(
          seats !== null && t("space.seats", { count: seats }),
          times && t(own.length > 0 ? "diary.ownAt" : "diary.freeAt", { times }),
        )}
      </Text>
    </View>
  );
}

type FreeSpacesProps = Pick<SpaceLineProps, "askerId"> & {
  day: string;
  guests: number | null;
  /** The diary has arrived, and its answer is laid out. */
  onAnswer(): void;
};

/** The spaces that hold this many, with what is free of each on the day. The tightest fit comes first. */
export function FreeSpaces({ day, guests, askerId, onAnswer }: FreeSpacesProps): ReactNode {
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
        <View role="list" onLayout={onAnswer} className="gap-3">
          {fitting?.map((space) => (
            <SpaceLine key={space.id} space={space} day={bounds} diary={diary} askerId={askerId} />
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

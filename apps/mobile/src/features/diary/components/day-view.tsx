import {
  type Diary,
  hotelDay,
  spanOf,
  spansOverlap,
  standingOf,
  startOfDayIn,
} from "@placecard/domain";
import DoorOpen from "lucide-react-native/icons/door-open";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { Notice } from "@/shared/components/ui/notice";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Text } from "@/shared/components/ui/text";
import { dateText } from "@/shared/lib/format/dates";
import { dotted } from "@/shared/lib/format/text";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";

import { ticksOf } from "../lib/day-layout";
import { startBooking } from "../lib/start-booking";
import { BookingRow } from "./booking-row";
import { SpaceBar } from "./space-bar";
import { TimeScale } from "./time-scale";

/** One day, with each space as a time bar, and below them the bookings in full. */
export function DayView({ day, diary }: { day: string; diary: Diary }): ReactNode {
  const clock = useHotelClock();
  const bounds = hotelDay(day, clock.zone);
  const shown = diary.bookings
    .filter((booking) => spansOverlap(spanOf(booking), bounds))
    .sort((a, b) => (a.starts_at + a.held_since < b.starts_at + b.held_since ? -1 : 1));
  const ticks = ticksOf(day, bounds, shown, clock.zone);
  const bar = { from: Math.min(...ticks), to: bounds.to };
  const counts = (["confirmed", "requested", "option"] as const).map((standing) => {
    const count = shown.filter((booking) => standingOf(booking) === standing).length;
    return count > 0 && t(`diary.${standing}Count`, { count });
  });

  if (diary.spaces.length === 0) return <Notice icon={DoorOpen} message={t("diary.noSpaces")} />;
  return (
    <View>
      <SectionTitle
        title={dateText(startOfDayIn(day), startOfDayIn(clock.today))}
        note={dotted(...counts)}
        className="pb-2 pt-3.5"
      />
      <TimeScale ticks={ticks} bar={bar} />
      {[...diary.spaces]
        .sort((a, b) => a.part_ids.length - b.part_ids.length)
        .map((space) => (
          <SpaceBar key={space.id} space={space} day={bounds} bar={bar} diary={diary} />
        ))}
      <SectionTitle title={t("booking.many")}>
        <Button icon={Plus} label={t("booking.add")} onPress={() => startBooking({ day })} />
      </SectionTitle>
      {shown.map((booking, index) => (
        <BookingRow
          key={booking.id}
          booking={booking}
          onDay={bounds}
          diary={diary}
          last={index === shown.length - 1}
        />
      ))}
      {shown.length === 0 && <Text tone="quiet">{t("booking.none")}</Text>}
    </View>
  );
}

import {
  type Booking,
  bookingsIn,
  type Diary,
  freeStretches,
  type HotelDay,
  seatsOf,
  type Space,
  type Span,
  spanOf,
} from "@placecard/domain";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useWindowDimensions, View, type ViewStyle } from "react-native";

import type { PressProps } from "@/shared/components/ui/element-props";
import { Box } from "@/shared/components/ui/elements";
import { Text } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { dotted } from "@/shared/lib/format/text";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";
import { openRecord } from "@/shared/lib/navigation/record-routes";
import { useWidth } from "@/shared/lib/theme/use-width";

import { lookOf } from "../lib/booking-looks";
import { inLanes, shareOf, timesOn } from "../lib/day-layout";
import { startBooking } from "../lib/start-booking";

const LANE_HEIGHT = 44;
const LANE_GAP = 4;
/** A block narrower than this would cut its times short, so it leaves them to the scale and the list. */
const NARROWEST_WITH_TIMES = 160;
const NARROWEST_WITH_WORD = 34;
/** WCAG's smallest target, and the gap between blocks. */
const NARROWEST_TARGET = 24 + 2;

const holdLooks = {
  firm: "border-good bg-good",
  first: "border-caution bg-caution-fill",
  loose: "border-dashed border-caution",
  elsewhere: "border-rule",
};

function across(span: Span, bar: Span): ViewStyle {
  const { left, width } = shareOf(span, bar);
  return { left: `${left * 100}%`, width: `${width * 100}%` };
}

type SpaceBarProps = { space: Space; day: HotelDay; bar: Span; diary: Diary };

type BlockProps = SpaceBarProps & { width: number };

/** A sliver is only drawn, since no finger could hit it. The list below opens and adds bookings too. */
function Block({ width, ...block }: PressProps & { width: number }): ReactNode {
  return width < NARROWEST_TARGET ? <Box className={block.className} /> : <Touchable {...block} />;
}

function BookingBlock({
  width,
  booking,
  space,
  day,
  diary,
}: BlockProps & { booking: Booking }): ReactNode {
  const look = lookOf(booking, diary);
  const times = timesOn(day, spanOf(booking), useHotelClock());
  // A combination's bar only says which of its parts is in use. The part's own bar says for whom.
  const elsewhere = space.part_ids.length > 0 && booking.space_id !== space.id;
  const hold = elsewhere ? "elsewhere" : look.hold;
  const tone = ({ firm: "page", elsewhere: "quiet", first: null, loose: null } as const)[hold];
  return (
    <Block
      width={width}
      aria-label={[booking.deal_name, booking.space_name, look.label, times].join(", ")}
      onPress={() => openRecord("booking", booking.id)}
      className={clsx(
        "flex-1 justify-center overflow-hidden rounded-small border",
        width >= NARROWEST_TARGET && "px-1.5",
        holdLooks[hold],
      )}
    >
      <Text variant="label" tone={tone ?? "ink"} numberOfLines={1}>
        {elsewhere ? booking.space_name : booking.deal_name}
      </Text>
      <Text variant="tag" tone={tone ?? look.tone} numberOfLines={1}>
        {dotted(look.label, width >= NARROWEST_WITH_TIMES && times)}
      </Text>
    </Block>
  );
}

function FreeBlock({ width, stretch, space, day, bar }: BlockProps & { stretch: Span }): ReactNode {
  const times = useHotelClock().timesText(stretch);
  const allDay = stretch.from === bar.from && stretch.to === bar.to;
  const from = stretch.to > day.opens ? Math.max(stretch.from, day.opens) : stretch.from;
  return (
    <Block
      width={width}
      aria-label={t("diary.book", { space: space.name, times })}
      onPress={() =>
        startBooking({
          space: space.id,
          from: new Date(from).toISOString(),
          to: new Date(stretch.to).toISOString(),
        })
      }
      className="flex-1 items-center justify-center rounded-small bg-well"
    >
      <Text variant="tag" tone="quiet" numberOfLines={1}>
        {width >= NARROWEST_WITH_WORD && t(allDay ? "diary.freeAllDay" : "diary.occupancy.free")}
      </Text>
    </Block>
  );
}

/** One space through one day. The gaps beside a booking are its set-up and clear-down. */
export function SpaceBar(props: SpaceBarProps): ReactNode {
  const { space, bar, diary } = props;
  const height = LANE_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const placed = inLanes(bookingsIn(space, bar, diary));
  const topOf = (lane: number): number => lane * (height + LANE_GAP);
  const [room, measure] = useWidth();
  const widthOf = (span: Span): number => shareOf(span, bar).width * room;
  const seats = seatsOf(space);
  const parts = diary.spaces.filter(({ id }) => space.part_ids.includes(id));

  return (
    <View role="group" aria-label={space.name} className="gap-1 pt-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {space.name}
        </Text>
        <Text variant="note" tone="quiet" className="shrink">
          {dotted(
            parts.map(({ name }) => name).join(" + "),
            seats !== null && t("space.seats", { count: seats }),
          )}
        </Text>
      </View>
      <View
        onLayout={measure}
        className="-mx-px"
        style={{ height: topOf(Math.max(0, ...placed.map(({ lane }) => lane))) + height }}
      >
        {freeStretches(space, bar, diary).map((stretch) => (
          <View key={stretch.from} className="absolute h-full px-px" style={across(stretch, bar)}>
            <FreeBlock {...props} stretch={stretch} width={widthOf(stretch)} />
          </View>
        ))}
        {placed.map(({ booking, lane }) => (
          <View
            key={booking.id}
            className="absolute px-px"
            style={{ ...across(spanOf(booking), bar), top: topOf(lane), height }}
          >
            <BookingBlock {...props} booking={booking} width={widthOf(spanOf(booking))} />
          </View>
        ))}
      </View>
    </View>
  );
}

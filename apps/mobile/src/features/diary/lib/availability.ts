import {
  type Diary,
  fallsOn,
  freeStretches,
  type HotelDay,
  occupancyOf,
  type Space,
  type Span,
  spanOf,
  standingOf,
} from "@placecard/domain";
import Check from "lucide-react-native/icons/check";

import { t } from "@/shared/lib/i18n/i18n";

import { type BookingLook, lookOf } from "./booking-looks";

type Availability = {
  look: Omit<BookingLook, "hold">;
  /** When the asking deal has the space itself. */
  own: Span[];
  /** When it is free, unless that is all day. */
  stretches: Span[];
};

/** What an enquiry is told of one space on one day. */
export function availabilityOf(
  space: Space,
  day: HotelDay,
  diary: Diary,
  dealId?: string,
): Availability {
  const hours = { from: day.opens, to: day.to };
  const others = { ...diary, bookings: diary.bookings.filter(({ deal_id }) => deal_id !== dealId) };
  const own = diary.bookings.filter(
    (each) => each.deal_id === dealId && each.space_id === space.id && fallsOn(each, day),
  );
  const stretches = freeStretches(space, hours, others);
  const allDay = stretches.some(({ from, to }) => from === hours.from && to === hours.to);
  // Hours that are only on option can still be sold.
  const firm = others.bookings.filter((each) => standingOf(each) === "confirmed");
  const soldOut = freeStretches(space, hours, { ...diary, bookings: firm }).length === 0;
  const looks = {
    free: {
      label: t(allDay ? "diary.freeAllDay" : "diary.occupancy.free"),
      tone: "good",
      icon: Check,
    },
    option: { label: t("diary.onOption"), tone: "caution" },
    confirmed: {
      label: t(soldOut ? "diary.taken" : "diary.partlyTaken"),
      tone: soldOut ? "bad" : "caution",
    },
  } as const;
  return {
    look: own[0] ? lookOf(own[0], diary) : looks[occupancyOf(space, day, others)],
    own: own.map(spanOf),
    stretches: allDay ? [] : stretches,
  };
}

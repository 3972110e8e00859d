import { type Booking, dayIn, type Deal, formatPhone, spanOf, standingOf } from "@placecard/domain";
import { differenceInHours } from "date-fns/differenceInHours";

import { dotted } from "@/shared/lib/format/text";
import type { HotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";
import { choiceLabel } from "@/shared/lib/i18n/record-words";

import type { EventContact, EventSheet } from "./use-event-sheet";

// The screen and the paper say the same, in these words.

export function headlineOf(
  deal: Deal,
  clock: HotelClock,
): Record<"day" | "guests" | "rooms", string> {
  return {
    day: deal.event_date ? clock.dateText(deal.event_date) : t("event.noDate"),
    guests: deal.guests === null ? "" : t("event.guests", { count: deal.guests }),
    rooms: deal.guest_rooms ? t("event.rooms", { count: deal.guest_rooms }) : "",
  };
}

export type Slot = {
  id: string;
  /** Given on the first slot of each day, unless all are on the event's own. */
  day: string | false;
  from: string;
  until: string;
  /** Both, with the day. */
  span: string;
  title: string;
  details: string;
  confirmed: boolean;
};

export function slotsOf({ deal, schedule }: EventSheet, clock: HotelClock): Slot[] {
  const days = schedule.map(({ starts_at }) => dayIn(clock.zone, starts_at));
  const spread = days.some((day) => day !== deal.event_date);
  return schedule.map((booking, index) => {
    const { id, name, space_name, layout, starts_at, ends_at } = booking;
    const [day = "", count] = [days[index], booking.guests ?? deal.guests];
    return {
      id,
      day: spread && day !== days[index - 1] && clock.dateText(day),
      from: clock.timeText(starts_at),
      until: clock.timeText(ends_at),
      span: clock.spanText(spanOf(booking)),
      title: name ?? space_name,
      details: dotted(
        differenceInHours(ends_at, starts_at) >= 24 &&
          t("dashboard.until", { day: clock.dayText(ends_at) }),
        name && space_name,
        layout && choiceLabel("booking", "layout", layout),
        Boolean(count) && t("event.guests", { count: count ?? 0 }),
      ),
      confirmed: standingOf(booking) === "confirmed",
    };
  });
}

export function spacesOf(schedule: Booking[]): string {
  return [...new Set(schedule.map(({ space_name }) => space_name))].join(", ");
}

export function reachOf({ phone, email }: EventContact): string {
  return dotted(phone && formatPhone(phone), email);
}

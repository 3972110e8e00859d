import { type Booking, dayIn, type Deal, formatPhone, standingOf } from "@placecard/domain";

import { dotted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";
import { choiceLabel } from "@/shared/lib/i18n/record-words";

import { endText, eventDayText, type HotelClock, hourText } from "./event-times";
import type { EventContact, EventSheet } from "./use-event-sheet";

// The screen and the paper say the same, in these words.

export function headlineOf(
  deal: Deal,
  clock: HotelClock,
): Record<"day" | "guests" | "rooms", string> {
  return {
    day: deal.event_date ? eventDayText(deal.event_date, clock) : t("event.noDate"),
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
  title: string;
  details: string;
  confirmed: boolean;
};

export function slotsOf({ deal, schedule }: EventSheet, clock: HotelClock): Slot[] {
  const days = schedule.map(({ starts_at }) => dayIn(clock.timeZone, starts_at));
  const spread = days.some((day) => day !== deal.event_date);
  return schedule.map((booking, index) => {
    const { id, name, space_name, layout, starts_at, ends_at } = booking;
    const [day = "", count] = [days[index], booking.guests ?? deal.guests];
    return {
      id,
      day: spread && day !== days[index - 1] && eventDayText(day, clock),
      from: hourText(starts_at, clock),
      until: endText(starts_at, ends_at, clock),
      title: name ?? space_name,
      details: dotted(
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

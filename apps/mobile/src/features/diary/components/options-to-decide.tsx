import { bookings, instantAtStartOf } from "@placecard/domain";
import { memo, type ReactNode } from "react";

import { SectionTitle } from "@/shared/components/ui/section-title";
import { useList } from "@/shared/lib/data/use-list";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity } from "@/shared/lib/session/use-session";

import { useQueueOf } from "../lib/use-diary";
import { BookingRow } from "./booking-row";

/** The user's options whose decision date has come. */
export const OptionsToDecide = memo(function OptionsToDecide(): ReactNode {
  const { zone, today } = useHotelClock();
  const { items } = useList(
    bookings,
    {
      owner_id: useIdentity().profile.id,
      status: "option",
      decision_to: today,
      from: instantAtStartOf(today, zone),
    },
    { whole: true },
  );
  const { diary } = useQueueOf(items);
  return (
    <>
      {items.length > 0 && <SectionTitle title={t("booking.toDecide")} />}
      {items.map((booking, index) => (
        <BookingRow
          key={booking.id}
          booking={booking}
          diary={diary}
          last={index === items.length - 1}
        />
      ))}
    </>
  );
});

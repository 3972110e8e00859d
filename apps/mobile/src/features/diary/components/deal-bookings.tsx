import { type Deal, isLive, missesItsBookings } from "@placecard/domain";
import Plus from "lucide-react-native/icons/plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { ReadFallback } from "@/shared/components/records/read-fallback";
import { Remark } from "@/shared/components/ui/badge";
import { Button } from "@/shared/components/ui/button";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Text } from "@/shared/components/ui/text";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";

import { startBooking } from "../lib/start-booking";
import { useBookingsOf, useQueueOf } from "../lib/use-diary";
import { BookingRow } from "./booking-row";

export function DealBookings({ deal }: { deal: Deal }): ReactNode {
  const list = useBookingsOf(deal.id);
  const shown = [...list.items].sort((a, b) => Number(isLive(b)) - Number(isLive(a)));
  const { diary } = useQueueOf(shown);
  return (
    <>
      <SectionTitle title={t("booking.many")} className="pb-1 pt-4">
        {deal.stage !== "lost" && !deal.archived && (
          <Button
            icon={Plus}
            label={t("booking.add")}
            onPress={() => startBooking({ deal: deal.id })}
          />
        )}
      </SectionTitle>
      <DateWarning dealId={deal.id} day={deal.event_date} />
      {shown.map((booking, index) => (
        <BookingRow
          key={booking.id}
          onDeal
          booking={booking}
          diary={diary}
          last={index === shown.length - 1}
        />
      ))}
      {shown.length === 0 &&
        (list.fetched ? (
          <Text tone="quiet">{t("booking.none")}</Text>
        ) : (
          <ReadFallback state={list} count={1} />
        ))}
    </>
  );
}

/** Says that a deal's bookings are all on other days than its event. */
export function DateWarning({ dealId, day }: { dealId: string; day: string | null }): ReactNode {
  const live = useBookingsOf(dealId).items.filter(isLive);
  const { zone } = useHotelClock();
  return (
    missesItsBookings({ day, live, timeZone: zone }) && (
      <Remark strong icon={TriangleAlert} tone="caution" label={t("booking.notOnTheDay")} />
    )
  );
}

/** Says what losing a deal gives up. */
export function LosingWarning({ dealId }: { dealId: string }): ReactNode {
  const count = useBookingsOf(dealId).items.filter(isLive).length;
  return (
    count > 0 && (
      <Remark strong icon={TriangleAlert} tone="caution" label={t("booking.losing", { count })} />
    )
  );
}

import { type Booking, decisionDue, type Diary, type HotelDay, spanOf } from "@placecard/domain";
import Clock from "lucide-react-native/icons/clock";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { SyncBadge } from "@/shared/components/records/sync-badge";
import { Badge, Remark } from "@/shared/components/ui/badge";
import { Text } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { dotted } from "@/shared/lib/format/text";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";
import { refusalReason } from "@/shared/lib/i18n/record-words";
import { openRecord } from "@/shared/lib/navigation/record-routes";
import { useUnsentWrite } from "@/shared/lib/sync/use-outbox";

import { lookOf } from "../lib/booking-looks";
import { timesOn } from "../lib/day-layout";
import { CapacityWarning } from "./capacity-warning";

type BookingRowProps = {
  booking: Booking;
  diary: Diary | undefined;
  /** It is listed under its deal, which it need not name. */
  onDeal?: boolean;
  /** The same for the day that it is listed under. */
  onDay?: HotelDay;
  last: boolean;
};

export const BookingRow = memo(function BookingRow({
  booking,
  diary,
  onDeal,
  onDay,
  last,
}: BookingRowProps): ReactNode {
  const clock = useHotelClock();
  const span = spanOf(booking);
  const times = onDay ? timesOn(onDay, span, clock) : clock.spanText(span);
  const unsent = useUnsentWrite(booking.id);
  const due = decisionDue(booking);
  return (
    <Touchable
      onPress={() => openRecord("booking", booking.id)}
      className={last ? "gap-0.5 py-3" : "gap-0.5 border-b border-rule py-3"}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong" numberOfLines={2} className="shrink">
          {onDeal ? dotted(booking.space_name, booking.name) : booking.deal_name}
        </Text>
        <View className="flex-row flex-wrap gap-1">
          <SyncBadge id={booking.id} />
          <Badge {...lookOf(booking, diary)} />
        </View>
      </View>
      <Text variant="note" tone="quiet">
        {onDeal ? times : dotted(booking.space_name, times, booking.name)}
      </Text>
      {due && (
        <Remark
          icon={Clock}
          tone={due <= clock.today ? "bad" : "quiet"}
          label={t("booking.decideBy", { day: clock.dateText(due) })}
        />
      )}
      {booking.status !== "released" && <CapacityWarning {...booking} />}
      {unsent?.refusal && (
        <Text variant="label" tone="bad">
          {refusalReason(unsent)}
        </Text>
      )}
    </Touchable>
  );
});

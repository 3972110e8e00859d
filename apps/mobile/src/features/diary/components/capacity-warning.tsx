import { type BookingFields, deals, fits, seatsOf, spaces } from "@placecard/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { Remark } from "@/shared/components/ui/badge";
import { useSavedRecord } from "@/shared/lib/data/use-record";
import { t } from "@/shared/lib/i18n/i18n";

/** More guests than the layout holds never stops a booking. One without a count is for all of its deal's. */
export function CapacityWarning({
  deal_id,
  space_id,
  layout,
  guests: ownGuests,
}: Pick<BookingFields, "deal_id" | "space_id" | "layout" | "guests">): ReactNode {
  const space = useSavedRecord(spaces, space_id);
  const deal = useSavedRecord(deals, deal_id);
  const guests = ownGuests ?? deal?.guests;
  if (!space || typeof guests !== "number" || fits(space, guests, layout)) return null;
  const words = { space: space.name, seats: seatsOf(space, layout) };
  return (
    <Remark
      strong
      icon={TriangleAlert}
      tone="caution"
      label={t(layout ? "booking.tooManyFor" : "booking.tooMany", words)}
    />
  );
}

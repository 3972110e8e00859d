import { type BookingFields, fits, seatsOf, spaces } from "@placecard/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { Remark } from "@/shared/components/ui/badge";
import { useSavedRecord } from "@/shared/lib/data/use-record";
import { t } from "@/shared/lib/i18n/i18n";

/** More guests than the layout holds never stops a booking. */
export function CapacityWarning({
  space_id,
  layout,
  guests,
}: Pick<BookingFields, "space_id" | "layout" | "guests">): ReactNode {
  const space = useSavedRecord(spaces, space_id);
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

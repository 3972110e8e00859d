import type { FollowUp } from "@placecard/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";

import { Remark } from "@/shared/components/ui/badge";
import type { Glyph } from "@/shared/components/ui/icon";
import { timeText } from "@/shared/lib/format/dates";
import { dotted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";

export function followUpIcon({ is_visit }: FollowUp): Glyph {
  return is_visit ? MapPin : Phone;
}

type CheckInRemarkProps = { visit: Pick<FollowUp, "checkin_at" | "checkin_lat" | "checkin_lng"> };

export function CheckInRemark({ visit }: CheckInRemarkProps): ReactNode {
  const { checkin_at: at, checkin_lat: lat, checkin_lng: lng } = visit;
  if (!at) return null;
  if (lat === null || lng === null)
    return <Remark icon={MapPinOff} tone="caution" label={t("follow_up.checkIn.noLocation")} />;
  const when = t("follow_up.checkIn.at", { time: timeText(new Date(at)) });
  return (
    <Remark
      icon={MapPinCheck}
      tone="good"
      label={dotted(when, `${lat.toFixed(4)}, ${lng.toFixed(4)}`)}
    />
  );
}

import { type Booking, type Diary, rankOf, standingOf, takenBy } from "@placecard/domain";
import Check from "lucide-react-native/icons/check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";

import type { StatusTone } from "@/shared/components/ui/badge";
import type { Glyph } from "@/shared/components/ui/icon";
import { t } from "@/shared/lib/i18n/i18n";
import { ordinalText } from "@/shared/lib/i18n/language";

export type BookingLook = {
  label: string;
  tone: StatusTone;
  icon?: Glyph;
  /** How firmly it has its place. */
  hold: "firm" | "first" | "loose";
};

/** Not i18next's ordinals, which need `Intl.PluralRules`: Hermes has none. */
export function rankText(rank: number): string {
  return t("booking.rank", { nth: ordinalText(rank) });
}

/** The deals that hold these bookings. */
export function namesOf(held: Booking[]): string {
  return [...new Set(held.map(({ deal_name }) => deal_name))].join(", ");
}

/** Without the diary around it, an option's rank is not known. */
export function lookOf(booking: Booking, diary: Diary | undefined): BookingLook {
  const standing = standingOf(booking);
  if (standing === "requested")
    return { label: t("booking.requested"), tone: "caution", icon: RefreshCw, hold: "loose" };
  const label = t(`booking.choices.status.${standing}`);
  if (standing === "confirmed") return { label, tone: "good", icon: Check, hold: "firm" };
  if (standing === "released") return { label, tone: "quiet", hold: "loose" };
  if (!diary) return { label, tone: "caution", hold: "loose" };
  if (takenBy(booking, diary)) return { label: t("booking.waiting"), tone: "quiet", hold: "loose" };
  const rank = rankOf(booking, diary);
  return { label: rankText(rank), tone: "caution", hold: rank === 1 ? "first" : "loose" };
}

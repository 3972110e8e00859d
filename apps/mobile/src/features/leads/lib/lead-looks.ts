import type { Lead } from "@placecard/domain";
import Flame from "lucide-react-native/icons/flame";
import Snowflake from "lucide-react-native/icons/snowflake";
import Sun from "lucide-react-native/icons/sun";

import type { StatusTone } from "@/shared/components/ui/badge";
import type { Glyph } from "@/shared/components/ui/icon";
import { dotted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";

export const ratingLooks: Record<Lead["rating"], { icon: Glyph; tone: StatusTone }> = {
  hot: { icon: Flame, tone: "bad" },
  warm: { icon: Sun, tone: "caution" },
  cold: { icon: Snowflake, tone: "quiet" },
};

export function ratingOf({ rating }: Lead): { label: string; icon: Glyph; tone: StatusTone } {
  return { ...ratingLooks[rating], label: t(`lead.choices.rating.${rating}`) };
}

export function statusOf({ status }: Lead): { label: string; tone: StatusTone } {
  return {
    label: t(`lead.choices.status.${status}`),
    tone: status === "converted" ? "good" : "ink",
  };
}

export function leadNote(lead: Lead): string {
  return dotted(lead.company_name, lead.category);
}

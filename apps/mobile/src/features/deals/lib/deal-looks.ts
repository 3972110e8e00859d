import type { Deal } from "@placecard/domain";
import Check from "lucide-react-native/icons/check";

import type { StatusTone } from "@/shared/components/ui/badge";
import type { Glyph } from "@/shared/components/ui/icon";
import { t } from "@/shared/lib/i18n/i18n";

export function stageOf({ stage }: Deal): { label: string; icon?: Glyph; tone?: StatusTone } {
  return {
    label: t(`deal.choices.stage.${stage}`),
    ...(stage === "won" && { icon: Check, tone: "good" }),
  };
}

export function clientOf(deal: Deal): string | null {
  return deal.account_name ?? deal.lead_name;
}

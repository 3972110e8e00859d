import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/shared/lib/i18n/i18n";
import { useOffline } from "@/shared/lib/session/use-session";

import { Remark } from "../ui/badge";

export function OfflineBanner(): ReactNode {
  if (!useOffline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="min-h-9 items-center justify-center bg-caution-fill px-5 py-2"
    >
      <Remark icon={CloudOff} tone="caution" strong label={t("sync.offline")} />
    </View>
  );
}

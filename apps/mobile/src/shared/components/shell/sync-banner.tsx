import { router, useRoute } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { t } from "@/shared/lib/i18n/i18n";
import { useOffline, useSessionControl, useWorkspace } from "@/shared/lib/session/use-session";

import { Strip } from "../ui/strip";

function OfflineStrip(): ReactNode {
  const count = useStore(useWorkspace().outbox.store, ({ entries }) => entries.length);
  const retry = { label: t("common.retry"), onPress: useSessionControl().connection.check };
  const view = {
    label: t("sync.waitingCount", { count }),
    onPress: () => router.navigate("/sync"),
  };
  return (
    <Strip
      icon={CloudOff}
      tone="caution"
      message={t("sync.offline")}
      action={useRoute().name === "sync" ? retry : view}
    />
  );
}

export function SyncBanner(): ReactNode {
  return useOffline() && <OfflineStrip />;
}

import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Notice } from "@/shared/components/ui/notice";
import { t } from "@/shared/lib/i18n/i18n";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View role="main" className="flex-1 justify-center bg-page">
      <Notice
        icon={TriangleAlert}
        message={t("shell.crashed")}
        main
        action={{ label: t("common.retry"), onPress: () => void retry() }}
      />
    </View>
  );
}

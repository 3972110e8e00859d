import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Notice } from "@/shared/components/ui/notice";
import { t } from "@/shared/lib/i18n/i18n";

export function NotFoundScreen(): ReactNode {
  return (
    <View role="main" className="flex-1 justify-center bg-page">
      <Notice
        icon={SearchX}
        message={t("shell.notFound")}
        main
        action={{ label: t("shell.goHome"), onPress: () => router.replace("/") }}
      />
    </View>
  );
}

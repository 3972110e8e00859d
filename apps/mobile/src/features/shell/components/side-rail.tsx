import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Mark } from "@/shared/components/ui/mark";
import { t } from "@/shared/lib/i18n/i18n";
import { useSpokenLanguage } from "@/shared/lib/i18n/language";

import { mainTabs, useCurrentTab } from "../lib/tabs";
import { TabButton } from "./tab-button";

/** The tabs on a tablet. They stay in sight beside every screen, forms included. */
export function SideRail(): ReactNode {
  const language = useSpokenLanguage((state) => state.language);
  const current = useCurrentTab();
  const { top } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="w-[88px] border-r border-rule bg-card"
      style={{ paddingTop: Math.max(top, 8) }}
    >
      <ScrollView key={language}>
        <View className="h-11 items-center justify-center">
          <Mark size={36} />
        </View>
        <View role="tablist" aria-label={t("shell.tabs")} className="gap-3 px-1 py-4">
          {mainTabs().map((tab) => (
            <TabButton
              key={tab.name}
              tab={tab}
              current={tab.name === current}
              onPress={() =>
                router.canDismiss() ? router.dismissTo(tab.href) : router.navigate(tab.href)
              }
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

import type { BottomTabBarProps } from "expo-router/js-tabs";
import { type ReactNode, useCallback, useState } from "react";

import { Box } from "@/shared/components/ui/elements";
import { t } from "@/shared/lib/i18n/i18n";
import { tabBar } from "@/shared/lib/theme/layout";

import { mainTabs, type Tab } from "../lib/tabs";
import { TabButton } from "./tab-button";

export function FloatingTabs({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { height, margin } = tabBar;
  const [tabs] = useState(mainTabs);
  const open = useCallback(({ name }: Tab) => navigation.navigate(name), [navigation]);
  return (
    <>
      {/* Rows slide under the pill, but do not come out again below it. */}
      <Box
        className="absolute inset-x-0 bottom-0 bg-page"
        style={{ height: insets.bottom + margin + height / 2 }}
      />
      <Box
        role="tablist"
        aria-label={t("shell.tabs")}
        className="absolute flex-row items-center rounded-full border border-rule bg-card px-2"
        style={{ height, left: margin, right: margin, bottom: insets.bottom + margin }}
      >
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            className="grow"
            current={state.routes[state.index]?.name === tab.name}
            onPress={open}
          />
        ))}
      </Box>
    </>
  );
}

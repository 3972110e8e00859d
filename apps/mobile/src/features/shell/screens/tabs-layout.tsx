import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { InTabsContext, useIsWide } from "@/shared/lib/theme/layout";

import { FloatingTabs } from "../components/floating-tabs";
import { sceneLayout } from "../components/scene";

export function TabsLayout(): ReactNode {
  const wide = useIsWide();
  return (
    <InTabsContext value>
      <Tabs
        screenLayout={sceneLayout}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => !wide && <FloatingTabs {...props} />}
      />
    </InTabsContext>
  );
}

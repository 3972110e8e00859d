import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { InTabsContext, useIsWide } from "@/shared/lib/theme/layout";

import { FloatingTabs } from "../components/floating-tabs";
import { sceneLayout } from "../components/scene";
import { useDrawnTabs } from "../lib/use-drawn-tabs";

export function TabsLayout(): ReactNode {
  const wide = useIsWide();
  const drawn = useDrawnTabs();
  return (
    <InTabsContext value>
      <Tabs
        screenLayout={sceneLayout}
        screenOptions={({ route }) => ({ headerShown: false, lazy: !drawn.includes(route.name) })}
        tabBar={(props) => !wide && <FloatingTabs {...props} />}
      />
    </InTabsContext>
  );
}

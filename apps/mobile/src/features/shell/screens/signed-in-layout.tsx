import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { WithSpaces } from "@/features/diary/components/with-spaces";
import { WonPrompt } from "@/features/diary/components/won-prompt";
import { DebriefPrompt } from "@/features/follow-ups/components/debrief-prompt";
import { useReducedMotion } from "@/shared/components/ui/motion";
import { useSessionControl, WorkspaceContext } from "@/shared/lib/session/use-session";
import { useIsWide } from "@/shared/lib/theme/layout";

import { BackgroundWork } from "../components/background-work";
import { RefusalPrompt } from "../components/refusal-prompt";
import { presentation, sceneLayout } from "../components/scene";
import { SideRail } from "../components/side-rail";

export function SignedInLayout(): ReactNode {
  const workspace = useStore(useSessionControl().store, (state) => state.workspace);
  const wide = useIsWide();
  const { left, right } = useSafeAreaInsets();
  const animation = useReducedMotion() ? "none" : "slide_from_right";
  if (!workspace) return null;

  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        <View
          className="flex-1 flex-row bg-page"
          style={{ paddingLeft: left, paddingRight: right }}
        >
          {wide && <SideRail />}
          <View role="main" className="flex-1">
            <Stack
              screenLayout={sceneLayout}
              screenOptions={({ route }) => ({
                headerShown: false,
                animation,
                presentation,
                // iOS 26 swipes back from anywhere, which would compete with dragging a zoomed photo.
                ...(route.name === "tasks/attachment/[id]" && { fullScreenGestureEnabled: false }),
              })}
            />
          </View>
        </View>
        <RefusalPrompt />
        <DebriefPrompt />
        <WithSpaces>
          <WonPrompt />
        </WithSpaces>
        <BackgroundWork />
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

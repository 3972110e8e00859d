import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";

import { useSpokenLanguage } from "@/shared/lib/i18n/language";

import { useFocusKept } from "../lib/use-focus-kept";

/**
 * In a browser a navigator takes the screens under the open one out of the layout, and FlashList
 * then measures its rows as empty. With this they stay laid out, and `Scene` hides them instead.
 */
export const presentation = Platform.OS === "web" ? "transparentModal" : "card";

function Scene({ children }: { children: ReactNode }): ReactNode {
  const language = useSpokenLanguage((state) => state.language);
  const open = useIsFocused();
  const scene = useFocusKept(open);
  return (
    <View key={language} ref={scene} className={open ? "scene flex-1" : "scene covered flex-1"}>
      {children}
    </View>
  );
}

export function sceneLayout({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}

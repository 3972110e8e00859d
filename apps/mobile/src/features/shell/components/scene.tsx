import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";

/**
 * In a browser a navigator takes the screens under the open one out of the layout, and FlashList
 * then measures its rows as empty. With this they stay laid out, and `Scene` hides them instead.
 */
export const presentation = Platform.OS === "web" ? "transparentModal" : "card";

function Scene({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className={useIsFocused() ? "scene flex-1" : "scene covered flex-1"}>{children}</View>
  );
}

export function sceneLayout({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}

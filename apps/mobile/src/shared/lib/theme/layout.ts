import { createContext, use } from "react";
import { Dimensions, PixelRatio, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const PHONE_WIDTH = 375;
const TABLET_WIDTH = 768;
const ROOMY_WIDTH = 1150;
const LARGE_TEXT_SCALE = 1.3;

export const tabBar = { height: 72, margin: 16 } as const;

/** From this width the tabs are a side rail, and a list has its detail beside it. */
export function useIsWide(): boolean {
  // A phone on its side is this wide only with the margins of its notch.
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right >= TABLET_WIDTH;
}

/** From this width a detail beside its list has room for two columns. */
export function useIsRoomy(): boolean {
  return useWindowDimensions().width >= ROOMY_WIDTH;
}

/** With large text, what stood side by side goes one under the other. Not a hook, since every row asks. */
export function hasLargeText(): boolean {
  return PixelRatio.getFontScale() > LARGE_TEXT_SCALE;
}

export function isSmallPhone(): boolean {
  return Dimensions.get("window").width < PHONE_WIDTH;
}

export const InTabsContext = createContext(false);

/** How much of the screen's foot the home bar and the floating tabs cover. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  return use(InTabsContext) && !wide ? bottom + tabBar.margin + tabBar.height : bottom;
}

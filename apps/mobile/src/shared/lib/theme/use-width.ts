import { useState } from "react";
import { Dimensions, type LayoutChangeEvent } from "react-native";

const GUTTERS = 40;

/** A view's width, and its `onLayout`. Until then it is taken to fill a phone's page. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(() => Dimensions.get("window").width - GUTTERS);
  // A browser measures a covered screen as empty.
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}

import type { FlashListProps } from "@shopify/flash-list";
import { useState } from "react";
import { Platform } from "react-native";

type Pace = Pick<FlashListProps<unknown>, "scrollEventThrottle" | "drawDistance" | "onScroll">;

/** Under the 100 ms after which FlashList takes the scrolling to have ended, and forgets its direction. */
const BETWEEN_DRAWS_MS = 64;
const DRAWN_AHEAD = { atRest: 250, scrolling: 500 };

/**
 * Most of what a browser pays for a new row is the list's own render and paint, so it gets a few rows
 * at a time. Drawing further ahead covers the wait, once the list for these `filters` is scrolled.
 */
export function useDrawingPace(filters: object): Pace {
  const [scrolled, setScrolled] = useState<object>();
  if (Platform.OS !== "web") return {};
  return {
    scrollEventThrottle: BETWEEN_DRAWS_MS,
    drawDistance: scrolled === filters ? DRAWN_AHEAD.scrolling : DRAWN_AHEAD.atRest,
    onScroll: () => setScrolled(filters),
  };
}

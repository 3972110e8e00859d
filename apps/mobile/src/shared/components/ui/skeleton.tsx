import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";

import { useElapsed } from "@/shared/lib/format/use-elapsed";

import { Spinner } from "./spinner";

const SLOW_AFTER_MS = 2000;

// Keyframes, so that a browser runs no script for each frame.
const pulse = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
} satisfies CSSAnimationProperties;

const shapes = {
  row: (
    <View className="h-[68px] flex-row items-center gap-3">
      <View className="h-11 w-11 rounded-full bg-well" />
      <View className="flex-1 gap-2">
        <View className="h-3.5 w-1/2 rounded-full bg-well" />
        <View className="h-3 w-3/4 rounded-full bg-well" />
      </View>
    </View>
  ),
  card: <View className="mb-3 h-28 rounded-card bg-well" />,
};

export type SkeletonShape = keyof typeof shapes;

/** The shape of what is loading. When the server is slow, a spinner joins it. */
export function Skeleton({
  shape = "row",
  count = 5,
}: {
  shape?: SkeletonShape;
  count?: number;
}): ReactNode {
  const still = useReducedMotion();
  const slow = useElapsed(SLOW_AFTER_MS);

  return (
    <View aria-busy>
      <Animated.View aria-hidden style={still ? undefined : pulse}>
        {Array.from({ length: count }, (_, index) => (
          <View key={index}>{shapes[shape]}</View>
        ))}
      </Animated.View>
      {slow && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner />
        </View>
      )}
    </View>
  );
}

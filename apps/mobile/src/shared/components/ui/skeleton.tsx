import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useElapsed } from "@/shared/lib/format/use-elapsed";

import { Spinner } from "./spinner";

const SLOW_AFTER_MS = 2000;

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
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  const slow = useElapsed(SLOW_AFTER_MS);

  return (
    <View>
      <Animated.View aria-hidden style={pulse}>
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

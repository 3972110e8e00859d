import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;

/** Pinch or tap twice to zoom, and drag to look around. */
export function Zoomable({ children }: { children: ReactNode }): ReactNode {
  const [scale, x, y] = [useSharedValue(1), useSharedValue(0), useSharedValue(0)];

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MOST_ZOOM)),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : TAP_ZOOM))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.set(scale.get() > 1 ? x.get() + changeX : 0);
      y.set(scale.get() > 1 ? y.get() + changeY : 0);
    }),
  );
  const placed = useAnimatedStyle(() => {
    // Zooming out brings the picture back to the middle.
    const pull = Math.min(1, scale.get() - 1);
    return {
      transform: [
        { translateX: x.get() * pull },
        { translateY: y.get() * pull },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={gestures}>
      <Animated.View style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: "none" }, placed]}>
          {children}
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;

/** A picture may be dragged until its edge meets the frame's, so it cannot be lost off the screen. */
function withinFrame(offset: number, side: number, scale: number): number {
  "worklet";
  const slack = (side * (scale - 1)) / 2;
  return clamp(offset, -slack, slack);
}

/** Pinch or tap twice to zoom, and drag to look around. */
export function Zoomable({ children }: { children: ReactNode }): ReactNode {
  const [scale, x, y] = [useSharedValue(1), useSharedValue(0), useSharedValue(0)];
  const frame = useSharedValue({ width: 0, height: 0 });

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MOST_ZOOM)),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : TAP_ZOOM));
        x.set(withTiming(0));
        y.set(withTiming(0));
      }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.set(withinFrame(x.get() + changeX, frame.get().width, scale.get()));
      y.set(withinFrame(y.get() + changeY, frame.get().height, scale.get()));
    }),
  );
  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinFrame(x.get(), frame.get().width, scale.get()) },
      { translateY: withinFrame(y.get(), frame.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gestures}>
        <Animated.View
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent: { layout } }) => frame.set(layout)}
        >
          <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: "none" }, placed]}>
            {children}
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

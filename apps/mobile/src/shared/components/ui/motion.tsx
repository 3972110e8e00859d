import type { ReactNode } from "react";
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";

export { useReducedMotion };

const pulse = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
} satisfies CSSAnimationProperties;

export function Pulsing({ children }: { children: ReactNode }): ReactNode {
  return <Animated.View style={useReducedMotion() ? undefined : pulse}>{children}</Animated.View>;
}

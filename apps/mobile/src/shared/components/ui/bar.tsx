import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

type BarProps = { share: number; fill: "bg-good" | "bg-accent" | "bg-field-edge"; thick?: boolean };

/** A share of a whole, which fills it at 1. The figures beside it say the same in words. */
export function Bar({ share, fill, thick }: BarProps): ReactNode {
  return (
    <View className={clsx("w-full overflow-hidden rounded-full bg-well", thick ? "h-2" : "h-1")}>
      <View
        className={clsx("h-full rounded-full", fill)}
        style={{ width: `${Math.round(Math.min(share, 1) * 100)}%` }}
      />
    </View>
  );
}

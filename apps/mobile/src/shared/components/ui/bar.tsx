import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

/** A share of a whole, from 0 to 1. The figures beside it say the same in words. */
export function Bar({ share, fill }: { share: number; fill: "bg-good" | "bg-accent" }): ReactNode {
  return (
    <View className="h-1 w-full overflow-hidden rounded-full bg-well">
      <View
        className={clsx("h-1 rounded-full", fill)}
        style={{ width: `${Math.round(share * 100)}%` }}
      />
    </View>
  );
}

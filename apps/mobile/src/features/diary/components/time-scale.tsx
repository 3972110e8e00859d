import type { Span } from "@placecard/domain";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/shared/components/ui/text";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";

import { shareOf } from "../lib/day-layout";

/** The hours above a day's bars. Each block names its own times, so a screen reader skips these. */
export function TimeScale({ ticks, bar }: { ticks: number[]; bar: Span }): ReactNode {
  const clock = useHotelClock();
  return (
    <View aria-hidden className="h-5">
      {ticks.map((tick) => (
        <View
          key={tick}
          style={{ left: `${shareOf({ from: tick, to: tick }, bar).left * 100}%` }}
          className={clsx(
            "absolute w-16 gap-0.5",
            tick === bar.to && "-ml-16 items-end",
            tick !== bar.to && tick !== bar.from && "-ml-8 items-center",
          )}
        >
          <Text variant="tag" tone="quiet" maxFontSizeMultiplier={1.15}>
            {clock.hourText(tick, tick === bar.to)}
          </Text>
          <View className="h-1 w-px bg-field-edge" />
        </View>
      ))}
    </View>
  );
}

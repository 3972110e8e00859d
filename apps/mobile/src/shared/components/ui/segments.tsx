import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Platform, ScrollView } from "react-native";

import { haptics } from "@/shared/lib/device/haptics";

import type { ChoiceProps } from "./chips";
import { Box } from "./elements";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** Switches between views of one screen. It scrolls sideways when the labels do not fit. */
export function Segments<T extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<T>): ReactNode {
  return (
    <Box className="overflow-hidden rounded-field bg-well">
      <ScrollView
        horizontal
        // A mouse cannot swipe.
        showsHorizontalScrollIndicator={Platform.OS === "web"}
        contentContainerClassName="grow"
      >
        <Box role="tablist" aria-label={label} className="grow flex-row">
          {choices.map((choice) => {
            const chosen = choice.value === value;
            return (
              <Touchable
                key={choice.value}
                role="tab"
                aria-selected={chosen}
                onPress={() => {
                  haptics.selection();
                  onChange(choice.value);
                }}
                className="min-h-11 grow rounded-field p-[3px] web:!-outline-offset-2"
              >
                <Box
                  className={clsx(
                    "grow items-center justify-center rounded-field border px-2",
                    chosen ? "border-rule bg-card" : "border-well bg-well",
                  )}
                >
                  <Text variant="label" tone={chosen ? "accent" : "quiet"}>
                    {choice.label}
                  </Text>
                </Box>
              </Touchable>
            );
          })}
        </Box>
      </ScrollView>
    </Box>
  );
}

import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Text } from "./text";

/** How many characters of each type fit a card on a small phone. */
const room = [
  ["figure", 12],
  ["title", 19],
] as const;

/** A card's main amount, in the largest type that does not break it across lines. */
export function Figure({ text }: { text: string }): ReactNode {
  const length = text.length * useWindowDimensions().fontScale;
  return <Text variant={room.find(([, most]) => length <= most)?.[0] ?? "section"}>{text}</Text>;
}

import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

type SectionTitleProps = { title: string; note?: string; className?: string };

export function SectionTitle({
  title,
  note,
  className = "pb-1 pt-5",
}: SectionTitleProps): ReactNode {
  return (
    <View className={clsx("flex-row items-center justify-between gap-3", className)}>
      <Text role="heading" aria-level={2} variant="section" className="shrink">
        {title}
      </Text>
      {note ? (
        <Text variant="note" tone="quiet">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

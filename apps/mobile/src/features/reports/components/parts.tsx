import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { Bar } from "@/shared/components/ui/bar";
import { Text } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { dotted } from "@/shared/lib/format/text";

export function CardTitle({ title, note }: { title: string; note?: string | false }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text role="heading" aria-level={2} variant="label">
        {title}
      </Text>
      {note ? <Aside text={note} /> : null}
    </View>
  );
}

export function Aside({ text }: { text: string }): ReactNode {
  return (
    <Text variant="note" tone="quiet">
      {text}
    </Text>
  );
}

type FigureLineProps = {
  label: string;
  figure: string;
  note?: string;
  bar?: ComponentProps<typeof Bar> | false;
  onPress(): void;
};

/** One named figure, which opens its records. */
export function FigureLine({ label, figure, note, bar, onPress }: FigureLineProps): ReactNode {
  return (
    <Touchable
      aria-label={dotted(`${label}: ${figure}`, note)}
      onPress={onPress}
      className="min-h-11 justify-center gap-1 rounded-small py-2"
    >
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text className="shrink grow">{label}</Text>
        <Text variant="strong">{figure}</Text>
        {note ? <Aside text={note} /> : null}
      </View>
      {bar && <Bar thick {...bar} />}
    </Touchable>
  );
}

import Check from "lucide-react-native/icons/check";
import type { ComponentProps, ReactNode } from "react";

import { haptics } from "@/shared/lib/device/haptics";

import { Icon } from "./icon";
import { Row } from "./row";

type ChoiceRowProps = Pick<ComponentProps<typeof Row>, "start" | "title" | "note" | "last"> & {
  chosen: boolean;
  /** Several rows can be chosen together. */
  multiple?: boolean;
  onPress(): void;
};

export function ChoiceRow({ chosen, multiple, onPress, ...row }: ChoiceRowProps): ReactNode {
  return (
    <Row
      {...row}
      role={multiple ? "checkbox" : "radio"}
      checked={chosen}
      end={chosen && <Icon glyph={Check} tone="accent" />}
      onPress={() => {
        haptics.selection();
        onPress();
      }}
    />
  );
}

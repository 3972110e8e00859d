import Check from "lucide-react-native/icons/check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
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
  const [on, off] = multiple ? [SquareCheck, Square] : [Check];
  const mark = chosen ? on : off;
  return (
    <Row
      {...row}
      role={multiple ? "checkbox" : "radio"}
      checked={chosen}
      end={mark && <Icon glyph={mark} tone={chosen ? "accent" : "quiet"} />}
      onPress={() => {
        haptics.selection();
        onPress();
      }}
    />
  );
}

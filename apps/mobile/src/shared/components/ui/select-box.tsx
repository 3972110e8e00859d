import { clsx } from "clsx";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";

import type { FieldProps } from "./field";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";
import { fieldBox } from "./text-field";
import { Touchable } from "./touchable";

type SelectBoxProps = FieldProps & {
  value: string | null | undefined;
  placeholder: string;
  /** Takes the place of the chevron. */
  icon?: Glyph;
  start?: ReactNode;
  onPress(): void;
};

/** Looks like a text field, and opens a sheet to choose its value. */
export function SelectBox({
  label,
  error,
  value,
  placeholder,
  icon,
  start,
  onPress,
}: SelectBoxProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${value || placeholder}`}
      onPress={onPress}
      className={clsx(fieldBox(error), "py-2")}
    >
      {icon ? <Icon glyph={icon} tone="quiet" /> : start}
      <Text tone={value ? "ink" : "quiet"} numberOfLines={2} className="flex-1">
        {value || placeholder}
      </Text>
      {!icon && <Icon glyph={ChevronDown} tone="quiet" />}
    </Touchable>
  );
}

import type { CSSProperties, ReactNode } from "react";
import type { AccessibilityProps, TextProps, ViewStyle } from "react-native";

type ElementProps = Pick<
  AccessibilityProps,
  "role" | `aria-${"label" | "hidden" | "live" | "busy" | "checked" | "selected"}`
> & {
  className?: string;
  /** Only what means the same to a phone and to a browser. */
  style?: Pick<
    ViewStyle & CSSProperties,
    | "width"
    | "minWidth"
    | "height"
    | "flexGrow"
    | "paddingTop"
    | "paddingBottom"
    | "left"
    | "right"
    | "bottom"
  >;
  children?: ReactNode;
};

/** A box cannot be measured, and needs the class `relative` to hold something `absolute`. */
export type BoxProps = ElementProps;

export type WordsProps = ElementProps &
  Pick<TextProps, "selectable" | "allowFontScaling" | "maxFontSizeMultiplier"> & {
    numberOfLines?: 1 | 2;
    "aria-level"?: 1 | 2;
  };

export type PressProps = ElementProps & { disabled?: boolean; onPress(): void };

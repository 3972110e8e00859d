import { clsx } from "clsx";
import type { ReactNode } from "react";

import type { PressProps } from "./element-props";
import { Press } from "./elements";

/** Anything that can be tapped: a button by default, with pressed and disabled looks. */
export function Touchable({
  role = "button",
  className,
  onPress,
  ...props
}: PressProps): ReactNode {
  return (
    <Press
      role={role}
      className={clsx("active:opacity-60", props.disabled && "opacity-50", className)}
      onPress={() => onPress()}
      {...props}
    />
  );
}

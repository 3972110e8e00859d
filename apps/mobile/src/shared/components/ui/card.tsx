import { clsx } from "clsx";
import type { ReactNode } from "react";

import { Box } from "./elements";
import { Touchable } from "./touchable";

type CardProps = {
  label?: string;
  selected?: boolean;
  className?: string;
  onPress?(): void;
  children: ReactNode;
};

/** For something that is read as one unit: a count, a total, a deal. */
export function Card({
  label,
  selected,
  className = "p-5",
  onPress,
  children,
}: CardProps): ReactNode {
  const look = clsx(
    "rounded-card border",
    selected ? "border-accent bg-tint" : "border-rule bg-card",
    className,
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} className={look}>
      {children}
    </Touchable>
  ) : (
    <Box role="group" aria-label={label} className={look}>
      {children}
    </Box>
  );
}

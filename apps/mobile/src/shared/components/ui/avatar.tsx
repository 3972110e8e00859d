import { initialsOf } from "@placecard/domain";
import { clsx } from "clsx";
import type { ReactNode } from "react";

import { statusFills, type StatusTone } from "./badge";
import { Box } from "./elements";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";

const sizes = {
  small: { box: "h-7 w-7", variant: "tag" },
  row: { box: "h-11 w-11", variant: "strong" },
  large: { box: "h-16 w-16", variant: "title" },
} as const;

export type AvatarSize = keyof typeof sizes;

type AvatarProps = {
  name: string;
  size?: AvatarSize;
  /** Colleagues are drawn solid, to tell them from clients. */
  solid?: boolean;
  /** A photo, laid over the initials. */
  children?: ReactNode;
};

export function Avatar({ name, size = "row", solid, children }: AvatarProps): ReactNode {
  const { box, variant } = sizes[size];
  return (
    <Box
      aria-hidden
      className={clsx(
        "items-center justify-center rounded-full",
        Boolean(children) && "relative overflow-hidden",
        box,
        solid ? "bg-ink" : "bg-well",
      )}
    >
      <Text variant={variant} tone={solid ? "page" : "ink"} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
      {children}
    </Box>
  );
}

export function IconWell({ icon, tone = "ink" }: { icon: Glyph; tone?: StatusTone }): ReactNode {
  return (
    <Box className={clsx("h-11 w-11 items-center justify-center rounded-well", statusFills[tone])}>
      <Icon glyph={icon} tone={tone} />
    </Box>
  );
}

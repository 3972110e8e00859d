import { clsx } from "clsx";
import { memo, type ReactNode } from "react";

import { Box } from "./elements";
import { type Glyph, Icon } from "./icon";
import { Text, type Tone } from "./text";

export const statusFills = {
  ink: "bg-well",
  quiet: "bg-well",
  good: "bg-good-fill",
  caution: "bg-caution-fill",
  bad: "bg-bad-fill",
};

export type StatusTone = keyof typeof statusFills;

type BadgeProps = { label: string; icon?: Glyph; tone?: StatusTone };

export const Badge = memo(function Badge({ label, icon, tone = "ink" }: BadgeProps): ReactNode {
  return (
    <Box
      className={clsx(
        "max-w-full flex-row items-center gap-1 rounded-full px-2 py-1",
        statusFills[tone],
      )}
    >
      {icon && <Icon glyph={icon} size={12} tone={tone} />}
      <Text variant="tag" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Box>
  );
});

type RemarkProps = { label: string; icon: Glyph; tone?: Tone; strong?: boolean };

/** A few small words after an icon. */
export const Remark = memo(function Remark({
  label,
  icon,
  tone = "quiet",
  strong,
}: RemarkProps): ReactNode {
  return (
    <Box className="shrink flex-row items-center gap-1">
      <Icon glyph={icon} size={14} tone={tone} />
      <Text variant={strong ? "label" : "note"} tone={tone} className="shrink">
        {label}
      </Text>
    </Box>
  );
});

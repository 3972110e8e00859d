import { clsx } from "clsx";
import { memo, type ReactNode } from "react";

import { Box } from "@/shared/components/ui/elements";
import { Icon } from "@/shared/components/ui/icon";
import { Text } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { haptics } from "@/shared/lib/device/haptics";

import type { Tab } from "../lib/tabs";

type TabButtonProps = { tab: Tab; current: boolean; className?: string; onPress(tab: Tab): void };

export const TabButton = memo(function TabButton({
  tab,
  current,
  className,
  onPress,
}: TabButtonProps): ReactNode {
  const tone = current ? "accent" : "quiet";
  return (
    <Touchable
      role="tab"
      aria-selected={current}
      className={clsx("min-h-14 items-center justify-center gap-0.5 rounded-field", className)}
      onPress={() => {
        haptics.selection();
        onPress(tab);
      }}
    >
      <Box
        className={clsx(
          "h-8 w-12 items-center justify-center rounded-full",
          current ? "bg-tint" : "bg-card",
        )}
      >
        <Icon glyph={tab.icon} size={22} tone={tone} />
      </Box>
      <Text variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {tab.label}
      </Text>
    </Touchable>
  );
});

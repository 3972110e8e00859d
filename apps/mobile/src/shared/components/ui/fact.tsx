import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";

import { hasLargeText } from "@/shared/lib/theme/layout";

import { Box } from "./elements";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type FactProps = { label: string; children: ReactNode; onPress?(): void };

/** One line of a detail screen: a label, and its value as text or as anything else. */
export function Fact({ label, children, onPress }: FactProps): ReactNode {
  const layout = "min-h-11 flex-row items-start gap-3 border-b border-rule py-2.5";
  const large = hasLargeText();
  const caption = (
    <Text variant="note" tone="quiet" className={large ? undefined : "w-24 pt-0.5"}>
      {label}
    </Text>
  );
  const content = (
    <>
      {!large && caption}
      <Box className="flex-1">
        {large && caption}
        {typeof children === "string" ? (
          <Text selectable={!onPress} numberOfLines={onPress && 2}>
            {children}
          </Text>
        ) : (
          children
        )}
      </Box>
      {onPress && <Icon glyph={ChevronRight} tone="quiet" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={layout}>
      {content}
    </Touchable>
  ) : (
    <Box className={layout}>{content}</Box>
  );
}

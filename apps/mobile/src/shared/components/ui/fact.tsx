import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";

import { Box } from "./elements";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type FactProps = { label: string; children: ReactNode; onPress?(): void };

/** One line of a detail screen: a label, and its value as text or as anything else. */
export function Fact({ label, children, onPress }: FactProps): ReactNode {
  const layout = "min-h-11 flex-row items-start gap-3 border-b border-rule py-2.5";
  const content = (
    <>
      <Text variant="note" tone="quiet" className="w-24 pt-0.5">
        {label}
      </Text>
      <Box className="flex-1">
        {typeof children === "string" ? <Text selectable={!onPress}>{children}</Text> : children}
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

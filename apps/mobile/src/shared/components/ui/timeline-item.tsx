import type { ReactNode } from "react";

import { Box } from "./elements";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type TimelineItemProps = {
  icon: Glyph;
  title: string;
  when: string;
  note?: string | null;
  last?: boolean;
  onPress?(): void;
  children?: ReactNode;
};

export function TimelineItem({
  icon,
  title,
  when,
  note,
  last,
  onPress,
  children,
}: TimelineItemProps): ReactNode {
  const content = (
    <Box className="min-h-14 flex-row gap-3">
      <Box className="items-center gap-1 pb-1">
        <Box className="h-8 w-8 items-center justify-center rounded-full bg-well">
          <Icon glyph={icon} size={16} />
        </Box>
        {!last && <Box className="w-px flex-1 bg-rule" />}
      </Box>
      <Box className="flex-1 items-start gap-0.5 pb-4 pt-1">
        <Box className="w-full flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="strong">{title}</Text>
          <Text variant="note" tone="quiet">
            {when}
          </Text>
        </Box>
        {note ? (
          <Text variant="note" tone="quiet" className="w-full">
            {note}
          </Text>
        ) : null}
        {children}
      </Box>
    </Box>
  );
  return onPress ? (
    <Touchable onPress={onPress} className="rounded-small">
      {content}
    </Touchable>
  ) : (
    content
  );
}

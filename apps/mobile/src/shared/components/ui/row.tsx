import { clsx } from "clsx";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { type Role } from "react-native";

import { hasLargeText, isSmallPhone } from "@/shared/lib/theme/layout";

import { Box } from "./elements";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type RowProps = {
  /** An avatar or an icon well. */
  start: ReactNode;
  title: ReactNode;
  /** A badge beside the title. */
  flag?: ReactNode;
  note?: ReactNode;
  /** Values or badges on the right. */
  end?: ReactNode;
  /** The title and the note may each take a second line. */
  wraps?: boolean;
  chevron?: boolean;
  /** A button of its own on the right, such as call or tick. */
  control?: ReactNode;
  /** Its detail is open beside the list. */
  selected?: boolean;
  /** The last row of a group has no hairline. */
  last?: boolean;
  role?: Role;
  checked?: boolean;
  onPress?(): void;
};

export function Row({
  start,
  title,
  flag,
  note,
  end,
  wraps,
  chevron,
  control,
  selected,
  last,
  role,
  checked,
  onPress,
}: RowProps): ReactNode {
  const layout = "min-h-row flex-1 flex-row items-center gap-3 rounded-field px-3 py-2";
  const large = hasLargeText();
  const lines = large || wraps ? 2 : 1;
  const cramped = large || ((control || chevron) && end && isSmallPhone());
  // A choice's mark does not grow with the text, so it keeps its place.
  const endBelow = cramped && checked === undefined;
  const content = (
    <>
      {start}
      <Box className="flex-1">
        <Box className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" numberOfLines={lines} className="shrink">
            {title}
          </Text>
          {flag}
        </Box>
        {note ? (
          <Text variant="note" tone="quiet" numberOfLines={lines}>
            {note}
          </Text>
        ) : null}
        {end && endBelow ? (
          <Box className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">{end}</Box>
        ) : null}
      </Box>
      {end && !endBelow ? <Box className="max-w-[45%] items-end gap-1">{end}</Box> : null}
      {chevron && <Icon glyph={ChevronRight} tone="quiet" />}
    </>
  );
  return (
    <Box
      className={clsx("relative -mx-3 flex-row items-center rounded-field", selected && "bg-tint")}
    >
      {onPress ? (
        <Touchable role={role} aria-checked={checked} onPress={onPress} className={layout}>
          {content}
        </Touchable>
      ) : (
        <Box className={layout}>{content}</Box>
      )}
      {control ? <Box className="pr-3">{control}</Box> : null}
      {!last && !selected && <Box className="absolute bottom-0 left-[68px] right-3 h-px bg-rule" />}
    </Box>
  );
}

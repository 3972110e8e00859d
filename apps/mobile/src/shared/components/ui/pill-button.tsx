import type { ReactNode } from "react";

import type { Action } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** A small button on a row or a card. Its label also names the record, which its caption leaves to the eye. */
export function PillButton({
  label,
  caption,
  icon,
  onPress,
}: Action & { caption: string }): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-h-11 flex-row items-center justify-center gap-1 rounded-full bg-well px-3"
    >
      {icon && <Icon glyph={icon} size={16} />}
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
        {caption}
      </Text>
    </Touchable>
  );
}

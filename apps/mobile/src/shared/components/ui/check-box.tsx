import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";

import { Box } from "./elements";
import { Icon } from "./icon";

/** Stands in a row's avatar's place. Square, since a round tick closes a task. */
export function CheckBox({ checked }: { checked: boolean }): ReactNode {
  return (
    <Box
      className={clsx(
        "m-2 h-7 w-7 items-center justify-center rounded-small border",
        checked ? "border-accent bg-accent" : "border-field-edge bg-page",
      )}
    >
      {checked && <Icon glyph={Check} size={16} tone="on-accent" />}
    </Box>
  );
}

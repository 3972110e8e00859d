import { clsx } from "clsx";
import type { ReactNode } from "react";

import { haptics } from "@/shared/lib/device/haptics";

import { Box } from "./elements";
import { Text } from "./text";
import { Touchable } from "./touchable";

type ToggleProps = {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
  children?: ReactNode;
};

/** A labelled switch. The whole line is the target, and `children` go under the label. */
export function Toggle({ label, value, disabled, onChange, children }: ToggleProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        haptics.selection();
        onChange(!value);
      }}
      className="min-h-12 flex-row items-center gap-3 rounded-small py-2"
    >
      <Box className="flex-1">
        <Text variant="strong">{label}</Text>
        {children}
      </Box>
      <Box
        className={clsx(
          "h-8 w-[52px] justify-center rounded-full border px-[3px]",
          value ? "items-end border-accent bg-accent" : "items-start border-field-edge bg-well",
        )}
      >
        <Box className={clsx("h-6 w-6 rounded-full", value ? "bg-on-accent" : "bg-field-edge")} />
      </Box>
    </Touchable>
  );
}

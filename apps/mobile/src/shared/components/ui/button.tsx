import { clsx } from "clsx";
import type { ReactNode } from "react";

import { type Glyph, Icon } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Touchable } from "./touchable";

const looks = {
  main: { fill: "bg-accent", tone: "on-accent" },
  quiet: { fill: "bg-well", tone: "ink" },
  plain: { fill: null, tone: "ink" },
  danger: { fill: "bg-bad-fill", tone: "bad" },
} as const;

export type Action = { label: string; icon?: Glyph; onPress(): void };

type ButtonProps = Action & {
  look?: keyof typeof looks;
  /** 56 high rather than 44. A main button is, unless told otherwise. */
  tall?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
};

export function Button({
  label,
  icon,
  onPress,
  look = "quiet",
  tall = look === "main",
  busy,
  disabled,
  className,
}: ButtonProps): ReactNode {
  const { fill, tone } = looks[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={onPress}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-full px-5 py-2",
        tall ? "min-h-14" : "min-h-11",
        fill,
        className,
      )}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon glyph={icon} tone={tone} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  children,
}: Required<Action> & { children?: ReactNode }): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="relative h-11 w-11 items-center justify-center rounded-full"
    >
      <Icon glyph={icon} size={22} />
      {children}
    </Touchable>
  );
}

export function TextButton({ label, onPress }: Action): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center rounded-full px-3"
    >
      <Text variant="strong" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

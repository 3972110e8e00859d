import { clsx } from "clsx";
import type { ReactNode } from "react";

import { haptics } from "@/shared/lib/device/haptics";
import { hasLargeText } from "@/shared/lib/theme/layout";

import { Box } from "./elements";
import { Field, type FieldProps } from "./field";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export type Choice<T> = { value: T; label: string; icon?: Glyph };

export type ChoiceProps<T> = FieldProps & {
  choices: Choice<T>[];
  value: NoInfer<T> | null | undefined;
  onChange(value: T): void;
};

const columnWidths = { 2: "min-w-[45%]", 3: "min-w-[30%]", 6: "min-w-[14%]" };

type ChipsProps<T> = ChoiceProps<T> & { columns?: keyof typeof columnWidths };

/** One choice among a few, as pills. */
export function Chips<T>({
  label,
  error,
  choices,
  value,
  onChange,
  columns,
}: ChipsProps<T>): ReactNode {
  const fillsRows = columns !== undefined || choices.length <= 4;
  // With large text, a long label needs a row to itself.
  const halves = columns === 2 && !hasLargeText();
  return (
    <Box role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const tone = chosen ? "accent" : "ink";
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => {
              haptics.selection();
              onChange(choice.value);
            }}
            className={clsx(
              "min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border py-1",
              fillsRows ? "grow px-1.5" : "px-4",
              columns && columnWidths[columns],
              halves && "basis-[45%]",
              chosen ? "border-accent bg-tint" : ["bg-well", error ? "border-bad" : "border-well"],
            )}
          >
            {choice.icon && <Icon glyph={choice.icon} size={16} tone={tone} />}
            <Text variant="label" tone={tone} numberOfLines={2} className="shrink text-center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}

export function ChipsField<T>(props: ChipsProps<T>): ReactNode {
  return (
    <Field label={props.label} error={props.error}>
      <Chips {...props} />
    </Field>
  );
}

import type { BaseFields } from "@placecard/domain";
import { type ReactNode, useState } from "react";

import { choicesOf } from "@/shared/lib/i18n/record-words";

import { ChipsField } from "../ui/chips";
import type { Glyph } from "../ui/icon";
import { type FieldOf, useField } from "./use-field";

type FormChipsProps<Fields extends BaseFields> = FieldOf<Fields> & {
  values: readonly string[];
  looks?: Record<string, { icon: Glyph }>;
  columns?: 2 | 3;
};

export function FormChips<Fields extends BaseFields>({
  values,
  looks,
  columns,
  ...field
}: FormChipsProps<Fields>): ReactNode {
  const { label, error, value, onChange } = useField<string, Fields>(field);
  // A record keeps its value even when that is no longer on offer.
  const [held] = useState(value);
  const offered = held && !values.includes(held) ? [...values, held] : values;
  const choices = choicesOf(field.form.kind.entity, field.name, offered).map((choice) => ({
    ...choice,
    icon: looks?.[choice.value]?.icon,
  }));
  return (
    <ChipsField
      label={label}
      error={error}
      value={value}
      onChange={onChange}
      choices={choices}
      columns={columns}
    />
  );
}

import type { BaseFields } from "@placecard/domain";
import type { ReactNode } from "react";

import { choicesOf } from "@/shared/lib/i18n/record-words";

import { Field } from "../ui/field";
import { PickerBox } from "../ui/picker-box";
import { type FieldOf, useField } from "./use-field";

type FormPickerProps<Fields extends BaseFields, T> = FieldOf<Fields> & {
  values: readonly T[];
  /** For a choice that sets other fields too. */
  onChoose?(value: T): void;
};

export function FormPicker<Fields extends BaseFields, T extends string>({
  values,
  onChoose,
  ...field
}: FormPickerProps<Fields, T>): ReactNode {
  const { label, error, value, onChange } = useField<T, Fields>(field);
  return (
    <Field label={label} error={error}>
      <PickerBox<T>
        label={label}
        error={error}
        choices={choicesOf(field.form.kind.entity, field.name, values)}
        value={value}
        onChange={onChoose ?? onChange}
      />
    </Field>
  );
}

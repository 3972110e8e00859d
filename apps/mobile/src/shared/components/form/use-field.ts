import type { BaseFields } from "@placecard/domain";
import type { Ref } from "react";
import { type Path, useController } from "react-hook-form";
import type { TextInput } from "react-native";

import { fieldLabel } from "@/shared/lib/i18n/record-words";

import type { RecordForm } from "./use-record-form";

export type FieldOf<Fields extends BaseFields> = { form: RecordForm<Fields>; name: Path<Fields> };

type BoundField<Value> = {
  label: string;
  error?: string;
  value: Value | null;
  onChange(value: Value | null): void;
  inputRef: Ref<TextInput>;
};

/** Ties a control to one field of a record's form: its label, value and error. */
export function useField<Value, Fields extends BaseFields>({
  form,
  name,
}: FieldOf<Fields>): BoundField<Value> {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    label: fieldLabel(form.kind.entity, name),
    error: fieldState.error?.message,
    value: field.value as Value | null,
    inputRef: field.ref,
    onChange: (value) => form.change({ [name]: value } as Partial<Fields>),
  };
}

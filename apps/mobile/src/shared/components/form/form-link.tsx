import type { BaseFields, BaseRecord } from "@placecard/domain";
import type { ReactNode } from "react";

import { useRecord } from "@/shared/lib/data/use-record";

import { RecordPicker, type RecordPickerProps } from "../records/record-picker";
import { Field } from "../ui/field";
import { SelectBox } from "../ui/select-box";
import { Sheet, useSheet } from "../ui/sheet";
import { type FieldOf, useField } from "./use-field";

type FormLinkProps<Fields extends BaseFields, R extends BaseRecord> = FieldOf<Fields> &
  Pick<RecordPickerProps<R>, "kind" | "searchHint" | "noteOf"> & { placeholder: string };

/** A field that holds another record, found by search. */
export function FormLink<Fields extends BaseFields, R extends BaseRecord>({
  form,
  name,
  placeholder,
  ...picker
}: FormLinkProps<Fields, R>): ReactNode {
  const { label, error, value, onChange } = useField<string, Fields>({ form, name });
  const { record } = useRecord(picker.kind, value);
  const sheet = useSheet();

  function choose(id: string | null): void {
    onChange(id);
    sheet.onClose();
  }

  return (
    <Field label={label} error={error}>
      <SelectBox
        label={label}
        error={error}
        value={record && picker.kind.title(record)}
        placeholder={placeholder}
        onPress={sheet.show}
      />
      <Sheet {...sheet} tall title={label}>
        <RecordPicker {...picker} chosenId={value} onChoose={({ id }) => choose(id)} />
      </Sheet>
    </Field>
  );
}

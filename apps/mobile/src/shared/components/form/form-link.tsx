import { type BaseFields, type BaseRecord, fold } from "@placecard/domain";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { useRecord } from "@/shared/lib/data/use-record";
import { t } from "@/shared/lib/i18n/i18n";

import { RecordPicker, type RecordPickerProps } from "../records/record-picker";
import { Button } from "../ui/button";
import { Field } from "../ui/field";
import { SelectBox } from "../ui/select-box";
import { Sheet, useSheet } from "../ui/sheet";
import { showFailure } from "../ui/toasts";
import { type FieldOf, useField } from "./use-field";

type FormLinkProps<Fields extends BaseFields, R extends BaseRecord> = FieldOf<Fields> &
  Pick<RecordPickerProps<R>, "kind" | "searchHint" | "noteOf"> & {
    placeholder: string;
    /** Shown in place of the field's own. */
    error?: string;
    /** The link may be left empty. */
    optional?: boolean;
    /** Lets the user make the record from its name, without leaving the form. */
    creating?: { label(name: string): string; create(name: string): Promise<R> };
  };

/** A field that holds another record, found by search. */
export function FormLink<Fields extends BaseFields, R extends BaseRecord>({
  form,
  name,
  placeholder,
  error: given,
  optional,
  creating,
  ...picker
}: FormLinkProps<Fields, R>): ReactNode {
  const { label, error: own, value, onChange } = useField<string, Fields>({ form, name });
  const error = given ?? own;
  const { record } = useRecord(picker.kind, value);
  const sheet = useSheet();

  function choose(id: string | null): void {
    onChange(id);
    sheet.onClose();
  }

  function create(name: string): void {
    // The sheet is still on screen while it closes, and a second tap must not make a twin.
    if (!sheet.open) return;
    sheet.onClose();
    creating?.create(name).then(({ id }) => onChange(id), showFailure);
  }

  function extra(typed: string, found: R[]): ReactNode {
    if (creating && typed && !found.some((each) => fold(picker.kind.title(each)) === fold(typed))) {
      return <Button icon={Plus} label={creating.label(typed)} onPress={() => create(typed)} />;
    }
    return (
      optional && value && <Button label={t("common.leaveEmpty")} onPress={() => choose(null)} />
    );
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
        <RecordPicker
          {...picker}
          chosenId={value}
          extra={extra}
          onChoose={({ id }) => choose(id)}
        />
      </Sheet>
    </Field>
  );
}

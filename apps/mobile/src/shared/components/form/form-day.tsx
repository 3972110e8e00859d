import { type BaseFields, dayOf, startOfDayIn } from "@placecard/domain";
import Calendar from "lucide-react-native/icons/calendar";
import type { ReactNode } from "react";

import { calendarDayText } from "@/shared/lib/format/dates";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";

import { Button } from "../ui/button";
import { CalendarSheet } from "../ui/calendar-sheet";
import { Field, type FieldProps } from "../ui/field";
import { SelectBox } from "../ui/select-box";
import { useSheet } from "../ui/sheet";
import { type FieldOf, useField } from "./use-field";

/** A field that holds a calendar date. */
export function FormDay<Fields extends BaseFields>({
  optional,
  placeholder,
  ...field
}: FieldOf<Fields> & { optional?: boolean; placeholder?: string }): ReactNode {
  const bound = useField<string, Fields>(field);
  const onClear = optional ? () => bound.onChange(null) : undefined;
  return <DayField {...bound} placeholder={placeholder} onClear={onClear} />;
}

type DayFieldProps = FieldProps & {
  value: string | null;
  placeholder?: string;
  onChange(day: string): void;
  /** Given when the field may be left empty. */
  onClear?(): void;
};

export function DayField({
  label,
  error,
  value,
  placeholder = t("dates.chooseDate"),
  onChange,
  onClear,
}: DayFieldProps): ReactNode {
  const today = useHotelToday();
  const sheet = useSheet();

  function clear(): void {
    onClear?.();
    sheet.onClose();
  }

  return (
    <Field label={label} error={error}>
      <SelectBox
        label={label}
        error={error}
        icon={Calendar}
        value={value && calendarDayText(value, today)}
        placeholder={placeholder}
        onPress={sheet.show}
      />
      <CalendarSheet
        {...sheet}
        title={label}
        value={value ? startOfDayIn(value) : null}
        onChange={(day) => onChange(dayOf(day))}
      >
        {onClear && value && <Button label={t("common.leaveEmpty")} onPress={clear} />}
      </CalendarSheet>
    </Field>
  );
}

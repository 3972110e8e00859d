import { type BaseFields, type LostReason, lostReasons } from "@placecard/domain";
import type { ReactNode } from "react";

import { t } from "@/shared/lib/i18n/i18n";

import { ChipsField } from "../ui/chips";
import { type FieldOf, useField } from "./use-field";

/** Asks why something was lost. It may be skipped, and a second tap takes the answer back. */
export function FormLostReason<Fields extends BaseFields>(field: FieldOf<Fields>): ReactNode {
  const { error, value, onChange } = useField<LostReason, Fields>(field);
  return (
    <ChipsField
      label={t("enquiry.askReason")}
      error={error}
      columns={3}
      choices={lostReasons.map((each) => ({
        value: each,
        label: t(`enquiry.lostReasons.${each}`),
      }))}
      value={value}
      onChange={(chosen) => onChange(chosen === value ? null : chosen)}
    />
  );
}

import type { BaseFields } from "@placecard/domain";
import type { ReactNode } from "react";

import { useTeam } from "@/shared/lib/data/use-team";
import { t } from "@/shared/lib/i18n/i18n";

import { AssigneeSheet } from "../records/assignee-sheet";
import { ColleagueAvatar } from "../records/colleague";
import { Field } from "../ui/field";
import { SelectBox } from "../ui/select-box";
import { useSheet } from "../ui/sheet";
import { type FieldOf, useField } from "./use-field";

export function FormAssignee<Fields extends BaseFields>(field: FieldOf<Fields>): ReactNode {
  const { label, error, value, onChange } = useField<string, Fields>(field);
  const { kind, seen } = field.form;
  const chosen = useTeam().find(({ id }) => id === value);
  const sheet = useSheet();
  return (
    <Field label={label} error={error}>
      <SelectBox
        label={label}
        error={error}
        value={chosen?.full_name}
        placeholder={t("record.unassigned")}
        start={chosen && <ColleagueAvatar id={chosen.id} name={chosen.full_name} size="small" />}
        onPress={sheet.show}
      />
      <AssigneeSheet
        {...sheet}
        title={label}
        entity={kind.entity}
        chosen={value ? [value] : []}
        kept={seen ? kind.assignees(seen) : []}
        onChoose={onChange}
      />
    </Field>
  );
}

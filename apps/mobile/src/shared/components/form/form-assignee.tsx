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

/** For a field that holds one colleague, or a list of them. */
export function FormAssignee<Fields extends BaseFields>(field: FieldOf<Fields>): ReactNode {
  const { label, error, value, onChange } = useField<string | string[], Fields>(field);
  const { kind, seen } = field.form;
  const multiple = Array.isArray(value);
  const ids = [value ?? []].flat();
  const chosen = useTeam().filter(({ id }) => ids.includes(id));
  const sheet = useSheet();
  const toggled = (id: string): string[] =>
    ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];

  return (
    <Field label={label} error={error}>
      <SelectBox
        label={label}
        error={error}
        value={chosen.map(({ full_name }) => full_name).join(", ")}
        placeholder={t("record.unassigned")}
        start={chosen.slice(0, 3).map(({ id, full_name }) => (
          <ColleagueAvatar key={id} id={id} name={full_name} size="small" />
        ))}
        onPress={sheet.show}
      />
      <AssigneeSheet
        {...sheet}
        title={label}
        entity={kind.entity}
        multiple={multiple}
        chosen={ids}
        kept={seen ? kind.assignees(seen) : []}
        onChoose={(id) => onChange(multiple ? toggled(id) : id)}
      />
    </Field>
  );
}

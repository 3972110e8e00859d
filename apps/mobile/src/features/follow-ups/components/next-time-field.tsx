import { type FollowUpFields, isToDo } from "@placecard/domain";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";

import { useField } from "@/shared/components/form/use-field";
import type { RecordForm } from "@/shared/components/form/use-record-form";
import { Chips } from "@/shared/components/ui/chips";
import { Field } from "@/shared/components/ui/field";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";

import { quickChoices } from "../lib/follow-up-looks";
import { type QuickTime, quickTimes } from "../lib/quick-times";
import { MomentBoxes } from "./moment-boxes";

export function NextTimeField({ form }: { form: RecordForm<FollowUpFields> }): ReactNode {
  const { label, error, value, onChange } = useField<string, FollowUpFields>({
    form,
    name: "next_at",
  });
  const [quick, setQuick] = useState<{ name: QuickTime; gave: string } | null>(null);
  const today = useToday();
  // On one that is over, "Tomorrow" would look like a plan and remind nobody.
  const planning = isToDo({ status: useWatch({ control: form.control, name: "status" }) });

  function chooseQuick(name: QuickTime): void {
    const gave = quickTimes(new Date())[name].toISOString();
    setQuick({ name, gave });
    onChange(gave);
  }

  return (
    <Field label={planning ? label : t("follow_up.when")} error={error}>
      <MomentBoxes value={value} error={error} onChange={onChange} />
      {planning && (
        <Chips
          label={t("follow_up.quick.label")}
          columns={2}
          choices={quickChoices(today)}
          value={quick?.gave === value ? quick.name : null}
          onChange={chooseQuick}
        />
      )}
    </Field>
  );
}

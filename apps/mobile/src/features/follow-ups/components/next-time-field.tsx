import type { FollowUpFields } from "@placecard/domain";
import { type ReactNode, useState } from "react";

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

  function chooseQuick(name: QuickTime): void {
    const gave = quickTimes(new Date())[name].toISOString();
    setQuick({ name, gave });
    onChange(gave);
  }

  return (
    <Field label={label} error={error}>
      <MomentBoxes value={value} error={error} onChange={onChange} />
      <Chips
        label={t("follow_up.quick.label")}
        columns={2}
        choices={quickChoices(useToday())}
        value={quick?.gave === value ? quick.name : null}
        onChange={chooseQuick}
      />
    </Field>
  );
}

import { type Lead, type LeadFields, leads } from "@placecard/domain";
import { useState } from "react";

import { type RecordForm, useRecordForm } from "@/shared/components/form/use-record-form";
import { t } from "@/shared/lib/i18n/i18n";

import { leadSteps } from "./lead-sections";

type LeadForm = {
  form: RecordForm<LeadFields>;
  step: number;
  goTo(step: number): Promise<void>;
  save(): Promise<void>;
};

export function useLeadForm(record: Lead | undefined): LeadForm {
  const [step, setStep] = useState(0);
  const form = useRecordForm({
    kind: leads,
    title: t(record ? "lead.edit" : "lead.new"),
    record,
    savedMessage: t("lead.saved"),
  });

  /** Stops at the first of these steps that is not valid, and shows why. */
  async function passesSteps(from: number, to: number): Promise<boolean> {
    for (let index = from; index < to; index++) {
      if (await form.passes(leadSteps[index]?.fields)) continue;
      setStep(index);
      return false;
    }
    return true;
  }

  return {
    form,
    step,
    async goTo(target) {
      // Going back is always allowed: nobody should have to pick a rating to mend a name.
      if (await passesSteps(step, target)) setStep(target);
    },
    async save() {
      if (await passesSteps(0, leadSteps.length)) await form.save();
    },
  };
}

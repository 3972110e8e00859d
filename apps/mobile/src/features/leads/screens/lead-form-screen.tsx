import { type Lead, leads } from "@placecard/domain";
import type { ReactNode } from "react";

import { FormRoute } from "@/shared/components/form/form-route";
import { FormScreen } from "@/shared/components/form/form-screen";
import { Button } from "@/shared/components/ui/button";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { t } from "@/shared/lib/i18n/i18n";

import { LeadStepFields } from "../components/lead-step-fields";
import { StepBar } from "../components/step-bar";
import { leadSteps } from "../lib/lead-sections";
import { useLeadForm } from "../lib/use-lead-form";

function LeadForm({ record }: { record?: Lead }): ReactNode {
  const { form, step, goTo, save } = useLeadForm(record);
  const name = leadSteps[step]?.name ?? "personal";
  const hasNext = step < leadSteps.length - 1;
  // An edit can be saved from any step.
  const canSave = Boolean(record) || !hasNext;

  return (
    <FormScreen
      form={form}
      step={step}
      buttons={
        <>
          {step > 0 && (
            <Button
              tall
              label={t("form.back")}
              onPress={() => void goTo(step - 1)}
              className="grow"
            />
          )}
          {hasNext && (
            <Button
              tall
              look={canSave ? "quiet" : "main"}
              label={t("form.next")}
              onPress={() => void goTo(step + 1)}
              className={canSave ? "grow" : "grow-[4]"}
            />
          )}
          {canSave && (
            <Button
              look="main"
              label={t("common.save")}
              onPress={() => void save()}
              className="grow-[4]"
            />
          )}
        </>
      }
    >
      <StepBar step={step} onChoose={(target) => void goTo(target)} />
      <SectionTitle
        title={t(`lead.sections.${name}`)}
        note={t("form.stepOf", { step: step + 1, steps: leadSteps.length })}
        className=""
      />
      <LeadStepFields form={form} step={name} />
    </FormScreen>
  );
}

export function LeadFormScreen(): ReactNode {
  return <FormRoute kind={leads} title={t("lead.edit")} form={LeadForm} />;
}

import { type Deal, deals, dealStages, stageProbabilities } from "@placecard/domain";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { FormRoute } from "@/shared/components/form/form-route";
import { FormScreen } from "@/shared/components/form/form-screen";
import { useRecordForm } from "@/shared/components/form/use-record-form";
import { t } from "@/shared/lib/i18n/i18n";

import { DealFormFields } from "../components/deal-form-fields";

function DealForm({ record }: { record?: Deal }): ReactNode {
  const params = useLocalSearchParams<{ account?: string; stage?: string }>();
  const stage = dealStages.find((each) => each === params.stage) ?? "prospect";
  const form = useRecordForm({
    kind: deals,
    title: t(record ? "deal.edit" : "deal.new"),
    record,
    initial: { account_id: params.account, stage, probability: stageProbabilities[stage] },
    alwaysNamed: ["probability"],
    savedMessage: t("deal.saved"),
  });
  return (
    <FormScreen form={form}>
      <DealFormFields form={form} />
    </FormScreen>
  );
}

export function DealFormScreen(): ReactNode {
  return <FormRoute kind={deals} title={t("deal.edit")} form={DealForm} />;
}

import { dealFromLead, deals, type Lead, leads } from "@placecard/domain";
import type { ReactNode } from "react";

import { FormRoute } from "@/shared/components/form/form-route";
import { FormScreen } from "@/shared/components/form/form-screen";
import { useRecordForm } from "@/shared/components/form/use-record-form";
import { t } from "@/shared/lib/i18n/i18n";
import { useWorkspace } from "@/shared/lib/session/use-session";

import { DealFormFields } from "../components/deal-form-fields";
import { convert } from "../lib/convert";

function ConvertForm({ lead }: { lead: Lead }): ReactNode {
  const workspace = useWorkspace();
  const form = useRecordForm({
    kind: deals,
    title: t("deal.convert"),
    initial: dealFromLead(lead),
    create: (values) => convert(workspace, lead, values),
    savedMessage: t("deal.converted"),
  });
  return (
    <FormScreen form={form}>
      <DealFormFields form={form} company={lead.company_name} />
    </FormScreen>
  );
}

function OnLead({ record }: { record?: Lead }): ReactNode {
  return record && <ConvertForm lead={record} />;
}

export function ConvertLeadScreen(): ReactNode {
  return <FormRoute kind={leads} title={t("deal.convert")} form={OnLead} />;
}

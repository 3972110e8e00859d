import { type Account, accounts } from "@placecard/domain";
import type { ReactNode } from "react";

import { FormRoute } from "@/shared/components/form/form-route";
import { FormScreen } from "@/shared/components/form/form-screen";
import { FormText } from "@/shared/components/form/form-text";
import { useRecordForm } from "@/shared/components/form/use-record-form";
import { t } from "@/shared/lib/i18n/i18n";

function AccountForm({ record }: { record?: Account }): ReactNode {
  const form = useRecordForm({
    kind: accounts,
    title: t(record ? "account.edit" : "account.new"),
    record,
    savedMessage: t("account.saved"),
  });
  return (
    <FormScreen form={form}>
      <FormText form={form} name="name" next="phone" />
      <FormText form={form} name="phone" as="phone" next="email" />
      <FormText form={form} name="email" as="email" next="whatsapp" />
      <FormText form={form} name="whatsapp" as="phone" next="address" />
      <FormText form={form} name="address" />
    </FormScreen>
  );
}

export function AccountFormScreen(): ReactNode {
  return <FormRoute kind={accounts} title={t("account.edit")} form={AccountForm} />;
}

import { type Contact, contacts } from "@placecard/domain";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AccountField } from "@/features/accounts/components/account-field";
import { FormRoute } from "@/shared/components/form/form-route";
import { FormScreen } from "@/shared/components/form/form-screen";
import { FormText } from "@/shared/components/form/form-text";
import { PhoneMatches } from "@/shared/components/form/phone-matches";
import { useRecordForm } from "@/shared/components/form/use-record-form";
import { t } from "@/shared/lib/i18n/i18n";

function ContactForm({ record }: { record?: Contact }): ReactNode {
  const { account } = useLocalSearchParams<{ account?: string }>();
  const form = useRecordForm({
    kind: contacts,
    title: t(record ? "contact.edit" : "contact.new"),
    record,
    initial: { account_id: account },
    savedMessage: t("contact.saved"),
  });
  return (
    <FormScreen form={form}>
      <FormText form={form} name="full_name" next="designation" />
      <FormText form={form} name="designation" next="phone" />
      <AccountField form={form} name="account_id" />
      <FormText form={form} name="phone" as="phone" next="email" />
      <PhoneMatches form={form} name="phone" />
      <FormText form={form} name="email" as="email" next="whatsapp" />
      <FormText form={form} name="whatsapp" as="phone" />
      <PhoneMatches form={form} name="whatsapp" besides="phone" />
    </FormScreen>
  );
}

export function ContactFormScreen(): ReactNode {
  return <FormRoute kind={contacts} title={t("contact.edit")} form={ContactForm} />;
}

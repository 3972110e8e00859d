import { accounts, type BaseFields } from "@placecard/domain";
import type { ReactNode } from "react";

import { FormLink } from "@/shared/components/form/form-link";
import type { FieldOf } from "@/shared/components/form/use-field";
import { t } from "@/shared/lib/i18n/i18n";
import { useWorkspace } from "@/shared/lib/session/use-session";

export function AccountField<Fields extends BaseFields>({
  placeholder = t("account.choose"),
  ...field
}: FieldOf<Fields> & { placeholder?: string }): ReactNode {
  const { writes } = useWorkspace();
  return (
    <FormLink
      {...field}
      optional
      kind={accounts}
      placeholder={placeholder}
      searchHint={t("account.pickerHint")}
      noteOf={(account) => account.address}
      creating={{
        label: (name) => t("account.createNamed", { name }),
        create: (name) => writes.create(accounts, { name }),
      }}
    />
  );
}

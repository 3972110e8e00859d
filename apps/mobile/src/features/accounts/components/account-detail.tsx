import { type Account, accounts, contacts, deals } from "@placecard/domain";
import { router } from "expo-router";
import Building from "lucide-react-native/icons/building";
import type { ReactNode } from "react";

import { ContactRow } from "@/features/contacts/components/contact-row";
import { DealRow } from "@/features/deals/components/deal-row";
import { NextFollowUp } from "@/features/follow-ups/components/next-follow-up";
import { planAction } from "@/features/follow-ups/lib/plan-follow-up";
import { DetailHeading, DetailScreen } from "@/shared/components/records/detail-screen";
import { FieldFacts } from "@/shared/components/records/field-facts";
import { QuickActions, reachActions } from "@/shared/components/records/quick-actions";
import { RelatedList } from "@/shared/components/records/related-list";
import { IconWell } from "@/shared/components/ui/avatar";
import { useList } from "@/shared/lib/data/use-list";
import { t } from "@/shared/lib/i18n/i18n";

function AccountBody({ account }: { account: Account }): ReactNode {
  const own = { account_id: account.id };
  const parent = { entity: "account", id: account.id } as const;
  const params = { account: account.id };
  return (
    <>
      <DetailHeading record={account} name={account.name} start={<IconWell icon={Building} />} />
      <QuickActions
        actions={[...reachActions(account, { name: account.name, parent }), planAction(parent)]}
      />
      <NextFollowUp parent={parent} />
      <FieldFacts
        kind={accounts}
        record={account}
        fields={["phone", "email", "whatsapp", "address"]}
      />
      <RelatedList
        title={t("contact.many")}
        list={useList(contacts, own, { whole: true })}
        row={ContactRow}
        empty={t("contact.none")}
        add={{
          label: t("contact.new"),
          onPress: () => router.navigate({ pathname: "/contacts/new", params }),
        }}
      />
      <RelatedList
        title={t("deal.many")}
        list={useList(deals, own, { whole: true })}
        row={DealRow}
        empty={t("deal.none")}
        add={{
          label: t("deal.new"),
          onPress: () => router.navigate({ pathname: "/deals/new", params }),
        }}
      />
    </>
  );
}

export function AccountDetail({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen kind={accounts} id={id} title={t("account.one")}>
      {(account) => <AccountBody account={account} />}
    </DetailScreen>
  );
}

import { accounts, type Deal, leads } from "@placecard/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { NextAmong } from "@/features/follow-ups/components/next-follow-up";
import { planAction } from "@/features/follow-ups/lib/plan-follow-up";
import { usePlannedFor } from "@/features/follow-ups/lib/planned";
import { QuickActions, reachActions } from "@/shared/components/records/quick-actions";
import { useRecord } from "@/shared/lib/data/use-record";

import { useNextStage } from "../lib/use-next-stage";

/** The client is the person whose enquiry it was, or else the account. */
export function DealActions({ deal }: { deal: Deal }): ReactNode {
  const parent = { entity: "deal", id: deal.id } as const;
  const phone = useRecord(leads, deal.lead_id).record?.phone;
  const account = useRecord(accounts, deal.lead_id ? null : deal.account_id).record;
  const planned = usePlannedFor(parent);
  const nextStage = useNextStage(deal);
  return (
    <View className="pb-4">
      <QuickActions
        actions={[
          ...reachActions(
            { phone: phone ?? account?.phone, whatsapp: phone ?? account?.whatsapp },
            { name: deal.lead_name ?? deal.account_name ?? deal.name, parent },
          ),
          planAction(parent),
          ...(nextStage ? [nextStage] : []),
        ]}
      />
      <NextAmong planned={planned} />
    </View>
  );
}

import { deals, type Lead, leads } from "@placecard/domain";
import { router } from "expo-router";
import Handshake from "lucide-react-native/icons/handshake";
import type { ReactNode } from "react";

import { DealRow } from "@/features/deals/components/deal-row";
import { NextFollowUp } from "@/features/follow-ups/components/next-follow-up";
import { planAction } from "@/features/follow-ups/lib/plan-follow-up";
import { DetailHeading, DetailScreen } from "@/shared/components/records/detail-screen";
import { QuickActions, reachActions } from "@/shared/components/records/quick-actions";
import { Timeline } from "@/shared/components/timeline/timeline";
import { Avatar } from "@/shared/components/ui/avatar";
import { Badge } from "@/shared/components/ui/badge";
import { Box } from "@/shared/components/ui/elements";
import { useList } from "@/shared/lib/data/use-list";
import { t } from "@/shared/lib/i18n/i18n";
import { useIsRoomy } from "@/shared/lib/theme/layout";

import { ratingOf, statusOf } from "../lib/lead-looks";
import { LeadFacts } from "./lead-facts";

function DealsOfLead({ leadId }: { leadId: string }): ReactNode {
  return useList(deals, { lead_id: leadId }).items.map((deal) => (
    <Box key={deal.id} className="border-b border-rule">
      <DealRow record={deal} last />
    </Box>
  ));
}

function LeadBody({ lead }: { lead: Lead }): ReactNode {
  const roomy = useIsRoomy();
  const parent = { entity: "lead", id: lead.id } as const;
  const name = leads.title(lead);
  const column = roomy ? "flex-1" : undefined;

  return (
    <>
      <DetailHeading
        record={lead}
        name={name}
        note={lead.designation}
        start={<Avatar name={name} />}
      >
        <Badge {...ratingOf(lead)} />
        <Badge {...statusOf(lead)} />
      </DetailHeading>
      <QuickActions
        actions={[
          ...reachActions({ phone: lead.phone, whatsapp: lead.phone }, { name, parent }),
          planAction(parent),
          ...(lead.status === "converted"
            ? []
            : [
                {
                  label: t("deal.convert"),
                  short: t("deal.convertShort"),
                  icon: Handshake,
                  onPress: () => router.navigate(`/leads/convert/${lead.id}`),
                },
              ]),
        ]}
      />
      {lead.status === "converted" && <DealsOfLead leadId={lead.id} />}
      <NextFollowUp parent={parent} />
      <Box className={roomy ? "flex-row gap-8" : undefined}>
        <Box className={column}>
          <LeadFacts lead={lead} />
        </Box>
        <Box className={column}>
          <Timeline kind={leads} id={lead.id} />
        </Box>
      </Box>
    </>
  );
}

export function LeadDetail({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen kind={leads} id={id} title={t("lead.one")} placesTimeline>
      {(lead) => <LeadBody lead={lead} />}
    </DetailScreen>
  );
}

import { type Deal, deals } from "@placecard/domain";
import type { ReactNode } from "react";

import { DealBookings } from "@/features/diary/components/deal-bookings";
import { WithSpaces } from "@/features/diary/components/with-spaces";
import { EventSheetLink } from "@/features/events/components/event-sheet-link";
import { enquiryNames } from "@/features/leads/lib/enquiry";
import { ColleagueName } from "@/shared/components/records/colleague";
import { DetailHeading, DetailScreen } from "@/shared/components/records/detail-screen";
import { FieldFacts, LinkFact } from "@/shared/components/records/field-facts";
import { Badge } from "@/shared/components/ui/badge";
import { Bar } from "@/shared/components/ui/bar";
import { Fact } from "@/shared/components/ui/fact";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { t } from "@/shared/lib/i18n/i18n";

import { clientOf, stageOf } from "../lib/deal-looks";
import { DealActions } from "./deal-actions";
import { ValueCard } from "./value-card";

function dealBody(deal: Deal): ReactNode {
  return (
    <>
      <DetailHeading record={deal} name={deal.name} note={clientOf(deal)}>
        <Badge {...stageOf(deal)} />
      </DetailHeading>
      <DealActions deal={deal} />
      <ValueCard label={t("deal.fields.amount")} caption={t("deal.fields.amount")} value={deal}>
        <Bar share={deal.probability / 100} fill="bg-good" />
      </ValueCard>
      <EventSheetLink deal={deal} />
      <WithSpaces>
        <DealBookings deal={deal} />
      </WithSpaces>
      <SectionTitle title={t("deal.details")} />
      <Fact label={t("deal.fields.probability")}>
        {t("deal.percent", { percent: deal.probability })}
      </Fact>
      <FieldFacts
        kind={deals}
        record={deal}
        fields={["expected_close", "closed_at", "lost_reason", "category", ...enquiryNames]}
      />
      <LinkFact
        label={t("account.one")}
        entity="account"
        id={deal.account_id}
        name={deal.account_name}
      />
      <LinkFact label={t("lead.one")} entity="lead" id={deal.lead_id} name={deal.lead_name} />
      <Fact label={t("deal.fields.owner_id")}>
        <ColleagueName id={deal.owner_id} name={deal.owner_name} />
      </Fact>
    </>
  );
}

export function DealDetail({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen kind={deals} id={id} title={t("deal.one")}>
      {dealBody}
    </DetailScreen>
  );
}

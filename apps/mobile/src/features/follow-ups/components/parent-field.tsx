import {
  accounts,
  deals,
  type FollowUpFields,
  leads,
  type Parent,
  parentEntities,
  parentsIn,
} from "@placecard/domain";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";

import { clientOf } from "@/features/deals/lib/deal-looks";
import { leadNote } from "@/features/leads/lib/lead-looks";
import { FormLink } from "@/shared/components/form/form-link";
import type { RecordForm } from "@/shared/components/form/use-record-form";
import { Segments } from "@/shared/components/ui/segments";
import { t } from "@/shared/lib/i18n/i18n";

/** The lead, account or deal that a new follow-up is about. */
export function ParentField({ form }: { form: RecordForm<FollowUpFields> }): ReactNode {
  const [lead_id, account_id, deal_id] = useWatch({
    control: form.control,
    name: ["lead_id", "account_id", "deal_id"],
  });
  const [wanted, setWanted] = useState<Parent["entity"]>("lead");
  const entity = parentsIn({ lead_id, account_id, deal_id })[0]?.entity ?? wanted;
  const link = {
    form,
    name: `${entity}_id` as const,
    // Having no parent at all is reported on the lead.
    error: form.formState.errors.lead_id && t(`follow_up.choose.${entity}`),
    placeholder: t(`follow_up.choose.${entity}`),
    searchHint: t(`${entity}.searchHint`),
  };

  function choose(next: Parent["entity"]): void {
    setWanted(next);
    if (next !== entity) form.change({ [link.name]: null });
  }

  return (
    <>
      <Segments
        label={t("follow_up.about")}
        choices={parentEntities.map((value) => ({ value, label: t(`${value}.one`) }))}
        value={entity}
        onChange={choose}
      />
      {entity === "lead" && <FormLink {...link} kind={leads} noteOf={leadNote} />}
      {entity === "account" && (
        <FormLink {...link} kind={accounts} noteOf={({ address }) => address} />
      )}
      {entity === "deal" && <FormLink {...link} kind={deals} noteOf={clientOf} />}
    </>
  );
}

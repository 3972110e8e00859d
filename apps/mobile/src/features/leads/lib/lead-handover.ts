import { type Lead, leads } from "@placecard/domain";

import type { Handover } from "@/shared/components/records/reassignable-list";
import { dotted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";

import { leadNote } from "./lead-looks";

export const leadHandover: Handover<Lead> = {
  kind: leads,
  holders: (lead) => dotted(lead.assigned_to_name ?? t("record.unassigned"), leadNote(lead)),
  valuesFor: (assigned_to) => ({ assigned_to }),
};

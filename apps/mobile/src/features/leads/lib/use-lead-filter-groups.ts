import { type LeadFilters, leadRatings, leadSources, leadStatuses } from "@placecard/domain";

import type { FilterGroup } from "@/shared/components/records/search-and-filter";
import { useAssigneeChoices } from "@/shared/lib/data/use-team";
import { t } from "@/shared/lib/i18n/i18n";
import { choicesOf } from "@/shared/lib/i18n/record-words";
import { useIdentity } from "@/shared/lib/session/use-session";

export function useLeadFilterGroups(): FilterGroup<LeadFilters>[] {
  const { organization } = useIdentity();
  const assignees = useAssigneeChoices();

  return [
    {
      name: "status",
      label: t("lead.fields.status"),
      choices: choicesOf("lead", "status", leadStatuses),
    },
    {
      name: "rating",
      label: t("lead.fields.rating"),
      choices: choicesOf("lead", "rating", leadRatings),
    },
    { name: "assigned_to", label: t("lead.fields.assigned_to"), choices: assignees },
    {
      name: "category",
      label: t("lead.fields.category"),
      choices: choicesOf("lead", "category", organization.categories),
    },
    {
      name: "source",
      label: t("lead.fields.source"),
      choices: choicesOf("lead", "source", leadSources),
    },
  ];
}

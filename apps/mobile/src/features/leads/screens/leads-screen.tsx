import { type Lead, type LeadFilters, leads } from "@placecard/domain";
import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";

import { ReassignableList } from "@/shared/components/records/reassignable-list";
import { SearchAndFilter } from "@/shared/components/records/search-and-filter";
import { ListDetail } from "@/shared/components/shell/list-detail";
import { useFiltering } from "@/shared/lib/data/use-filtering";
import { useList } from "@/shared/lib/data/use-list";
import { t } from "@/shared/lib/i18n/i18n";

import { LeadDetail } from "../components/lead-detail";
import { LeadRow } from "../components/lead-row";
import { leadHandover } from "../lib/lead-handover";
import { useLeadFilterGroups } from "../lib/use-lead-filter-groups";

const shapeOf = ({ rating }: Lead): string => rating;

function LeadList(): ReactNode {
  const filtering = useFiltering<LeadFilters>();
  const list = useList(leads, filtering.filters);
  return (
    <ReassignableList
      handover={leadHandover}
      title={t("lead.many")}
      list={list}
      row={LeadRow}
      shapeOf={shapeOf}
      empty={{ icon: Users, message: t("lead.empty") }}
      onShowAll={filtering.showAll}
      create={{ label: t("lead.new"), onPress: () => router.navigate("/leads/new") }}
    >
      <SearchAndFilter
        label={t("lead.search")}
        placeholder={t("lead.searchHint")}
        filtering={filtering}
        groups={useLeadFilterGroups()}
      />
    </ReassignableList>
  );
}

export function LeadsScreen(): ReactNode {
  return (
    <ListDetail
      list={LeadList}
      detail={LeadDetail}
      icon={Users}
      invitation={t("lead.invitation")}
    />
  );
}

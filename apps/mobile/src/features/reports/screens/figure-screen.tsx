import {
  type BaseFilters,
  type BaseRecord,
  deals,
  followUps,
  leads,
  type ListedKind,
} from "@placecard/domain";
import { Redirect, useLocalSearchParams } from "expo-router";
import ChartColumn from "lucide-react-native/icons/chart-column";
import type { ComponentType, ReactNode } from "react";

import { DealCard } from "@/features/deals/components/deal-card";
import { FollowUpRow } from "@/features/follow-ups/components/follow-up-row";
import { LeadRow } from "@/features/leads/components/lead-row";
import { ListScreen, type RowProps } from "@/shared/components/records/list-screen";
import { Text } from "@/shared/components/ui/text";
import { useList } from "@/shared/lib/data/use-list";
import { t } from "@/shared/lib/i18n/i18n";

import { Aside } from "../components/parts";

type Listing<R extends BaseRecord> = { kind: ListedKind<R>; row: ComponentType<RowProps<R>> };

function Records<R extends BaseRecord>({
  kind,
  row,
  filters,
}: Listing<R> & { filters: BaseFilters }): ReactNode {
  const { title = t("reports.title"), note } = useLocalSearchParams<{
    title?: string;
    note?: string;
  }>();
  const list = useList(kind, filters);
  return (
    <ListScreen
      title={title}
      list={list}
      row={row}
      empty={{ icon: ChartColumn, message: t("reports.noRecords") }}
    >
      <Text variant="label">{note}</Text>
      {!list.fetched && !list.loading && list.items.length > 0 && (
        <Aside text={t("reports.savedOnly")} />
      )}
    </ListScreen>
  );
}

function Filtered<R extends BaseRecord>(listing: Listing<R>): ReactNode {
  const filters = listing.kind.filters.safeParse(useLocalSearchParams()).data;
  return filters ? <Records {...listing} filters={filters} /> : <Redirect href="/reports" />;
}

/** The records behind one figure. The route's parameters are their list's filters. */
export function FigureScreen(): ReactNode {
  switch (useLocalSearchParams<{ entity?: string }>().entity) {
    case "deal":
      return <Filtered kind={deals} row={DealCard} />;
    case "lead":
      return <Filtered kind={leads} row={LeadRow} />;
    case "follow_up":
      return <Filtered kind={followUps} row={FollowUpRow} />;
    default:
      return <Redirect href="/reports" />;
  }
}

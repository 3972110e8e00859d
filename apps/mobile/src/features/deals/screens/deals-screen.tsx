import {
  type DealFilters,
  deals,
  type DealStage,
  dealStages,
  dealSummary,
} from "@placecard/domain";
import { router } from "expo-router";
import Handshake from "lucide-react-native/icons/handshake";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { ListScreen } from "@/shared/components/records/list-screen";
import { SearchAndFilter } from "@/shared/components/records/search-and-filter";
import { ListDetail } from "@/shared/components/shell/list-detail";
import { Segments } from "@/shared/components/ui/segments";
import { Skeleton } from "@/shared/components/ui/skeleton";
import { useFiltering } from "@/shared/lib/data/use-filtering";
import { useList } from "@/shared/lib/data/use-list";
import { useAssigneeChoices } from "@/shared/lib/data/use-team";
import { useView } from "@/shared/lib/data/use-view";
import { counted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";

import { DealCard } from "../components/deal-card";
import { DealDetail } from "../components/deal-detail";
import { PipelineCard } from "../components/pipeline-card";

function DealList(): ReactNode {
  const [stage, setStage] = useState<DealStage>("prospect");
  const filtering = useFiltering<DealFilters>();
  const { q, archived, owner_id } = filtering.filters;
  const { answer: summary, loading } = useView(dealSummary, { owner_id });
  // A search and the archive look in every stage, and neither is the pipeline.
  const byStage = !q && !archived;

  return (
    <ListScreen
      title={t("deal.many")}
      list={useList(deals, byStage ? { owner_id, stage } : filtering.filters)}
      row={DealCard}
      skeleton="card"
      empty={{ icon: Handshake, message: t("deal.empty") }}
      onShowAll={filtering.showAll}
      create={{
        label: t("deal.new"),
        onPress: () => router.navigate({ pathname: "/deals/new", params: { stage } }),
      }}
      header={
        byStage && (
          <View className="gap-3 pb-3 pt-1">
            {summary ? (
              <PipelineCard summary={summary} />
            ) : (
              loading && <Skeleton shape="card" count={1} />
            )}
            <Segments<DealStage>
              label={t("deal.fields.stage")}
              choices={dealStages.map((value, index) => ({
                value,
                label: counted(t(`deal.choices.stage.${value}`), summary?.stages[index]?.count),
              }))}
              value={stage}
              onChange={setStage}
            />
          </View>
        )
      }
    >
      <SearchAndFilter
        label={t("deal.search")}
        placeholder={t("deal.searchHint")}
        filtering={filtering}
        groups={[
          { name: "owner_id", label: t("deal.fields.owner_id"), choices: useAssigneeChoices() },
        ]}
      />
    </ListScreen>
  );
}

export function DealsScreen(): ReactNode {
  return (
    <ListDetail
      list={DealList}
      detail={DealDetail}
      icon={Handshake}
      invitation={t("deal.invitation")}
    />
  );
}

import { type DealSummary, isOpenStage } from "@placecard/domain";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/shared/components/ui/text";
import { useMoneyText } from "@/shared/lib/format/numbers";
import { t } from "@/shared/lib/i18n/i18n";

import { ValueCard } from "./value-card";

const fills = ["bg-field-edge", "bg-ink", "bg-accent"];

export function PipelineCard({ summary }: { summary: DealSummary }): ReactNode {
  const moneyText = useMoneyText();
  const stages = summary.stages
    .filter(({ stage }) => isOpenStage(stage))
    .map((totals, index) => ({ ...totals, fill: fills[index] }));
  return (
    <ValueCard
      label={t("deal.pipeline")}
      caption={t("deal.openCount", { count: summary.count })}
      value={summary}
    >
      <View className="h-2 flex-row gap-0.5 rounded-full bg-well">
        {stages
          .filter(({ amount }) => Number(amount) > 0)
          .map(({ stage, amount, fill }) => (
            <View
              key={stage}
              className={clsx("min-w-2 rounded-full", fill)}
              style={{ flexGrow: Number(amount) / Number(summary.amount) }}
            />
          ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-2">
        {stages.map(({ stage, amount, fill }) => (
          <View key={stage}>
            <View className="flex-row items-center gap-1">
              <View className={clsx("h-2 w-2 rounded-full", fill)} />
              <Text variant="note" tone="quiet">
                {t(`deal.choices.stage.${stage}`)}
              </Text>
            </View>
            <Text variant="label">{moneyText(amount)}</Text>
          </View>
        ))}
      </View>
    </ValueCard>
  );
}

import type { Deal } from "@placecard/domain";
import { clsx } from "clsx";
import Calendar from "lucide-react-native/icons/calendar";
import User from "lucide-react-native/icons/user";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import type { RowProps } from "@/shared/components/records/list-screen";
import { SyncBadge } from "@/shared/components/records/sync-badge";
import { useOpening } from "@/shared/components/shell/list-detail";
import { Remark } from "@/shared/components/ui/badge";
import { Card } from "@/shared/components/ui/card";
import { PillButton } from "@/shared/components/ui/pill-button";
import { Text } from "@/shared/components/ui/text";
import { calendarDayText } from "@/shared/lib/format/dates";
import { useMoneyText } from "@/shared/lib/format/numbers";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";

import { clientOf } from "../lib/deal-looks";
import { useNextStage } from "../lib/use-next-stage";

const line = "flex-row flex-wrap items-center justify-between gap-x-3";

export const DealCard = memo(function DealCard({ record: deal }: RowProps<Deal>): ReactNode {
  const moneyText = useMoneyText();
  const today = useHotelToday();
  const nextStage = useNextStage(deal);
  return (
    <View className="mb-2">
      <Card
        {...useOpening("deal", deal.id)}
        className={clsx("px-5 pt-4", nextStage ? "pb-3" : "pb-4")}
      >
        <View className={line}>
          <Text variant="strong" numberOfLines={2} className="shrink grow basis-1/2">
            {deal.name}
          </Text>
          <Text variant="strong">{moneyText(deal.amount)}</Text>
        </View>
        <View className={line}>
          <Text variant="note" tone="quiet" numberOfLines={1} className="shrink">
            {clientOf(deal)}
          </Text>
          <Text variant="note">
            {t("deal.expected", {
              percent: deal.probability,
              amount: moneyText(deal.expected_value),
            })}
          </Text>
        </View>
        <View
          className={clsx(
            "mt-3 border-t border-rule",
            nextStage
              ? "min-h-[53px] items-start justify-center gap-0.5 pr-32 pt-2"
              : "flex-row flex-wrap items-center gap-x-4 gap-y-1 pt-3",
          )}
        >
          <Remark
            icon={Calendar}
            label={
              deal.expected_close ? calendarDayText(deal.expected_close, today) : t("deal.noDate")
            }
          />
          <Remark icon={User} label={deal.owner_name} />
          <SyncBadge id={deal.id} />
        </View>
      </Card>
      {/* Over the card rather than in it, since a button cannot hold another. */}
      {nextStage && (
        <View className="absolute bottom-3 right-4 max-w-32">
          <PillButton
            {...nextStage}
            label={`${nextStage.label}: ${deal.name}`}
            caption={nextStage.short}
          />
        </View>
      )}
    </View>
  );
});

import { dayIn, type Deal, isOpenStage } from "@placecard/domain";
import { clsx } from "clsx";
import Calendar from "lucide-react-native/icons/calendar";
import User from "lucide-react-native/icons/user";
import { memo, type ReactNode } from "react";

import type { RowProps } from "@/shared/components/records/list-screen";
import { SyncBadge } from "@/shared/components/records/sync-badge";
import { useOpening } from "@/shared/components/shell/list-detail";
import { Badge, Remark } from "@/shared/components/ui/badge";
import { Card } from "@/shared/components/ui/card";
import { Box } from "@/shared/components/ui/elements";
import { PillButton } from "@/shared/components/ui/pill-button";
import { Text } from "@/shared/components/ui/text";
import { calendarDayText } from "@/shared/lib/format/dates";
import { useMoneyText } from "@/shared/lib/format/numbers";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity } from "@/shared/lib/session/use-session";

import { clientOf, stageOf } from "../lib/deal-looks";
import { useNextStage } from "../lib/use-next-stage";

const line = "flex-row flex-wrap items-start justify-between gap-x-3";

export const DealCard = memo(function DealCard({ record: deal }: RowProps<Deal>): ReactNode {
  const moneyText = useMoneyText();
  const today = useHotelToday();
  const { time_zone } = useIdentity().organization;
  const closeDay = deal.closed_at ? dayIn(time_zone, deal.closed_at) : deal.expected_close;
  const nextStage = useNextStage(deal);
  return (
    <Box className="relative mb-2">
      <Card
        {...useOpening("deal", deal.id)}
        className={clsx("px-5 pt-4", nextStage ? "pb-3" : "pb-4")}
      >
        <Box className={line}>
          <Text variant="strong" numberOfLines={2} className="shrink grow basis-1/2">
            {deal.name}
          </Text>
          <Text variant="strong">{moneyText(deal.amount)}</Text>
        </Box>
        <Box className={line}>
          <Text variant="note" tone="quiet" numberOfLines={1} className="shrink">
            {clientOf(deal)}
          </Text>
          <Text variant="note">
            {t("deal.expected", {
              percent: deal.probability,
              amount: moneyText(deal.expected_value),
            })}
          </Text>
        </Box>
        <Box
          className={clsx(
            "mt-3 border-t border-rule",
            nextStage
              ? "min-h-[53px] items-start justify-center gap-0.5 pr-32 pt-2"
              : "flex-row flex-wrap items-center gap-x-4 gap-y-1 pt-3",
          )}
        >
          {!isOpenStage(deal.stage) && <Badge {...stageOf(deal)} />}
          <Remark
            icon={Calendar}
            label={closeDay ? calendarDayText(closeDay, today) : t("deal.noDate")}
          />
          <Remark icon={User} label={deal.owner_name} />
          <SyncBadge id={deal.id} />
        </Box>
      </Card>
      {/* Over the card rather than in it, since a button cannot hold another. */}
      {nextStage && (
        <Box className="absolute bottom-3 right-4 max-w-32">
          <PillButton
            {...nextStage}
            label={`${nextStage.label}: ${deal.name}`}
            caption={nextStage.short}
          />
        </Box>
      )}
    </Box>
  );
});

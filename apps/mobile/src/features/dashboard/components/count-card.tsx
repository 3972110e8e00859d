import type { Period, TaskCounts } from "@placecard/domain";
import { clsx } from "clsx";
import type { ReactNode } from "react";

import { Bar } from "@/shared/components/ui/bar";
import { Card } from "@/shared/components/ui/card";
import { Box } from "@/shared/components/ui/elements";
import { Stress, Text } from "@/shared/components/ui/text";
import { t } from "@/shared/lib/i18n/i18n";
import { isSmallPhone } from "@/shared/lib/theme/layout";

type CountCardProps = { period: Period; counts: TaskCounts; onPress(): void };

export function CountCard({ period, counts, onPress }: CountCardProps): ReactNode {
  const { open, closed, total } = counts;
  const title = t(`dashboard.periods.${period}`);
  return (
    <Card
      label={t("dashboard.card", { period: title, ...counts })}
      onPress={onPress}
      className="flex-1 p-4"
    >
      <Text variant="label">{title}</Text>
      <Box className="grow flex-row flex-wrap items-baseline gap-x-1.5 pb-2">
        <Text variant="figure">{open}</Text>
        <Text variant="note" tone="quiet">
          {t("dashboard.open")}
        </Text>
      </Box>
      <Bar share={total && closed / total} fill="bg-good" />
      <Box
        className={clsx("pt-2", !isSmallPhone() && "flex-row flex-wrap justify-between gap-x-2")}
      >
        <Text variant="note" tone="quiet">
          <Stress label={String(closed)} tone="good" /> {t("dashboard.closed")}
        </Text>
        <Text variant="note" tone="quiet">
          <Stress label={String(total)} tone="ink" /> {t("dashboard.total")}
        </Text>
      </Box>
    </Card>
  );
}

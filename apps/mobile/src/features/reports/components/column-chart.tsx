import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/shared/components/ui/card";
import { Text } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { decimalMark, useMoneyText } from "@/shared/lib/format/numbers";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity } from "@/shared/lib/session/use-session";

import { monthText } from "../lib/periods";
import { amountOf, shareOf } from "../lib/totals";
import { CardTitle } from "./parts";

const TALLEST = 96;
const scales = [
  [1e9, "billions"],
  [1e6, "millions"],
  [1e3, "thousands"],
] as const;

type ColumnChartProps = {
  title: string;
  months: string[];
  /** The months of the chosen period. */
  stressed: string[];
  rows: { month: string | null; amount: string }[];
  onOpen(month: string): void;
  children?: ReactNode;
};

function shortText(value: number): string {
  const rounded = Number(value.toFixed(value < 10 ? 1 : 0));
  // A small month beside a large one must not read as an empty one.
  return (value > 0 && rounded === 0 ? "<0.1" : String(rounded)).replace(".", decimalMark);
}

/** Money by month. Each column is a button that a screen reader reads as its month and exact amount. */
export function ColumnChart({
  title,
  months,
  stressed,
  rows,
  onOpen,
  children,
}: ColumnChartProps): ReactNode {
  const moneyText = useMoneyText({ brief: true });
  const { currency } = useIdentity().organization;
  const columns = months.map((month) => ({
    month,
    amount: amountOf(rows.filter((row) => row.month === month)),
    tone: stressed.includes(month) ? ("accent" as const) : ("quiet" as const),
  }));
  const most = Math.max(...columns.map(({ amount }) => Number(amount)));
  const [divisor, scale] = scales.find(([size]) => most >= size) ?? ([1, "ones"] as const);

  return (
    <Card label={title} className="gap-2 p-5">
      <CardTitle title={title} note={t(`reports.scales.${scale}`, { currency })} />
      {/* Six to a row. For a thumb to hit them on a small phone, they need some of the card's padding. */}
      <View className="-mx-3.5 flex-row flex-wrap gap-y-3">
        {columns.map(({ month, amount, tone }) => (
          <Touchable
            key={month}
            aria-label={`${monthText(month)}: ${moneyText(amount)}`}
            onPress={() => onOpen(month)}
            className="min-h-11 min-w-[16.66%] items-center justify-end gap-1 rounded-small web:!-outline-offset-2"
          >
            <Text variant="tag" tone={tone}>
              {shortText(Number(amount) / divisor)}
            </Text>
            <View
              className={clsx(
                "mx-2 self-stretch rounded-t-small",
                tone === "accent" ? "bg-accent" : "bg-rule",
              )}
              style={{ height: Math.max(2, TALLEST * shareOf(amount, most)) }}
            />
            <Text variant="tag" tone={tone}>
              {monthText(month, "MMM")}
            </Text>
          </Touchable>
        ))}
      </View>
      {children}
    </Card>
  );
}

import { lookingAhead, lookingBack, monthAfter, monthsIn, yearMonthOf } from "@placecard/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useMoneyText } from "@/shared/lib/format/numbers";
import { t } from "@/shared/lib/i18n/i18n";

import { daysText, monthText, unitOf } from "../lib/periods";
import { openFigure, type ShownReport } from "../lib/shown-report";
import { amountOf, sumOf } from "../lib/totals";
import { ColumnChart } from "./column-chart";
import { FigureLine } from "./parts";

export function WonChart({ period, tables, lists }: ShownReport): ReactNode {
  return (
    <ColumnChart
      title={t("reports.wonByMonth")}
      months={monthsIn(lookingBack(period))}
      stressed={monthsIn(period)}
      rows={tables.won_by_month}
      onOpen={(month) => openFigure(lists.wonIn([month]), t("reports.won"), monthText(month))}
    />
  );
}

export function ExpectedChart({ period, tables, lists }: ShownReport): ReactNode {
  const moneyText = useMoneyText({ brief: true });
  const rows = tables.expected_by_month;
  const charted = lookingAhead(period);
  const [first, last] = [yearMonthOf(charted.from), yearMonthOf(charted.to)];
  // With the last three, no open deal is left out.
  const others = [
    {
      label: t("reports.dueIn", { period: daysText(period) }),
      rows: unitOf(period) === "month" ? [] : tables.expected,
      list: lists.expected(),
    },
    {
      label: t("reports.earlier", { month: monthText(first, "MMM") }),
      rows: rows.filter(({ month }) => month && month < first),
      list: lists.expectedIn(undefined, monthAfter(first, -1)),
    },
    {
      label: t("reports.later", { month: monthText(last, "MMM") }),
      rows: rows.filter(({ month }) => month && month > last),
      list: lists.expectedIn(monthAfter(last, 1)),
    },
    {
      label: t("reports.undated"),
      rows: rows.filter(({ month }) => !month),
      list: lists.undated(),
    },
  ].filter((other) => other.rows.length > 0);

  return (
    <ColumnChart
      title={t("reports.expectedByMonth")}
      months={monthsIn(charted)}
      stressed={monthsIn(period)}
      rows={rows}
      onOpen={(month) =>
        openFigure(lists.expectedIn(month, month), t("reports.expected"), monthText(month))
      }
    >
      {others.length > 0 && (
        <View className="-mb-3 border-t border-rule">
          {others.map((other) => (
            <FigureLine
              key={other.label}
              label={other.label}
              figure={moneyText(amountOf(other.rows))}
              note={t("reports.dealCount", { count: sumOf(other.rows, "count") })}
              onPress={() => openFigure(other.list, t("reports.expected"), other.label)}
            />
          ))}
        </View>
      )}
    </ColumnChart>
  );
}

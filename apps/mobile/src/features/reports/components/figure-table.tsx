import type { FigureList, ReportPeriod } from "@placecard/domain";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { SectionTitle } from "@/shared/components/ui/section-title";
import { Text } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { t } from "@/shared/lib/i18n/i18n";

import { periodText } from "../lib/periods";
import { openFigure } from "../lib/shown-report";
import { Aside } from "./parts";

/** Both functions are given no row for the total. */
export type FigureColumn<Id> = {
  title: string;
  figure(row?: Id): string;
  list(row?: Id): FigureList;
};

type FigureTableProps<Id> = {
  title: string;
  period: ReportPeriod;
  rows: { id: Id; label: string }[];
  columns: FigureColumn<Id>[];
  empty: string;
};

// Rows are laid out one by one, so that a screen reader reads across. Their columns line up by
// widths taken from the longest text.
const widths = { digit: 9.4, headingLetter: 6.2, gap: 11, leastCell: 44, leastLabel: 84 };

export function FigureTable<Id extends string>({
  title,
  period,
  rows,
  columns,
  empty,
}: FigureTableProps<Id>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const lines: { id?: Id; label: string }[] =
    rows.length > 1 ? [...rows, { label: t("reports.total") }] : rows;
  const sized = columns.map((column) => {
    const text = Math.max(
      column.title.length * widths.headingLetter,
      ...lines.map(({ id }) => column.figure(id).length * widths.digit),
    );
    return { ...column, width: Math.max(widths.leastCell, text * fontScale + widths.gap) };
  });
  const labelBox = { width: widths.leastLabel * fontScale, flexGrow: 1 };

  return (
    <View role="group" aria-label={title}>
      <SectionTitle title={title} note={periodText(period)} className="pb-2 pt-3" />
      {rows.length === 0 ? (
        <Aside text={empty} />
      ) : (
        <ScrollView horizontal contentContainerClassName="grow">
          <View className="grow">
            <View aria-hidden className="flex-row">
              <View style={labelBox} />
              {sized.map(({ title, width }) => (
                <Text
                  key={title}
                  variant="tag"
                  tone="quiet"
                  className="text-right"
                  style={{ width }}
                >
                  {title}
                </Text>
              ))}
            </View>
            {lines.map(({ id, label }, index) => (
              <View
                key={id ?? ""}
                className={clsx("flex-row items-center border-rule", index > 0 && "border-t")}
              >
                <Text variant={id ? "body" : "strong"} numberOfLines={2} style={labelBox}>
                  {label}
                </Text>
                {sized.map((column) => (
                  <Touchable
                    key={column.title}
                    aria-label={`${column.title}, ${label}: ${column.figure(id)}`}
                    onPress={() =>
                      openFigure(column.list(id), column.title, id ? label : "", periodText(period))
                    }
                    className="min-h-11 items-end justify-center rounded-small web:!-outline-offset-2"
                    style={{ width: column.width }}
                  >
                    <Text variant={id ? "body" : "strong"} className="tabular-nums">
                      {column.figure(id)}
                    </Text>
                  </Touchable>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}

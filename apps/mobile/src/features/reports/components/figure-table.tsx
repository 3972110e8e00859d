import type { FigureList, ReportPeriod } from "@placecard/domain";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { SectionTitle } from "@/shared/components/ui/section-title";
import { Text } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { t } from "@/shared/lib/i18n/i18n";
import { useWidth } from "@/shared/lib/theme/use-width";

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
const widths = { digit: 9.4, headingLetter: 6.2, gap: 11, leastCell: 44, letter: 8.8 };

/** Where its columns do not fit beside the names, each name has its figures under it. */
export function FigureTable<Id extends string>({
  title,
  period,
  rows,
  columns,
  empty,
}: FigureTableProps<Id>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [room, measure] = useWidth();
  const lines: { id?: Id; label: string }[] =
    rows.length > 1 ? [...rows, { label: t("reports.total") }] : rows;
  const sized = columns.map((column) => {
    const text = Math.max(
      column.title.length * widths.headingLetter,
      ...lines.map(({ id }) => column.figure(id).length * widths.digit),
    );
    return { ...column, width: Math.max(widths.leastCell, text * fontScale + widths.gap) };
  });
  const words = lines.flatMap(({ label }) => label.split(" "));
  const longestWord = Math.max(0, ...words.map(({ length }) => length));
  const labelBox = { width: longestWord * widths.letter * fontScale, flexGrow: 1 };
  const stacked = sized.reduce((sum, { width }) => sum + width, labelBox.width) > room;

  return (
    <View role="group" aria-label={title} onLayout={measure}>
      <SectionTitle title={title} note={periodText(period)} className="pb-2 pt-3" />
      {rows.length === 0 && <Aside text={empty} />}
      {rows.length > 0 && !stacked && (
        <View aria-hidden className="flex-row justify-end">
          {sized.map(({ title, width }) => (
            <Text key={title} variant="tag" tone="quiet" className="text-right" style={{ width }}>
              {title}
            </Text>
          ))}
        </View>
      )}
      {lines.map(({ id, label }, index) => (
        <View
          key={id ?? ""}
          className={clsx(
            "flex-row items-center border-rule",
            index > 0 && "border-t",
            stacked && "flex-wrap gap-x-3 py-2",
          )}
        >
          <Text
            variant={id && !stacked ? "body" : "strong"}
            numberOfLines={2}
            style={stacked ? { width: "100%" } : labelBox}
          >
            {label}
          </Text>
          {sized.map((column) => (
            <Touchable
              key={column.title}
              aria-label={`${column.title}, ${label}: ${column.figure(id)}`}
              onPress={() =>
                openFigure(column.list(id), column.title, id ? label : "", periodText(period))
              }
              className={clsx(
                "min-h-11 justify-center rounded-small",
                stacked ? "min-w-11 max-w-full" : "items-end",
              )}
              style={stacked ? undefined : { width: column.width }}
            >
              {stacked && (
                <Text variant="tag" tone="quiet">
                  {column.title}
                </Text>
              )}
              <Text variant={id ? "body" : "strong"} className="tabular-nums">
                {column.figure(id)}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

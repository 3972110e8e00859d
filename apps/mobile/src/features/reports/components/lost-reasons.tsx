import type { ReactNode } from "react";
import { View } from "react-native";

import { SectionTitle } from "@/shared/components/ui/section-title";
import { useMoneyText } from "@/shared/lib/format/numbers";
import { dotted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";

import { periodText } from "../lib/periods";
import { openFigure, type ShownReport } from "../lib/shown-report";
import { amountOf, percentText, shareOf, sumOf } from "../lib/totals";
import { Aside, FigureLine } from "./parts";

type Loss = ShownReport["tables"]["lost_leads"][number];

type LossesProps<Row> = Pick<ShownReport, "period" | "lists"> & {
  name: "lostDeals" | "lostLeads";
  rows: Row[];
  /** The figure for some rows, and what else there is to say of them. */
  describe(rows: Row[]): [figure: string, note?: string];
};

function Losses<Row extends Loss>({
  name,
  rows,
  describe,
  period,
  lists,
}: LossesProps<Row>): ReactNode {
  const title = t(`reports.${name}`);
  const [total, totalNote] = describe(rows);
  return (
    <View role="group" aria-label={title}>
      <SectionTitle title={title} note={periodText(period)} className="pb-1 pt-3" />
      {rows.length === 0 && <Aside text={t("reports.nothingLost")} />}
      {[...rows]
        .sort((a, b) => b.count - a.count)
        .map((row) => {
          const label =
            row.reason === "none" ? t("reports.noReason") : t(`enquiry.lostReasons.${row.reason}`);
          const share = shareOf(row.count, sumOf<"count">(rows, "count"));
          const [figure, note] = describe([row]);
          return (
            <FigureLine
              key={row.reason}
              label={label}
              figure={figure}
              note={dotted(percentText(share), note)}
              bar={{ share, fill: "bg-field-edge" }}
              onPress={() => openFigure(lists[name](row.reason), title, label, periodText(period))}
            />
          );
        })}
      {rows.length > 1 && (
        <FigureLine
          label={t("reports.total")}
          figure={total}
          note={totalNote}
          onPress={() => openFigure(lists[name](), title, periodText(period))}
        />
      )}
    </View>
  );
}

export function LostReasons({ tables, period, lists }: ShownReport): ReactNode {
  const moneyText = useMoneyText({ brief: true });
  return (
    <>
      <Losses
        name="lostDeals"
        period={period}
        lists={lists}
        rows={tables.lost_deals}
        describe={(rows) => [
          t("reports.dealCount", { count: sumOf(rows, "count") }),
          moneyText(amountOf(rows)),
        ]}
      />
      <Losses
        name="lostLeads"
        period={period}
        lists={lists}
        rows={tables.lost_leads}
        describe={(rows) => [t("reports.leadCount", { count: sumOf(rows, "count") })]}
      />
    </>
  );
}

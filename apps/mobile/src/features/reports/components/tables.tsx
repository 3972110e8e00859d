import { figuresLimitedTo, type Report } from "@placecard/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useMoneyText } from "@/shared/lib/format/numbers";
import { t } from "@/shared/lib/i18n/i18n";
import { choiceLabel } from "@/shared/lib/i18n/record-words";
import { useIdentity } from "@/shared/lib/session/use-session";

import type { ShownReport } from "../lib/shown-report";
import { amountOf, ownedBy, percentText, shareOf, sumOf, waitText } from "../lib/totals";
import { usePeople } from "../lib/use-people";
import { FigureTable } from "./figure-table";
import { Aside } from "./parts";

export function ActivityTable({ period, tables, lists }: ShownReport): ReactNode {
  const moneyText = useMoneyText({ brief: true });
  return (
    <FigureTable
      title={t(figuresLimitedTo(useIdentity()) ? "reports.ownActivity" : "reports.teamActivity")}
      period={period}
      rows={usePeople([...tables.activity, ...tables.won])}
      columns={[
        ...(["calls", "visits", "check_ins"] as const).map((name) => ({
          title: t(`reports.${name}`),
          figure: (person?: string) => String(sumOf(ownedBy(tables.activity, person), name)),
          list: lists[name],
        })),
        {
          title: t("reports.won"),
          figure: (person) => moneyText(amountOf(ownedBy(tables.won, person))),
          list: lists.won,
        },
      ]}
      empty={t("reports.noActivity")}
    />
  );
}

type Source = Report["sources"][number];

export function SourcesTable({ period, tables: { sources }, lists }: ShownReport): ReactNode {
  const sum = (name: Exclude<keyof Source, "source">, wanted?: Source["source"]): number =>
    sumOf(
      sources.filter(({ source }) => !wanted || source === wanted),
      name,
    );
  return (
    <View>
      <FigureTable
        title={t("reports.sources")}
        period={period}
        rows={[...sources]
          .sort((a, b) => b.count - a.count)
          .map(({ source }) => ({ id: source, label: choiceLabel("lead", "source", source) }))}
        columns={[
          {
            title: t("reports.leads"),
            figure: (id) => String(sum("count", id)),
            list: lists.leads,
          },
          {
            title: t("reports.converted"),
            figure: (id) => percentText(shareOf(sum("converted", id), sum("count", id))),
            list: lists.converted,
          },
          {
            title: t("reports.contacted"),
            figure: (id) =>
              sum("contacted", id) > 0
                ? waitText(sum("wait_seconds", id) / sum("contacted", id))
                : t("common.none"),
            list: lists.contacted,
          },
        ]}
        empty={t("reports.noLeads")}
      />
      {sources.length > 0 && <Aside text={t("reports.sourcesNote")} />}
    </View>
  );
}

import { daysBetween, monthsIn, NO_TARGET, wholeMonthsOf } from "@placecard/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SyncBadge } from "@/shared/components/records/sync-badge";
import { Bar } from "@/shared/components/ui/bar";
import { Button } from "@/shared/components/ui/button";
import { Card } from "@/shared/components/ui/card";
import { Figure } from "@/shared/components/ui/figure";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Text } from "@/shared/components/ui/text";
import { useMoneyText } from "@/shared/lib/format/numbers";
import { dotted } from "@/shared/lib/format/text";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";

import { monthsText, periodText } from "../lib/periods";
import { openFigure, type ShownReport } from "../lib/shown-report";
import { TARGETS_SUBJECT } from "../lib/targets";
import { amountOf, ownedBy, percentText, shareOf } from "../lib/totals";
import { usePeople } from "../lib/use-people";
import { Aside, CardTitle, FigureLine } from "./parts";

type Progress = { won: string; goal: string; share: number | null; open(): void };

/** Targets are monthly, so a week or a range is judged by the whole months that it touches. */
function useProgress({ period, tables, targets, lists }: ShownReport): {
  months: string[];
  rows: { user_id: string }[];
  progressOf(person?: { id: string; label: string }): Progress;
} {
  const moneyText = useMoneyText({ brief: true });
  const months = monthsIn(period);
  const wins = tables.won_by_month.filter(({ month }) => months.includes(month));
  const goals = targets.filter(({ month }) => months.includes(month));
  return {
    months,
    rows: [...wins, ...goals],
    progressOf(person) {
      const won = amountOf(ownedBy(wins, person?.id));
      const target = amountOf(ownedBy(goals, person?.id));
      const isSet = target !== NO_TARGET;
      return {
        won: moneyText(won),
        goal: isSet ? t("reports.ofTarget", { target: moneyText(target) }) : t("reports.noTarget"),
        share: isSet ? shareOf(won, target) : null,
        open: () =>
          openFigure(
            lists.wonIn(months, person?.id),
            t("reports.won"),
            person?.label ?? "",
            periodText(wholeMonthsOf(period)),
          ),
      };
    },
  };
}

export function TargetCard(shown: ShownReport): ReactNode {
  const { months, progressOf } = useProgress(shown);
  const { won, goal, share, open } = progressOf();
  const today = useHotelToday();
  const { from, to } = wholeMonthsOf(shown.period);
  const title = t(share === null ? "reports.wonIn" : "reports.wonAgainst", {
    months: monthsText(months),
  });
  const left =
    from <= today && today <= to && t("reports.daysLeft", { count: daysBetween(today, to) });
  const percent = share !== null && percentText(share);

  return (
    <Card
      label={dotted(`${title}: ${won} ${goal}`, percent, left)}
      className="gap-1 p-5"
      onPress={open}
    >
      <CardTitle title={title} note={left} />
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Figure text={won} />
        <Aside text={goal} />
        {percent && (
          <Text variant="strong" tone="good" className="ml-auto">
            {percent}
          </Text>
        )}
      </View>
      {share !== null && <Bar thick share={share} fill="bg-good" />}
    </Card>
  );
}

export function TeamTargets(shown: ShownReport): ReactNode {
  const { months, rows, progressOf } = useProgress(shown);
  const people = usePeople(rows);
  const edit = (): void =>
    router.navigate({ pathname: "/reports/targets", params: { month: months.at(-1) } });

  return (
    <View role="group" aria-label={t("reports.targets")}>
      <SectionTitle title={t("reports.targets")} note={monthsText(months)} className="pb-1">
        <Button label={t("reports.setTargets")} onPress={edit} />
      </SectionTitle>
      <View className="items-start">
        <SyncBadge id={TARGETS_SUBJECT} />
      </View>
      {people.length === 0 && <Aside text={t("reports.noTargets")} />}
      {people.map((person) => {
        const { won, goal, share, open } = progressOf(person);
        return (
          <FigureLine
            key={person.id}
            label={person.label}
            figure={won}
            note={dotted(goal, share !== null && percentText(share))}
            bar={share !== null && { share, fill: "bg-good" }}
            onPress={open}
          />
        );
      })}
    </View>
  );
}

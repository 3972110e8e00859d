import { maySetTargets, periodOfMonths, yearMonthOf } from "@placecard/domain";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { ReadFallback } from "@/shared/components/records/read-fallback";
import { RefusalStrip } from "@/shared/components/records/refusal-strip";
import { useRefresher } from "@/shared/components/shell/refresh";
import { Page, Screen } from "@/shared/components/shell/screen";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity } from "@/shared/lib/session/use-session";

import { TargetCard, TeamTargets } from "../components/against-target";
import { LostReasons } from "../components/lost-reasons";
import { ExpectedChart, WonChart } from "../components/month-charts";
import { PeriodButton } from "../components/period-button";
import { ActivityTable, SourcesTable } from "../components/tables";
import { useShownReport } from "../lib/shown-report";
import { TARGETS_SUBJECT } from "../lib/targets";

/** Two stand side by side where there is room. */
const column = "min-w-0 shrink grow basis-[340px] gap-3";

export function ReportsScreen(): ReactNode {
  const today = useHotelToday();
  const [period, setPeriod] = useState(() => periodOfMonths(yearMonthOf(today)));
  const { shown, ...state } = useShownReport(period);
  const refresher = useRefresher();
  const manages = maySetTargets(useIdentity());

  return (
    <Screen
      title={t("reports.title")}
      actions={
        <>
          {refresher.button}
          <PeriodButton period={period} onChange={setPeriod} />
        </>
      }
    >
      <RefusalStrip id={TARGETS_SUBJECT} />
      <Page refreshControl={refresher.control}>
        {(!shown || state.error) && (
          <View className="pt-4">
            <ReadFallback state={state} shape="card" />
          </View>
        )}
        {shown && (
          <View className="flex-row flex-wrap gap-x-6 gap-y-3 pt-4">
            <View className={column}>
              <TargetCard {...shown} />
              <WonChart {...shown} />
              <ActivityTable {...shown} />
              {manages && <TeamTargets {...shown} />}
            </View>
            <View className={column}>
              <ExpectedChart {...shown} />
              <SourcesTable {...shown} />
              <LostReasons {...shown} />
            </View>
          </View>
        )}
      </Page>
    </Screen>
  );
}

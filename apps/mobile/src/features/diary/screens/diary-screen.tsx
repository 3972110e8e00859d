import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import { ReadFallback } from "@/shared/components/records/read-fallback";
import { useRefresher } from "@/shared/components/shell/refresh";
import { Page, Screen } from "@/shared/components/shell/screen";
import { TextButton } from "@/shared/components/ui/button";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { useOffline } from "@/shared/lib/session/use-session";
import { useIsWide } from "@/shared/lib/theme/layout";

import { DayView } from "../components/day-view";
import { DiaryAge } from "../components/diary-age";
import { MonthGrid } from "../components/month-grid";
import { useDiary } from "../lib/use-diary";

export function DiaryScreen(): ReactNode {
  const today = useHotelToday();
  const [day, setDay] = useState(today);
  const read = useDiary([day]);
  const { diary } = read;
  const refresher = useRefresher();
  const wide = useIsWide();
  const outOfTouch = useOffline() || read.error !== null;

  const month = <MonthGrid day={day} diary={diary} onChoose={setDay} />;
  const age = diary && (
    <View className="-mr-3 min-h-11 flex-row items-center justify-between">
      <DiaryAge read={read} />
      {refresher.button}
    </View>
  );
  const chosenDay = diary ? (
    <DayView day={day} diary={diary} />
  ) : (
    <ReadFallback state={read} count={4} />
  );

  return (
    <Screen
      title={t("diary.title")}
      actions={<TextButton label={t("dates.today")} onPress={() => setDay(today)} />}
    >
      {wide ? (
        <View className="flex-1 flex-row">
          <View className="w-[348px] lg:w-[390px] border-r border-rule">
            <ScrollView>
              <View className="px-5">
                {month}
                {age}
              </View>
            </ScrollView>
          </View>
          <View className="flex-1">
            <Page refreshControl={refresher.control}>{chosenDay}</Page>
          </View>
        </View>
      ) : (
        <Page refreshControl={refresher.control}>
          {/* Without signal, how old the copy is matters more than anything in it. */}
          {outOfTouch && age}
          <View className="border-b border-rule">{month}</View>
          {chosenDay}
          {!outOfTouch && age}
        </Page>
      )}
    </Screen>
  );
}

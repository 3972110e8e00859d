import {
  maySetTargets,
  monthAfter,
  NO_TARGET,
  type SalesTarget,
  yearMonth,
  yearMonthOf,
} from "@placecard/domain";
import { Redirect, useLocalSearchParams } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { MoneyField } from "@/shared/components/form/form-number";
import { FormScreen } from "@/shared/components/form/form-screen";
import { FallbackScreen } from "@/shared/components/records/read-fallback";
import { Button, IconButton } from "@/shared/components/ui/button";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Text } from "@/shared/components/ui/text";
import { useTeam } from "@/shared/lib/data/use-team";
import { useMoneyText } from "@/shared/lib/format/numbers";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity } from "@/shared/lib/session/use-session";

import { Aside } from "../components/parts";
import { monthText } from "../lib/periods";
import { useTargets } from "../lib/targets";
import { amountOf } from "../lib/totals";
import { isUnderstood, useTargetsForm } from "../lib/use-targets-form";

function TargetFields({ targets }: { targets: SalesTarget[] }): ReactNode {
  const asked = yearMonth.safeParse(useLocalSearchParams().month).data;
  const today = useHotelToday();
  const moneyText = useMoneyText();
  const form = useTargetsForm(targets, asked ?? yearMonthOf(today));
  const { month, amountFor } = form;
  const previous = monthAfter(month, -1);
  // Someone who has left stays while they have a target, so that it can be taken away.
  const people = useTeam().filter(
    ({ id, active }) =>
      active || targets.some((each) => each.user_id === id && each.month === month),
  );
  const fillable = people.filter(
    ({ id }) => amountFor(id) === NO_TARGET && amountFor(id, previous) !== NO_TARGET,
  );
  const total = amountOf(people.map(({ id }) => ({ amount: amountFor(id) })).filter(isUnderstood));

  return (
    <FormScreen form={form}>
      <View>
        <SectionTitle title={monthText(month)} className="-mr-3">
          <View className="flex-row">
            <IconButton
              icon={ChevronLeft}
              label={t("dates.previousMonth")}
              onPress={() => form.setMonth(previous)}
            />
            <IconButton
              icon={ChevronRight}
              label={t("dates.nextMonth")}
              onPress={() => form.setMonth(monthAfter(month, 1))}
            />
          </View>
        </SectionTitle>
        <Aside text={t("reports.targetsNote")} />
      </View>
      {people.map(({ id, full_name }) => (
        <MoneyField
          key={`${month} ${id}`}
          label={full_name}
          error={form.errorFor(id)}
          value={amountFor(id)}
          onChange={(amount) => form.change(id, amount)}
        />
      ))}
      <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-rule pt-3">
        <Text variant="strong">{t("reports.teamTarget")}</Text>
        <Text variant="strong">{moneyText(total)}</Text>
      </View>
      {fillable.length > 0 && (
        <Button
          label={t("reports.copyTargets", { month: monthText(previous, "MMMM") })}
          onPress={() => fillable.forEach(({ id }) => form.change(id, amountFor(id, previous)))}
        />
      )}
    </FormScreen>
  );
}

export function TargetsScreen(): ReactNode {
  const { targets, ...state } = useTargets();
  if (!maySetTargets(useIdentity())) return <Redirect href="/reports" />;
  return targets ? (
    <TargetFields targets={targets} />
  ) : (
    <FallbackScreen title={t("reports.targets")} state={state} />
  );
}

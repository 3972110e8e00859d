import type { FollowUpFields } from "@placecard/domain";
import { isSameDay } from "date-fns/isSameDay";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useField } from "@/shared/components/form/use-field";
import type { RecordForm } from "@/shared/components/form/use-record-form";
import { CalendarSheet } from "@/shared/components/ui/calendar-sheet";
import { Chips } from "@/shared/components/ui/chips";
import { Field } from "@/shared/components/ui/field";
import { SelectBox } from "@/shared/components/ui/select-box";
import { useSheet } from "@/shared/components/ui/sheet";
import { TimeSheet } from "@/shared/components/ui/time-sheet";
import { dayText, timeText } from "@/shared/lib/format/dates";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";

import { onDay, quickTimeNames, quickTimes } from "../lib/quick-times";

type QuickChoice = { name: (typeof quickTimeNames)[number]; gave: string };

export function NextTimeField({ form }: { form: RecordForm<FollowUpFields> }): ReactNode {
  const { label, error, value, onChange } = useField<string, FollowUpFields>({
    form,
    name: "next_at",
  });
  const [quick, setQuick] = useState<QuickChoice | null>(null);
  const [calendar, clock] = [useSheet(), useSheet()];
  const today = useToday();
  const moment = value ? new Date(value) : null;
  const choose = (chosen: Date): void => onChange(chosen.toISOString());

  function chooseDay(day: Date): void {
    choose(!moment && isSameDay(day, today) ? quickTimes(new Date()).inAnHour : onDay(day, moment));
  }

  function chooseQuick(name: QuickChoice["name"]): void {
    const gave = quickTimes(new Date())[name].toISOString();
    setQuick({ name, gave });
    onChange(gave);
  }

  return (
    <Field label={label} error={error}>
      <View className="flex-row gap-2">
        <SelectBox
          label={t("dates.date")}
          error={error}
          icon={Calendar}
          value={moment && dayText(moment, today)}
          placeholder={t("dates.chooseDate")}
          onPress={calendar.show}
          className="flex-[3]"
        />
        <SelectBox
          label={t("dates.time")}
          error={error}
          icon={Clock}
          value={moment && timeText(moment)}
          placeholder={t("dates.time")}
          onPress={clock.show}
          className="flex-[2]"
        />
      </View>
      <Chips
        label={t("follow_up.quick.label")}
        columns={2}
        choices={quickTimeNames.map((name) => ({
          value: name,
          label: t(`follow_up.quick.${name}`, { time: timeText(onDay(today)) }),
        }))}
        value={quick?.gave === value ? quick.name : null}
        onChange={chooseQuick}
      />
      <CalendarSheet {...calendar} title={t("dates.date")} value={moment} onChange={chooseDay} />
      <TimeSheet {...clock} value={moment ?? onDay(today)} onChange={choose} />
    </Field>
  );
}

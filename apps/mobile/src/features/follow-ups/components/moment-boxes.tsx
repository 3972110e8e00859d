import { isSameDay } from "date-fns/isSameDay";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";

import { FieldPair } from "@/shared/components/form/field-pair";
import { CalendarSheet } from "@/shared/components/ui/calendar-sheet";
import { SelectBox } from "@/shared/components/ui/select-box";
import { useSheet } from "@/shared/components/ui/sheet";
import { TimeSheet } from "@/shared/components/ui/time-sheet";
import { dayText, timeText } from "@/shared/lib/format/dates";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";

import { onDay, quickTimes } from "../lib/quick-times";

type MomentBoxesProps = { value: string | null; error?: string; onChange(instant: string): void };

/** An instant, as a date and a time to pick. */
export function MomentBoxes({ value, error, onChange }: MomentBoxesProps): ReactNode {
  const [calendar, clock] = [useSheet(), useSheet()];
  const today = useToday();
  const moment = value ? new Date(value) : null;
  const choose = (chosen: Date): void => onChange(chosen.toISOString());

  function chooseDay(day: Date): void {
    choose(!moment && isSameDay(day, today) ? quickTimes(new Date()).inAnHour : onDay(day, moment));
  }

  return (
    <>
      <FieldPair uneven>
        <SelectBox
          label={t("dates.date")}
          error={error}
          icon={Calendar}
          value={moment && dayText(moment, today)}
          placeholder={t("dates.chooseDate")}
          onPress={calendar.show}
        />
        <SelectBox
          label={t("dates.time")}
          error={error}
          icon={Clock}
          value={moment && timeText(moment)}
          placeholder={t("dates.time")}
          onPress={clock.show}
        />
      </FieldPair>
      <CalendarSheet {...calendar} title={t("dates.date")} value={moment} onChange={chooseDay} />
      <TimeSheet {...clock} value={moment ?? onDay(today)} onChange={choose} />
    </>
  );
}

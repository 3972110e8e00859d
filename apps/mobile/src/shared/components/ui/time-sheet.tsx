import { format } from "date-fns/format";
import { set } from "date-fns/set";
import type { ReactNode } from "react";

import { usesTwelveHours } from "@/shared/lib/device/date-habits";
import { timeText } from "@/shared/lib/format/dates";
import { t } from "@/shared/lib/i18n/i18n";

import { Button } from "./button";
import { ChipsField } from "./chips";
import { Sheet, type SheetState } from "./sheet";

const hourChoices = Array.from({ length: 24 }, (_, value) => ({
  value,
  label: format(new Date(2000, 0, 1, value), usesTwelveHours ? "haaa" : "HH"),
}));
const minuteChoices = Array.from({ length: 12 }, (_, step) => ({
  value: step * 5,
  label: `:${String(step * 5).padStart(2, "0")}`,
}));

type TimeSheetProps = SheetState & { value: Date; onChange(moment: Date): void };

/** Hours and minutes as grids: two taps with a thumb, a mouse or a keyboard, which a wheel is not. */
export function TimeSheet({ value, onChange, ...sheet }: TimeSheetProps): ReactNode {
  return (
    <Sheet {...sheet} title={t("dates.time")} note={timeText(value)}>
      <ChipsField
        label={t("dates.hour")}
        columns={6}
        choices={hourChoices}
        value={value.getHours()}
        onChange={(hours) => onChange(set(value, { hours }))}
      />
      <ChipsField
        label={t("dates.minutes")}
        columns={6}
        choices={minuteChoices}
        value={value.getMinutes()}
        onChange={(minutes) => onChange(set(value, { minutes }))}
      />
      <Button
        look="main"
        label={t("common.done")}
        onPress={() => {
          onChange(value);
          sheet.onClose();
        }}
      />
    </Sheet>
  );
}

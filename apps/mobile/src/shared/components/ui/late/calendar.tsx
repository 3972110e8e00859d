import { radii, typeScale } from "@placecard/brand";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import DatePicker from "react-native-ui-datepicker";

import { firstWeekday } from "@/shared/lib/format/dates";
import { useSpokenLanguage } from "@/shared/lib/i18n/language";
import { usePalette } from "@/shared/lib/theme/theme";

import { Icon } from "../icon";

export type CalendarProps = { value: Date | null; onChoose(day: Date | null): void };

export function Calendar({ value, onChoose }: CalendarProps): ReactNode {
  const palette = usePalette();
  const plain = { color: palette.ink, fontFamily: "Inter400", fontSize: typeScale.body[0] };
  const strong = { ...plain, fontFamily: "Inter600" };
  const chosen = { backgroundColor: palette.accent, borderRadius: radii.well };
  const onChosen = { ...strong, color: palette["on-accent"] };
  const arrow = { width: 44, height: 44, alignItems: "center", justifyContent: "center" } as const;

  return (
    <DatePicker
      mode="single"
      date={value ?? undefined}
      locale={useSpokenLanguage.getState().language}
      firstDayOfWeek={firstWeekday}
      weekdaysFormat="short"
      onChange={({ date }) => onChoose(date ? new Date(date.valueOf()) : null)}
      components={{
        IconPrev: <Icon glyph={ChevronLeft} />,
        IconNext: <Icon glyph={ChevronRight} />,
      }}
      styles={{
        day_label: plain,
        month_label: plain,
        year_label: plain,
        month_selector_label: strong,
        year_selector_label: strong,
        weekday_label: { ...strong, color: palette.quiet, fontSize: typeScale.tag[0] },
        today: { borderColor: palette.rule, borderWidth: 1, borderRadius: radii.well },
        selected: chosen,
        selected_month: chosen,
        selected_year: chosen,
        selected_label: onChosen,
        selected_month_label: onChosen,
        selected_year_label: onChosen,
        button_prev: arrow,
        button_next: arrow,
      }}
    />
  );
}

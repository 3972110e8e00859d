import { formatPhone, kinds, type ListedKind, valueTypeOf } from "@placecard/domain";

import { t } from "../i18n/i18n";
import { choiceLabel } from "../i18n/record-words";
import { useWorkspace } from "../session/use-session";
import { calendarDayText, momentText } from "./dates";
import { useMoneyText } from "./numbers";
import { useHotelClock } from "./use-hotel-clock";
import { useHotelToday, useToday } from "./use-today";

/** Words any field's value, for where a screen cannot know which fields it will show. */
export function useValueText(kind: ListedKind): (field: string, value: unknown) => string {
  const { records } = useWorkspace();
  const [today, hotelToday] = [useToday(), useHotelToday()];
  const clock = useHotelClock();
  const moneyText = useMoneyText();

  function titleOf(id: string): string | undefined {
    for (const other of Object.values(kinds)) {
      const record = records.lookup(other, id);
      if (record) return other.title(record);
    }
    return undefined;
  }

  return function valueText(field, value): string {
    if (Array.isArray(value)) return value.map((each) => valueText(field, each)).join(", ");
    if (typeof value === "boolean") return t(value ? "common.yes" : "common.no");
    if (typeof value !== "string")
      return typeof value === "number" ? String(value) : t("common.none");
    const schema = kind.columns[field];
    switch (schema && valueTypeOf(schema)) {
      case "phone":
        return formatPhone(value);
      case "instant":
        if (kind.entity === "booking") return `${clock.dayText(value)} ${clock.timeText(value)}`;
        return momentText(new Date(value), today);
      case "day":
        return calendarDayText(value, hotelToday);
      case "money":
        return moneyText(value);
      default:
        return titleOf(value) ?? choiceLabel(kind.entity, field, value);
    }
  };
}

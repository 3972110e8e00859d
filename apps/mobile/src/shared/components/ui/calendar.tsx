import { clsx } from "clsx";
import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";

import { CalendarHead, type CalendarPage } from "./calendar-head";
import { Chips } from "./chips";
import { Box } from "./elements";
import { MonthDays, SEVENTH } from "./month-days";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** Each knows only its own word for a button that is on. */
const CHOSEN = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

type DayProps = { day: Date; today: boolean; chosen: boolean; onPress(): void };

function Day({ day, today, chosen, onPress }: DayProps): ReactNode {
  return (
    <Touchable
      {...{ [CHOSEN]: chosen }}
      onPress={onPress}
      style={SEVENTH}
      className={clsx(
        "h-11 items-center justify-center rounded-well border",
        chosen
          ? "border-accent bg-accent"
          : ["bg-card", today ? "border-field-edge" : "border-card"],
      )}
    >
      <Text
        variant={chosen || today ? "strong" : "body"}
        tone={chosen ? "on-accent" : "ink"}
        maxFontSizeMultiplier={1.5}
      >
        {day.getDate()}
      </Text>
    </Touchable>
  );
}

type CalendarProps = { value: Date | null; onChoose(day: Date): void };

/** A month's days to choose from. Its title opens the year's months, for a date far off. */
export function Calendar({ value, onChoose }: CalendarProps): ReactNode {
  const today = useToday();
  const [first, setFirst] = useState(() => startOfMonth(value ?? today));
  const [page, setPage] = useState<CalendarPage>("Month");
  const title = format(first, page === "Month" ? "MMMM yyyy" : "yyyy");
  const firstOf = (month: number): Date => new Date(first.getFullYear(), month);

  return (
    // As high as six weeks, so that the arrows stay under the thumb.
    <Box className="min-h-[336px]">
      <CalendarHead
        label={`${title}: ${t(page === "Month" ? "dates.chooseMonth" : "dates.chooseDate")}`}
        onPress={() => setPage(page === "Month" ? "Year" : "Month")}
        page={page}
        onTurn={(pages) => setFirst(addMonths(first, page === "Month" ? pages : pages * 12))}
        className="pb-1"
      >
        <Text variant="strong" aria-live="polite" maxFontSizeMultiplier={1.3} className="shrink">
          {title}
        </Text>
      </CalendarHead>
      {page === "Month" ? (
        <MonthDays first={first} role="group">
          {eachDayOfInterval({ start: first, end: endOfMonth(first) }).map((day) => (
            <Day
              key={day.getDate()}
              day={day}
              today={isSameDay(day, today)}
              chosen={value !== null && isSameDay(day, value)}
              onPress={() => onChoose(day)}
            />
          ))}
        </MonthDays>
      ) : (
        <Chips
          label={t("dates.chooseMonth")}
          columns={3}
          choices={Array.from({ length: 12 }, (_, month) => ({
            value: month,
            label: format(firstOf(month), "MMM"),
          }))}
          value={first.getMonth()}
          onChange={(month) => {
            setFirst(firstOf(month));
            setPage("Month");
          }}
        />
      )}
    </Box>
  );
}

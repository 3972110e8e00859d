import {
  dayOf,
  type Diary,
  fallsOn,
  hotelDay,
  monthOf,
  type Occupancy,
  occupancyOf,
  plusMonths,
  startOfDayIn,
} from "@placecard/domain";
import { clsx } from "clsx";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { format } from "date-fns/format";
import { memo, type ReactNode, useMemo } from "react";

import { CalendarHead } from "@/shared/components/ui/calendar-head";
import { CalendarSheet } from "@/shared/components/ui/calendar-sheet";
import { Box } from "@/shared/components/ui/elements";
import { MonthDays, SEVENTH } from "@/shared/components/ui/month-days";
import { useSheet } from "@/shared/components/ui/sheet";
import { Text } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";

const markLooks: Record<Occupancy, string> = {
  confirmed: "h-[7px] w-[7px] bg-good",
  option: "h-[7px] w-[7px] border-[1.5px] border-caution",
  free: "h-[3px] w-[3px] bg-rule",
};

function Mark({ occupancy }: { occupancy: Occupancy }): ReactNode {
  return (
    <Box className="h-2 w-2 items-center justify-center">
      <Box className={clsx("rounded-full", markLooks[occupancy])} />
    </Box>
  );
}

type DayCellProps = {
  day: string;
  /** One for each hall, when the month is on the device. */
  marks: Occupancy[] | undefined;
  today: string;
  chosen: boolean;
  onChoose(day: string): void;
};

const DayCell = memo(function DayCell({
  day,
  marks,
  today,
  chosen,
  onChoose,
}: DayCellProps): ReactNode {
  const name = format(startOfDayIn(day), "EEEE d MMMM");
  const free = marks?.filter((mark) => mark === "free").length;
  const plainTone = day < today ? "quiet" : "ink";
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={marks ? t("diary.dayLabel", { day: name, free, all: marks.length }) : name}
      onPress={() => onChoose(day)}
      style={SEVENTH}
      className={clsx(
        "min-h-11 items-center justify-center rounded-small border py-0.5",
        chosen && "border-accent bg-tint",
        !chosen && (day === today ? "border-rule bg-well" : "border-transparent"),
      )}
    >
      <Text
        variant={chosen || day === today ? "strong" : "body"}
        tone={chosen ? "accent" : plainTone}
        maxFontSizeMultiplier={1.5}
      >
        {Number(day.slice(8))}
      </Text>
      <Box className="min-h-2 flex-row flex-wrap justify-center">
        {marks?.map((occupancy, index) => (
          <Mark key={index} occupancy={occupancy} />
        ))}
      </Box>
    </Touchable>
  );
});

function marksOn(day: string, diary: Diary, zone: string): Occupancy[] {
  const bounds = hotelDay(day, zone);
  const ofDay = { ...diary, bookings: diary.bookings.filter((each) => fallsOn(each, bounds)) };
  return diary.spaces
    .filter(({ part_ids }) => part_ids.length === 0)
    .map((hall) => occupancyOf(hall, bounds, ofDay));
}

function cellsOf(
  first: string,
  diary: Diary | undefined,
  zone: string,
): Pick<DayCellProps, "day" | "marks">[] {
  return eachDayOfInterval({ start: startOfDayIn(first), end: startOfDayIn(monthOf(first).last) })
    .map(dayOf)
    .map((day) => ({ day, marks: diary && marksOn(day, diary, zone) }));
}

type MonthGridProps = { day: string; diary: Diary | undefined; onChoose(day: string): void };

/** The month of the chosen day, with how full each of its days is. */
export function MonthGrid({ day: chosen, diary, onChoose }: MonthGridProps): ReactNode {
  const { zone, today } = useHotelClock();
  const calendar = useSheet();
  const { first } = monthOf(chosen);
  const cells = useMemo(() => cellsOf(first, diary, zone), [first, diary, zone]);
  const start = startOfDayIn(first);
  const title = format(start, "MMMM yyyy");

  return (
    <Box>
      <CalendarHead
        label={`${title}: ${t("diary.goToDate")}`}
        onPress={calendar.show}
        page="Month"
        onTurn={(months) => onChoose(plusMonths(chosen, months))}
        className="pt-1"
      >
        <Text variant="section" className="shrink">
          {title}
        </Text>
      </CalendarHead>
      <MonthDays first={start} role="radiogroup">
        {cells.map((cell) => (
          <DayCell
            key={cell.day}
            {...cell}
            today={today}
            chosen={cell.day === chosen}
            onChoose={onChoose}
          />
        ))}
      </MonthDays>
      <Box aria-hidden className="flex-row flex-wrap items-center gap-x-2 py-2">
        <Text variant="note" tone="quiet" className="grow">
          {t("diary.legend")}
        </Text>
        <Box className="shrink flex-row flex-wrap gap-x-2">
          {(["confirmed", "option", "free"] as const).map((occupancy) => (
            <Box key={occupancy} className="flex-row items-center gap-1">
              <Mark occupancy={occupancy} />
              <Text variant="note" tone="quiet">
                {t(`diary.occupancy.${occupancy}`)}
              </Text>
            </Box>
          ))}
        </Box>
      </Box>
      <CalendarSheet
        {...calendar}
        title={t("diary.goToDate")}
        value={startOfDayIn(chosen)}
        onChange={(date) => onChoose(dayOf(date))}
      />
    </Box>
  );
}

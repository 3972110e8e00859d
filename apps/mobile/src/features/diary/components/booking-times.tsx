import {
  atHourIn,
  type BookingFields,
  dayOf,
  daysBetween,
  inZone,
  plusDays,
  startOfDayIn,
} from "@placecard/domain";
import { addDays } from "date-fns/addDays";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import Globe from "lucide-react-native/icons/globe";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { FieldPair } from "@/shared/components/form/field-pair";
import { useField } from "@/shared/components/form/use-field";
import type { RecordForm } from "@/shared/components/form/use-record-form";
import { Remark } from "@/shared/components/ui/badge";
import { CalendarSheet } from "@/shared/components/ui/calendar-sheet";
import { Field } from "@/shared/components/ui/field";
import { SelectBox } from "@/shared/components/ui/select-box";
import { useSheet } from "@/shared/components/ui/sheet";
import { TimeSheet } from "@/shared/components/ui/time-sheet";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";

type Props = { form: RecordForm<BookingFields> };

/** A moment's time of day on the hotel's clock, on some day. A clock change is read alike on every device. */
function onDay(moment: Date, day: string, zone: string): Date {
  return inZone(new Date(atHourIn(day, moment.getHours() + moment.getMinutes() / 60, zone)), zone);
}

const instantOf = (moment: Date | number): string => new Date(moment.valueOf()).toISOString();

type MomentProps = Props & {
  name: "starts_at" | "ends_at";
  timeLabel: string;
  moment: Date;
  onDayChosen(moment: Date): void;
  onTimeChosen(moment: Date): void;
};

function MomentField({
  timeLabel,
  moment,
  onDayChosen,
  onTimeChosen,
  ...field
}: MomentProps): ReactNode {
  const { label, error } = useField<string, BookingFields>(field);
  const [calendar, times] = [useSheet(), useSheet()];
  const clock = useHotelClock();
  return (
    <Field label={label} error={error}>
      <FieldPair uneven>
        <SelectBox
          label={label}
          error={error}
          icon={Calendar}
          value={clock.dayText(moment.getTime())}
          placeholder={label}
          onPress={calendar.show}
        />
        <SelectBox
          label={timeLabel}
          error={error}
          icon={Clock}
          value={clock.timeText(moment.getTime())}
          placeholder={timeLabel}
          onPress={times.show}
        />
      </FieldPair>
      <CalendarSheet
        {...calendar}
        title={label}
        value={startOfDayIn(dayOf(moment))}
        onChange={(date) => onDayChosen(onDay(moment, dayOf(date), clock.zone))}
      />
      <TimeSheet
        {...times}
        value={moment}
        onChange={(time) => onTimeChosen(onDay(time, dayOf(moment), clock.zone))}
      />
    </Field>
  );
}

/** A booking's start and end, on the hotel's clock. */
export function BookingTimes({ form }: Props): ReactNode {
  const { zone } = useHotelClock();
  const [startsAt, endsAt] = useWatch({ control: form.control, name: ["starts_at", "ends_at"] });
  const [start, end] = [inZone(startsAt, zone), inZone(endsAt, zone)];
  const set = (from: Date, to: Date | number): void =>
    form.change({ starts_at: instantOf(from), ends_at: instantOf(to) });

  function moveToDay(moved: Date): void {
    set(moved, onDay(end, plusDays(dayOf(moved), daysBetween(dayOf(start), dayOf(end))), zone));
    // Nobody is reminded of a decision that is due after its event. Without a date it gets the usual one.
    if ((form.getValues("decision_date") ?? "") > dayOf(moved))
      form.change({ decision_date: null });
  }

  const startAt = (moved: Date): void =>
    set(moved, moved < end ? end : moved.getTime() + end.getTime() - start.getTime());

  /** Unless it lasts for days, it ends when the clock next shows that time: 01:00 is after midnight. */
  function endAt(moved: Date): void {
    if (end > addDays(start, 1)) return set(start, moved);
    const sameDay = onDay(moved, dayOf(start), zone);
    set(start, sameDay > start ? sameDay : onDay(moved, plusDays(dayOf(start), 1), zone));
  }

  return (
    <>
      <MomentField
        form={form}
        name="starts_at"
        timeLabel={t("booking.startTime")}
        moment={start}
        onDayChosen={moveToDay}
        onTimeChosen={startAt}
      />
      <MomentField
        form={form}
        name="ends_at"
        timeLabel={t("booking.endTime")}
        moment={end}
        onDayChosen={(moved) => set(start, moved)}
        onTimeChosen={endAt}
      />
      {start.getTimezoneOffset() !== new Date(startsAt).getTimezoneOffset() && (
        <Remark icon={Globe} label={t("booking.hotelTime", { zone: zone.replaceAll("_", " ") })} />
      )}
    </>
  );
}

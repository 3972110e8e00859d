import {
  atHourIn,
  type Booking,
  type BookingFields,
  bookings,
  bookingStatuses,
  day as calendarDay,
  deals,
  instant,
  type Layout,
  layouts,
  usualDecisionDate,
} from "@placecard/domain";
import { useLocalSearchParams } from "expo-router";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { FormChips } from "@/shared/components/form/form-chips";
import { FormDay } from "@/shared/components/form/form-day";
import { FormLink } from "@/shared/components/form/form-link";
import { FormCount } from "@/shared/components/form/form-number";
import { FormRoute } from "@/shared/components/form/form-route";
import { FormScreen } from "@/shared/components/form/form-screen";
import { FormText } from "@/shared/components/form/form-text";
import { useField } from "@/shared/components/form/use-field";
import { type RecordForm, useRecordForm } from "@/shared/components/form/use-record-form";
import { LinkFact } from "@/shared/components/records/field-facts";
import { Remark } from "@/shared/components/ui/badge";
import { ChipsField } from "@/shared/components/ui/chips";
import { useSavedRecord } from "@/shared/lib/data/use-record";
import { dotted } from "@/shared/lib/format/text";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";
import { choicesOf } from "@/shared/lib/i18n/record-words";
import { useOffline, useWorkspace } from "@/shared/lib/session/use-session";

import { BookingTimes } from "../components/booking-times";
import { CapacityWarning } from "../components/capacity-warning";
import { PlaceVerdict } from "../components/place-verdict";
import type { BookingParams } from "../lib/start-booking";
import { useSpaces } from "../lib/use-diary";

type Props = { form: RecordForm<BookingFields> };

const USUAL_HOURS = { from: 9, to: 17 };

function useInitialValues(): Partial<BookingFields> {
  const params = useLocalSearchParams<BookingParams>();
  const deal = useSavedRecord(deals, params.deal ?? null);
  const { zone, today } = useHotelClock();
  const day = calendarDay.safeParse(params.day).data ?? deal?.event_date ?? today;
  const at = (end: "from" | "to"): string =>
    instant.safeParse(params[end]).data ??
    new Date(atHourIn(day, USUAL_HOURS[end], zone)).toISOString();
  return {
    deal_id: params.deal,
    space_id: params.space,
    starts_at: at("from"),
    ends_at: at("to"),
    guests: deal?.guests,
  };
}

function DealField({ form }: Props): ReactNode {
  const { writes } = useWorkspace();
  return (
    <FormLink
      form={form}
      name="deal_id"
      kind={deals}
      placeholder={t("booking.chooseDeal")}
      searchHint={t("account.pickerHint")}
      noteOf={(deal) => dotted(t(`deal.choices.stage.${deal.stage}`), deal.owner_name)}
      creating={{
        label: (name) => t("account.createNamed", { name }),
        create: (name) => writes.create(deals, { name }),
      }}
    />
  );
}

function SpaceField({ form }: Props): ReactNode {
  const field = useField<string, BookingFields>({ form, name: "space_id" });
  const choices = useSpaces().map(({ id, name }) => ({ value: id, label: name }));
  return <ChipsField {...field} choices={choices} />;
}

function StatusFields({ form }: Props): ReactNode {
  const [status, startsAt] = useWatch({ control: form.control, name: ["status", "starts_at"] });
  const usual = usualDecisionDate(startsAt, useWorkspace().writes.context());
  const { dateText } = useHotelClock();
  const offline = useOffline();
  const offered = bookingStatuses.filter((each) => form.seen || each !== "released");
  return (
    <>
      <FormChips form={form} name="status" values={offered} />
      {status === "confirmed" && offline && form.touched && (
        <Remark icon={RefreshCw} label={t("booking.requestedNote")} />
      )}
      {status === "option" && (
        <FormDay form={form} name="decision_date" placeholder={dateText(usual)} />
      )}
    </>
  );
}

function SeatingFields({ form }: Props): ReactNode {
  const layout = useField<Layout, BookingFields>({ form, name: "layout" });
  const [dealId, spaceId, guests] = useWatch({
    control: form.control,
    name: ["deal_id", "space_id", "guests"],
  });
  return (
    <>
      <ChipsField
        {...layout}
        choices={choicesOf("booking", "layout", layouts)}
        onChange={(chosen) => layout.onChange(chosen === layout.value ? null : chosen)}
      />
      <FormCount form={form} name="guests" />
      <CapacityWarning deal_id={dealId} space_id={spaceId} layout={layout.value} guests={guests} />
    </>
  );
}

function BookingForm({ record }: { record?: Booking }): ReactNode {
  const form = useRecordForm({
    kind: bookings,
    title: t(record ? "booking.one" : "booking.new"),
    record,
    initial: useInitialValues(),
    savedMessage: t("booking.saved"),
  });
  return (
    <FormScreen form={form}>
      {record ? (
        <LinkFact
          label={t("deal.one")}
          entity="deal"
          id={record.deal_id}
          name={dotted(record.deal_name, record.owner_name)}
        />
      ) : (
        <DealField form={form} />
      )}
      <SpaceField form={form} />
      <BookingTimes form={form} />
      <PlaceVerdict form={form} />
      <StatusFields form={form} />
      <SeatingFields form={form} />
      <FormText form={form} name="name" as="sentence" />
    </FormScreen>
  );
}

export function BookingFormScreen(): ReactNode {
  return <FormRoute kind={bookings} title={t("booking.one")} form={BookingForm} />;
}

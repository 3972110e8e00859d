import { type BaseFields, headCount, type LeadFields } from "@placecard/domain";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { FieldPair } from "@/shared/components/form/field-pair";
import { FormDay } from "@/shared/components/form/form-day";
import { FormCount } from "@/shared/components/form/form-number";
import type { RecordForm } from "@/shared/components/form/use-record-form";

import { FreeSpaces } from "./free-spaces";
import { WithSpaces } from "./with-spaces";

type Enquiry = BaseFields & Pick<LeadFields, "event_date" | "guests" | "guest_rooms">;

/** What a client asks for, on a lead or a deal, with the diary's answer. */
export function EnquiryFields<Fields extends Enquiry>(props: {
  form: RecordForm<Fields>;
}): ReactNode {
  // The form's types cannot tell that any kind with these fields has their paths.
  const form = props.form as unknown as RecordForm<Enquiry>;
  const [day, guests] = useWatch({ control: form.control, name: ["event_date", "guests"] });
  return (
    <>
      <FormDay form={form} name="event_date" optional />
      <FieldPair>
        <FormCount form={form} name="guests" />
        <FormCount form={form} name="guest_rooms" />
      </FieldPair>
      <WithSpaces>
        {day && <FreeSpaces day={day} guests={headCount.safeParse(guests).data ?? null} />}
      </WithSpaces>
    </>
  );
}

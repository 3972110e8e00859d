import { type BaseFields, headCount, type LeadFields } from "@placecard/domain";
import { type ReactNode, use, useRef } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { FieldPair } from "@/shared/components/form/field-pair";
import { DayField } from "@/shared/components/form/form-day";
import { FormCount } from "@/shared/components/form/form-number";
import { ScrollToContext } from "@/shared/components/form/form-scroll";
import { useField } from "@/shared/components/form/use-field";
import type { RecordForm } from "@/shared/components/form/use-record-form";

import { FreeSpaces } from "./free-spaces";
import { WithSpaces } from "./with-spaces";

type Enquiry = BaseFields & Pick<LeadFields, "event_date" | "guests" | "guest_rooms">;

/** What a client asks for, on a lead or a deal, with the diary's answer. `children` stand under the date. */
export function EnquiryFields<Fields extends Enquiry>(props: {
  form: RecordForm<Fields>;
  children?: ReactNode;
}): ReactNode {
  // The form's types cannot tell that any kind with these fields has their paths.
  const form = props.form as unknown as RecordForm<Enquiry>;
  const date = useField<string, Enquiry>({ form, name: "event_date" });
  const guests = headCount.safeParse(useWatch({ control: form.control, name: "guests" })).data;
  const scrollTo = use(ScrollToContext);
  const group = useRef<View>(null);
  const asked = useRef(false);

  function ask(day: string): void {
    asked.current = day !== date.value;
    date.onChange(day);
  }

  /** The answer appears at the form's end, out of sight. A pasted or saved date moves nothing. */
  function showAnswer(): void {
    if (asked.current && group.current) scrollTo?.(group.current);
    asked.current = false;
  }

  return (
    <View ref={group} collapsable={false} className="gap-4">
      <DayField {...date} onChange={ask} onClear={() => date.onChange(null)} />
      {props.children}
      <FieldPair>
        <FormCount form={form} name="guests" />
        <FormCount form={form} name="guest_rooms" />
      </FieldPair>
      <WithSpaces>
        {date.value && (
          <FreeSpaces
            key={date.value}
            day={date.value}
            guests={guests ?? null}
            askerId={form.seen?.id}
            onAnswer={showAnswer}
          />
        )}
      </WithSpaces>
    </View>
  );
}

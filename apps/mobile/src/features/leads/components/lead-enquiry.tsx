import type { LeadFields } from "@placecard/domain";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";

import { EnquiryFields } from "@/features/diary/components/enquiry-fields";
import { useSpaces } from "@/features/diary/lib/use-diary";
import type { RecordForm } from "@/shared/components/form/use-record-form";

/** A hotel without spaces gets these fields too once one has a value, so that a pasted one can be put right. */
export function LeadEnquiry({ form }: { form: RecordForm<LeadFields> }): ReactNode {
  const hasSpaces = useSpaces().length > 0;
  const hasValue = useWatch({ control: form.control, name: ["event_date", "guests"] }).some(
    Boolean,
  );
  const [hadValue, setHadValue] = useState(hasValue);
  if (hasValue && !hadValue) setHadValue(true);
  return (hasSpaces || hadValue) && <EnquiryFields form={form} />;
}

import type { LeadFields } from "@placecard/domain";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { EnquiryFields } from "@/features/diary/components/enquiry-fields";
import type { RecordForm } from "@/shared/components/form/use-record-form";

import { enquiryNames, useShowsEnquiry } from "../lib/enquiry";

export function LeadEnquiry({ form }: { form: RecordForm<LeadFields> }): ReactNode {
  const asked = useWatch({ control: form.control, name: enquiryNames });
  return useShowsEnquiry(asked) && <EnquiryFields form={form} />;
}

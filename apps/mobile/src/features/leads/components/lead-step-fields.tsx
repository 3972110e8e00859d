import { type LeadFields, leadRatings, leadSources, leadStatuses } from "@placecard/domain";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { FormAssignee } from "@/shared/components/form/form-assignee";
import { FormChips } from "@/shared/components/form/form-chips";
import { FormLostReason } from "@/shared/components/form/form-lost-reason";
import { FormText } from "@/shared/components/form/form-text";
import { PhoneMatches } from "@/shared/components/form/phone-matches";
import type { RecordForm } from "@/shared/components/form/use-record-form";
import { useIdentity } from "@/shared/lib/session/use-session";

import { ratingLooks } from "../lib/lead-looks";
import type { LeadSection } from "../lib/lead-sections";
import { LeadEnquiry } from "./lead-enquiry";
import { PasteEnquiry } from "./paste-enquiry";

/** A lead becomes converted by being converted, not by saying so. */
const settableStatuses = leadStatuses.filter((status) => status !== "converted");

export function LeadStepFields({
  form,
  step,
}: {
  form: RecordForm<LeadFields>;
  step: LeadSection["name"];
}): ReactNode {
  const { categories } = useIdentity().organization;
  const status = useWatch({ control: form.control, name: "status" });
  switch (step) {
    case "personal":
      return (
        <>
          {!form.seen && <PasteEnquiry form={form} />}
          <FormText form={form} name="first_name" next="last_name" />
          <FormText form={form} name="last_name" next="phone" />
          <FormText form={form} name="phone" as="phone" next="email" />
          <PhoneMatches form={form} name="phone" />
          <FormText form={form} name="email" as="email" next="designation" />
          <FormText form={form} name="designation" />
          <LeadEnquiry form={form} />
        </>
      );
    case "company":
      return (
        <>
          <FormText form={form} name="company_name" next="company_address" />
          <FormText form={form} name="company_address" next="industry" />
          <FormText form={form} name="industry" as="sentence" />
        </>
      );
    case "classification":
      return (
        <>
          <FormChips form={form} name="source" values={leadSources} columns={3} />
          <FormChips form={form} name="category" values={categories} columns={3} />
          <FormChips
            form={form}
            name="rating"
            values={leadRatings}
            looks={ratingLooks}
            columns={3}
          />
          <FormChips form={form} name="status" values={settableStatuses} />
          {status === "lost" && <FormLostReason form={form} name="lost_reason" />}
        </>
      );
    case "reference":
      return (
        <>
          <FormText form={form} name="reference_name" next="reference_phone" />
          <FormText form={form} name="reference_phone" as="phone" next="notes" />
          <FormAssignee form={form} name="assigned_to" />
          <FormText form={form} name="notes" as="paragraph" />
        </>
      );
  }
}

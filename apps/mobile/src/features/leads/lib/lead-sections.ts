import type { LeadFields } from "@placecard/domain";

import { enquiryNames } from "./enquiry";

export type LeadSection = {
  name: "personal" | "company" | "classification" | "reference";
  fields: (keyof LeadFields)[];
};

/** The steps of the form, with the fields that each must get right. */
export const leadSteps: LeadSection[] = [
  {
    name: "personal",
    // Whether the date is free is a caller's first question.
    fields: ["first_name", "last_name", "phone", "email", "designation", ...enquiryNames],
  },
  { name: "company", fields: ["company_name", "company_address", "industry"] },
  { name: "classification", fields: ["category", "source", "rating", "status"] },
  { name: "reference", fields: ["reference_name", "reference_phone", "assigned_to", "notes"] },
];

const shownElsewhere: (keyof LeadFields)[] = [
  "first_name",
  "last_name",
  "designation",
  "rating",
  "status",
  "assigned_to",
  "notes",
  ...enquiryNames,
];

/** The same sections on the detail screen, less what has a place of its own there. */
export const leadSections: LeadSection[] = leadSteps.map(({ name, fields }) => ({
  name,
  fields: fields.filter((field) => !shownElsewhere.includes(field)),
}));

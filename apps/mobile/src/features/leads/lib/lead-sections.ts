import type { LeadFields } from "@placecard/domain";

export type LeadSection = {
  name: "personal" | "company" | "classification" | "reference";
  fields: (keyof LeadFields)[];
};

/** On the first step, since whether the date is free is a caller's first question. */
export const enquiryNames: (keyof LeadFields)[] = ["event_date", "guests", "guest_rooms"];

/** The steps of the form, with the fields that each must get right. */
export const leadSteps: LeadSection[] = [
  {
    name: "personal",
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

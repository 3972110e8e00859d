import * as z from "zod";

import { isRegion, type Region } from "../values/phone";
import { id, limits, requiredText } from "../values/schemas";

export const startingCategories = [
  "Wedding",
  "Corporate event",
  "Conference",
  "Social event",
  "Group stay",
  "Corporate rate",
  "Travel agent",
  "Other",
];

export const startingTaskTypes = [
  "Sales",
  "Site visit",
  "Event set-up",
  "Catering",
  "Housekeeping",
  "Maintenance",
  "Billing",
  "Other",
];

/** Only named zones: a bare offset has no clock changes. */
function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return name === "UTC" || name.includes("/");
  } catch {
    return false;
  }
}

const labelList = z.array(requiredText(limits.shortText)).min(1).max(100);

export const organizationSchema = z
  .object({
    id,
    name: requiredText(limits.shortText),
    time_zone: z.string().refine(isTimeZone),
    currency: z
      .string()
      .toUpperCase()
      .refine((code) => Intl.supportedValuesOf("currency").includes(code)),
    region: z.string().toUpperCase().refine(isRegion) as z.ZodType<Region>,
    categories: labelList,
    task_types: labelList,
    staff_assign_tasks: z.boolean(),
  })
  .meta({ id: "Organization" });

export type Organization = z.infer<typeof organizationSchema>;

import { id, leadRatings, leadSources, limits, requiredText } from "@placecard/domain";
import * as z from "zod";

import { dateOrders } from "./cells/dates";
import { decimalMarks } from "./cells/numbers";
import { type Target, targetLabels } from "./columns/targets";

export const importKindNames = ["leads", "accounts", "contacts", "deals"] as const;
export type ImportKindName = (typeof importKindNames)[number];

/** What the person importing may choose. Whatever is left out is worked out from the file. */
export const importOptions = z.object({
  columns: z.array(z.enum(Object.keys(targetLabels) as Target[]).nullable()).optional(),
  /** The records' creator, and the assignee of those whose row names no colleague. */
  owner: id.optional(),
  source: z.enum(leadSources).default("other"),
  category: requiredText(limits.shortText).default("Other"),
  rating: z.enum(leadRatings).default("warm"),
  encoding: requiredText(limits.name).optional(),
  sheet: requiredText(limits.shortText).optional(),
  dateOrder: z.enum(dateOrders).optional(),
  decimalMark: z.enum(decimalMarks).optional(),
});

export type ImportOptions = z.infer<typeof importOptions>;

import * as z from "zod";

import { enquiryFields, lostReason } from "../diary/enquiry";
import { profiles } from "../people/profile";
import {
  baseFields,
  baseFilters,
  type RecordKind,
  trackedColumns,
  type ValuesOf,
} from "../records/kind";
import { matchesExactly } from "../records/list";
import { latestFirst } from "../records/order";
import { inLeadFigure, leadFigureFilters } from "../reports/filters";
import {
  email,
  flag,
  id,
  limits,
  optionalInstant,
  optionalPhone,
  optionalText,
  orBlank,
  phone,
  requiredText,
  text,
} from "../values/schemas";
import { searchText } from "../values/search";

export const leadSources = ["walk_in", "referral", "web", "event", "cold_call", "other"] as const;
export const leadRatings = ["hot", "warm", "cold"] as const;
export const leadStatuses = ["new", "contacted", "qualified", "converted", "lost"] as const;

const fields = {
  first_name: requiredText(limits.name),
  last_name: optionalText(limits.name),
  phone,
  email: orBlank(email),
  designation: optionalText(limits.shortText),
  company_name: optionalText(limits.shortText),
  company_address: optionalText(limits.shortText),
  industry: optionalText(limits.shortText),
  source: z.enum(leadSources),
  category: requiredText(limits.shortText),
  rating: z.enum(leadRatings),
  status: z.enum(leadStatuses),
  reference_name: optionalText(limits.name),
  reference_phone: optionalPhone,
  notes: optionalText(limits.longText),
  assigned_to: id.nullable(),
  ...enquiryFields,
  lost_reason: lostReason,
  ...baseFields,
};

const columns = {
  ...trackedColumns,
  ...fields,
  /** When it was converted or lost. */
  closed_at: optionalInstant,
  /** The earliest `done_at` of its follow-ups, which the database keeps. */
  first_contact_at: optionalInstant,
};

const record = z
  .object({ ...columns, assigned_to_name: z.string().nullable() })
  .meta({ id: "Lead" });

const filters = z.object({
  ...baseFilters,
  ...leadFigureFilters,
  status: fields.status.optional(),
  /** Neither converted nor lost. */
  open: flag.optional(),
  rating: fields.rating.optional(),
  source: fields.source.optional(),
  category: fields.category.optional(),
  /** A rating, a source or a category. */
  classification: text(limits.shortText).optional(),
  assigned_to: id.optional(),
});

export type Lead = z.infer<typeof record>;
export type LeadFields = ValuesOf<typeof fields>;
export type LeadFilters = z.infer<typeof filters>;

function isOpenLead({ status }: Lead): boolean {
  return status !== "converted" && status !== "lost";
}

export const exactLeadFilters = ["status", "rating", "source", "category", "assigned_to"] as const;

export const leads: RecordKind<Lead, LeadFields, LeadFilters> = {
  entity: "lead",
  path: "/leads",
  fields,
  columns,
  record,
  filters,
  defaults: ({ profile }) => ({ status: "new", assigned_to: profile.id }),
  derive(lead, previous, { savedAt }) {
    const closedAt = previous?.status === lead.status ? previous.closed_at : savedAt;
    return {
      lost_reason: lead.status === "lost" ? lead.lost_reason : null,
      closed_at: isOpenLead(lead) ? null : closedAt,
      first_contact_at: previous?.first_contact_at ?? null,
    };
  },
  labels: (lead, lookup) => ({
    assigned_to_name: lead.assigned_to && lookup(profiles, lead.assigned_to)?.full_name,
  }),
  assignees: (lead) => (lead.assigned_to ? [lead.assigned_to] : []),
  title: (lead) => [lead.first_name, lead.last_name].filter(Boolean).join(" "),
  searchText: (lead) =>
    searchText([lead.first_name, lead.last_name, lead.company_name], [lead.phone]),
  sortKey: (lead) => latestFirst(lead.created_at),
  matches: (lead, wanted) =>
    matchesExactly(exactLeadFilters, lead, wanted) &&
    inLeadFigure(lead, wanted) &&
    (wanted.open === undefined || wanted.open === isOpenLead(lead)) &&
    (!wanted.classification ||
      [lead.rating, lead.source, lead.category].includes(wanted.classification)),
};

import { sql } from "@placecard/database";
import { exactLeadFilters, type Lead, type LeadFilters, leads } from "@placecard/domain";

import { equalities, profileName, type RecordTable } from "../records/table";

export const leadTable: RecordTable<Lead, LeadFilters> = {
  kind: leads,
  name: "leads",
  labels: sql`${profileName("assigned_to")} as assigned_to_name`,
  where: (filters) => [
    ...equalities(exactLeadFilters, filters),
    filters.classification && sql`${filters.classification} in (r.rating, r.source, r.category)`,
  ],
};

import { sql } from "@placecard/database";
import { exactLeadFilters, type Lead, type LeadFilters, leads } from "@placecard/domain";

import { equalities, profileName, type RecordTable, whether } from "../records/table";
import { leadFigureConditions } from "../reports/figure-filters";

export const leadRows: RecordTable<Lead, LeadFilters> = {
  kind: leads,
  name: "leads",
  labels: sql`${profileName("assigned_to")} as assigned_to_name`,
  where: (filters) => [
    ...equalities(exactLeadFilters, filters),
    ...leadFigureConditions(filters),
    whether(filters.open, sql`r.status not in ('converted', 'lost')`),
    filters.classification && sql`${filters.classification} in (r.rating, r.source, r.category)`,
  ],
};

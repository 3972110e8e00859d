import { sql } from "@placecard/database";
import type { ClosingFilters, DealFilters, FollowUpFilters, LeadFilters } from "@placecard/domain";

import { type Condition, whether } from "../records/table";

// The twins of the domain's `inDealFigure`, `inLeadFigure` and `inFollowUpFigure`.

function closingConditions(filters: ClosingFilters): Condition[] {
  return [
    filters.closed_from && sql`r.closed_at >= ${filters.closed_from}`,
    filters.closed_before && sql`r.closed_at < ${filters.closed_before}`,
    filters.lost_reason && sql`coalesce(r.lost_reason, 'none') = ${filters.lost_reason}`,
  ];
}

export function dealFigureConditions(filters: DealFilters): Condition[] {
  return [
    ...closingConditions(filters),
    filters.expected_from && sql`r.expected_close >= ${filters.expected_from}`,
    filters.expected_to && sql`r.expected_close <= ${filters.expected_to}`,
    whether(filters.dated, sql`r.expected_close is not null`),
  ];
}

export function leadFigureConditions(filters: LeadFilters): Condition[] {
  return [
    ...closingConditions(filters),
    filters.created_from && sql`r.created_at >= ${filters.created_from}`,
    filters.created_before && sql`r.created_at < ${filters.created_before}`,
    whether(filters.contacted, sql`r.first_contact_at is not null`),
  ];
}

export function followUpFigureConditions(filters: FollowUpFilters): Condition[] {
  return [
    filters.done_from && sql`r.done_at >= ${filters.done_from}`,
    filters.done_before && sql`r.done_at < ${filters.done_before}`,
    whether(filters.is_visit, sql`r.is_visit`),
    whether(filters.checked_in, sql`r.checkin_at is not null`),
  ];
}

import * as z from "zod";

import { type LostReason, lostReasons } from "../diary/enquiry";
import type { ValuesOf } from "../records/kind";
import { day, flag, instant } from "../values/schemas";

// The list filters that pick out the records behind a report's figure.

export const reasonGiven = z.enum([...lostReasons, "none"]);

const closingFilters = {
  closed_from: instant.optional(),
  closed_before: instant.optional(),
  lost_reason: reasonGiven.optional(),
};

export const dealFigureFilters = {
  ...closingFilters,
  expected_from: day.optional(),
  expected_to: day.optional(),
  /** Has an expected close. */
  dated: flag.optional(),
};

export const leadFigureFilters = {
  ...closingFilters,
  created_from: instant.optional(),
  created_before: instant.optional(),
  /** Has had a call or a visit. */
  contacted: flag.optional(),
};

export const followUpFigureFilters = {
  done_from: instant.optional(),
  done_before: instant.optional(),
  is_visit: flag.optional(),
  checked_in: flag.optional(),
};

export type ClosingFilters = ValuesOf<typeof closingFilters>;

type Moment = string | null;
type Closing = { closed_at: Moment; lost_reason: LostReason | null };

function within(moment: Moment, from?: string, before?: string): boolean {
  if (!moment) return !from && !before;
  return (!from || moment >= from) && (!before || moment < before);
}

function is(wanted: boolean | undefined, value: unknown): boolean {
  return wanted === undefined || wanted === Boolean(value);
}

function closedAsWanted(record: Closing, wanted: ClosingFilters): boolean {
  return (
    within(record.closed_at, wanted.closed_from, wanted.closed_before) &&
    (!wanted.lost_reason || wanted.lost_reason === (record.lost_reason ?? "none"))
  );
}

export function inDealFigure(
  deal: Closing & { expected_close: Moment },
  wanted: ValuesOf<typeof dealFigureFilters>,
): boolean {
  const close = deal.expected_close;
  return (
    closedAsWanted(deal, wanted) &&
    is(wanted.dated, close) &&
    within(close, wanted.expected_from) &&
    (!wanted.expected_to || (close !== null && close <= wanted.expected_to))
  );
}

export function inLeadFigure(
  lead: Closing & { created_at: string; first_contact_at: Moment },
  wanted: ValuesOf<typeof leadFigureFilters>,
): boolean {
  return (
    closedAsWanted(lead, wanted) &&
    within(lead.created_at, wanted.created_from, wanted.created_before) &&
    is(wanted.contacted, lead.first_contact_at)
  );
}

export function inFollowUpFigure(
  followUp: { done_at: Moment; is_visit: boolean; checkin_at: Moment },
  wanted: ValuesOf<typeof followUpFigureFilters>,
): boolean {
  return (
    within(followUp.done_at, wanted.done_from, wanted.done_before) &&
    is(wanted.is_visit, followUp.is_visit) &&
    is(wanted.checked_in, followUp.checkin_at)
  );
}

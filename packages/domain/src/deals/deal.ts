import * as z from "zod";

import { accounts } from "../accounts/account";
import { enquiryFields, lostReason } from "../diary/enquiry";
import { noteFields } from "../events/notes";
import { leads } from "../leads/lead";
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
import { dealFigureFilters, inDealFigure } from "../reports/filters";
import { percentOf } from "../values/money";
import {
  flag,
  id,
  limits,
  money,
  optionalDay,
  optionalInstant,
  optionalText,
  requiredText,
} from "../values/schemas";
import { searchText } from "../values/search";

export const dealStages = ["prospect", "proposal", "negotiation", "won", "lost"] as const;
export type DealStage = (typeof dealStages)[number];

export const stageProbabilities: Record<DealStage, number> = {
  prospect: 20,
  proposal: 50,
  negotiation: 75,
  won: 100,
  lost: 0,
};

export function isOpenStage(stage: DealStage): boolean {
  return stage !== "won" && stage !== "lost";
}

const fields = {
  name: requiredText(limits.shortText),
  account_id: id.nullable(),
  lead_id: id.nullable(),
  stage: z.enum(dealStages),
  amount: money,
  probability: z.int().min(0).max(100),
  expected_close: optionalDay,
  owner_id: id,
  category: optionalText(limits.shortText),
  ...enquiryFields,
  lost_reason: lostReason,
  ...noteFields,
  ...baseFields,
};

const columns = {
  ...trackedColumns,
  ...fields,
  expected_value: money,
  /** When it was won or lost. */
  closed_at: optionalInstant,
};

const record = z
  .object({
    ...columns,
    account_name: z.string().nullable(),
    lead_name: z.string().nullable(),
    owner_name: z.string(),
  })
  .meta({ id: "Deal" });

const filters = z.object({
  ...baseFilters,
  ...dealFigureFilters,
  stage: fields.stage.optional(),
  /** Neither won nor lost. */
  open: flag.optional(),
  account_id: id.optional(),
  lead_id: id.optional(),
  owner_id: id.optional(),
});

export type Deal = z.infer<typeof record>;
export type DealFields = ValuesOf<typeof fields>;
export type DealFilters = z.infer<typeof filters>;

export const exactDealFilters = ["stage", "account_id", "lead_id", "owner_id"] as const;

export const deals: RecordKind<Deal, DealFields, DealFilters> = {
  entity: "deal",
  path: "/deals",
  fields,
  columns,
  record,
  filters,
  links: { account_id: "account", lead_id: "lead" },
  defaults: ({ profile }) => ({
    stage: "prospect",
    amount: "0.00",
    probability: stageProbabilities.prospect,
    owner_id: profile.id,
  }),
  derive(deal, previous, { savedAt }, given) {
    const open = isOpenStage(deal.stage);
    const keepsOwn =
      open && (given.probability !== undefined || (previous && isOpenStage(previous.stage)));
    const probability = keepsOwn ? deal.probability : stageProbabilities[deal.stage];
    const closedAt = previous?.stage === deal.stage ? previous.closed_at : savedAt;
    return {
      probability,
      expected_value: percentOf(deal.amount, probability),
      closed_at: open ? null : closedAt,
      lost_reason: deal.stage === "lost" ? deal.lost_reason : null,
    };
  },
  labels({ account_id, lead_id, owner_id }, lookup) {
    const lead = lookup(leads, lead_id);
    return {
      account_name: account_id && lookup(accounts, account_id)?.name,
      lead_name: lead_id && lead && leads.title(lead),
      owner_name: lookup(profiles, owner_id)?.full_name,
    };
  },
  assignees: (deal) => [deal.owner_id],
  title: (deal) => deal.name,
  searchText: (deal) => searchText([deal.name]),
  sortKey: (deal) => latestFirst(deal.created_at),
  matches: (deal, wanted) =>
    matchesExactly(exactDealFilters, deal, wanted) &&
    inDealFigure(deal, wanted) &&
    (wanted.open === undefined || wanted.open === isOpenStage(deal.stage)),
};

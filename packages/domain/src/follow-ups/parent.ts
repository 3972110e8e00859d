import { accounts } from "../accounts/account";
import { deals } from "../deals/deal";
import { leads } from "../leads/lead";
import type { Lookup } from "../records/kind";

export const parentEntities = ["lead", "account", "deal"] as const;
export const parentFields = parentEntities.map((entity) => `${entity}_id` as const);

/** The one record that a follow-up is about. */
export type Parent = { entity: (typeof parentEntities)[number]; id: string };
export type ParentIds = Partial<Record<(typeof parentFields)[number], string | null>>;

/** The parents that a draft or a set of filters names. */
export function parentsIn(ids: ParentIds): Parent[] {
  return parentEntities.flatMap((entity) => {
    const id = ids[`${entity}_id`];
    return id ? [{ entity, id }] : [];
  });
}

export function parentOf(followUp: Required<ParentIds>): Parent {
  const [parent] = parentsIn(followUp);
  if (!parent) throw new Error("A follow-up has no parent");
  return parent;
}

/** A follow-up's link to this parent, which is also the filter for the parent's follow-ups. */
export function parentLink({ entity, id }: Parent): Partial<Record<keyof ParentIds, string>> {
  return { [`${entity}_id`]: id };
}

type ParentLabels = {
  parent_name?: string;
  parent_detail?: string | null;
  parent_phone?: string | null;
  parent_archived?: boolean;
};

export function parentLabels(ids: Required<ParentIds>, lookup: Lookup): ParentLabels {
  const lead = lookup(leads, ids.lead_id);
  if (lead) {
    return {
      parent_name: leads.title(lead),
      parent_detail: lead.company_name ?? lead.category,
      parent_phone: lead.phone,
      parent_archived: lead.archived,
    };
  }
  const account = lookup(accounts, ids.account_id);
  if (account) {
    return {
      parent_name: account.name,
      parent_detail: null,
      parent_phone: account.phone,
      parent_archived: account.archived,
    };
  }
  const deal = lookup(deals, ids.deal_id);
  if (!deal) return {};
  const company = lookup(accounts, deal.account_id);
  return {
    parent_name: deal.name,
    parent_detail: deal.account_id && (company?.name ?? deal.account_name),
    parent_phone: deal.lead_id
      ? lookup(leads, deal.lead_id)?.phone
      : deal.account_id && company?.phone,
    parent_archived: deal.archived,
  };
}

import {
  deals,
  type FollowUp,
  followUps,
  inOrder,
  type Parent,
  parentLink,
  parentOf,
} from "@placecard/domain";

import type { Records } from "@/shared/lib/data/records";
import { useList } from "@/shared/lib/data/use-list";
import { useSavedRecord } from "@/shared/lib/data/use-record";

/** A record's follow-ups that are on the device, in list order. */
export function followUpsOf(records: Records, parentId: string): FollowUp[] {
  const own = records
    .all(followUps)
    .filter((each) => !each.archived && parentOf(each).id === parentId);
  return inOrder(followUps, own);
}

/** An archived lead's remind nobody, so they are no next step. */
function withLeads(own: FollowUp[], ofLead: FollowUp[]): FollowUp[] {
  return inOrder(followUps, [...own, ...ofLead.filter(({ parent_archived }) => !parent_archived)]);
}

/** A deal's follow-ups include those of its lead, which stay there when it is converted. */
export function plannedFor(records: Records, { id }: Parent): FollowUp[] {
  const lead_id = records.lookup(deals, id)?.lead_id;
  const own = followUpsOf(records, id);
  return lead_id ? withLeads(own, followUpsOf(records, lead_id)) : own;
}

/** The same, asked of the server too. */
export function usePlannedFor(parent: Parent): FollowUp[] {
  const lead_id = useSavedRecord(deals, parent.id)?.lead_id;
  const own = useList(followUps, parentLink(parent)).items;
  const ofLead = useList(followUps, lead_id ? { lead_id } : parentLink(parent)).items;
  return lead_id ? withLeads(own, ofLead) : own;
}

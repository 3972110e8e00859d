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

/** These records' follow-ups that are on the device, in list order. */
export function followUpsOf(records: Records, ...parentIds: (string | null)[]): FollowUp[] {
  const own = records
    .all(followUps)
    .filter((each) => !each.archived && parentIds.includes(parentOf(each).id));
  return inOrder(followUps, own);
}

/** A deal's follow-ups include those of its lead, which stay there when it is converted. */
export function plannedFor(records: Records, { id }: Parent): FollowUp[] {
  return followUpsOf(records, id, records.lookup(deals, id)?.lead_id ?? null);
}

/** The same, asked of the server too. */
export function usePlannedFor(parent: Parent): FollowUp[] {
  const lead_id = useSavedRecord(deals, parent.id)?.lead_id;
  const own = useList(followUps, parentLink(parent)).items;
  const ofLead = useList(followUps, lead_id ? { lead_id } : parentLink(parent)).items;
  return lead_id ? inOrder(followUps, [...own, ...ofLead]) : own;
}

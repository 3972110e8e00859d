import * as z from "zod";

import { asNew, type Change, changesTo } from "../contract/view";
import { type DealFilters, deals } from "../deals/deal";
import { type FollowUp, followUps, isToDo } from "../follow-ups/follow-up";
import { parentOf } from "../follow-ups/parent";
import { type LeadFilters, leads } from "../leads/lead";
import type { Caller } from "../people/caller";
import type { BaseFilters, BaseRecord, ListedKind } from "../records/kind";
import { applyToList, listFilter } from "../records/list";

/** Of each kind, newest first. */
export const MOST_UNPLANNED = 20;

/** The caller's open leads and deals with no follow-up still to do. One on its lead serves a deal too. */
export const unplanned = z.object({ leads: z.array(leads.record), deals: z.array(deals.record) });
export type Unplanned = z.infer<typeof unplanned>;

export function ownOpenFilters(userId: string): { leads: LeadFilters; deals: DealFilters } {
  return { leads: { assigned_to: userId, open: true }, deals: { owner_id: userId, open: true } };
}

type Prospect = BaseRecord & { lead_id?: string | null };

const isStep = (followUp: FollowUp | null): boolean =>
  followUp !== null && !followUp.archived && !followUp.parent_archived && isToDo(followUp);

/** Whether any of these follow-ups is about a lead or a deal. */
function concernedBy(changes: Change<FollowUp>[]): (prospect: Prospect) => boolean {
  const parents = new Set(changes.map(({ after }) => parentOf(after).id));
  return ({ id, lead_id }) => parents.has(id) || parents.has(lead_id ?? "");
}

/** Only a new record joins: a change does not tell what follow-ups an older one has. */
export function unplannedAfter(shown: Unplanned, changes: Change[], caller: Caller): Unplanned {
  const own = ownOpenFilters(caller.profile.id);
  const planned = concernedBy(changesTo(followUps, changes).filter(({ after }) => isStep(after)));

  function listAfter<R extends Prospect>(
    kind: ListedKind<R>,
    filters: BaseFilters,
    listed: R[],
  ): R[] {
    const isOwn = listFilter(kind, filters, caller.organization.region);
    const known = changesTo(kind, changes).filter(
      ({ before }) => !before || listed.some(({ id }) => id === before.id),
    );
    return applyToList(kind, listed, known, isOwn)
      .filter((record) => !planned(record))
      .slice(0, MOST_UNPLANNED);
  }

  return {
    leads: listAfter(leads, own.leads, shown.leads),
    deals: listAfter(deals, own.deals, shown.deals),
  };
}

/** Adds the older records that the changes gave the caller or took a step from, judged by the records at hand. */
export function withNewlyUnplanned(
  shown: Unplanned,
  changes: Change[],
  caller: Caller,
  atHand: <R extends BaseRecord>(kind: ListedKind<R>) => R[],
): Unplanned {
  if (changes.length === 0) return shown;
  const own = ownOpenFilters(caller.profile.id);
  const lostAStep = concernedBy(
    changesTo(followUps, changes).filter(({ before, after }) => isStep(before) && !isStep(after)),
  );

  function inDoubt<R extends Prospect>(kind: ListedKind<R>, filters: BaseFilters): Change[] {
    const isOwn = listFilter(kind, filters, caller.organization.region);
    const gained = changesTo(kind, changes).filter(({ before }) => before && !isOwn(before));
    return asNew(kind.entity, [
      ...gained.map(({ after }) => after),
      ...atHand(kind).filter(lostAStep),
    ]);
  }

  return unplannedAfter(
    shown,
    [
      ...inDoubt(leads, own.leads),
      ...inDoubt(deals, own.deals),
      ...asNew("follow_up", atHand(followUps)),
    ],
    caller,
  );
}

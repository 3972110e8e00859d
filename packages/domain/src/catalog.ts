import type { View } from "./contract/view";
import { followUps } from "./follow-ups/follow-up";
import { followUpSummary } from "./follow-ups/summary";
import { leads } from "./leads/lead";
import { profiles } from "./people/profile";
import type { Entity, ListedKind, RecordKind } from "./records/kind";

export const kinds: Record<Entity, ListedKind> = {
  profile: profiles,
  lead: leads,
  follow_up: followUps,
};

/** The kinds that staff create and edit. */
export const recordKinds = Object.values(kinds).filter(
  (kind): kind is RecordKind => "fields" in kind,
);

export const views: View[] = [followUpSummary];

import {
  type BaseRecord,
  contactedLeadId,
  differences,
  type Entity,
  type FollowUp,
  leads,
  type Lookup,
  type RecordKind,
  recordKinds,
  type TrackedRecord,
  type Values,
  withLabels,
} from "@placecard/domain";

import type { Records } from "../data/records";
import type { Effect, NewEntry } from "./entry";

export function effectOf(entity: Entity, before: BaseRecord | null, after: BaseRecord): Effect {
  return { entity, id: after.id, before, patch: before ? differences(before, after) : after };
}

/** Other records show this one's name, and follow it into the archive. */
function effectsOnLinked(records: Records, entity: Entity, record: TrackedRecord): Effect[] {
  const lookup = ((wanted, id) =>
    id === record.id ? record : records.lookup(wanted, id)) as Lookup;
  return recordKinds.flatMap((other) => {
    const fields = Object.keys(other.links ?? {}).filter(
      (field) => other.links?.[field] === entity,
    );
    return (fields.length > 0 ? records.all(other) : [])
      .filter((each) => fields.some((field) => (each as Values)[field] === record.id))
      .map((each) =>
        effectOf(other.entity, each, {
          ...withLabels(other, each, lookup),
          ...other.follows?.(each, lookup),
        }),
      )
      .filter(({ patch }) => Object.keys(patch).length > 0);
  });
}

/** The server moves the lead on, also one that is not on the device. */
function effectsOnLead(records: Records, { entity, before, patch }: Effect): Effect[] {
  if (entity !== "follow_up") return [];
  const leadId = contactedLeadId({ ...before, ...patch } as FollowUp, before as FollowUp | null);
  const lead = records.lookup(leads, leadId);
  return lead?.status === "new"
    ? [{ entity: "lead", id: lead.id, before: lead, patch: { status: "contacted" } }]
    : [];
}

export type RecordChange<R extends TrackedRecord> = {
  kind: RecordKind<R>;
  before: R | null;
  after: R;
  savedAt: string;
  /** Fields to send even if unchanged, since a rule can depend on whether one was named. */
  named?: string[];
};

/** The outbox entry that creates or edits one record. Its first effect is that record's. */
export function entryFor<R extends TrackedRecord>(
  records: Records,
  { kind, before, savedAt, named = [], ...change }: RecordChange<R>,
): NewEntry {
  const after = withLabels(kind, change.after, records.lookup);
  const { id } = after;
  const effect = effectOf(kind.entity, before, after);
  const body: Values = Object.fromEntries(
    Object.entries(after).filter(
      ([name]) => name in kind.fields && (name in effect.patch || named.includes(name)),
    ),
  );
  return {
    savedAt,
    action: before ? "edit" : "create",
    subject: { entity: kind.entity, id, title: kind.title(after) },
    request: before
      ? { method: "PATCH", path: `${kind.path}/${id}`, body }
      : { method: "POST", path: kind.path, body: { ...body, id } },
    base: before?.updated_at,
    needs: Object.keys(kind.links ?? {}).flatMap(
      (field) => (effect.patch[field] as string | null) ?? [],
    ),
    effects: [
      effect,
      ...effectsOnLead(records, effect),
      ...(before ? effectsOnLinked(records, kind.entity, after) : []),
    ],
  };
}

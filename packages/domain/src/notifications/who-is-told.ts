import { newAssignees } from "../people/assignment";
import type { Caller } from "../people/caller";
import type { RecordKind, TrackedRecord } from "../records/kind";
import { changesAField } from "../records/write";
import { type NotificationFacts, notifiedEntities } from "./notification";

/** The entries that a write causes. Whoever made it is never told. */
export function noticesOf<R extends TrackedRecord>(
  kind: RecordKind<R>,
  previous: R | null,
  record: R,
  caller: Caller,
): NotificationFacts[] {
  const entity = notifiedEntities.find((each) => each === kind.entity);
  // Who hears of a booking depends on the diary around it.
  if (!entity || entity === "booking") return [];

  const assigned = newAssignees(kind, previous, record, caller);
  const changed = changesAField(kind, previous, record);
  const concerned = changed ? [...kind.assignees(record), record.created_by] : assigned;

  return [...new Set(concerned)]
    .filter((userId): userId is string => userId !== null && userId !== caller.profile.id)
    .map((user_id) => ({
      user_id,
      kind: assigned.includes(user_id) ? "assigned" : "updated",
      entity,
      entity_id: record.id,
      title: kind.title(record),
      actor_id: caller.profile.id,
      due: null,
    }));
}

/** Those whose due or overdue entry for a record no longer holds after an edit. */
export function noLongerReminded<R extends TrackedRecord>(
  kind: RecordKind<R>,
  previous: R,
  record: R,
): string[] {
  if (!kind.due?.(previous)) return [];
  const still =
    !record.archived && kind.due(record) === kind.due(previous) ? kind.assignees(record) : [];
  return kind.assignees(previous).filter((userId) => !still.includes(userId));
}

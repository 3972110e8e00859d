import type { Entity, RecordKind, TrackedRecord } from "../records/kind";
import { notFound, Refusal } from "../refusal";
import type { Caller } from "./caller";
import type { Profile } from "./profile";

export type Colleague = Pick<Profile, "id" | "role" | "active">;

export function mayAssign(
  { profile, organization }: Caller,
  entity: Entity,
  colleague: Colleague,
): boolean {
  if (!colleague.active) return false;
  if (entity === "task" && organization.staff_assign_tasks) return true;
  return profile.role === "manager" || colleague.role === "manager" || colleague.id === profile.id;
}

/** The colleagues whom a write hands the record to. Keeping an assignee, or taking it oneself, needs no right. */
export function newAssignees<R extends TrackedRecord>(
  kind: RecordKind<R>,
  previous: R | null,
  record: R,
  caller: Caller,
): string[] {
  const kept = previous ? kind.assignees(previous) : [];
  return kind.assignees(record).filter((id) => id !== caller.profile.id && !kept.includes(id));
}

export function requireAssignable(
  caller: Caller,
  entity: Entity,
  ids: string[],
  team: Colleague[],
): void {
  for (const id of ids) {
    const colleague = team.find((member) => member.id === id);
    if (!colleague) throw notFound("colleague");
    if (!mayAssign(caller, entity, colleague)) {
      throw new Refusal("forbidden", "You cannot assign this to that colleague");
    }
  }
}

import {
  type FollowUp,
  followUps,
  invalid,
  isToDo,
  type Outcome,
  parentLink,
  parentOf,
  type Values,
} from "@placecard/domain";

import type { Reach } from "@/shared/lib/device/reaching";
import { dayBounds } from "@/shared/lib/format/dates";
import type { Workspace } from "@/shared/lib/session/workspace";

import { createFollowUp } from "./plan-follow-up";
import { plannedFor } from "./planned";
import { type QuickTime, quickTimes } from "./quick-times";
import { type CheckInValues, notCheckedIn } from "./use-check-in";

/** The answers to "How did it go?", until they are saved. Its stored form must open in every later release. */
export type Debrief = Reach & {
  version: 1;
  startedAt: string;
  /** The ids of the follow-ups that it may add, so that a Save cut short by a kill can be repeated. */
  ids: { done: string; next: string };
  outcome: Outcome | null;
  note: string;
  /** Null until the user chooses. */
  next: QuickTime | "picked" | "none" | null;
  pickedAt: string | null;
  checkIn: CheckInValues;
};

export function startDebrief(reach: Reach, newId: () => string): Debrief {
  return {
    ...reach,
    version: 1,
    startedAt: new Date().toISOString(),
    ids: { done: newId(), next: newId() },
    outcome: reach.way === "visit" ? "spoke" : null,
    note: "",
    next: null,
    pickedAt: null,
    checkIn: notCheckedIn,
  };
}

type Plan = {
  /** The follow-up that this call or visit was. */
  due?: FollowUp;
  /** Or else an earlier visit that was left open for this one. It keeps its own check-in. */
  visited?: FollowUp;
  /** One that was due on the deal's lead. The talk is recorded on the deal, and takes its place. */
  replaced?: FollowUp;
  /** The soonest other one that lies ahead. */
  ahead?: FollowUp;
};

/** `planned` is the parent's follow-ups, in list order. A call never closes a visit that is still to be made. */
export function planOf(debrief: Debrief, planned: FollowUp[], userId: string): Plan {
  const open = planned.filter((each) => isToDo(each) && each.id !== debrief.ids.next);
  const alike = open.filter(
    ({ is_visit, checkin_at }) => checkin_at || is_visit === (debrief.way === "visit"),
  );
  const { before } = dayBounds(new Date(debrief.startedAt));
  const mine = alike.filter(
    ({ assigned_to, next_at }) => assigned_to === userId && next_at < before,
  );
  const isOwn = (each: FollowUp): boolean => parentOf(each).id === debrief.parent.id;
  const due = alike.find(({ id }) => id === debrief.followUpId) ?? mine.find(isOwn);
  const replaced = mine.find((each) => !isOwn(each) && !each.checkin_at);
  const ahead = open.find(
    (each) => each !== due && each !== replaced && each.next_at > debrief.startedAt,
  );
  return { ...(due?.checkin_at ? { visited: due } : { due }), replaced, ahead };
}

export function joinNotes(...notes: (string | null | undefined)[]): string {
  return notes.filter(Boolean).join("\n");
}

export function nextChoice(
  { next, outcome }: Debrief,
  { ahead }: Plan,
): NonNullable<Debrief["next"]> {
  return next ?? (ahead || outcome === "not_interested" ? "none" : "tomorrow");
}

/** Closes the due follow-up or logs a done one, and gives the next one if it planned any. */
export async function saveDebrief(
  workspace: Workspace,
  debrief: Debrief,
): Promise<FollowUp | undefined> {
  const { writes, records } = workspace;
  const { parent, ids, outcome, startedAt } = debrief;
  const context = writes.context();
  const planned = plannedFor(records, parent);
  const plan = planOf(debrief, planned, context.profile.id);
  const choice = nextChoice(debrief, plan);
  const next = choice !== "none" && {
    ...parentLink(parent),
    id: ids.next,
    next_at: choice === "picked" ? debrief.pickedAt : quickTimes(new Date())[choice].toISOString(),
  };
  const done: Values = {
    status: "done",
    outcome,
    next_at: startedAt,
    assigned_to: context.profile.id,
    notes: joinNotes(plan.due?.notes, debrief.note.trim()),
    ...(debrief.way === "visit" && { is_visit: true, ...debrief.checkIn }),
  };

  // Nothing is written unless all of it can be.
  if (!outcome) throw invalid({ outcome: "required" });
  if (next) writes.compose(followUps, next, context);

  if (!planned.some((each) => each.outcome && each.next_at === startedAt)) {
    if (plan.due) await writes.edit(followUps, plan.due, done);
    else
      await createFollowUp(
        workspace,
        { ...parentLink(parent), ...done, id: ids.done },
        debrief.name,
      );
  }
  if (plan.visited)
    await writes.edit(followUps, plan.visited, {
      status: "done",
      next_at: plan.visited.checkin_at,
    });
  if (plan.replaced) await writes.edit(followUps, plan.replaced, { status: "cancelled" });
  return next
    ? (records.lookup(followUps, ids.next) ?? createFollowUp(workspace, next, debrief.name))
    : undefined;
}

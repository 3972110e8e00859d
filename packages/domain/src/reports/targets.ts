import * as z from "zod";

import { endpoint } from "../contract/endpoint";
import { view } from "../contract/view";
import type { Caller } from "../people/caller";
import { Refusal } from "../refusal";
import { id, instant, money } from "../values/schemas";
import { yearMonth } from "./period";

const MAX_TARGETS_AT_ONCE = 500;

/** Setting this takes a target away. */
export const NO_TARGET = "0.00";

const target = z
  .object({ month: yearMonth, user_id: id, amount: z.string() })
  .meta({ id: "Target" });
const answer = z.object({ items: z.array(target) });
const setting = z.strictObject({
  month: yearMonth,
  items: z.array(z.strictObject({ user_id: id, amount: money })).max(MAX_TARGETS_AT_ONCE),
  saved_at: instant.optional(),
});

export type SalesTarget = z.infer<typeof target>;
export type TargetSetting = z.infer<typeof setting>;

export const salesTargets = view({
  path: "/targets",
  summary: "List monthly targets: the team's to a manager, and their own to staff",
  answer,
  reads: [],
  empty: { items: [] },
  apply: (targets) => targets,
});

export const setTargets = endpoint({
  method: "PUT",
  path: salesTargets.path,
  summary: "Set one month's targets for the people that the body names, and give them all",
  body: setting,
  answer,
});

export function maySetTargets({ profile }: Caller): boolean {
  return profile.role === "manager";
}

export function requireTargetSetter(caller: Caller): void {
  if (!maySetTargets(caller)) throw new Refusal("forbidden", "Only a manager may set targets");
}

export function targetsAfter(
  targets: SalesTarget[],
  { month, items }: TargetSetting,
): SalesTarget[] {
  const named = new Map(items.map((item) => [item.user_id, { month, ...item }]));
  const kept = targets.filter((each) => each.month !== month || !named.has(each.user_id));
  return [...kept, ...named.values()].filter(({ amount }) => amount !== NO_TARGET);
}

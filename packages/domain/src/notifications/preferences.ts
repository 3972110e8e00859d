import * as z from "zod";

import { endpoint } from "../contract/endpoint";
import { view } from "../contract/view";
import { instant, optionalText } from "../values/schemas";
import type { Notification } from "./notification";

export const themes = ["light", "dark", "system"] as const;

const schema = z
  .object({
    theme: z.enum(themes),
    notify_assigned: z.boolean(),
    notify_due: z.boolean(),
    notify_updates: z.boolean(),
    remember_me: z.boolean(),
    push_token: optionalText(4096),
  })
  .meta({ id: "Preferences" });

export type Preferences = z.infer<typeof schema>;

export const preferences = view({
  path: "/preferences",
  summary: "Get the caller's preferences",
  answer: schema,
  reads: [],
  empty: {
    theme: "system",
    notify_assigned: true,
    notify_due: true,
    notify_updates: true,
    remember_me: false,
    push_token: null,
  },
  apply: (answer) => answer,
});

export const savePreferences = endpoint({
  method: "PUT",
  path: preferences.path,
  summary: "Set the preferences that the body names, and give them all",
  body: z.strictObject({ ...schema.partial().shape, saved_at: instant.optional() }),
  answer: schema,
});

const toggles: Record<Notification["kind"], keyof Preferences> = {
  assigned: "notify_assigned",
  updated: "notify_updates",
  date_free: "notify_updates",
  moved_up: "notify_updates",
  passed_over: "notify_updates",
  due: "notify_due",
  overdue: "notify_due",
};

/** The toggles silence alerts. The feed always has everything. */
export function wantsAlert(chosen: Preferences, kind: Notification["kind"]): boolean {
  return chosen[toggles[kind]] === true;
}

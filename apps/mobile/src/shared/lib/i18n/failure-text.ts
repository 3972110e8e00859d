import { Refusal } from "@placecard/domain";

import { Unreachable } from "../api/api-client";
import { t } from "./i18n";

/** Why something failed, in the user's language. */
export function failureText(error: unknown): string {
  if (error instanceof Unreachable)
    return t(error.timedOut ? "failure.timeout" : "failure.unreachable");
  if (!(error instanceof Refusal)) return t("failure.storage");
  const [problem] = Object.values(error.details.fields ?? {});
  if (problem) return t(`problem.${problem}`);
  const name = error.details.held_by?.deal_name;
  if (name)
    return t(error.code === "forbidden" ? "failure.earlierOption" : "failure.takenBy", { name });
  const minutes = Math.ceil((error.details.retryAfterSeconds ?? 60) / 60);
  return t(`refusal.${error.code}`, { minutes, defaultValue: error.message });
}

import { type Entity, type Problem, Refusal } from "@placecard/domain";

import type { OutboxEntry } from "../sync/entry";
import { failureText } from "./failure-text";
import { t, wordsFor } from "./i18n";

// Each kind's wording has `fields`, and may have `choices` and `problems`, by the fields' names.

export function fieldLabel(entity: Entity, field: string): string {
  return field === "archived"
    ? t("record.archived")
    : (wordsFor(`${entity}.fields`, field) ?? field);
}

/** An enum's value as a word. Any other text is the user's own, and is given back as it is. */
export function choiceLabel(entity: Entity, field: string, value: string): string {
  return wordsFor(`${entity}.choices.${field}`, value) ?? value;
}

export function choicesOf<T extends string>(
  entity: Entity,
  field: string,
  values: readonly T[],
): { value: T; label: string }[] {
  return values.map((value) => ({ value, label: choiceLabel(entity, field, value) }));
}

export function problemText(entity: Entity, field: string, problem: Problem): string {
  return wordsFor(`${entity}.problems.${field}`, problem) ?? t(`problem.${problem}`);
}

export function refusalReason({ refusal, subject }: OutboxEntry): string {
  if (!refusal) return "";
  const { code, message, fields = {}, held_by } = refusal.error;
  const problems = Object.entries(fields).map(
    ([field, problem]) =>
      `${fieldLabel(subject.entity, field)}: ${problemText(subject.entity, field, problem)}`,
  );
  return problems.join("\n") || failureText(new Refusal(code, message, { held_by }));
}

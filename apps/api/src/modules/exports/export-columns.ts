import { type ListedKind, profiles, recordKinds, valueTypeOf } from "@placecard/domain";

import { guardText } from "./csv";

/** What can be exported, by the name in its path. Notifications are their user's alone. */
export const exportKinds = new Map<string, ListedKind>(
  [...recordKinds, profiles].map((kind) => [kind.path.slice(1), kind]),
);

const BOOKKEEPING = ["id", "created_at", "created_by", "updated_at", "updated_by"];

/** What people read comes first: the kind's own columns, then the names behind its ids. */
export function exportColumns(kind: ListedKind): string[] {
  const shown = Object.keys(kind.record.shape).filter((name) =>
    name in kind.columns ? name !== "org_id" && !BOOKKEEPING.includes(name) : /_names?$/.test(name),
  );
  return [...shown, ...BOOKKEEPING.filter((name) => name in kind.columns)];
}

function textOf(value: unknown): string {
  if (typeof value === "string") return value;
  const isList = Array.isArray(value) && value.every((item) => typeof item === "string");
  return isList ? value.join("; ") : JSON.stringify(value);
}

/** Amounts, numbers and dates stay bare, so that a spreadsheet can add and sort them. */
export function exportCell(kind: ListedKind, column: string, value: unknown): string {
  if (value === null || value === undefined) return "";
  const schema = kind.columns[column];
  const type = schema && valueTypeOf(schema);
  const bare = typeof value === "number" || (type !== undefined && type !== "phone");
  return bare ? textOf(value) : guardText(textOf(value));
}

import type { Lookup, RecordKind, TrackedRecord } from "./kind";

/** The record with fresh labels. One whose source is not at hand stays as it was. */
export function withLabels<R extends TrackedRecord>(
  kind: RecordKind<R>,
  record: R,
  lookup: Lookup,
): R {
  const found = Object.entries(kind.labels(record, lookup)).filter(
    ([, label]) => label !== undefined,
  );
  return { ...record, ...Object.fromEntries(found) };
}

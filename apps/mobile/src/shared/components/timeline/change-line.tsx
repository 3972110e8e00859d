import { type FieldChange, kinds, type RecordKind } from "@placecard/domain";
import type { ReactNode } from "react";

import { useRecord } from "@/shared/lib/data/use-record";
import { useValueText } from "@/shared/lib/format/use-value-text";
import { t } from "@/shared/lib/i18n/i18n";
import { fieldLabel } from "@/shared/lib/i18n/record-words";

import { Text } from "../ui/text";

/** Past this, the old and the new text each get lines of their own. */
const ONE_LINE_CHARACTERS = 60;

/** A record that was linked once may be in no saved list, so it is fetched for its name. */
function useWords(kind: RecordKind, field: string, value: unknown): string {
  const valueText = useValueText(kind);
  const linked = typeof value === "string" ? kind.links?.[field] : undefined;
  const { record } = useRecord(kinds[linked ?? kind.entity], linked ? String(value) : null);
  return linked && !record ? t("timeline.unknownRecord") : valueText(field, value);
}

/** "Rating Warm → Hot". */
export function ChangeLine({ kind, change }: { kind: RecordKind; change: FieldChange }): ReactNode {
  const field = fieldLabel(kind.entity, change.field);
  const before = useWords(kind, change.field, change.before);
  const after = useWords(kind, change.field, change.after);
  const gap = before.length + after.length > ONE_LINE_CHARACTERS ? "\n" : " ";
  return (
    <Text variant="note" tone="quiet" className="w-full">
      <Text variant="label">{field}</Text>
      {` ${before}${gap}→ `}
      <Text variant="note">{after}</Text>
    </Text>
  );
}

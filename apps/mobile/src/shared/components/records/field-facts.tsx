import type { BaseRecord, Entity, ListedKind } from "@placecard/domain";
import type { ReactNode } from "react";

import { useValueText } from "@/shared/lib/format/use-value-text";
import { fieldLabel } from "@/shared/lib/i18n/record-words";
import { openRecord } from "@/shared/lib/navigation/record-routes";

import { Fact } from "../ui/fact";

type FieldFactsProps<R extends BaseRecord> = {
  kind: ListedKind<R>;
  record: R;
  fields: (keyof R & string)[];
};

/** A line for each of these fields that has a value. */
export function FieldFacts<R extends BaseRecord>({
  kind,
  record,
  fields,
}: FieldFactsProps<R>): ReactNode {
  const valueText = useValueText(kind);
  return fields
    .filter((field) => record[field] !== null)
    .map((field) => (
      <Fact key={field} label={fieldLabel(kind.entity, field)}>
        {valueText(field, record[field])}
      </Fact>
    ));
}

type LinkFactProps = { label: string; entity: Entity; id: string | null; name: string | null };

/** A line that opens a linked record, if there is one. */
export function LinkFact({ label, entity, id, name }: LinkFactProps): ReactNode {
  return (
    id && (
      <Fact label={label} onPress={() => openRecord(entity, id)}>
        {name}
      </Fact>
    )
  );
}

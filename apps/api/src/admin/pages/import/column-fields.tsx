import type { FC } from "hono/jsx";

import { targetLabels } from "../../../modules/imports/columns/targets";
import type { ImportKind } from "../../../modules/imports/import-kinds";
import type { Layout } from "../../../modules/imports/layout";
import { Group, SelectField } from "../../ui";
import { columnField } from "./choices";

/** An address book's export has dozens of empty columns, which are folded away. */
export const ColumnFields: FC<{ kind: ImportKind; layout: Layout }> = ({ kind, layout }) => {
  const options = [
    { value: "", label: "Leave out" },
    ...Object.entries(targetLabels)
      .filter(([target]) => target in kind.headers)
      .map(([value, label]) => ({ value, label })),
  ];
  const columns = layout.headers.map((header, index) => {
    const example = layout.sample.find((cells) => cells[index])?.[index]?.slice(0, 100);
    const label = header.slice(0, 100) || `Column ${index + 1}`;
    return {
      inView: example !== undefined,
      field: (
        <SelectField
          name={columnField(index)}
          label={label}
          hint={example ?? "Empty"}
          options={options}
        />
      ),
    };
  });
  const folded = columns.filter(({ inView }) => !inView);
  return (
    <Group title="Columns" note="Each column of the file, and the field that it fills.">
      <div class="field-grid">{columns.map(({ inView, field }) => inView && field)}</div>
      {folded.length > 0 && (
        <details>
          <summary>Columns that start empty ({folded.length})</summary>
          <div class="field-grid">{folded.map(({ field }) => field)}</div>
        </details>
      )}
    </Group>
  );
};

import type { Child } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";

export type Column<Row> = {
  heading: string;
  cell(row: Row): Child;
  /** Aligns to the right, for numbers and buttons. */
  end?: boolean;
  /** For a column of buttons: only screen readers get its heading. */
  unheaded?: boolean;
};

type TableProps<Row> = {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  /** Its columns line up with those of other tables on the page, whatever each holds. */
  aligned?: boolean;
};

/** On a narrow screen each row is its first cell, with the others as labelled lines. */
export function Table<Row>({ label, columns, rows, aligned }: TableProps<Row>): JSX.Element {
  return (
    <div class="table" role="group" aria-label={label} tabindex={0}>
      <table class={aligned ? "aligned" : undefined}>
        <thead>
          <tr>
            {columns.map(({ heading, end, unheaded }) => (
              <th scope="col" class={end ? "end" : undefined}>
                {unheaded ? <span class="unseen">{heading}</span> : heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr>
              {columns.map(({ heading, cell, end, unheaded }) => (
                <td class={end ? "end" : undefined} data-heading={unheaded ? "" : heading}>
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

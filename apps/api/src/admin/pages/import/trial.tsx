import { formatPhone, type Lead, leads, type Values } from "@placecard/domain";
import type { FC } from "hono/jsx";

import { counted } from "../../../modules/imports/imports.service";
import type { ImportKindName } from "../../../modules/imports/options";
import type { Trial } from "../../../modules/imports/preview";
import { leftOutNote } from "../../../modules/imports/survey";
import { type Column, Figures, Group, inWords, Notice, Table } from "../../ui";

const ROWS_SHOWN = 5;

function field(
  heading: string,
  name: string,
  show: (text: string) => string = String,
): Column<Values> {
  return { heading, cell: (record) => (record[name] === null ? null : show(String(record[name]))) };
}

const title = (of: (record: Values) => unknown): Column<Values> => ({
  heading: "Name",
  cell: (record) => <strong>{String(of(record))}</strong>,
});

const reach = [field("Phone", "phone", formatPhone), field("Email", "email")];
const day = new Intl.DateTimeFormat("en-GB", { dateStyle: "medium", timeZone: "UTC" });
const figure = new Intl.NumberFormat("en", { minimumFractionDigits: 2 });

const recordColumns: Record<ImportKindName, Column<Values>[]> = {
  leads: [
    title((lead) => leads.title(lead as Lead)),
    ...reach,
    field("Company", "company_name"),
    field("Category", "category"),
  ],
  accounts: [title(({ name }) => name), ...reach, field("Address", "address")],
  contacts: [title(({ full_name }) => full_name), ...reach, field("Account", "account_name")],
  deals: [
    title(({ name }) => name),
    field("Account", "account_name"),
    field("Stage", "stage", inWords),
    field("Expected close", "expected_close", (text) => day.format(new Date(text))),
    { ...field("Amount", "amount", (text) => figure.format(text as `${number}`)), end: true },
  ],
};

const refusalColumns: Column<{ line: number; message: string }>[] = [
  { heading: "Reason", cell: ({ message }) => message },
  { heading: "Row", cell: ({ line }) => line, end: true },
];

/** What the import would do, as far as it was tried. */
export const TrialView: FC<{ kind: ImportKindName; trial: Trial }> = ({
  kind,
  trial: { survey, counts, rows },
}) => {
  const records = rows.flatMap((row) => (row.outcome === "created" ? row.record : []));
  const refusals = rows.filter((row) => row.outcome === "refused");
  const firstOf = ({ length }: unknown[]): string =>
    length > ROWS_SHOWN ? `The first ${ROWS_SHOWN}. ` : "";
  return (
    <>
      {rows.length < survey.rows && (
        <Notice>
          The file has {counted(survey.rows, "rows")}. This preview covers the first{" "}
          {rows.length.toLocaleString("en")}.
        </Notice>
      )}
      <Figures
        counts={{
          [`New ${kind}`]: counts.created,
          Duplicates: counts.duplicate,
          Refused: counts.refused,
        }}
      />
      {survey.leftOut.length > 0 && <Notice>{leftOutNote(survey)}</Notice>}
      {records.length > 0 && (
        <Group title="Preview" note={`${firstOf(records)}Nothing is stored yet.`}>
          <Table
            label={`New ${kind}`}
            columns={recordColumns[kind]}
            rows={records.slice(0, ROWS_SHOWN)}
          />
        </Group>
      )}
      {refusals.length > 0 && (
        <Group
          title="Refused rows"
          note={`${firstOf(refusals)}After the import, you get them all as a file to fix.`}
        >
          <Table
            label="Refused rows"
            columns={refusalColumns}
            rows={refusals.slice(0, ROWS_SHOWN)}
          />
        </Group>
      )}
    </>
  );
};

import type { Child, FC } from "hono/jsx";

import type { Import } from "../../../modules/imports/imports.queries";
import { counted } from "../../../modules/imports/imports.service";
import { importKindNames } from "../../../modules/imports/options";
import type { FormState } from "../../frame/forms";
import {
  Badge,
  Button,
  ChipsField,
  type Column,
  FileField,
  Form,
  Group,
  inWords,
  optionsInWords,
  Page,
  Table,
  Time,
} from "../../ui";
import { importAddress } from "./address";

const statusBadges: Record<Import["status"], () => Child> = {
  draft: () => <Badge tone="caution">Not imported yet</Badge>,
  running: () => <Badge>Importing</Badge>,
  done: () => <Badge tone="good">Imported</Badge>,
  undone: () => <Badge>Undone</Badge>,
};

const columns: Column<Import>[] = [
  {
    heading: "Name",
    cell: ({ id, file_name }) => (
      <a href={importAddress(id)}>
        <strong>{file_name}</strong>
      </a>
    ),
  },
  {
    heading: "Records",
    cell: ({ stored_at, created, kind }) => (stored_at ? counted(created, kind) : inWords(kind)),
  },
  { heading: "Status", cell: ({ status }) => statusBadges[status]() },
  {
    heading: "When",
    cell: ({ created_at }) => <Time instant={created_at.toISOString()} />,
    end: true,
  },
];

export const ImportsPage: FC<{ form: FormState; imports: Import[] }> = ({ form, imports }) => (
  <Page title="Import">
    <Form action="/admin/import" state={form} withFile>
      <ChipsField name="kind" label="What to import" options={optionsInWords(importKindNames)} />
      <FileField
        name="file"
        label="File"
        accept=".csv,.tsv,.txt,.xlsx"
        hint="CSV or XLSX, up to 50 MB and 200,000 rows. Nothing is stored until you have seen the preview."
      />
      <Button kind="main">Preview</Button>
    </Form>
    {imports.length > 0 && (
      <Group title="Earlier imports">
        <Table label="Earlier imports" columns={columns} rows={imports} />
      </Group>
    )}
  </Page>
);

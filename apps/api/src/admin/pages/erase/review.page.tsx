import type { FC } from "hono/jsx";
import { Eraser } from "lucide-static";

import type { RecordTrace, Traces } from "../../../modules/erasure/traces";
import type { FormState } from "../../frame/forms";
import {
  Button,
  CheckField,
  type Column,
  Figures,
  Form,
  Group,
  inWords,
  Notice,
  Page,
  Table,
} from "../../ui";
import { entryColumns, ERASE } from "./find.page";

const mentionColumns: Column<RecordTrace>[] = [
  { heading: "Name", cell: ({ table, record }) => <strong>{table.kind.title(record)}</strong> },
  { heading: "Record", cell: ({ table }) => inWords(table.kind.entity) },
  {
    heading: "Taken out of",
    cell: ({ patch }) =>
      "file_name" in patch
        ? "The whole file is deleted"
        : Object.keys(patch).map(inWords).join(", "),
  },
];

function countsOf({ records, notifications, refused }: Traces): Record<string, number> {
  const traces = [...records.values()];
  const own = (entity: string): number =>
    traces.filter(({ table, bond }) => bond === "own" && table.kind.entity === entity).length;
  return {
    "Follow-ups emptied": own("follow_up"),
    Comments: own("comment"),
    "Changes in history": traces.flatMap(({ history }) => history).length,
    Notifications: notifications.length,
    "Refused import rows": refused.reduce((sum, { removed }) => sum + removed, 0),
  };
}

export const ReviewPage: FC<{ id: string; traces: Traces; form?: FormState }> = ({
  id,
  traces,
  form,
}) => {
  const { entries, others } = traces.person;
  const mentioning = [...traces.records.values()].filter(
    ({ bond, patch }) => bond !== "own" && Object.keys(patch).length > 0,
  );
  const drafts = traces.imports.filter(({ status }) => status === "draft");
  return (
    <Page title="What will go" back={ERASE}>
      <Group
        title="The person"
        note="Their name, numbers, email, designation, company, reference and notes go. Source, category, rating, status, dates and amounts stay, so no figure changes."
      >
        <Table label="The person" columns={entryColumns} rows={entries} />
      </Group>
      <Group
        title="With them"
        note="Follow-ups lose their notes and check-in places, and still count."
      >
        <Figures counts={countsOf(traces)} />
      </Group>
      {mentioning.length > 0 && (
        <Group title="Mentions" note="These records stay, without the person's details.">
          <Table label="Mentions" columns={mentionColumns} rows={mentioning} />
        </Group>
      )}
      {others.length > 0 && (
        <Group
          title="Not erased"
          note="These have the same phone or email under another name. If one is the same person, erase it next."
        >
          <Table label="Not erased" columns={entryColumns} rows={others} />
        </Group>
      )}
      {drafts.length > 0 && (
        <Notice tone="caution">
          Files that are uploaded but not yet imported may name the person, and are discarded:{" "}
          {drafts.map(({ file_name }) => file_name).join(", ")}
        </Notice>
      )}
      <Form action={`${ERASE}/${id}`} state={form}>
        <CheckField name="sure" label="Confirmation" hint="I know that this cannot be undone." />
        <Button kind="danger" icon={Eraser}>
          Erase for good
        </Button>
      </Form>
    </Page>
  );
};

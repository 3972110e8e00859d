import { formatPhone } from "@placecard/domain";
import type { FC } from "hono/jsx";
import { Search, SearchX } from "lucide-static";

import { type Entry, MOST_FOUND } from "../../../modules/erasure/person";
import type { FormState } from "../../frame/forms";
import {
  Actions,
  Badge,
  Button,
  type Column,
  Empty,
  Form,
  LinkButton,
  Page,
  Table,
  TextField,
} from "../../ui";

export const ERASE = "/admin/erase";

export const entryColumns: Column<Entry>[] = [
  {
    heading: "Name",
    cell: ({ name, company }) => (
      <div>
        <strong>{name}</strong>
        {company && <p class="note">{company}</p>}
      </div>
    ),
  },
  {
    heading: "Record",
    cell: ({ entity, record }) => (
      <Actions>
        <Badge>{entity === "lead" ? "Lead" : "Contact"}</Badge>
        {record.archived && <Badge>Archived</Badge>}
      </Actions>
    ),
  },
  { heading: "Phone", cell: ({ phones }) => phones.map(formatPhone).join(", ") },
  { heading: "Email", cell: ({ record }) => record.email },
];

const reviewColumn: Column<Entry> = {
  heading: "Review",
  unheaded: true,
  end: true,
  cell: ({ name, record }) => (
    <LinkButton href={`${ERASE}/${record.id}`} aria-label={`Review ${name}`}>
      Review
    </LinkButton>
  ),
};

export const FindPage: FC<{ form?: FormState; found?: Entry[] }> = ({ form, found }) => (
  <Page title="Erase a person">
    <Form action={ERASE} state={form}>
      <TextField
        name="q"
        label="Name, phone or email"
        hint="For a client who asks to be forgotten. You see what will go before anything does."
      />
      <Button kind="main" icon={Search}>
        Find
      </Button>
    </Form>
    {found?.length === 0 && (
      <Empty icon={SearchX} text="No lead or contact matches, archived or not." />
    )}
    {found && found.length > 0 && (
      <Table
        label="Found"
        columns={[...entryColumns, reviewColumn]}
        rows={found.slice(0, MOST_FOUND)}
      />
    )}
    {found && found.length > MOST_FOUND && (
      <p class="note">There are more. Search by their phone or email to narrow it down.</p>
    )}
  </Page>
);

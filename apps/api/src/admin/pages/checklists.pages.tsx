import { MOST_DAYS_BEFORE } from "@placecard/domain";
import { Hono } from "hono";
import { ListChecks, Plus } from "lucide-static";

import type { Services } from "../../lib/services";
import { allItems, type ChecklistItem, requireItem } from "../../modules/events/checklists.queries";
import { removeChecklistItem, saveChecklistItem } from "../../modules/events/checklists.service";
import { listMembers } from "../../modules/members/members.queries";
import { done } from "../frame/confirmation";
import type { ConsoleContext, ConsoleEnv } from "../frame/context";
import { type FormState, pathId, submit } from "../frame/forms";
import { typedCount } from "../frame/typed-count";
import {
  Actions,
  Badge,
  Button,
  type Column,
  Empty,
  Form,
  Group,
  LinkButton,
  optionsAsListed,
  Page,
  SelectField,
  Table,
  TextField,
} from "../ui";

const PATH = "/admin/checklists";
const OWNER = "The deal’s owner";

const columns: Column<ChecklistItem>[] = [
  {
    heading: "Task",
    cell: ({ id, title }) => (
      <a class="identity" href={`${PATH}/${id}`}>
        <strong>{title}</strong>
      </a>
    ),
  },
  { heading: "Type", cell: ({ type }) => type },
  {
    heading: "Assignee",
    cell: ({ assignee_name, assignee_active }) =>
      assignee_active ? (
        assignee_name
      ) : (
        <span>
          {OWNER} {assignee_name && <Badge tone="caution">{assignee_name} is inactive</Badge>}
        </span>
      ),
  },
  { heading: "Days before", end: true, cell: ({ days_before }) => String(days_before) },
];

async function showAll(c: ConsoleContext): Promise<Response> {
  const items = await c.var.inOrganization(allItems);
  // Deals keep a category that has left the organization's list, so its checklist stays too.
  const categories = new Set([
    ...c.var.organization.categories,
    ...items.map((item) => item.category),
  ]);
  const add = (
    <LinkButton kind="main" icon={Plus} href={`${PATH}/new`}>
      Add a task
    </LinkButton>
  );
  return c.render(
    <Page title="Checklists" action={items.length > 0 && add}>
      {items.length === 0 && (
        <Empty
          icon={ListChecks}
          text="Winning a deal creates the tasks of its category’s checklist."
        >
          {add}
        </Empty>
      )}
      {[...categories].map((category) => {
        const rows = items.filter((item) => item.category === category);
        return (
          rows.length > 0 && (
            <Group title={category}>
              <Table label={`${category} checklist`} columns={columns} rows={rows} aligned />
            </Group>
          )
        );
      })}
    </Page>,
  );
}

async function showForm(c: ConsoleContext, form: FormState, id?: string): Promise<Response> {
  const { categories, task_types } = c.var.organization;
  const staff = (await c.var.inOrganization(listMembers))
    .filter(({ active, role }) => active && role !== null)
    .map((member) => ({ value: member.id, label: member.name }));
  return c.render(
    <Page title={id ? "Checklist task" : "New checklist task"} back={PATH}>
      <Form action={`${PATH}/${id ?? "new"}`} state={form}>
        <SelectField
          name="category"
          label="Category"
          options={optionsAsListed(categories, form.values.category)}
        />
        <TextField name="title" label="Title" />
        <SelectField
          name="type"
          label="Type"
          options={optionsAsListed(task_types, form.values.type)}
        />
        <SelectField
          name="assignee_id"
          label="Assignee"
          options={[{ value: "", label: OWNER }, ...staff]}
        />
        <TextField
          name="days_before"
          label="Number of days before the event"
          hint={`From 0, the day itself, to ${MOST_DAYS_BEFORE}.`}
          inputmode="numeric"
        />
        <Actions>
          <Button kind="main">Save</Button>
          {id ? (
            <Button kind="danger" formaction={`${PATH}/${id}/remove`}>
              Remove
            </Button>
          ) : (
            <Button name="another" value="on">
              Save and add another
            </Button>
          )}
        </Actions>
      </Form>
    </Page>,
  );
}

export function checklistPages({ database }: Services): Hono<ConsoleEnv> {
  const save = (c: ConsoleContext, id?: string): Promise<Response> =>
    submit(
      c,
      async ({ days_before, assignee_id = "", category = "", another, ...values }) => {
        const item = { ...values, category, assignee_id, days_before: typedCount(days_before) };
        await saveChecklistItem(database, c.var.administrator, item, id);
        return done(
          c,
          another ? `${PATH}/new?${new URLSearchParams({ category })}` : PATH,
          "Saved",
        );
      },
      (form) => showForm(c, form, id),
    );

  return new Hono<ConsoleEnv>()
    .get("/", showAll)
    .get("/new", (c) => showForm(c, { values: { category: c.req.query("category") } }))
    .post("/new", (c) => save(c))
    .get("/:id", async (c) => {
      const { id, category, title, type, assignee_id, days_before } = await c.var.inOrganization(
        (queries) => requireItem(queries, pathId(c)),
      );
      const values = {
        category,
        title,
        type,
        assignee_id: assignee_id ?? "",
        days_before: String(days_before),
      };
      return showForm(c, { values }, id);
    })
    .post("/:id", (c) => save(c, pathId(c)))
    .post("/:id/remove", async (c) => {
      await removeChecklistItem(database, c.var.administrator, pathId(c));
      return done(c, PATH, "Removed");
    });
}

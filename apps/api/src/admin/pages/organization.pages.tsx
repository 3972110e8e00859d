import { type Organization, phoneRegions } from "@placecard/domain";
import { Hono } from "hono";

import type { Services } from "../../lib/services";
import { hasDeal } from "../../modules/organization/organization.queries";
import { changeOrganization } from "../../modules/organization/organization.service";
import { done } from "../frame/confirmation";
import type { ConsoleContext, ConsoleEnv } from "../frame/context";
import { type FormState, type FormValues, submit } from "../frame/forms";
import {
  Button,
  CheckField,
  Form,
  type Option,
  Page,
  SelectField,
  TextArea,
  TextField,
} from "../ui";

const PATH = "/admin/organization";

function named(type: "currency" | "region", codes: string[]): Option[] {
  const names = new Intl.DisplayNames("en", { type });
  return codes
    .map((code) => ({ value: code, label: `${names.of(code)} (${code})` }))
    .sort((a, b) => a.label.localeCompare(b.label, "en"));
}

/** Intl lists one name for each zone, which may be an older one than the organization's own. */
function timeZones(own: string): Option[] {
  const listedAs = new Intl.DateTimeFormat("en", { timeZone: own }).resolvedOptions().timeZone;
  const others = [...Intl.supportedValuesOf("timeZone"), "UTC"].filter((zone) => zone !== listedAs);
  return [...new Set([own, ...others])]
    .sort()
    .map((zone) => ({ value: zone, label: zone.replaceAll("_", " ") }));
}

function toValues({
  categories,
  task_types,
  staff_assign_tasks,
  name,
  time_zone,
  currency,
  region,
}: Organization): FormValues {
  return {
    name,
    time_zone,
    currency,
    region,
    categories: categories.join("\n"),
    task_types: task_types.join("\n"),
    staff_assign_tasks: staff_assign_tasks ? "on" : undefined,
  };
}

function linesOf(text = ""): string[] | null {
  const lines = text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
  return lines.length > 0 ? [...new Set(lines)] : null;
}

async function show(c: ConsoleContext, form: FormState): Promise<Response> {
  const { id, time_zone, currency } = c.var.organization;
  const fixed = await c.var.inOrganization(hasDeal);
  return c.render(
    <Page title="Organization">
      <Form
        action={PATH}
        state={fixed ? { ...form, values: { ...form.values, currency } } : form}
        wide
      >
        <div class="fields">
          <TextField name="name" label="Name" />
          <SelectField
            name="time_zone"
            label="Time zone"
            hint="Sets “today”, and when the 08:00 list is made."
            options={timeZones(time_zone)}
          />
          <SelectField
            name="currency"
            label="Currency"
            hint={
              fixed
                ? "Fixed, because there are deals in this currency."
                : "Fixed once the first deal exists."
            }
            options={named("currency", Intl.supportedValuesOf("currency"))}
            disabled={fixed}
          />
          <SelectField
            name="region"
            label="Phone region"
            hint="The country of numbers typed without a plus."
            options={named("region", phoneRegions())}
          />
          <TextArea
            name="categories"
            label="List of lead categories"
            rows={9}
            hint="One on each line, up to 100. Leads keep the one that they have."
          />
          <TextArea
            name="task_types"
            label="List of task types"
            rows={9}
            hint="One on each line, up to 100. Tasks keep the one that they have."
          />
        </div>
        <CheckField
          name="staff_assign_tasks"
          label="Staff assign tasks to anyone"
          hint="Otherwise only to themselves or to a manager."
        />
        <Button kind="main">Save</Button>
      </Form>
      <p class="note">Id for the command line: {id}</p>
    </Page>,
  );
}

export function organizationPages(services: Services): Hono<ConsoleEnv> {
  return new Hono<ConsoleEnv>()
    .get("/", (c) => show(c, { values: toValues(c.var.organization) }))
    .post("/", (c) =>
      submit(
        c,
        async (values) => {
          await changeOrganization(services, c.var.administrator, {
            ...values,
            categories: linesOf(values.categories),
            task_types: linesOf(values.task_types),
            staff_assign_tasks: values.staff_assign_tasks === "on",
          });
          return done(c, PATH, "Saved");
        },
        (form) => show(c, form),
      ),
    );
}

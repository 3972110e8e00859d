import { type Layout, layouts, parseOrRefuse, type Space, spaceFields } from "@placecard/domain";
import type { FC } from "hono/jsx";

import type { FormState, FormValues } from "../../frame/forms";
import { typedCount } from "../../frame/typed-count";
import { Button, CheckField, Form, Group, Page, TextField } from "../../ui";

export const SPACES = "/admin/spaces";

const layoutLabels: Record<Layout, string> = {
  banquet: "Banquet",
  theatre: "Theatre",
  classroom: "Classroom",
  cabaret: "Cabaret",
  boardroom: "Boardroom",
  u_shape: "U-shape",
  reception: "Reception",
};

const PART = "part.";

export function toValues(space: Space): FormValues {
  return {
    name: space.name,
    capacity: space.capacity?.toString(),
    setup_minutes: String(space.setup_minutes),
    cleardown_minutes: String(space.cleardown_minutes),
    archived: space.archived ? "on" : undefined,
    ...Object.fromEntries([
      ...layouts.map((layout) => [layout, space.capacities[layout]?.toString()]),
      ...space.part_ids.map((id) => [PART + id, "on"]),
    ]),
  };
}

export function fromValues(values: FormValues): object {
  const capacities = layouts.map((layout) => [layout, typedCount(values[layout])]);
  return {
    name: values.name,
    capacity: typedCount(values.capacity),
    // Judged here, so that a problem is filed under its layout's field.
    capacities: parseOrRefuse(
      spaceFields.capacities,
      Object.fromEntries(capacities.filter(([, seats]) => seats !== null)),
    ),
    setup_minutes: typedCount(values.setup_minutes) ?? 0,
    cleardown_minutes: typedCount(values.cleardown_minutes) ?? 0,
    part_ids: Object.keys(values)
      .filter((name) => name.startsWith(PART))
      .map((name) => name.slice(PART.length)),
    archived: values.archived === "on",
  };
}

type Props = { space?: Space; all: Space[]; form: FormState };

export const SpacePage: FC<Props> = ({ space, all, form }) => {
  const isPart = all.some(({ part_ids }) => space && part_ids.includes(space.id));
  const halls = all
    .filter((each) => each !== space && each.part_ids.length === 0)
    .filter((each) => !each.archived || space?.part_ids.includes(each.id));
  return (
    <Page title={space?.name ?? "New space"} back={SPACES}>
      <Form action={`${SPACES}/${space?.id ?? "new"}`} state={form} wide>
        <div class="fields">
          <TextField name="name" label="Name" />
          <TextField
            name="capacity"
            label="Capacity"
            inputmode="numeric"
            hint="Guests, in any layout that has no figure below."
          />
          <TextField
            name="setup_minutes"
            label="Set-up time"
            inputmode="numeric"
            hint="Minutes kept free before each booking, up to 1,440."
          />
          <TextField
            name="cleardown_minutes"
            label="Clear-down time"
            inputmode="numeric"
            hint="Minutes kept free after each booking, up to 1,440."
          />
        </div>
        <Group title="Capacity by layout" note="A booking for more guests gets a warning.">
          <div class="field-grid">
            {layouts.map((layout) => (
              <TextField name={layout} label={layoutLabels[layout]} inputmode="numeric" />
            ))}
          </div>
        </Group>
        {!isPart && halls.length > 1 && (
          <Group
            title="Parts"
            note="For a combination, tick the halls that it joins. Booking it takes them all."
          >
            {halls.map(({ id, name }) => (
              <CheckField name={PART + id} label={name} />
            ))}
          </Group>
        )}
        {space && (
          <Group title="No longer in use">
            <CheckField
              name="archived"
              label="Archived"
              hint="It leaves the diary. Deals keep their past bookings of it."
            />
          </Group>
        )}
        <Button kind="main">Save</Button>
      </Form>
    </Page>
  );
};

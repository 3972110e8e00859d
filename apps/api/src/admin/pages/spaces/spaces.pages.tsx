import { notFound, seatsOf, type Space } from "@placecard/domain";
import { Hono } from "hono";
import { DoorOpen, Plus } from "lucide-static";

import type { Services } from "../../../lib/services";
import { findSpaces } from "../../../modules/spaces/spaces.queries";
import { saveSpace } from "../../../modules/spaces/spaces.service";
import { done } from "../../frame/confirmation";
import type { ConsoleContext, ConsoleEnv } from "../../frame/context";
import { type FormState, pathId, submit } from "../../frame/forms";
import { Badge, type Column, Empty, LinkButton, Page, Table } from "../../ui";
import { fromValues, SpacePage, SPACES, toValues } from "./space-form";

function columnsAmong(all: Space[]): Column<Space>[] {
  const partsOf = ({ part_ids }: Space): string =>
    all.flatMap(({ id, name }) => (part_ids.includes(id) ? name : [])).join(" + ");
  return [
    {
      heading: "Name",
      cell: (space) => (
        <a class="identity" href={`${SPACES}/${space.id}`}>
          <span>
            <strong>{space.name}</strong>
            <span class="note">{partsOf(space)}</span>
          </span>
          {space.archived && <Badge>Archived</Badge>}
        </a>
      ),
    },
    {
      heading: "Most guests",
      cell: (space) => seatsOf(space)?.toLocaleString("en") ?? "Not set",
      end: true,
    },
    { heading: "Set-up", cell: (space) => `${space.setup_minutes} min`, end: true },
    { heading: "Clear-down", cell: (space) => `${space.cleardown_minutes} min`, end: true },
  ];
}

async function showList(c: ConsoleContext): Promise<Response> {
  const all = await c.var.inOrganization(findSpaces);
  const add = (
    <LinkButton kind="main" icon={Plus} href={`${SPACES}/new`}>
      Add space
    </LinkButton>
  );
  return c.render(
    <Page title="Spaces" action={all.length > 0 && add}>
      {all.length > 0 ? (
        <Table label="Spaces" columns={columnsAmong(all)} rows={all} />
      ) : (
        <Empty icon={DoorOpen} text="Add the halls that you sell, and the app gains its diary.">
          {add}
        </Empty>
      )}
    </Page>,
  );
}

async function showSpace(c: ConsoleContext, id?: string, form?: FormState): Promise<Response> {
  const all = await c.var.inOrganization(findSpaces);
  const space = all.find((each) => each.id === id);
  if (id && !space) throw notFound("space");
  const state = form ?? { values: space ? toValues(space) : {} };
  return c.render(<SpacePage space={space} all={all} form={state} />);
}

export function spacePages({ database, clock }: Services): Hono<ConsoleEnv> {
  const save = (c: ConsoleContext, id?: string): Promise<Response> =>
    submit(
      c,
      async (values) => {
        await saveSpace(database, c.var.administrator, fromValues(values), { id, now: clock() });
        return done(c, SPACES, "Saved");
      },
      (form) => showSpace(c, id, form),
    );

  return new Hono<ConsoleEnv>()
    .get("/", showList)
    .get("/new", (c) => showSpace(c))
    .post("/new", (c) => save(c))
    .get("/:id", (c) => showSpace(c, pathId(c)))
    .post("/:id", (c) => save(c, pathId(c)));
}

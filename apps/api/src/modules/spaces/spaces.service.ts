import type { Database, Queries } from "@placecard/database";
import {
  dayIn,
  differences,
  firstClash,
  fold,
  hallsOf,
  notFound,
  parseOrRefuse,
  Refusal,
  type Space,
  type SpaceFields,
  spaceFields,
} from "@placecard/domain";
import * as z from "zod";

import { findBookings, sharingAHall } from "../bookings/bookings.queries";
import { type Actor, writeLog } from "../log/log.queries";
import { lockOrganization } from "../organization/organization.queries";
import { insertRecord, updateRecord } from "../records/records.queries";
import { findSpaces, lockDiary, spaceTable } from "./spaces.queries";

const blank = {
  capacity: null,
  capacities: {},
  setup_minutes: 0,
  cleardown_minutes: 0,
  part_ids: [],
  archived: false,
};

const refused = (message: string): Refusal => new Refusal("invalid", message);

/** A combination named as a part stands for its halls, so combinations never nest. */
function hallsAmong(partIds: string[], others: Space[]): string[] {
  const halls = partIds.flatMap((partId) => {
    const part = others.find(({ id }) => id === partId);
    if (!part) throw refused(`The part ${partId} is no other space of this organization`);
    return hallsOf(part);
  });
  return [...new Set(halls)];
}

function requireFit(space: Space, others: Space[]): void {
  const inUse = others.filter(({ archived }) => !archived);
  const contains = ({ part_ids }: Space): boolean => part_ids.includes(space.id);

  if (space.part_ids.length === 1) throw refused("A combination joins two halls or more");
  const whole = space.part_ids.length > 0 && others.find(contains);
  if (whole) throw refused(`${space.name} is part of ${whole.name}, so it cannot have parts`);

  if (space.archived) {
    const needing = inUse.find(contains);
    if (needing) throw refused(`${space.name} is part of ${needing.name}: archive that first`);
    return;
  }
  const gone = others.find(({ id, archived }) => archived && space.part_ids.includes(id));
  if (gone) throw refused(`${gone.name} is archived: restore it first`);
  if (inUse.some(({ name }) => fold(name) === fold(space.name)))
    throw refused(`There is already a space named ${space.name}`);
}

const BEARS_ON_BOOKINGS: (keyof SpaceFields)[] = [
  "setup_minutes",
  "cleardown_minutes",
  "part_ids",
  "archived",
];

/** Events that are over stay as they were. Those to come must still fit. */
async function requireBookingsFit(
  queries: Queries,
  space: Space,
  others: Space[],
  timeZone: string,
): Promise<void> {
  const bookings = await findBookings(
    queries,
    { live: true, from: space.updated_at },
    sharingAHall([space.id, ...space.part_ids]),
  );
  const held = space.archived && bookings.find(({ space_id }) => space_id === space.id);
  if (held) {
    const day = dayIn(timeZone, held.starts_at);
    throw new Refusal(
      "has_bookings",
      `${held.deal_name} has it on ${day}: move or release that first`,
    );
  }
  const [a, b] = firstClash({ spaces: [space, ...others], bookings }) ?? [];
  if (a && b) {
    throw new Refusal(
      "space_taken",
      `${a.deal_name} (${a.space_name}) and ${b.deal_name} (${b.space_name}) would overlap on ${dayIn(timeZone, b.starts_at)}: move one of them first`,
    );
  }
}

function describeSave(space: Space, before?: Space): string {
  if (!before) return "Added";
  if (space.archived === before.archived) return "Changed";
  return space.archived ? "Archived" : "Restored";
}

/** Adds a space, or changes the one with `id`. What `input` does not name stays as it is. */
export function saveSpace(
  database: Database,
  actor: Actor,
  input: object,
  { id, now = new Date() }: { id?: string; now?: Date } = {},
): Promise<Space> {
  return database.inOrganization(actor.orgId, async (queries) => {
    const { time_zone } = await lockOrganization(queries);
    await lockDiary(queries);
    const all = await findSpaces(queries);
    const before = all.find((each) => each.id === id);
    if (id && !before) throw notFound("space");
    const others = all.filter((each) => each !== before);

    const fields = parseOrRefuse(z.object(spaceFields), { ...blank, ...before, ...input });
    const space: Space = {
      ...fields,
      part_ids: hallsAmong(fields.part_ids, others),
      id: id ?? crypto.randomUUID(),
      org_id: actor.orgId,
      created_at: before?.created_at ?? now.toISOString(),
      updated_at: now.toISOString(),
    };
    requireFit(space, others);
    await writeLog(
      queries,
      actor,
      "change",
      `${describeSave(space, before)} the space ${space.name}`,
    );
    if (!before) return (await insertRecord(queries, spaceTable, space)) ?? space;
    const changed = differences(before, space);
    if (BEARS_ON_BOOKINGS.some((name) => name in changed))
      await requireBookingsFit(queries, space, others, time_zone);
    return updateRecord(queries, spaceTable, space, space.updated_at);
  });
}

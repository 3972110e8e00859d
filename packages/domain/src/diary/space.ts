import * as z from "zod";

import {
  baseColumns,
  baseFields,
  type BaseFilters,
  baseFilters,
  type ListedKind,
  type ValuesOf,
} from "../records/kind";
import { id, limits, requiredText } from "../values/schemas";
import { fold, searchText } from "../values/search";
import { headCount } from "./enquiry";

export const layouts = [
  "banquet",
  "theatre",
  "classroom",
  "cabaret",
  "boardroom",
  "u_shape",
  "reception",
] as const;
export type Layout = (typeof layouts)[number];

export const MAX_BUFFER_MINUTES = 24 * 60;

const seats = headCount.min(1);
const minutes = z.int().min(0).max(MAX_BUFFER_MINUTES);

export const spaceFields = {
  name: requiredText(limits.name),
  /** What it holds in a layout that has no figure of its own. */
  capacity: seats.nullable(),
  capacities: z.partialRecord(z.enum(layouts), seats),
  setup_minutes: minutes,
  cleardown_minutes: minutes,
  /** The halls that a combination joins. A hall has none. */
  part_ids: z.array(id).max(50),
  ...baseFields,
};

const columns = { ...baseColumns, ...spaceFields };
const record = z.object(columns).meta({ id: "Space" });

export type Space = z.infer<typeof record>;
export type SpaceFields = ValuesOf<typeof spaceFields>;

export const spaces: ListedKind<Space, BaseFilters> = {
  entity: "space",
  path: "/spaces",
  columns,
  record,
  filters: z.object(baseFilters),
  title: (space) => space.name,
  searchText: (space) => searchText([space.name]),
  sortKey: (space) => fold(space.name),
  matches: () => true,
};

/** The halls that booking this space takes. */
export function hallsOf(space: Space): string[] {
  return space.part_ids.length > 0 ? space.part_ids : [space.id];
}

/** How many it holds in a layout, or without one at most. Null when nobody has said. */
export function seatsOf(space: Space, layout: Layout | null = null): number | null {
  const most = Math.max(space.capacity ?? 0, ...Object.values(space.capacities)) || null;
  return layout ? (space.capacities[layout] ?? space.capacity ?? most) : most;
}

export function fits(space: Space, guests: number | null, layout: Layout | null = null): boolean {
  return (guests ?? 0) <= (seatsOf(space, layout) ?? Infinity);
}

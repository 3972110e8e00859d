import * as z from "zod";

import { endpoint } from "../contract/endpoint";
import { baseColumns, baseFilters, type ListedKind } from "../records/kind";
import { email, flag, limits, requiredText } from "../values/schemas";
import { fold, searchText } from "../values/search";

export const roles = ["staff", "manager"] as const;
export type Role = (typeof roles)[number];

const columns = {
  ...baseColumns,
  full_name: requiredText(limits.name),
  email,
  role: z.enum(roles),
  team_photo_url: z.string().nullable(),
  active: z.boolean(),
};

const record = z.object(columns).meta({ id: "Profile" });
const filters = z.object({ ...baseFilters, active: flag.optional() });

export type Profile = z.infer<typeof record>;
export type ProfileFilters = z.infer<typeof filters>;

export const profiles: ListedKind<Profile, ProfileFilters> = {
  entity: "profile",
  path: "/profiles",
  columns,
  record,
  filters,
  title: (profile) => profile.full_name,
  searchText: (profile) => searchText([profile.full_name, profile.email]),
  sortKey: (profile) => fold(profile.full_name),
  matches: (profile, { active }) => active === undefined || profile.active === active,
};

/** What stands in for a missing team photo. */
export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\d]/u.exec(word) ?? []);
  return [letters[0], letters.length > 1 ? letters.at(-1) : ""].join("").toUpperCase();
}

export const teamPhoto = endpoint({
  method: "GET",
  path: "/profiles/{id}/photo",
  summary: "Get a colleague's team photo, as JPEG",
});

import type { Option } from "../../ui";

/** "walk_in" as "Walk in". */
export function inWords(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1).replaceAll("_", " ");
}

export function optionsOf(values: readonly string[]): Option[] {
  return values.map((value) => ({ value, label: inWords(value) }));
}

export const importAddress = (id: string): string => `/admin/import/${id}`;

import type { Option } from "./form";

/** "walk_in" as "Walk in". */
export function inWords(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1).replaceAll("_", " ");
}

/** For values of ours, such as the sources of leads. */
export function optionsInWords(values: readonly string[]): Option[] {
  return values.map((value) => ({ value, label: inWords(value) }));
}

/** For one of the organization's own lists, which may have lost the one that is chosen. */
export function optionsAsListed(labels: string[], chosen: string | undefined): Option[] {
  return [...new Set(chosen ? [...labels, chosen] : labels)].map((label) => ({
    value: label,
    label,
  }));
}

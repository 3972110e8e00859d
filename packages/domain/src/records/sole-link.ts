import type { FieldProblems } from "../refusal";
import type { Values } from "./write";

/** For a record that belongs to exactly one other, by one of these fields, and stays with it. */
export function checkSoleLink(
  links: string[],
  draft: Values,
  previous: Values | null,
): FieldProblems {
  if (previous) {
    const moved = links.filter((name) => draft[name] !== previous[name]);
    return Object.fromEntries(moved.map((name) => [name, "locked"]));
  }
  const [first, ...others] = links.filter((name) => draft[name] !== null);
  if (!first) return { [String(links[0])]: "required" };
  return Object.fromEntries(others.map((name) => [name, "invalid"]));
}

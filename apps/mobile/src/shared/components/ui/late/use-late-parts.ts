import * as parts from "./parts";

export type LateParts = typeof parts;

/** Null only in a browser, while it fetches them. */
export function useLateParts(): LateParts | null {
  return parts;
}

import { readCount } from "../../modules/imports/cells/numbers";

/** A whole number as typed, or null for none. Other text is given back, for the field's rule to refuse. */
export function typedCount(typed = ""): number | string | null {
  return readCount(typed) ?? (typed.trim() || null);
}

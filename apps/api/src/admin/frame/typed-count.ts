import { plainCharacters } from "@placecard/domain";

/** A whole number as typed, or null for none. Other text is given back, for the field's rule to refuse. */
export function typedCount(typed = ""): number | string | null {
  const text = plainCharacters(typed).trim();
  return /^\d+$/.test(text) ? Number(text) : text || null;
}

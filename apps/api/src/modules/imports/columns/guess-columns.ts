import { fold } from "@placecard/domain";

import { HONORIFIC, looksLikeEmail, looksLikePhone } from "../cells/people";
import { addressPartOf } from "./mapped-row";
import { readHeader, type Reading } from "./meanings";
import { gatheringTargets, type HeaderPatterns, type Mapping, type Target } from "./targets";
import type { Meaning } from "./vocabulary";

type Column = Reading & { header: string; cells: string[] };

const NEVER_LOOSELY: Meaning[] = ["about", "fax", "owner", "reference", "date", "borrowed"];
const NAMES: Target[] = ["name", "full_name", "first_name", "last_name"];

const looks: Partial<Record<Target, (cell: string) => boolean>> = {
  phone: looksLikePhone,
  email: looksLikeEmail,
};

function mostly({ cells }: Column, test?: (cell: string) => boolean): boolean {
  return test !== undefined && cells.filter(test).length > cells.length / 2;
}

function fits(column: Column, target: Target, pattern: string): boolean {
  const { meanings, unknown } = column;
  const terms = pattern.split(" ");
  if (terms.some((term) => /\w$/.test(term) && !meanings.has(term as Meaning))) return false;
  if (terms.includes("**"))
    return !NEVER_LOOSELY.some((each) => meanings.has(each)) && mostly(column, looks[target]);
  return (
    (unknown === 0 || terms.includes("*")) &&
    [...meanings].every((each) => terms.includes(each) || terms.includes(`${each}?`))
  );
}

/** "Title" may hold Mr and Ms, and "Contact" a name, a number or an address. */
function contradicts(column: Column, target: Target): boolean {
  if (target === "designation")
    return !column.meanings.has("job") && mostly(column, (cell) => HONORIFIC.test(cell));
  if (target === "reference_name") return mostly(column, (cell) => /^https?:/i.test(cell));
  // "Contact No" may be a serial number.
  if (target === "phone" && !column.meanings.has("phone") && !column.meanings.has("mobile"))
    return mostly(column, (cell) => /^([a-z]+-?0*)?[1-9]\d{0,4}$/i.test(cell));
  if (target === "dial_code") return mostly(column, looksLikePhone);
  if (target !== "full_name" || column.meanings.has("name")) return false;
  return mostly(column, looksLikePhone) || mostly(column, looksLikeEmail);
}

function bestTarget(
  column: Column,
  patterns: HeaderPatterns,
): { target: Target; rank: number; unknown: number } | null {
  if (column.meanings.size === 0) return null;
  const matches = (Object.entries(patterns) as [Target, string[]][]).flatMap(([target, list]) => {
    const rank = list.findIndex((pattern) => fits(column, target, pattern));
    return rank < 0 || contradicts(column, target)
      ? []
      : { target, rank, unknown: column.unknown, loose: list[rank]?.endsWith("*") };
  });
  return matches.find(({ loose }) => !loose) ?? matches[0] ?? null;
}

/** "Nom" beside "Prénom" is a last name, and "Nombre" beside "Apellidos" a first one. */
function settleBareName(mapping: Mapping, columns: Column[], sample: string[][]): void {
  const [full, first, last] = (["full_name", "first_name", "last_name"] as const).map((target) =>
    mapping.indexOf(target),
  ) as [number, number, number];
  if (first < 0 === last < 0) return;
  // In a language that we know less well, an unknown column just before the last name is the first name.
  const isEnglish = /last|surname|family/i.test(columns[last]?.header ?? "");
  if (full < 0 && last > 0 && !isEnglish && columns[last - 1]?.meanings.size === 0) {
    if (sample.some((cells) => /^\D+$/.test(cells[last - 1] ?? "")))
      mapping[last - 1] ??= "first_name";
  }
  if (full < 0 || columns[full]?.meanings.has("full")) return;
  const part = Math.max(first, last);
  // "Last campaign name" is no part of the name beside it.
  if (columns[part]?.unknown || columns[part]?.meanings.has("agent")) {
    mapping[part] = null;
    return;
  }
  const holdsPart = sample.every((cells) => cells[full]?.includes(cells[part] ?? "") !== false);
  if (!holdsPart) mapping[full] = first < 0 ? "first_name" : "last_name";
}

/** Beside a first and a last name, a "Customer" that seldom holds the first is somebody else. */
function settleThirdName(mapping: Mapping, sample: string[][]): void {
  const [full, first] = [mapping.indexOf("full_name"), mapping.indexOf("first_name")];
  if (!mapping.includes("last_name")) return;
  const both = sample.filter((cells) => cells[full] && cells[first]);
  const alike = both.filter((cells) => fold(cells[full] ?? "").includes(fold(cells[first] ?? "")));
  if (alike.length < both.length / 2) mapping[full] = null;
}

/** Where a file has the person's address and the company's, the two must not be shuffled together. */
function settleAddress(mapping: Mapping, columns: Column[]): void {
  const parts = columns.filter((_, index) => mapping[index] === "address");
  const companyParts = parts.filter(({ meanings }) => meanings.has("company"));
  const taken = new Set(companyParts.map(({ header }) => addressPartOf(header)));
  for (const part of parts) {
    if (!part.meanings.has("company") && taken.has(addressPartOf(part.header)))
      mapping[columns.indexOf(part)] = null;
  }
}

/** Goes by what the headers mean, and by the cells of some rows where the headers leave doubt. */
export function guessColumns(
  patterns: HeaderPatterns,
  headers: string[],
  sample: string[][] = [],
): Mapping {
  const columns = headers.map((header, index) => ({
    ...readHeader(header),
    header,
    cells: sample.flatMap((cells) => cells[index] || []),
  }));
  const matches = columns.map((column) => bestTarget(column, patterns));
  const ranked = matches
    .filter((match) => match !== null)
    .sort((a, b) => a.rank - b.rank || a.unknown - b.unknown);
  const mapping = matches.map((match) => {
    if (!match) return null;
    const isBest = ranked.find(({ target }) => target === match.target) === match;
    return isBest || gatheringTargets.includes(match.target) ? match.target : null;
  });

  for (const target of ["email", "phone"] as const) {
    if (!patterns[target] || mapping.includes(target)) continue;
    const [only, another] = columns.filter(
      (column, index) =>
        !mapping[index] &&
        fits(column, target, "**") &&
        // Bare digits under a header that we cannot read may as well be a customer number.
        (column.unknown === 0 || !mostly(column, (cell) => /^[1-9]\d*$/.test(cell))) &&
        [...column.meanings].every((each) => each === "person" || each === "number"),
    );
    if (only && !another) mapping[columns.indexOf(only)] = target;
  }
  settleBareName(mapping, columns, sample);
  settleThirdName(mapping, sample);
  settleAddress(mapping, columns);
  return mapping;
}

export function hasName(mapping: Mapping): boolean {
  return NAMES.some((target) => mapping.includes(target));
}

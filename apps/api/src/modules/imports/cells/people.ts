import { isBlank } from "./row-problem";

export const HONORIFIC = /^(mrs?|ms|miss|mx|dr|prof|sir|shri|smt|herr|frau|sra?|mme|mlle)\.?$/i;
const SUFFIX = /^(jr|sr|ii|iii|iv|ph\.?d|md|esq)\.?$/i;
const ADDRESS = /[^\s<>(),;:"|]+@[^\s<>(),;:"|/]+/;

/** As in "Jane Smith, CMP". After one word, as in "Rao, AK", capitals are initials. */
const CREDENTIAL = /\p{Ll}\s[^,]*\p{Ll},\s*[A-Z.]{3,7}$/u;

/** The first word is the first name, so that the two read as the whole did. "Rao, Anil" is turned. */
export function splitName(fullName: string): { first: string; last: string } {
  const [family, given, ...more] = fullName.split(",").map((part) => part.trim());
  if (
    family &&
    given &&
    more.length === 0 &&
    !SUFFIX.test(given) &&
    !CREDENTIAL.test(fullName.slice(-200))
  )
    return { first: given, last: family };
  const words = fullName.split(/\s+/);
  const length = words.length > 2 && HONORIFIC.test(words[0] ?? "") ? 2 : 1;
  return { first: words.slice(0, length).join(" "), last: words.slice(length).join(" ") };
}

/** The first address in the cells. Failing that, what stands there, for the rules to refuse. */
export function firstEmail(cells: string[]): string | null {
  if (cells[0] && /^[\w.+-]+@[\w.-]+$/.test(cells[0])) return cells[0];
  const parts = cells
    .flatMap((cell) => cell.split(/:::|[;|\n]| \/ |(?<=@[^\s,@]{1,200}\.[a-z]{2,20}>?)[, ]/i))
    .map((part) => (/<([^<>]+)>/.exec(part)?.[1] ?? part).trim().replace(/^mailto:/i, ""))
    .filter((part) => !isBlank(part));
  return parts.find((part) => part.includes("@")) ?? parts[0] ?? null;
}

export function looksLikeEmail(cell: string): boolean {
  return cell.length < 200 && ADDRESS.exec(cell)?.[0] === cell;
}

export function looksLikePhone(cell: string): boolean {
  const isDate = /^(\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.]\d{4})$/.test(cell);
  return !isDate && /^(\p{L}{1,3}:)?[(+ ]{0,3}(\p{Nd}[\s()./-]{0,3}){7,15}$/u.test(cell);
}

import { normalizePhone, plainCharacters, type Region } from "@placecard/domain";
import { parsePhoneNumberFromString } from "libphonenumber-js/max";

import { isBlank, quoted, RowProblem } from "./row-problem";

/** What a column's header, or the label beside it, says of its numbers. Best first. */
const phoneUses = ["mobile", "plain", "borrowed", "fax"] as const;
export type PhoneUse = (typeof phoneUses)[number];

export type PhoneCell = { text: string; use: PhoneUse; dialCode?: string };

const typeOf = (stored: string): string | undefined =>
  parsePhoneNumberFromString(stored)?.getType();

/** A number that a spreadsheet wrote with an exponent is whole only if every digit is still there. */
function withoutExponent(text: string): string {
  const [, first, rest = "", exponent] = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i.exec(text) ?? [];
  if (!first) return text.replace(/^(\d{6,})[.,]00?$/, "$1");
  if (rest.length >= Number(exponent)) return first + rest.slice(0, Number(exponent));
  throw new RowProblem(
    `Phone ${quoted(text)} lost its last digits when a spreadsheet turned it into a number in ` +
      "scientific notation. Format the column as text and type it again",
  );
}

function readNumber(typed: string, region: Region, dialCode = ""): string | null {
  const text = withoutExponent(
    typed.replace(/^(\p{L}{1,9}\.? ?:|')\s*|\s*\(\p{L}+\)$/gu, "").trim(),
  );
  // A spreadsheet drops the zero or the plus from a number. Many wrong readings have a possible
  // length, so these are told apart by the ranges that are really in use.
  const bare = /^[1-9]\d+$/.test(text) ? [text, `0${text}`, `+${text}`] : [text];
  const code = /^(?:\+|00)?([1-9]\d{0,2})$/.exec(dialCode)?.[1];
  const spellings = code && !/^(\+|00)/.test(text) ? [`+${code} ${text}`, ...bare] : bare;
  if (spellings.length > 1) {
    for (const spelling of spellings) {
      const phone = parsePhoneNumberFromString(spelling, {
        defaultCountry: region,
        extract: false,
      });
      if (phone?.isValid() && !phone.ext) return phone.number;
    }
  }
  return normalizePhone(spellings[0] ?? text, region);
}

function numbersIn({ text, dialCode }: PhoneCell, region: Region): string[] {
  const read = (typed: string): string[] => {
    const stored = /fax/i.test(typed) ? null : readNumber(typed.trim(), region, dialCode);
    return stored ? [stored] : [];
  };
  // A slash or a comma may also stand inside one number, but "2345 6789 / 90" is two lines.
  return plainCharacters(text.slice(0, 200))
    .split(/:::|[;|]| or /)
    .flatMap((part) => {
      const whole = read(part);
      const pieces = part.split(/[,/]| (?=\+)/);
      if (pieces.length === 1 || whole.some(typeOf)) return whole;
      const several = pieces.flatMap(read);
      return whole.length === 0 || several.some(typeOf) ? several : whole;
    });
}

/** A mobile beats a landline, a fax is never used, and otherwise the first number wins. */
export function bestPhone(cells: PhoneCell[], region: Region, label = "Phone"): string | null {
  const filled = cells.filter(
    ({ text, use }) => use !== "fax" && !isBlank(text) && !/^0+$/.test(text),
  );
  const [only, another] = filled;
  if (!only) return null;
  // With nothing to choose or mend, the number is read once, by the rules.
  if (!another && !only.dialCode && /^[+0(][\d ()-]{1,30}$/.test(only.text)) return only.text;

  for (const use of phoneUses) {
    const numbers = filled
      .filter((cell) => cell.use === use)
      .flatMap((cell) => numbersIn({ ...cell, text: cell.text.replaceAll("\n", ";") }, region));
    const [first, second] = numbers;
    if (!first) continue;
    const isLandline = second && typeOf(first) === "FIXED_LINE";
    return (isLandline && numbers.find((number) => typeOf(number)?.endsWith("MOBILE"))) || first;
  }
  const cause = /\d\W*(x|ext)\W*\d+$/i.test(only.text.slice(0, 200))
    ? "has an extension, which a phone number cannot hold"
    : "is not a possible phone number";
  throw new RowProblem(`${label} ${quoted(only.text)} ${cause}`);
}

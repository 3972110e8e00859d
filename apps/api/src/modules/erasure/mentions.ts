import { fold, phoneSpellings } from "@placecard/domain";
import { parsePhoneNumberFromString } from "libphonenumber-js/min";

export const ERASED_NAME = "Erased person";
export const ERASED = "[erased]";

/** What a person is known by, now or earlier. */
export type Details = { names: string[]; phones: string[]; emails: string[] };

export type Mentions = {
  /** Regular expressions for PostgreSQL, which find at least what `remove` would change. */
  anywhere: string;
  nearby: string;
  /** Whether a text has their number or address. */
  reaches(text: string): boolean;
  /**
   * The text without their details. A part of a name, or one that someone else has too, is taken
   * as theirs only when `about` says that the text concerns them.
   */
  remove(text: string, about: boolean): string;
};

/** Spelt out, since what PostgreSQL takes for the same letter depends on its locale. */
function anyCase(text: string): string {
  return Array.from(text.normalize(), (letter) => {
    if (/['’]/.test(letter)) return "['’]?";
    if (!/\p{L}/u.test(letter)) return letter.replace(/[\\^$.*+?()[\]{}|]/, "\\$&");
    const forms = [letter, fold(letter)].flatMap((form) => [
      form.toLowerCase(),
      form.toUpperCase(),
    ]);
    return either([letter, ...forms]);
  }).join("");
}

/** With no patterns it matches nothing. */
function either(patterns: string[]): string {
  return patterns.length > 0 ? `(?:${[...new Set(patterns)].join("|")})` : "(?:$.)";
}

const wordsOf = (name: string): string[] => name.split(/[\s,]+/).filter(Boolean);

/** Also with the last name first, and across the cells of a CSV row. */
function namePatterns(name: string): string[] {
  const words = wordsOf(name).map(anyCase);
  return [words, [...words.slice(-1), ...words.slice(0, -1)]].map((order) =>
    order.join(String.raw`[\s,"_-]+`),
  );
}

function phonePatterns(phone: string): string[] {
  const national = parsePhoneNumberFromString(phone)?.nationalNumber;
  return [...phoneSpellings(phone), ...(national ? [national] : [])].map((digits) =>
    [...digits].join("[ ()./-]{0,3}"),
  );
}

// Scripts without capitals mostly have no spaces between words either, so only these end a word.
const LETTER = String.raw`[\p{Lu}\p{Ll}]`;
const whole = (pattern: string): string => `(?<!${LETTER})${pattern}(?!${LETTER})`;

/** `shared` are the names that someone else has too. */
export function mentionsOf({ names, phones, emails }: Details, shared: string[]): Mentions {
  const longestFirst = [...names].sort((a, b) => b.length - a.length);
  const telling = longestFirst.filter((name) => wordsOf(name).length > 1 && !shared.includes(name));
  const parts = either(
    names
      .flatMap(wordsOf)
      .filter((word) => word.length > 1)
      .map(anyCase),
  );
  const [tellingName, anyName] = [telling, longestFirst].map((each) =>
    either(each.flatMap(namePatterns)),
  ) as [string, string];
  const [phone, email] = [either(phones.flatMap(phonePatterns)), either(emails.map(anyCase))];

  const reach = new RegExp(
    String.raw`(?<!\d)(?:\+|00)?${phone}(?!\d)|(?<![\w.])${whole(email)}`,
    "gu",
  );
  const far = new RegExp(whole(tellingName), "gu");
  // Alone, "Will" may be the person, but "will" is not.
  const near = new RegExp(whole(String.raw`(?:${anyName}|(?!\p{Ll})${parts})`), "gu");

  return {
    anywhere: either([phone, email, tellingName]),
    nearby: either([phone, email, anyName, parts]),
    reaches: (text) => text.search(reach) >= 0,
    remove(text, about) {
      const unreachable = text.replace(reach, ERASED);
      return unreachable.replace(about || unreachable !== text ? near : far, ERASED_NAME);
    },
  };
}

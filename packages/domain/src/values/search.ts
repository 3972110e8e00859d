import { isAscii, plainCharacters } from "./characters";
import { digitsOf, phoneSpellings, readPhone, type Region } from "./phone";

/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ø: "o",
  đ: "d",
  ð: "d",
  ł: "l",
  ħ: "h",
  ı: "i",
  ŋ: "n",
  ŧ: "t",
  ə: "e",
  ς: "σ",
};

// Accents and the optional vowel points of Hebrew and Arabic. Other marks, such as Devanagari's
// vowel signs, spell the word and stay.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u0652]/g;
const APOSTROPHES = /['`´‘’‛′ʹʻʼ＇]/g;
const PHONE_PART = /^[(+]*\d[\d()./-]*$/;

/** Text as search compares it: no case, accents or apostrophes. */
export function fold(text: string): string {
  const lower = plainCharacters(text.replace(APOSTROPHES, "")).toLowerCase();
  if (isAscii(lower)) return lower;
  return lower
    .normalize("NFD")
    .replace(ACCENTS, "")
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize("NFC");
}

export function wordsOf(text: string): string[] {
  return fold(text)
    .split(" ")
    .filter(Boolean)
    .map((word) => (PHONE_PART.test(word) ? digitsOf(word) : word));
}

/** What a record is found by. The server stores it, and the app works it out when offline. */
export function searchText(names: (string | null)[], phones: (string | null)[] = []): string {
  const words = wordsOf(names.join(" "));
  for (const phone of phones) if (phone) words.push(...phoneSpellings(phone));
  return words.join(" ");
}

/** Any other query is its `wordsOf` in every region. */
export function mayBePhone(query: string): boolean {
  return query !== "" && !/\p{L}/u.test(query);
}

/** The pieces that a record's search text must all contain. */
export function searchWords(query: string, region: Region): string[] {
  const phone = mayBePhone(query) ? readPhone(query, region) : null;
  if (!phone) return wordsOf(query);
  // Without a plus these may be the last digits of a foreign number, so no country is assumed.
  return [query.includes("+") ? digitsOf(phone.number) : phone.nationalNumber];
}

import { fold } from "@placecard/domain";

import { type Meaning, vocabulary } from "./vocabulary";

const LONGEST_PHRASE = 3;
const LONGEST_HEADER = 100;

const dictionary = new Map(
  Object.entries(vocabulary).flatMap(([meaning, words]) =>
    words.split(/\s+/).map((word) => [fold(word), meaning as Meaning] as const),
  ),
);

/** The meanings of a word that is made wholly of known ones, taking the longest each time. */
function compound(word: string): Meaning[] | undefined {
  const shortest = /[\p{sc=Han}\p{sc=Hangul}\p{sc=Katakana}]/u.test(word) ? 1 : 3;
  const whole = dictionary.get(word);
  if (whole) return [whole];
  for (let length = word.length - 1; length >= shortest; length -= 1) {
    const head = dictionary.get(word.slice(0, length));
    if (!head) continue;
    const rest = compound(word.slice(length));
    return rest && [head, ...rest];
  }
  return undefined;
}

/** What a header says. `unknown` counts the words that mean nothing to us. */
export type Reading = { meanings: Set<Meaning>; unknown: number };

export function readHeader(header: string): Reading {
  const spaced = header
    .slice(0, LONGEST_HEADER)
    .replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2")
    .replace(/['’]/g, " ");
  const words: string[] = fold(spaced).match(/[\p{L}\p{M}]+/gu) ?? [];
  const reading: Reading = { meanings: new Set(), unknown: 0 };
  while (words.length > 0) {
    let length = LONGEST_PHRASE;
    while (length > 1 && !dictionary.has(words.slice(0, length).join(""))) length -= 1;
    const found = compound(words.splice(0, length).join(""));
    if (!found) reading.unknown += 1;
    for (const meaning of found ?? []) if (meaning !== "filler") reading.meanings.add(meaning);
  }
  return reading;
}

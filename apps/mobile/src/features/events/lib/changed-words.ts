/** Words kept on each side of what changed, so that "46 → 52" says of what. */
const CONTEXT = 3;

/** A place in the old version, and one in the new. */
type Places = [was: number, is: number];

/** The phrase that starts at each word, and an empty one for the end. Each has room for two contexts. */
function phrasesOf(words: string[]): string[] {
  return [...words.map((_, at) => words.slice(at, at + 2 * CONTEXT).join(" ")), ""];
}

/** The nearest places from which the two versions read alike again. */
function nextAgreement(was: string[], is: string[], [wasAt, isAt]: Places): Places {
  let nearest: Places = [was.length - 1, is.length - 1];
  for (let at = wasAt; at < was.length && at + isAt < nearest[0] + nearest[1]; at++) {
    const found = is.indexOf(was[at] ?? "", isAt);
    if (found >= 0 && at + found < nearest[0] + nearest[1]) nearest = [at, found];
  }
  return nearest;
}

function excerpt(words: string[], from: number, to: number): string {
  const [start, end] = [Math.max(0, from - CONTEXT), to + CONTEXT];
  return `${start > 0 ? "…" : ""}${words.slice(start, end).join(" ")}${end < words.length ? "…" : ""}`;
}

/** Each passage in which two versions of a note differ, as it was and as it is. */
export function changedWords(before: string, after: string): [string, string][] {
  const [was = [], is = []] = [before, after].map((text): string[] => text.match(/\S+/g) ?? []);
  const phrases = [phrasesOf(was), phrasesOf(is)] as const;
  const passages: [string, string][] = [];
  let [wasAt, isAt] = [0, 0];
  while (wasAt < was.length || isAt < is.length) {
    if (was[wasAt] === is[isAt]) {
      [wasAt, isAt] = [wasAt + 1, isAt + 1];
    } else {
      const [wasEnd, isEnd] = nextAgreement(...phrases, [wasAt, isAt]);
      passages.push([excerpt(was, wasAt, wasEnd), excerpt(is, isAt, isEnd)]);
      [wasAt, isAt] = [wasEnd, isEnd];
    }
  }
  return passages;
}

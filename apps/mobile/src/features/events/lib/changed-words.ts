/** Words kept on each side of what changed, so that "46 → 52" says of what. */
const CONTEXT = 3;

/** Two versions of a note, cut down to where they differ. */
export function changedWords(before: string, after: string): [string, string] {
  const [was = [], is = []] = [before, after].map((text) => text.match(/\S+/g) ?? []);
  const shortest = Math.min(was.length, is.length);
  let [head, tail] = [0, 0];
  while (head < shortest && was[head] === is[head]) head++;
  while (tail < shortest - head && was.at(-1 - tail) === is.at(-1 - tail)) tail++;

  const [skipped, dropped] = [Math.max(0, head - CONTEXT), Math.max(0, tail - CONTEXT)];
  const excerpt = (words: string[]): string =>
    `${skipped ? "…" : ""}${words.slice(skipped, words.length - dropped).join(" ")}${dropped ? "…" : ""}`;
  return [excerpt(was), excerpt(is)];
}

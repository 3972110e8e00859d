/** The value that all the findings agree on. A null among them is a doubt, and so is a second value. */
export function sole<T>(findings: (T | null)[]): T | null {
  return new Set(findings).size === 1 ? (findings[0] ?? null) : null;
}

const NEARBY = 60;

/** What stands just before and just after a match. */
export function around({ input, index, 0: found }: RegExpExecArray): [string, string] {
  const end = index + found.length;
  return [input.slice(Math.max(0, index - NEARBY), index), input.slice(end, end + NEARBY)];
}

/** The parts that are there, with a dot between them. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\d]/u.exec(word) ?? []);
  return [letters[0], letters.length > 1 ? letters.at(-1) : ""].join("").toUpperCase();
}

/** A segment's label, with its count once that is known. */
export function counted(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} ${count}`;
}

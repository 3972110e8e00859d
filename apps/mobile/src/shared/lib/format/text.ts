/** The parts that are there, with a dot between them. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** A segment's label, with its count once that is known. */
export function counted(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} ${count}`;
}

export function firstNameOf(fullName: string): string {
  return fullName.replace(/ .*/s, "");
}

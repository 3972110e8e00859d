/** Why one row is refused. A file may hold thousands, so it is no Error, whose stack is slow. */
export class RowProblem {
  readonly message: string;

  constructor(message: string) {
    this.message = message;
  }
}

/** A cell as a message quotes it. */
export function quoted(cell: string): string {
  const short = cell.length > 60 ? `${cell.slice(0, 60).toWellFormed()}…` : cell;
  return `"${short.replace(/\s+/g, " ")}"`;
}

/** What people type where they have no number, address or date to give. */
export function isBlank(cell: string): boolean {
  return /^([-–—?.]*|n\/?a|none|null|nil|unknown|tb[acd])$/i.test(cell);
}

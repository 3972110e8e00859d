import { Refusal } from "@placecard/domain";

/** `line` is the number that a spreadsheet shows beside the row. */
export type SheetRow = { line: number; cells: string[] };

/** Rows are read from the disk anew each time, so a file is never in memory whole. */
export type Sheet = {
  name: string;
  /** A few hundred at a time, since waiting for each row would cost more than reading it. */
  rows(): AsyncIterable<SheetRow[]>;
  /** How many rows have two filled cells or more, where that is far quicker to tell than reading them. */
  countFullRows?(): Promise<number>;
};

const MB = 1024 * 1024;

export const importLimits = {
  bytes: 50 * MB,
  rows: 200_000,
  /** With the empty ones: all that a spreadsheet holds. */
  lines: 1_048_576,
  columns: 2000,
  rowCharacters: MB,
  unpackedSheetBytes: 400 * MB,
  /** A workbook's texts are shared by its cells, so they are held while it is read. */
  unpackedTextBytes: 100 * MB,
} as const;

export function tooLarge(what = "The file is larger than 50 MB"): Refusal {
  return new Refusal("too_large", `${what}. Split it, and import each part.`);
}

export function unreadable(message: string): Refusal {
  return new Refusal("unreadable", message);
}

export function rowTooLong(line: number): Refusal {
  return unreadable(`Row ${line} is too long to be a record, or has a quotation mark left open.`);
}

/** A file that can be read in more than one way. `choice` names the option that settles it. */
export class ChoiceNeeded extends Refusal {
  readonly choice: "encoding" | "dateOrder" | "decimalMark" | "columns" | "sheet" | "owner";

  constructor(choice: ChoiceNeeded["choice"], message: string) {
    super("invalid", message);
    this.choice = choice;
  }
}

import { type DateOrder, dateOrders, readDay } from "./cells/dates";
import {
  type DecimalMark,
  decimalMarks,
  percentIn,
  readFigure,
  splitAmount,
} from "./cells/numbers";
import { quoted } from "./cells/row-problem";
import type { Mapping } from "./columns/targets";
import { filledRows, type Layout } from "./layout";
import type { ImportOptions } from "./options";
import { ChoiceNeeded, importLimits, type SheetRow, tooLarge } from "./sheets/sheet";

/** What only the whole file can tell. */
export type Survey = {
  rows: number;
  /** Lines below the header that are no records: the header again, a total, a report's footer. */
  leftOut: number[];
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  /** Probabilities run from 0 to 1. */
  fractions: boolean;
};

const LONGEST_FOOTER = 10;
const FOOTER_WORDS = /©|copyright|confidential|(generated|exported|printed) (by|on|at|from)/i;
const UNIT = /^([\p{Sc}%-]?|\(.{1,20}\)|\[.{1,20}\]|[dmy]+([-/.][dmy]+){2})$/iu;
const TOTAL = /^((grand |sub)?total[es]?|sum|summe|gesamt|totaal|итого|合計|合计)\s*(:|\(.*\))?$/i;

/** Finds which of two ways of writing a column uses, from the cells that allow only one. */
class Convention<Way extends string> {
  private readonly proven = new Set<Way>();
  private doubt?: string;
  private readonly ways: readonly [Way, Way];
  private readonly read: (cell: string, way: Way) => string | null;

  constructor(ways: readonly [Way, Way], read: (cell: string, way: Way) => string | null) {
    this.ways = ways;
    this.read = read;
  }

  see(cell: string | undefined, line: number): void {
    if (!cell) return;
    const [one, other] = this.ways.map((way) => this.read(cell, way));
    if (one === other) return;
    if (one && other) this.doubt ??= `${quoted(cell)} in row ${line} could be ${one} or ${other}.`;
    else this.proven.add(this.ways[one ? 0 : 1]);
  }

  settle(choice: ChoiceNeeded["choice"], advice: string): Way {
    if (this.doubt && this.proven.size !== 1)
      throw new ChoiceNeeded(choice, `The file is ambiguous: ${this.doubt} ${advice}`);
    return [...this.proven][0] ?? this.ways[0];
  }
}

/** Nobody who writes dates with dots puts the month first. */
function dayAs(cell: string, order: DateOrder): string | null {
  const dotted = order === "month-first" && /^\d\d?\.\d/.test(cell);
  return (dotted && readDay(cell, "day-first", "UTC")) || readDay(cell, order, "UTC");
}

/** 12,50 can be read in any file, but shows that this one has decimal commas. */
function amountAs(cell: string, mark: DecimalMark): string | null {
  const { figure } = splitAmount(cell);
  const otherMark = mark === "point" ? /,\d\d?$/ : /\.\d\d?$/;
  return otherMark.test(figure) ? null : readFigure(figure, mark);
}

/** A firm may be called Total, but then its row holds more than sums, or nothing else. */
function isTotal({ cells }: SheetRow, mapping: Mapping): boolean {
  if (!cells.some((cell) => TOTAL.test(cell))) return false;
  const filled = cells.filter(Boolean);
  const words = cells.filter(
    (cell, at) => mapping[at] !== "amount" && /\p{L}{2}|\p{Lo}/u.test(cell),
  );
  const hasPhone = /^[+0(]\S*./.test(cells[mapping.indexOf("phone")] ?? "");
  const mayBeAccount =
    filled.length === 1 && mapping.includes("name") && !mapping.includes("amount");
  return words.length <= 1 && !hasPhone && !mayBeAccount;
}

function requireWithinLimit(rows: number): void {
  if (rows > importLimits.rows) throw tooLarge("The file has more than 200,000 rows");
}

/** Reads the file through, so that a limit or a doubt stops the import before any row is stored. */
export async function surveyFile(
  { sheet, headerLine, headers, isExport }: Layout,
  mapping: Mapping,
  options: ImportOptions,
): Promise<Survey> {
  requireWithinLimit(((await sheet.countFullRows?.()) ?? 0) - headerLine);
  const dates = new Convention(dateOrders, dayAs);
  const amounts = new Convention(decimalMarks, amountAs);
  const percents = { fraction: false, whole: false };
  const leftOut: number[] = [];
  let [rows, lastLine, loneCells] = [0, headerLine, 0];
  let tail: { gap: number; rows: SheetRow[] } | undefined;

  function see(row: SheetRow): void {
    const { line, cells } = row;
    if (line <= headerLine) return;
    const gap = line - lastLine - 1;
    lastLine = line;
    const isHeader = headers.every((header, index) => header === (cells[index] ?? ""));
    const isFence = cells.length === 1 && cells[0] === "```";
    const isUnits = line === headerLine + 1 && !isExport && cells.every((cell) => UNIT.test(cell));
    if (isHeader || isFence || isUnits || (!isExport && isTotal(row, mapping))) {
      leftOut.push(line);
      return;
    }
    requireWithinLimit((rows += 1) - LONGEST_FOOTER);

    if (cells.length > 1) tail = undefined;
    else {
      loneCells += 1;
      if (gap > 0) tail ??= { gap, rows: [] };
      if (tail && tail.rows.push(row) > LONGEST_FOOTER) tail = undefined;
    }
    dates.see(cells[mapping.indexOf("expected_close")], line);
    dates.see(cells[mapping.indexOf("event_date")], line);
    amounts.see(cells[mapping.indexOf("amount")], line);
    const probability = cells[mapping.indexOf("probability")];
    if (probability && !probability.includes("%")) {
      const percent = percentIn(probability);
      percents.fraction ||= percent > 0 && percent < 1;
      percents.whole ||= percent > 1;
    }
  }

  for await (const some of filledRows(sheet)) some.forEach(see);

  // A footer is a few lone cells after a gap. They could be names, unless the gap is wide and no
  // record looks like them, or they speak as footers do.
  const standsApart = tail && tail.gap > 1 && tail.rows.length === loneCells && loneCells < rows;
  if (tail && (standsApart || tail.rows.some(({ cells }) => FOOTER_WORDS.test(cells.join())))) {
    for (const { line } of tail.rows) leftOut.push(line);
    rows -= tail.rows.length;
  }
  requireWithinLimit(rows);

  return {
    rows,
    leftOut,
    dateOrder:
      options.dateOrder ??
      dates.settle("dateOrder", "Choose whether its dates have the day or the month first."),
    decimalMark:
      options.decimalMark ??
      amounts.settle("decimalMark", "Choose whether its decimal mark is a point or a comma."),
    fractions: percents.fraction && !percents.whole,
  };
}

/** So that no row goes missing unseen. */
export function leftOutNote({ leftOut }: Survey): string | undefined {
  if (leftOut.length === 0) return undefined;
  const lines = [...leftOut].sort((a, b) => a - b);
  const more = lines.length > 20 ? ` and ${lines.length - 20} more` : "";
  return `Left out as a second header, a total or a footer: row ${lines.slice(0, 20).join(", ")}${more}.`;
}

import { fold } from "@placecard/domain";

import { unguardText } from "../exports/csv";
import { exportColumns } from "../exports/export-columns";
import { looksLikeEmail, looksLikePhone } from "./cells/people";
import { guessColumns, hasName } from "./columns/guess-columns";
import type { Mapping } from "./columns/targets";
import type { ImportKind } from "./import-kinds";
import type { ImportOptions } from "./options";
import { openSheets } from "./sheets/open-sheets";
import {
  ChoiceNeeded,
  importLimits,
  rowTooLong,
  type Sheet,
  type SheetRow,
  tooLarge,
  unreadable,
} from "./sheets/sheet";

const HEADER_WITHIN = 30;
const SAMPLE_ROWS = 100;
const SHEETS_TRIED = 20;

/** Where the table stands in a file, and what its columns seem to be. */
export type Layout = {
  sheet: Sheet;
  sheetNames: string[];
  /** 0 when the file has no header. */
  headerLine: number;
  headers: string[];
  sample: string[][];
  guessed: Mapping;
  /** One of our own exports, whose cells need no tidying. */
  isExport: boolean;
};

// Terminal colours and control characters, but for tabs and line ends.
const CONTROLS = /\x1B\[[\d;]*m|[\0-\x08\x0E-\x1F\x7F]/g;

function clean(cell: string): string {
  if (cell === "") return cell;
  const text = cell.replace(CONTROLS, "").trim();
  // ="0123" is how some programs keep a number as text.
  return /^="([^"]*)"$/.exec(text)?.[1] ?? unguardText(text);
}

/** The rows that hold anything. */
export async function* filledRows(sheet: Sheet): AsyncGenerator<SheetRow[]> {
  let [lines, characters] = [0, 0];
  function tidy(row: SheetRow): SheetRow {
    if ((lines += 1) > importLimits.lines) throw tooLarge("The file has over a million lines");
    const cells = row.cells.map(clean);
    while (cells.at(-1) === "") cells.pop();
    if (cells.length > importLimits.columns) throw rowTooLong(row.line);
    // A small workbook can repeat one long text in every cell.
    for (const cell of cells) characters += cell.length;
    if (characters > importLimits.unpackedTextBytes)
      throw tooLarge("The workbook is too large once unpacked");
    return { line: row.line, cells };
  }
  for await (const rows of sheet.rows())
    yield rows.map(tidy).filter(({ cells }) => cells.length > 0);
}

const widthOf = ({ cells }: SheetRow): number => cells.filter(Boolean).length;
const holdsData = ({ cells }: SheetRow): boolean =>
  cells.some((cell) => looksLikePhone(cell) || looksLikeEmail(cell));

/** The row that names the most fields. Where none names two, the first that is about as wide as the table. */
function findHeader(kind: ImportKind, rows: SheetRow[]): SheetRow | undefined {
  const candidates = rows.slice(0, HEADER_WITHIN);
  const named = candidates.map((row) =>
    holdsData(row) ? 0 : new Set(guessColumns(kind.headers, row.cells).filter(Boolean)).size,
  );
  const most = Math.max(...named);
  if (most > 1) return candidates[named.indexOf(most)];

  const widest = Math.max(...candidates.map(widthOf));
  const isWide = (row: SheetRow): boolean => widthOf(row) > widest / 2;
  const header =
    candidates.find(
      (row, index) => isWide(row) && (most === 0 || named[index] === 1 || holdsData(row)),
    ) ?? candidates[named.indexOf(most)];
  return header && holdsData(header) ? undefined : header;
}

async function layoutOf(
  kind: ImportKind,
  sheet: Sheet,
  sheetNames: string[],
): Promise<Layout | undefined> {
  const rows: SheetRow[] = [];
  for await (const more of filledRows(sheet))
    if (rows.push(...more.slice(0, SAMPLE_ROWS - rows.length)) === SAMPLE_ROWS) break;
  if (rows.length === 0) return undefined;

  const header = findHeader(kind, rows);
  const headerLine = header?.line ?? 0;
  const sample = rows.filter(({ line }) => line > headerLine).map(({ cells }) => cells);
  // A last column without a name counts when several rows, and most, reach it.
  const lengths = sample.map((cells) => cells.length).sort((a, b) => b - a);
  const usual = lengths[header ? Math.max(1, Math.floor(lengths.length / 2)) : 0] ?? 0;
  const length = Math.max(header?.cells.length ?? 0, usual);
  const headers = Array.from({ length }, (_, index) => header?.cells[index] ?? "");
  return {
    sheet,
    sheetNames,
    headerLine,
    headers,
    sample,
    guessed: guessColumns(kind.headers, headers, sample),
    isExport: exportColumns(kind.records).every((name) => headers.includes(name)),
  };
}

/** Reads only the start of the file. Of a workbook, takes the first sheet that holds such a table. */
export async function readLayout(
  kind: ImportKind,
  path: string,
  options: Pick<ImportOptions, "encoding" | "sheet">,
): Promise<Layout> {
  const sheets = await openSheets(path, options.encoding);
  const names = sheets.map(({ name }) => name);
  const wanted = sheets.filter(
    ({ name }) => !options.sheet || !name || fold(name) === fold(options.sheet),
  );
  if (wanted.length === 0)
    throw new ChoiceNeeded("sheet", `The workbook's sheets are: ${names.join(", ")}.`);

  let first: Layout | undefined;
  for (const sheet of wanted.slice(0, SHEETS_TRIED)) {
    const layout = await layoutOf(kind, sheet, names);
    if (layout && hasName(layout.guessed) && layout.sample.length > 0) return layout;
    first ??= layout;
  }
  if (!first) throw unreadable("The file is empty.");
  return first;
}

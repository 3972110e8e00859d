import { posix } from "node:path";

import { dayOfSerial } from "../cells/dates";
import { importLimits, rowTooLong, type Sheet, type SheetRow } from "./sheet";
import { notAWorkbook, readPart, type Visitor, walkPart } from "./xlsx-parts";

// Libraries that read a workbook in one call hold every cell in memory, and stop the server while
// they parse. This reads a piece at a time.

type Format = "date" | "percent" | "number";
type Workbook = { texts: string[]; formats: Format[]; from1904: boolean };

const DAYS_FROM_1900_TO_1904 = 1462;

function formatOf(id: number, code = ""): Format {
  const symbols = code.replace(/"[^"]*"|\[[^\]]*\]|\\./g, "");
  if (id === 9 || id === 10 || symbols.includes("%")) return "percent";
  return (id >= 14 && id <= 17) || id === 22 || /yy|dd|mmm|d.m|m.d/i.test(symbols)
    ? "date"
    : "number";
}

async function readFormats(path: string): Promise<Format[]> {
  const codes = new Map<string | undefined, string | undefined>();
  const formats: Format[] = [];
  let inCellFormats = false;
  await readPart(path, "xl/styles.xml", {
    open(tag, { numFmtId, formatCode }) {
      if (tag === "numFmt") codes.set(numFmtId, formatCode?.slice(0, 255));
      if (tag === "cellXfs") inCellFormats = true;
      if (tag === "xf" && inCellFormats)
        formats.push(formatOf(Number(numFmtId), codes.get(numFmtId)));
    },
    close: (tag) => (inCellFormats &&= tag !== "cellXfs"),
  });
  return formats;
}

function unescaped(text: string): string {
  if (!text.includes("_x")) return text;
  return text.replace(/_x([\dA-F]{4})_/g, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

/** Gathers the content of each `holder` tag, without the reading aids of Japanese text. */
function contentOf(holder: string, take: (content: string) => void): Required<Visitor>["close"] {
  let [content, last] = ["", ""];
  return (tag, text) => {
    if (tag === "t" || tag === "v") [content, last] = [content + last, text];
    else if (tag === "rPh") last = "";
    else if (tag === holder) {
      take(unescaped(content + last));
      content = last = "";
    }
  };
}

/** A cell as a CSV file would best have it. */
function cellText(content: string, { t, s }: Record<string, string>, book: Workbook): string {
  if (content === "") return "";
  if (t === "s") return book.texts[Number(content)] ?? "";
  if (t === "b") return String(content === "1");
  if (t && t !== "n") return content;

  const format = book.formats[Number(s)];
  const number = Number((Number(content) * (format === "percent" ? 100 : 1)).toPrecision(15));
  if (format === "percent") return `${number}%`;
  const day =
    format === "date" && dayOfSerial(number + (book.from1904 ? DAYS_FROM_1900_TO_1904 : 0));
  // With a fourth decimal, nobody can take the point for a thousands mark.
  return day || String(number).replace(/\.\d{3}$/, "$&0");
}

/** "A1" is in column 0, and "AA1" in column 26. */
function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charAt(at) > "9"; at += 1)
    column = column * 26 + (address.charCodeAt(at) % 32);
  return column - 1;
}

async function* sheetRows(path: string, part: string, book: Workbook): AsyncGenerator<SheetRow[]> {
  const finished: SheetRow[] = [];
  let row: SheetRow = { line: 0, cells: [] };
  let cell: Record<string, string> = {};
  let characters = 0;

  const closeCell = contentOf("c", (content) => {
    const column = cell.r ? columnOf(cell.r) : row.cells.length;
    if (cell.r && content === "") return;
    const text = cellText(content, cell, book);
    characters += text.length;
    if (column > importLimits.columns || characters > importLimits.rowCharacters)
      throw rowTooLong(row.line);
    while (row.cells.length < column) row.cells.push("");
    row.cells[column] = text;
  });
  const walk = walkPart(path, part, importLimits.unpackedSheetBytes, {
    open(tag, attributes) {
      if (tag === "c") cell = attributes;
      if (tag !== "row") return;
      row = { line: Number(attributes.r) || row.line + 1, cells: [] };
      characters = 0;
    },
    close: (tag, text) => (tag === "row" ? finished.push(row) : closeCell(tag, text)),
  });
  try {
    while (!(await walk.next()).done) yield finished.splice(0);
  } finally {
    await walk.return(undefined);
  }
}

/** The workbook's visible sheets, in the order of their tabs. */
export async function xlsxSheets(path: string): Promise<Sheet[]> {
  const parts = new Map<string | undefined, string>();
  await readPart(path, "xl/_rels/workbook.xml.rels", {
    open: (_, { Id, Target }) => Target && parts.set(Id, posix.resolve("/xl", Target).slice(1)),
  });

  const book: Workbook = { texts: [], formats: await readFormats(path), from1904: false };
  const sheets: Sheet[] = [];
  await readPart(path, "xl/workbook.xml", {
    open(tag, { name = "", state = "visible", date1904, ...others }) {
      if (date1904 === "1" || date1904 === "true") book.from1904 = true;
      const part = parts.get(Object.entries(others).find(([key]) => key.endsWith(":id"))?.[1]);
      if (tag === "sheet" && part && state === "visible")
        sheets.push({ name, rows: () => sheetRows(path, part, book) });
    },
  });
  if (sheets.length === 0) throw notAWorkbook();

  await readPart(path, "xl/sharedStrings.xml", {
    close: contentOf("si", (text) => book.texts.push(text)),
  });
  return sheets;
}

import { stringify } from "csv-stringify/sync";

// A spreadsheet takes a cell that starts with an apostrophe as text. Each pattern also matches its
// own guarded form, so text that already had the apostrophe gets another and comes back as it was.
const FORMULA = String.raw`'*[=+\-@＝＋－＠]`;
const NUMBER_OR_DATE = String.raw`'*[\d(.][\d .,:/()%-]*(?:[eE][+-]?\d+)?$`;
// Where lists are parted by semicolons, a spreadsheet starts new cells inside ours. A bullet
// ("- 200 guests") is spared as long as it could call nothing.
const INNER_FORMULA = String.raw`'*"*(?:[=@]|[+-](?:\S|[^;\t\r\n(|]*[(|]))`;

const places = (mark: string): RegExp =>
  new RegExp(
    `^${mark}(?=${FORMULA}|${NUMBER_OR_DATE})|(?<=[;\\t\\r\\n])${mark}(?=${INNER_FORMULA})`,
    "g",
  );
const UNGUARDED = places("");
const GUARDED = places("'");

/** Text that a spreadsheet neither runs nor turns into a number. */
export function guardText(text: string): string {
  return text.replace(UNGUARDED, "'");
}

export function unguardText(cell: string): string {
  return cell.includes("'") ? cell.replace(GUARDED, "") : cell;
}

export function csvLines(rows: string[][]): string {
  return stringify(rows, { record_delimiter: "windows", quoted_match: /[;\t\r\n]/ });
}

/** Without the byte-order mark, Excel reads the file in the computer's old code page. */
export function csvHeader(names: string[]): string {
  return `\uFEFF${csvLines([names.map(guardText)])}`;
}

import { csvHeader, csvLines, guardText } from "../exports/csv";
import type { JudgedRow } from "./run-import";

const REASON = "Why refused";

/** A fixed file that is refused again gets new reasons in place of the old. */
const withoutReason = (headers: string[], cells: string[]): string[] =>
  cells.slice(headers[0] === REASON ? 1 : 0);

export function refusedHeader(headers: string[]): string {
  return csvHeader([REASON, ...withoutReason(headers, headers)]);
}

/** The refused ones among these rows, as lines of a file that can be fixed and imported. */
export function refusedLines(headers: string[], rows: JudgedRow[]): string {
  return csvLines(
    rows
      .filter((row) => row.outcome === "refused")
      .map(({ message, cells }) => {
        const padded = [...cells, ...headers.slice(cells.length).fill("")];
        return [message, ...withoutReason(headers, padded)].map(guardText);
      }),
  );
}

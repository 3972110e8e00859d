import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";

import { getBOMEncoding, normalizeEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { CsvError, type Options, parse } from "csv-parse";
import { parse as parseAtOnce } from "csv-parse/sync";

import { countFullRows } from "./count-rows";
import {
  ChoiceNeeded,
  importLimits,
  rowTooLong,
  type Sheet,
  type SheetRow,
  unreadable,
} from "./sheet";

const SEPARATORS = [",", ";", "\t", "|"];

const dialect = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
} satisfies Options;

function wrongEncoding(encoding: string): ChoiceNeeded {
  return new ChoiceNeeded(
    "encoding",
    `The file is not ${encoding.toUpperCase()} text. Choose the encoding that it was saved in, ` +
      `such as windows-1252 for Excel in western Europe and the Americas, or save it as "CSV UTF-8".`,
  );
}

async function* textOf(path: string, encoding: string): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for await (const bytes of createReadStream(path)) yield decoder.decode(bytes, { stream: true });
    yield decoder.decode();
  } catch (error) {
    throw error instanceof TypeError ? wrongEncoding(encoding) : error;
  }
}

/** `width` is the usual number of cells in a row. */
type Shape = { delimiter: string; width: number };

/** Takes the separator that parts the most rows, then the most evenly, then into the most cells. */
async function shapeOf(path: string, encoding: string): Promise<Shape> {
  let start = "";
  for await (start of textOf(path, encoding)) break;
  // UTF-16 without its mark is valid UTF-8, with a NUL between the letters.
  if (/\0[^\0]\0[^\0]\0/.test(start)) throw wrongEncoding(encoding);

  const announced = /^"?sep=(.)/i.exec(start)?.[1] ?? "";
  const trials = (SEPARATORS.includes(announced) ? [announced] : SEPARATORS).map((delimiter) => {
    const options = { ...dialect, delimiter, to: 100, skip_records_with_error: true };
    const widths = parseAtOnce(start, options)
      .map((cells) => cells.length)
      .filter((width) => width > 1);
    const alike = widths.map((width) => widths.filter((other) => other === width).length);
    const even = Math.max(0, ...alike);
    return { delimiter, parted: widths.length, even, width: widths[alike.indexOf(even)] ?? 0 };
  });
  trials.sort((a, b) => b.parted - a.parted || b.even - a.even || b.width - a.width);
  return trials[0] as Shape;
}

async function* csvRows(path: string, encoding: string): AsyncGenerator<SheetRow[]> {
  const { delimiter, width } = await shapeOf(path, encoding);
  // The parser builds an Error, slowly, for every row that is not as wide as its first, which may
  // be a title. So it is given an empty row of the usual width first.
  const rowZero = `${Array.from({ length: width }).join(delimiter)}\n`;
  const parser = parse({ ...dialect, delimiter, from: 2 });

  // The parser's own limit does not count separators, of which one row could hold millions.
  async function* bounded(): AsyncGenerator<string> {
    yield rowZero;
    let [records, characters] = [0, 0];
    for await (const text of textOf(path, encoding)) {
      characters = parser.info.records === records ? characters + text.length : 0;
      records = parser.info.records;
      if (characters > importLimits.rowCharacters) throw rowTooLong(records);
      yield text;
    }
  }

  let line = 0;
  try {
    // A failure reaches this loop through the parser.
    for await (const first of pipeline(bounded, parser, () => undefined)) {
      const ready: SheetRow[] = [];
      for (let cells = first; cells; cells = parser.read())
        ready.push({ line: (line += 1), cells });
      yield ready;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(
      `Row ${parser.info.records} has a quotation mark that is never closed, or the file is cut short.`,
    );
  }
}

/** A byte-order mark at the start of the file overrules `label`. */
export function csvSheet(path: string, start: Uint8Array, label = "utf-8"): Sheet {
  const encoding = getBOMEncoding(start) ?? normalizeEncoding(label);
  if (!encoding || encoding === "replacement")
    throw new ChoiceNeeded("encoding", `"${label}" is not the name of an encoding.`);
  return {
    name: "",
    rows: () => csvRows(path, encoding),
    countFullRows: async () =>
      countFullRows(textOf(path, encoding), (await shapeOf(path, encoding)).delimiter),
  };
}

import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { buffer } from "node:stream/consumers";

import { csvSheet } from "./csv-sheet";
import { importLimits, type Sheet, tooLarge, unreadable } from "./sheet";
import { xlsxSheets } from "./xlsx-sheets";

/** Goes by the content, since files are often named for what they are not. */
export async function openSheets(path: string, encoding?: string): Promise<Sheet[]> {
  const start = await buffer(createReadStream(path, { end: 63 })).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw unreadable(
        code === "ENOENT" ? "There is no such file." : `The file cannot be opened (${code}).`,
      );
    },
  );
  const file = await stat(path);
  if (!file.isFile()) throw unreadable("A pipe cannot be read twice. Save it as a file first.");
  if (file.size > importLimits.bytes) throw tooLarge();

  const signature = start.toString("latin1");
  if (signature.startsWith("PK\x03\x04")) return xlsxSheets(path);
  if (signature.startsWith("\xD0\xCF\x11\xE0"))
    throw unreadable(
      "This is an old Excel file (XLS), or one with a password. Save it as XLSX or CSV, without a password.",
    );
  if (/^(%PDF|\x89PNG|\xFF\xD8\xFF|BEGIN:VCARD|\s*(<[?!a-z]|\[\s*\{|\{\s*"))/i.test(signature))
    throw unreadable("This is not a CSV or XLSX file. Save it as one from a spreadsheet.");
  return [csvSheet(path, start, encoding)];
}

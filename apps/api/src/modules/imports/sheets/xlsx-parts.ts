import { promisify } from "node:util";

import { Refusal } from "@placecard/domain";
import { SaxesParser } from "saxes";
import yauzl from "yauzl";

import { importLimits, tooLarge, unreadable } from "./sheet";

const MOST_PARTS = 10_000;
const DEEPEST_NESTING = 100;

/** Tag names come without their prefix. `text` is what stood just before the closing tag. */
export type Visitor = {
  open?(tag: string, attributes: Record<string, string>): void;
  close?(tag: string, text: string): void;
};

const openZip = promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open);

export function notAWorkbook(): Refusal {
  return unreadable("The file is damaged, or is not an Excel workbook. Save it as XLSX or CSV.");
}

function findEntry(zip: yauzl.ZipFile, name: string): Promise<yauzl.Entry | undefined> {
  return new Promise((resolve, reject) => {
    zip.on("entry", (entry: yauzl.Entry) =>
      entry.fileName.toLowerCase() === name.toLowerCase() ? resolve(entry) : zip.readEntry(),
    );
    zip.on("end", resolve).on("error", reject).readEntry();
  });
}

function parserFor(visitor: Visitor): (xml: string) => void {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const local = (name: string): string => name.slice(name.indexOf(":") + 1);
  let [text, depth, sinceTag] = ["", 0, 0];
  parser.on("text", (more) => (text += more));
  parser.on("cdata", (more) => (text += more));
  parser.on("opentag", ({ name, attributes }) => {
    if ((depth += 1) > DEEPEST_NESTING) throw notAWorkbook();
    text = "";
    sinceTag = 0;
    visitor.open?.(local(name), attributes);
  });
  parser.on("closetag", ({ name }) => {
    depth -= 1;
    visitor.close?.(local(name), text);
  });
  return (xml) => {
    if ((sinceTag += xml.length) > importLimits.rowCharacters) throw notAWorkbook();
    parser.write(xml);
  };
}

/**
 * Walks one XML part of a workbook, if it has it, pausing after each piece. The part's announced
 * size is checked before anything is unpacked, and yauzl stops a part that outgrows it.
 */
export async function* walkPart(
  path: string,
  name: string,
  mostBytes: number,
  visitor: Visitor,
): AsyncGenerator<void> {
  let zip: yauzl.ZipFile | undefined;
  try {
    zip = await openZip(path, { autoClose: false, lazyEntries: true });
    if (zip.entryCount > MOST_PARTS) throw notAWorkbook();
    const entry = await findEntry(zip, name);
    if (!entry) return;
    if (entry.uncompressedSize > mostBytes)
      throw tooLarge("The workbook is too large once unpacked");
    const write = parserFor(visitor);
    const content = await promisify(zip.openReadStream.bind(zip))(entry);
    for await (const xml of content.setEncoding("utf8")) yield write(xml);
  } catch (error) {
    throw error instanceof Refusal ? error : notAWorkbook();
  } finally {
    zip?.close();
  }
}

export async function readPart(path: string, name: string, visitor: Visitor): Promise<void> {
  const walk = walkPart(path, name, importLimits.unpackedTextBytes, visitor);
  while (!(await walk.next()).done);
}

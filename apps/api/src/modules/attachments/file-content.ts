import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";

import { Refusal } from "@placecard/domain";
import { fileTypeFromFile } from "file-type";

async function isText(path: string): Promise<boolean> {
  const start = await buffer(createReadStream(path, { end: 8191 }));
  // Excel's "Unicode text" is UTF-16, which is full of zero bytes and starts like an MP3.
  if (/^(fffe|feff)/.test(start.toString("hex", 0, 2))) return true;
  return !/[\0-\x08\x0e-\x19]|^%PDF-/.test(start.toString("latin1"));
}

async function isOfType(path: string, type: string): Promise<boolean> {
  // Text has no signature, and a CSV that starts with "BM" is no bitmap.
  if (type.startsWith("text/")) return isText(path);
  const found = (await fileTypeFromFile(path).catch(() => undefined))?.mime ?? "";
  if (type === "image/heic") return /^image\/hei[cf]/.test(found);
  // The old Office formats share one container.
  if (/^application\/(msword|vnd\.ms-)/.test(type)) return found === "application/x-cfb";
  return found === type;
}

export async function requireContentOfType(path: string, type: string): Promise<void> {
  if (!(await isOfType(path, type)))
    throw new Refusal("unsupported_type", "The file's content is not what its name says", {
      fields: { file: "wrong_content" },
    });
}

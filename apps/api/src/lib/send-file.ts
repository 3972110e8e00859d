import { open } from "node:fs/promises";
import { Readable } from "node:stream";

import { notFound } from "@placecard/domain";
import contentDisposition from "content-disposition";
import type { Context } from "hono";

/** Sends a user's file so that no browser shows it as a page of ours. */
export async function sendFile(
  c: Context,
  path: string,
  type: string,
  name: string,
): Promise<Response> {
  const file = await open(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === "ENOENT" ? notFound("file") : error;
  });
  const { size } = await file.stat();
  const headers = {
    "content-type": type,
    "content-length": String(size),
    "content-disposition": contentDisposition(name, { fallback: name.replace(/[^ -~]/g, "_") }),
    "content-security-policy": "sandbox; default-src 'none'",
  };
  if (c.req.method !== "HEAD")
    return c.body(Readable.toWeb(file.createReadStream()) as ReadableStream, 200, headers);
  // Nobody would read the stream, which is what closes the file.
  await file.close();
  return c.body(null, 200, headers);
}

import { PassThrough, Readable } from "node:stream";

import { Busboy, type BusboyFileStream } from "@fastify/busboy";
import { invalid, Refusal } from "@placecard/domain";

import type { FileStore } from "./file-store";
import { limitedBody } from "./limited-body";

/** Room for a form's other fields and its boundaries. */
const ENVELOPE_BYTES = 64 * 1024;

export type Upload = { fileName: string; bytes: number; fields: Map<string, string> };

type Destination = { files: FileStore; name: string; maxBytes: number; tooLarge: () => Refusal };

async function receive(
  body: Readable,
  contentType: string,
  destination: Destination,
): Promise<Upload> {
  const fields = new Map<string, string>();
  const parts: { field: string; fileName: string; stream: BusboyFileStream }[] = [];
  const content = new PassThrough();
  const stored = destination.files.put(destination.name, content);

  // The catch is for Busboy, which throws at once when the type names no boundary.
  const failure = await new Promise<unknown>((settle) => {
    stored.catch(settle);
    const parser = new Busboy({
      headers: { "content-type": contentType },
      limits: { fields: 200, fieldSize: 4096 },
    });
    parser.on("field", (field, value) => fields.set(field, value));
    parser.on("file", (field, stream, fileName) => {
      stream.on("error", settle);
      if (parts.push({ field, fileName, stream }) === 1) stream.pipe(content, { end: false });
      else settle(invalid({ file: "invalid" }));
    });
    parser.on("error", settle).on("finish", () => settle(null));
    body.on("error", settle).pipe(parser);
  }).catch((error: unknown) => error);

  const [file] = parts;
  body.unpipe();
  file?.stream.unpipe();
  content.end();
  await stored;

  if (failure)
    throw failure instanceof Refusal
      ? failure
      : new Refusal("unreadable", "The upload is broken or cut short");
  if (file?.field !== "file") throw invalid({ file: "required" });
  if (file.stream.bytesRead > destination.maxBytes) throw destination.tooLarge();
  return { fileName: file.fileName, bytes: file.stream.bytesRead, fields };
}

/** Streams a form's one `file` to the store, never holding it in memory. */
export async function receiveUpload(request: Request, destination: Destination): Promise<Upload> {
  const contentType = request.headers.get("content-type") ?? "";
  if (!/^multipart\/form-data/i.test(contentType)) {
    throw new Refusal(
      "unsupported_type",
      "Send the file as multipart/form-data, in a field named file",
    );
  }
  const body = limitedBody(request, destination.maxBytes + ENVELOPE_BYTES, destination.tooLarge);
  return receive(Readable.from(body), contentType, destination);
}

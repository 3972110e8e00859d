import { createWriteStream } from "node:fs";
import { access, constants, mkdir, rm } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { pipeline } from "node:stream/promises";

import { SetupError } from "@placecard/database";

/** Holds attachments and team photos. Names are the server's own, never a user's. */
export type FileStore = {
  /** Resolves once the content is on the disk. */
  put(name: string, content: AsyncIterable<Uint8Array> | Uint8Array[]): Promise<void>;
  pathOf(name: string): string;
  /** Each goes with its thumbnail. One that is already gone is no fault. */
  remove(...names: string[]): Promise<void>;
};

export const thumbnailName = (name: string): string => `${name}.thumbnail`;

export async function openFileStore(folder: string): Promise<FileStore> {
  const pathOf = (name: string): string => resolve(folder, name);
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch {
    throw new SetupError(
      `FILES_DIR must be a folder that this user may write to, which ${folder} is not.`,
    );
  }
  return {
    pathOf,
    async put(name, content) {
      await mkdir(dirname(pathOf(name)), { recursive: true });
      await pipeline(content, createWriteStream(pathOf(name), { flush: true }));
    },
    async remove(...names) {
      const paths = [...names, ...names.map(thumbnailName)].map(pathOf);
      await Promise.all(paths.map((path) => rm(path, { force: true })));
    },
  };
}

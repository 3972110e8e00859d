import type { KeyValueStorage } from "./shelf";

/** How copies of the app that share one storage, a browser's tabs, keep out of each other's way. */
export type Siblings = {
  /** Runs `work` while no other copy holds the lock of this name. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Calls back when another copy changes a key that starts with `prefix`. */
  onChange(prefix: string, listener: () => void): () => void;
};

/** Keeps the refresh token across restarts. */
export type Vault = {
  read(): Promise<string | null>;
  keep(refreshToken: string | null): Promise<void>;
};

/** A file on the server. Whatever has the same `key` has the same content. */
export type ServerFile = { key: string; name: string; type: string };

/** Holds files: those that wait to be uploaded, by their attachment's id, and those that were downloaded. */
export type Cabinet = {
  sizeOf(uri: string): Promise<number>;
  /** Copies a picked file, which the system may remove at any time. */
  keep(id: string, uri: string): Promise<void>;
  /** Removes what a picker or a resize left behind. */
  discard(uri: string): void;
  keptUri(id: string): Promise<string | null>;
  formPart(id: string, type: string): Promise<Blob | null>;
  drop(id: string): Promise<void>;
  /** Gives the file's address on the device, fetching it unless it is there. */
  download(file: ServerFile, fetchBytes: () => Promise<ArrayBuffer>): Promise<string>;
  forgetDownloads(): Promise<void>;
  /** Hands a file to whatever the user opens such files with. */
  open(uri: string, file: ServerFile): Promise<void>;
};

/** What sessions and sync need of the device, so that neither imports a native module. */
export type Device = {
  storage: KeyValueStorage;
  siblings: Siblings;
  vault: Vault;
  cabinet: Cabinet;
  newId(): string;
};

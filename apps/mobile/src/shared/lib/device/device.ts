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

/** What sessions and sync need of the device, so that neither imports a native module. */
export type Device = {
  storage: KeyValueStorage;
  siblings: Siblings;
  vault: Vault;
  newId(): string;
};

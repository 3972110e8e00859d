import type { Vault } from "./device";

/** A browser has no secure store. The server's HttpOnly cookie remembers the session instead. */
export const vault: Vault = {
  read: () => Promise.resolve(null),
  keep: () => Promise.resolve(),
};

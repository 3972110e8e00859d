import { logout } from "@placecard/domain";

import { type ApiClient, call } from "../api/api-client";
import type { Device } from "../device/device";
import { openShelf } from "../device/shelf";

/** A sign-out takes effect on the device at once, and reaches the server when it can. */
export type OwedSignOut = {
  owe(address: string, refreshToken: string | null): Promise<void>;
  isOwedTo(address: string): Promise<boolean>;
  /** Tries to tell the server, if it has not heard yet. */
  pay(): Promise<void>;
  writeOff(): Promise<void>;
};

const NAME = "address";

export function trackOwedSignOut(
  { storage, vault }: Device,
  clientFor: (address: string) => ApiClient,
): OwedSignOut {
  const shelf = openShelf<string>(storage, "owed-sign-out");
  // A session that was not remembered has its token nowhere but here.
  let token: string | null = null;
  let paying: Promise<void> | null = null;

  async function writeOff(): Promise<void> {
    token = null;
    await vault.keep(null);
    await shelf.remove([NAME]);
  }

  async function send(): Promise<void> {
    const address = await shelf.get(NAME);
    if (!address) return;
    // Android's keystore can fail to decrypt, and nobody may sign in while this is owed.
    const refresh_token = token ?? (await vault.read().catch(() => null));
    await call(clientFor(address), logout, { body: { refresh_token } });
    await writeOff();
  }

  return {
    writeOff,
    isOwedTo: async (address) => (await shelf.get(NAME)) === address,
    async owe(address, refreshToken) {
      token = refreshToken;
      await shelf.put(NAME, address);
    },
    pay: () =>
      (paying ??= send()
        .catch(() => undefined)
        .finally(() => (paying = null))),
  };
}

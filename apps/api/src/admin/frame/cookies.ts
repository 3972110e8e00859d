import type { Context } from "hono";
import { deleteCookie, getSignedCookie, setSignedCookie } from "hono/cookie";

import type { Settings } from "../../lib/settings";

export type ConsoleCookie = {
  read(c: Context): Promise<string | undefined>;
  write(c: Context, value: string): Promise<void>;
  clear(c: Context): void;
};

/** A cookie that only the console gets, until the browser closes. */
export function consoleCookie({ authSecret, publicUrl }: Settings, name: string): ConsoleCookie {
  // Its own key, so that nothing else signed with the secret, such as the app's token, passes for it.
  const key = `${name}:${authSecret}`;
  const options = {
    path: "/admin",
    httpOnly: true,
    sameSite: "Strict",
    secure: publicUrl.startsWith("https:"),
  } as const;

  return {
    read: async (c) => (await getSignedCookie(c, key, name)) || undefined,
    write: (c, value) => setSignedCookie(c, name, value, key, options),
    clear: (c) => void deleteCookie(c, name, options),
  };
}

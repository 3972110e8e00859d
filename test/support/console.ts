import { sql } from "@placecard/database";
import { expect } from "vitest";

import { openHotel, PASSWORD } from "./hotel";
import type { RealServer } from "./real-server";

/** The console as one browser uses it. Paths are below /admin, and redirects are followed. */
export function consoleAt(origin: string, extraHeaders = {}) {
  const cookies = new Map<string, string>();

  async function visit(path: string, { headers = {}, ...init }: RequestInit = {}) {
    const cookie = [...cookies].map((pair) => pair.join("=")).join("; ");
    const response = await fetch(`${origin}${path}`, {
      ...init,
      headers: { cookie, ...extraHeaders, ...headers },
      redirect: "manual",
    });
    for (const line of response.headers.getSetCookie()) {
      const [, name, value] = /^([^=]+)=([^;]*)/.exec(line);
      cookies.set(name, value);
    }
    const html = await response.text();
    const location = response.headers.get("location");
    if (location) return visit(location);
    return { status: response.status, headers: response.headers, path, html };
  }

  return {
    cookies,
    get: (path: string) => visit(`/admin${path}`),
    post: (
      path: string,
      form: Record<string, string> | FormData = {},
      headers: object = { origin },
    ) =>
      visit(`/admin${path}`, {
        method: "POST",
        headers: { ...headers },
        body: form instanceof FormData ? form : new URLSearchParams(form),
      }),
  };
}

export async function signInToConsole(
  { origin }: { origin: string },
  { email }: { email: string },
) {
  const browser = consoleAt(origin);
  const page = await browser.post("/sign-in", { email, password: PASSWORD });
  if (page.status !== 200) throw new Error(`The console refused ${email}: ${page.status}`);
  return browser;
}

/** A new hotel, with an administrator who has no profile and is signed in to the console. */
export async function openConsole(server: RealServer) {
  const hotel = await openHotel(server);
  const arjun = await hotel.addAccount("Arjun Nair", undefined, true);
  return { hotel, arjun, admin: await signInToConsole(server, arjun) };
}

/** Resolves once this many of the server's statements wait for a lock. */
export function waitersOn({ services }: RealServer, count: number) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return expect
    .poll(() => services.database.system.rows(waiting), { timeout: 15_000 })
    .toHaveLength(count);
}

import { sql } from "@placecard/database";
import { invalidCredentials, type Organization, Refusal } from "@placecard/domain";
import type { Context, MiddlewareHandler } from "hono";

import { clientAddress } from "../../lib/client-address";
import type { Services } from "../../lib/services";
import { createBetterAuth, nullIfRefused } from "../../modules/auth/better-auth";
import { createGuessLimiter } from "../../modules/auth/guess-limiter";
import { writeLog } from "../../modules/log/log.queries";
import type { Administrator, ConsoleEnv } from "./context";
import { consoleCookie } from "./cookies";

export type ConsoleSessions = {
  signIn(c: Context, credentials: { email: string; password: string }): Promise<void>;
  signOut(c: Context): Promise<void>;
  /** Asks the database at every request, so a lost right or an ended session counts at once. */
  administratorsOnly: MiddlewareHandler<ConsoleEnv>;
};

type SignedIn = { administrator: Administrator; organization: Organization };

/** The console signs in by itself, since an administrator may have no profile. A session lasts a day. */
export function createConsoleSessions(services: Services): ConsoleSessions {
  const { database, settings } = services;
  const auth = createBetterAuth(services);
  const limitGuesses = createGuessLimiter(database);
  const cookie = consoleCookie(settings, "placecard_console");

  async function findSignedIn(c: Context, token: string): Promise<SignedIn | undefined> {
    const row = await database.system.first<{ id: string; name: string; org: Organization }>(sql`
      select m.id, u.name, row_to_json(o) as org
      from auth_sessions s
      join auth_users u on u.id = s."userId"
      join members m on m.id = u.id
      join organizations o on o.id = m.org_id
      where s.token = ${token} and s."expiresAt" > now() and m.is_admin and m.active`);
    if (!row) return undefined;
    const address = clientAddress(c, settings.trustProxy);
    return {
      administrator: { orgId: row.org.id, userId: row.id, name: row.name, address },
      organization: row.org,
    };
  }

  async function end(token: string): Promise<void> {
    await database.system.rows(sql`delete from auth_sessions where token = ${token}`);
  }

  function tryPassword(email: string, password: string): Promise<string | null> {
    const body = { email, password, rememberMe: false };
    return auth.api.signInEmail({ body }).then(({ token }) => token, nullIfRefused);
  }

  return {
    async signIn(c, { email, password }) {
      const address = clientAddress(c, settings.trustProxy);
      const token = await limitGuesses({ email, address }, () => tryPassword(email, password));
      if (!token) throw invalidCredentials();
      const signedIn = await findSignedIn(c, token);
      if (!signedIn) {
        await end(token);
        throw new Refusal("not_authorized", "Only an active administrator can use the console");
      }
      await writeLog(
        database.system,
        signedIn.administrator,
        "sign_in",
        "Signed in to the console",
      );
      await cookie.write(c, token);
    },
    async signOut(c) {
      await end((await cookie.read(c)) ?? "");
      cookie.clear(c);
    },
    async administratorsOnly(c, next) {
      const token = await cookie.read(c);
      const signedIn = token && (await findSignedIn(c, token));
      if (!signedIn) return c.redirect("/admin/sign-in", 303);
      const { administrator, organization } = signedIn;
      c.set("administrator", administrator);
      c.set("organization", organization);
      c.set("inOrganization", (work) => database.inOrganization(organization.id, work));
      return next();
    },
  };
}

import { type Auth, betterAuth, type BetterAuthOptions } from "better-auth";
import { bearer } from "better-auth/plugins/bearer";

import type { Services } from "../../lib/services";

export const DAY_SECONDS = 24 * 60 * 60;

/** A remembered session ends after this long unused. Better Auth ends any other after a day. */
const REMEMBERED_SECONDS = 90 * DAY_SECONDS;

/** Better Auth keeps passwords and sessions. Its own routes are not served: ours call `auth.api`. */
export function createBetterAuth({ settings, database, logger }: Services): Auth {
  return betterAuth<BetterAuthOptions>({
    appName: "Placecard",
    baseURL: settings.publicUrl,
    secret: settings.authSecret,
    database: database.system.pool,
    emailAndPassword: { enabled: true, disableSignUp: true },
    user: { modelName: "auth_users" },
    session: { modelName: "auth_sessions", expiresIn: REMEMBERED_SECONDS, updateAge: DAY_SECONDS },
    account: { modelName: "auth_credentials" },
    verification: { modelName: "auth_verifications" },
    plugins: [bearer({ requireSignature: true })],
    advanced: { database: { generateId: "uuid" } },
    telemetry: { enabled: false },
    logger: { level: "error", log: (_level, message) => logger.warn(`Better Auth: ${message}`) },
  });
}

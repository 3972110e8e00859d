import { createHmac } from "node:crypto";

import { codeRules } from "@placecard/domain";
import { type Auth, betterAuth, type BetterAuthOptions } from "better-auth";
import { isAPIError } from "better-auth/api";
import { bearer } from "better-auth/plugins/bearer";
import { emailOTP } from "better-auth/plugins/email-otp";

import { DAY_SECONDS } from "../../lib/durations";
import type { Services } from "../../lib/services";
import { clearPushToken, deleteSecretsOf } from "./auth.queries";

/** A remembered session ends after this long unused. Better Auth ends any other after a day. */
const REMEMBERED_SECONDS = 90 * DAY_SECONDS;

type Options = Omit<BetterAuthOptions, "plugins"> & {
  plugins: [ReturnType<typeof bearer>, ReturnType<typeof emailOTP>];
};

export type BetterAuth = Auth<Options>;

/** Better Auth keeps passwords and sessions. Its own routes are not served: ours call `auth.api`. */
export function createBetterAuth({ settings, database, logger }: Services): BetterAuth {
  return betterAuth<Options>({
    appName: "Placecard",
    baseURL: settings.publicUrl,
    secret: settings.authSecret,
    database: database.system.pool,
    emailAndPassword: {
      enabled: true,
      disableSignUp: true,
      revokeSessionsOnPasswordReset: true,
      async onPasswordReset({ user }) {
        await deleteSecretsOf(database.system, user.id);
        await clearPushToken(database.system, user.id);
      },
    },
    user: { modelName: "auth_users" },
    session: { modelName: "auth_sessions", expiresIn: REMEMBERED_SECONDS, updateAge: DAY_SECONDS },
    account: { modelName: "auth_credentials" },
    verification: { modelName: "auth_verifications" },
    plugins: [
      bearer({ requireSignature: true }),
      emailOTP({
        disableSignUp: true,
        otpLength: codeRules.digits,
        expiresIn: codeRules.minutes * 60,
        allowedAttempts: codeRules.tries,
        storeOTP: {
          // Keyed, because a plain hash of six digits is undone by trying them all.
          hash: async (code) =>
            createHmac("sha256", `code:${settings.authSecret}`).update(code).digest("base64url"),
        },
        sendVerificationOTP: () => Promise.reject(new Error("Codes go out through the mail queue")),
      }),
    ],
    advanced: { database: { generateId: "uuid" } },
    telemetry: { enabled: false },
    logger: { level: "error", log: (_level, message) => logger.warn(`Better Auth: ${message}`) },
  });
}

/** Better Auth's "no" becomes null. Its faults, such as the database being away, stay faults. */
export function nullIfRefused(error: unknown): null {
  if (isAPIError(error) && error.statusCode < 500) return null;
  throw error;
}

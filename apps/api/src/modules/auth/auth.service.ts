import {
  type Credentials,
  invalidCredentials,
  notAuthorized,
  type Refusal,
  type Session,
  unauthenticated,
} from "@placecard/domain";
import { isAPIError } from "better-auth/api";

import type { Services } from "../../lib/services";
import { findActiveIdentity } from "../people/people.queries";
import type { AccessTokens } from "./access-tokens";
import { deleteSession } from "./auth.queries";
import { createBetterAuth, DAY_SECONDS } from "./better-auth";
import { createGuessLimiter } from "./guess-limiter";

type OpenSession = Session & { refresh_token: string };

export type AuthService = {
  signIn(credentials: Credentials, address: string): Promise<OpenSession>;
  renew(refreshToken: string): Promise<OpenSession>;
  isOpen(refreshToken: string): Promise<boolean>;
  /** Takes either token, expired or not. */
  signOut(token: string): Promise<void>;
};

// Anything else is no token of Better Auth's, and could not stand in a header.
const TOKEN = /^[!-~]{1,500}$/;

/** Better Auth's "no" becomes null. Its faults, such as the database being away, stay faults. */
function nullIfRefused(error: unknown): null {
  if (isAPIError(error) && error.statusCode < 500) return null;
  throw error;
}

export function createAuthService(services: Services, tokens: AccessTokens): AuthService {
  const { system } = services.database;
  const auth = createBetterAuth(services);
  const limitGuesses = createGuessLimiter(services.database);

  async function findSession(refreshToken: string): Promise<{ id: string; userId: string } | null> {
    if (!TOKEN.test(refreshToken)) return null;
    const headers = new Headers({ authorization: `Bearer ${refreshToken}` });
    const found = await auth.api.getSession({ headers, query: { disableRefresh: true } });
    if (!found) return null;
    // Better Auth tells a session that is not remembered by a cookie that we do not carry, and
    // would prolong it too. Its lifetime of one day tells it apart.
    const { createdAt, expiresAt } = found.session;
    const remembered = expiresAt.getTime() - createdAt.getTime() > 2 * DAY_SECONDS * 1000;
    if (!remembered) return found.session;
    // It refuses when a sign-out ends the session just as it is being prolonged.
    const prolonged = await auth.api.getSession({ headers }).catch(nullIfRefused);
    return prolonged && found.session;
  }

  async function open(refreshToken: string, withoutProfile: () => Refusal): Promise<OpenSession> {
    const session = await findSession(refreshToken);
    if (!session) throw unauthenticated();
    const identity = await findActiveIdentity(system, session.userId);
    if (!identity) {
      await deleteSession(system, session.id);
      throw withoutProfile();
    }
    return { access_token: tokens.issue(session.id), refresh_token: refreshToken, ...identity };
  }

  /** Gives the new session's refresh token, or null when the credentials are wrong. */
  async function tryPassword({
    email,
    password,
    remember_me,
  }: Credentials): Promise<string | null> {
    try {
      const body = { email, password, rememberMe: remember_me };
      const { headers } = await auth.api.signInEmail({ body, returnHeaders: true });
      return headers.get("set-auth-token");
    } catch (error) {
      return nullIfRefused(error);
    }
  }

  return {
    async signIn(credentials, address) {
      const refreshToken = await limitGuesses({ email: credentials.email, address }, () =>
        tryPassword(credentials),
      );
      if (!refreshToken) throw invalidCredentials();
      return open(refreshToken, notAuthorized);
    },
    renew: (refreshToken) => open(refreshToken, unauthenticated),
    isOpen: async (refreshToken) => (await findSession(refreshToken)) !== null,
    async signOut(token) {
      const sessionId = tokens.read(token)?.sessionId ?? (await findSession(token))?.id;
      if (sessionId) await deleteSession(system, sessionId);
    },
  };
}

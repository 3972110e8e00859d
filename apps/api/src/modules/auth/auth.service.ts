import {
  type CodeCredentials,
  type Credentials,
  invalidCredentials,
  notAuthorized,
  type PasswordChange,
  type PasswordReset,
  type Refusal,
  type Session,
  unauthenticated,
} from "@placecard/domain";

import { DAY_SECONDS } from "../../lib/durations";
import type { Services } from "../../lib/services";
import { writeLog } from "../log/log.queries";
import { findActiveIdentity } from "../people/people.queries";
import type { AccessTokens } from "./access-tokens";
import { deleteSession, shortenSession } from "./auth.queries";
import { createBetterAuth, nullIfRefused } from "./better-auth";
import { changeOwnPassword } from "./change-password.service";
import { type CodeSender, createCodeSender } from "./codes.service";
import { createGuessLimiter, type Guesser } from "./guess-limiter";

export type OpenSession = Session & { refresh_token: string };

export type AuthService = {
  signIn(credentials: Credentials, address: string): Promise<OpenSession>;
  sendCode: CodeSender;
  signInWithCode(credentials: CodeCredentials, address: string): Promise<OpenSession>;
  /** Also signs in, because whoever forgot a password may have used up their tries at it. */
  resetPassword(reset: PasswordReset, address: string): Promise<OpenSession>;
  changePassword(accessToken: string, change: PasswordChange, address: string): Promise<void>;
  renew(refreshToken: string): Promise<OpenSession>;
  isOpen(refreshToken: string): Promise<boolean>;
  /** Takes either token, expired or not. */
  signOut(token: string): Promise<void>;
};

// Anything else is no token of Better Auth's, and could not stand in a header.
const TOKEN = /^[!-~]{1,500}$/;

/** Wrong codes are counted apart from wrong passwords, so that a code still lets in whoever forgot theirs. */
function codeGuesser(email: string, address: string): Guesser {
  return { email: `code ${email}`, address };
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

  async function tryCode({ email, code, remember_me }: CodeCredentials): Promise<string | null> {
    const signedIn = await auth.api
      .signInEmailOTP({ body: { email, otp: code }, returnHeaders: true })
      .catch(nullIfRefused);
    if (!signedIn) return null;
    if (!remember_me) await shortenSession(system, signedIn.response.token);
    return signedIn.headers.get("set-auth-token");
  }

  async function tryReset({
    code,
    new_password: password,
    ...rest
  }: PasswordReset): Promise<string | null> {
    const body = { email: rest.email, otp: code, password };
    const reset = await auth.api.resetPasswordEmailOTP({ body }).catch(nullIfRefused);
    return reset && tryPassword({ ...rest, password });
  }

  async function admit(
    guesser: Guesser,
    guess: () => Promise<string | null>,
    logText: string,
  ): Promise<OpenSession> {
    const refreshToken = await limitGuesses(guesser, guess);
    if (!refreshToken) throw invalidCredentials();
    const session = await open(refreshToken, notAuthorized);
    const { org_id: orgId, id: userId } = session.profile;
    await writeLog(system, { orgId, userId, address: guesser.address }, "sign_in", logText);
    return session;
  }

  return {
    signIn: (credentials, address) =>
      admit(
        { email: credentials.email, address },
        () => tryPassword(credentials),
        "Signed in to the app",
      ),
    sendCode: createCodeSender(services, auth),
    signInWithCode: (credentials, address) =>
      admit(
        codeGuesser(credentials.email, address),
        () => tryCode(credentials),
        "Signed in to the app with an e-mailed code",
      ),
    resetPassword: (reset, address) =>
      admit(
        codeGuesser(reset.email, address),
        () => tryReset(reset),
        "Set a new password with an e-mailed code, and signed in",
      ),
    async changePassword(accessToken, change, address) {
      const claims = tokens.read(accessToken);
      if (!claims) throw unauthenticated();
      await changeOwnPassword(services, limitGuesses, { ...claims, address }, change);
    },
    renew: (refreshToken) => open(refreshToken, unauthenticated),
    isOpen: async (refreshToken) => (await findSession(refreshToken)) !== null,
    async signOut(token) {
      const sessionId = tokens.read(token)?.sessionId ?? (await findSession(token))?.id;
      if (sessionId) await deleteSession(system, sessionId);
    },
  };
}

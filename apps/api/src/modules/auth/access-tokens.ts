import { createSigner, createVerifier } from "fast-jwt";

import type { Services } from "../../lib/services";

const LIFETIME_SECONDS = 15 * 60;

/** An access token is a short-lived JWT that names a Better Auth session. */
export type AccessTokens = {
  issue(sessionId: string): string;
  /** Null for a token that is not ours. */
  read(token: string): { sessionId: string; expired: boolean } | null;
};

type Claims = { sid: string; exp: number };

export function createAccessTokens({ settings, clock }: Services): AccessTokens {
  // Its own key, so that nothing else signed with the secret can pass for a token.
  const key = `access-token:${settings.authSecret}`;
  const sign = createSigner({ key, algorithm: "HS256" });
  const verify = createVerifier({
    key,
    algorithms: ["HS256"],
    // Only a signature's verdict is remembered. Expiry and the session are checked at every request.
    ignoreExpiration: true,
    cache: 5000,
  });
  const seconds = (): number => Math.floor(clock().getTime() / 1000);

  return {
    issue: (sessionId) =>
      sign({ sid: sessionId, exp: seconds() + LIFETIME_SECONDS } satisfies Claims),
    read(token) {
      try {
        const { sid, exp } = verify(token) as Claims;
        return { sessionId: sid, expired: exp <= seconds() };
      } catch {
        return null;
      }
    },
  };
}

import { refresh, Refusal, type Session, unauthenticated } from "@placecard/domain";

import { type ApiClient, call, type TokenSource } from "./api-client";

type Options = {
  /** A client without tokens. */
  client: ApiClient;
  userId: string;
  /** Null after a restart, until the first refresh. */
  accessToken: string | null;
  /** Null in a browser after a restart, where the cookie stands in for it. */
  refreshToken: string | null;
  onRenewed(session: Session): void;
  /** The server itself has ended the session. No failure of the network does. */
  onEnded(): void;
};

export function createTokenSource({
  client,
  userId,
  refreshToken,
  onRenewed,
  onEnded,
  ...options
}: Options): TokenSource {
  let token = options.accessToken;
  let renewing: Promise<string> | null = null;

  async function renew(): Promise<string> {
    try {
      const session = await call(client, refresh, { body: { refresh_token: refreshToken } });
      // The cookie is shared by a browser's tabs, and someone else may have signed in since.
      if (session.profile.id !== userId) throw unauthenticated();
      token = session.access_token;
      onRenewed(session);
      return token;
    } catch (error) {
      if (error instanceof Refusal && error.status === 401) onEnded();
      throw error;
    } finally {
      renewing = null;
    }
  }

  const current = async (): Promise<string> => token ?? (renewing ??= renew());

  return {
    current,
    replace(refused) {
      if (token === refused) token = null;
      return current();
    },
    giveUp: onEnded,
  };
}

import type { Database, UserDatabase } from "@placecard/database";
import { unauthenticated } from "@placecard/domain";
import type { Context, MiddlewareHandler } from "hono";

import type { AccessTokens } from "../modules/auth/access-tokens";

export type SessionEnv = { Variables: { database: UserDatabase } };

export function bearerToken(c: Context): string {
  return /^Bearer (.+)$/i.exec(c.req.header("authorization") ?? "")?.[1] ?? "";
}

/** Checks the token's signature. That its session still holds is checked with the first query. */
export function signedInOnly(
  database: Database,
  tokens: AccessTokens,
): MiddlewareHandler<SessionEnv> {
  return (c, next) => {
    const claims = tokens.read(bearerToken(c));
    if (!claims || claims.expired) throw unauthenticated();
    c.set("database", database.forSession(claims.sessionId));
    return next();
  };
}

import {
  changePassword,
  type Endpoint,
  login,
  loginWithCode,
  logout,
  refresh,
  requestCode,
  resetPassword,
} from "@placecard/domain";
import type { Context } from "hono";
import { deleteCookie, getCookie, setCookie } from "hono/cookie";

import { clientAddress } from "../lib/client-address";
import { DAY_SECONDS } from "../lib/durations";
import type { Router } from "../lib/router";
import type { Settings } from "../lib/settings";
import { bearerToken } from "../middleware/signed-in";
import type { AuthService, OpenSession } from "../modules/auth/auth.service";

/** A browser has no secure store, so there the refresh token is remembered in this cookie. */
const COOKIE = "placecard_session";

/** The longest that browsers allow. The session behind the cookie has its own, shorter life. */
const COOKIE_SECONDS = 400 * DAY_SECONDS;

export function serveAuth(router: Router, auth: AuthService, settings: Settings): void {
  const cookieOptions = {
    path: "/api/auth",
    httpOnly: true,
    sameSite: "Strict",
    secure: settings.publicUrl.startsWith("https:"),
  } as const;

  function remember(c: Context, refreshToken: string | null): void {
    if (refreshToken)
      setCookie(c, COOKIE, refreshToken, { ...cookieOptions, maxAge: COOKIE_SECONDS });
    else deleteCookie(c, COOKIE, cookieOptions);
  }

  const addressOf = (c: Context): string => clientAddress(c, settings.trustProxy);

  function serveSignIn<Body extends { remember_me: boolean }>(
    route: Endpoint<unknown, unknown, Body>,
    signIn: (body: Body, address: string) => Promise<OpenSession>,
  ): void {
    router.handle(route, async (c, { body }) => {
      const session = await signIn(body, addressOf(c));
      remember(c, body.remember_me ? session.refresh_token : null);
      return c.json(session);
    });
  }

  serveSignIn(login, auth.signIn);
  serveSignIn(loginWithCode, auth.signInWithCode);
  serveSignIn(resetPassword, auth.resetPassword);

  router.handle(requestCode, async (c, { body }) => {
    await auth.sendCode(body, addressOf(c));
    return c.body(null, 204);
  });

  router.handle(changePassword, async (c, { body }) => {
    await auth.changePassword(bearerToken(c), body, addressOf(c));
    return c.body(null, 204);
  });

  router.handle(refresh, async (c, { body }) => {
    if (body.refresh_token) return c.json(await auth.renew(body.refresh_token));
    // The cookie is not set again here: a slow answer would put it back over a later sign-in's.
    const session = await auth.renew(getCookie(c, COOKIE) ?? "");
    return c.json({ ...session, refresh_token: null });
  });

  router.handle(logout, async (c, { body }) => {
    const cookie = getCookie(c, COOKIE) ?? "";
    await auth.signOut(body.refresh_token || bearerToken(c) || cookie);
    // The cookie may be that of someone else, signed in in another tab.
    if (!(await auth.isOpen(cookie))) remember(c, null);
    return c.body(null, 204);
  });
}

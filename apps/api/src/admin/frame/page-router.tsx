import { Refusal } from "@placecard/domain";
import { type Env, Hono } from "hono";
import { csrf } from "hono/csrf";
import { HTTPException } from "hono/http-exception";
import { jsxRenderer } from "hono/jsx-renderer";
import { secureHeaders } from "hono/secure-headers";

import type { Services } from "../../lib/services";
import { markRefused, refusalFor } from "../../middleware/refusals";
import { RefusalPage } from "../pages/refusal.page";

/**
 * A router for HTML pages, which answer with `c.render(<Page …>)`. It refuses other sites' forms,
 * runs no script, and shows whatever is thrown as a page. Mount it under a path of its own.
 */
export function pageRouter<E extends Env>({ settings, logger }: Services): Hono<E> {
  const router = new Hono<E>();
  router.use(
    secureHeaders({
      xFrameOptions: "DENY",
      // With no referrer at all, a browser also blanks the Origin of our own forms.
      referrerPolicy: "same-origin",
      contentSecurityPolicy: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    }),
    (c, next) => {
      c.header("cache-control", "no-store");
      return next();
    },
    jsxRenderer(),
    csrf({
      origin: (origin, c) =>
        [settings.publicUrl, c.req.url].some((own) => new URL(own).origin === origin),
    }),
  );
  router.onError((error, c) => {
    const refusal =
      error instanceof HTTPException && error.status === 403
        ? new Refusal("forbidden", "This form came from another site, so nothing was changed")
        : refusalFor(error, logger);
    markRefused(c, refusal);
    return c.render(<RefusalPage refusal={refusal} />);
  });
  return router;
}

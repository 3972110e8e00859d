import { notFound } from "@placecard/domain";
import type { Hono } from "hono";

import type { Services } from "../lib/services";
import { hasSpace } from "../modules/spaces/spaces.queries";
import { assetRoutes } from "./frame/assets";
import { carryConfirmation } from "./frame/confirmation";
import type { ConsoleEnv } from "./frame/context";
import { pageRouter } from "./frame/page-router";
import { createConsoleSessions } from "./frame/sessions";
import { signInPages } from "./pages/sign-in.pages";
import { sections } from "./sections";

/** The administrators' console, for /admin. */
export function consoleRoutes(services: Services): Hono<ConsoleEnv> {
  const sessions = createConsoleSessions(services);
  const router = pageRouter<ConsoleEnv>(services);
  router.route("/assets", assetRoutes());
  router.route("/", signInPages(sessions));

  router.use(carryConfirmation(services.settings));
  router.use(sessions.administratorsOnly);
  router.use(async (c, next) => {
    const space = await c.var.inOrganization(hasSpace);
    const shown = sections.filter(({ needsSpaces }) => space || !needsSpaces);
    c.set("sections", shown);
    return next();
  });
  for (const { path, pages } of sections) router.route(`/${path}`, pages(services));
  router.all("*", (c) => {
    if (/^\/admin\/?$/.test(c.req.path)) return c.redirect(`/admin/${sections[0].path}`, 303);
    throw notFound("page");
  });
  return router;
}

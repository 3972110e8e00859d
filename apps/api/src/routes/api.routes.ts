import { OpenAPIHono } from "@hono/zod-openapi";
import { sql } from "@placecard/database";
import { API_HEADER, health, notFound } from "@placecard/domain";

import { createRouter } from "../lib/router";
import type { Services } from "../lib/services";
import type { SessionEnv } from "../middleware/signed-in";
import { accountTable, contactTable } from "../modules/accounts/accounts.queries";
import { createAccessTokens } from "../modules/auth/access-tokens";
import { createAuthService } from "../modules/auth/auth.service";
import { leadTable } from "../modules/leads/leads.service";
import { serveAttachments } from "./attachments.routes";
import { serveAuth } from "./auth.routes";
import { serveDeals } from "./deals.routes";
import { serveDiary } from "./diary.routes";
import { serveEvents } from "./events.routes";
import { serveFinding } from "./finding.routes";
import { serveFollowUps } from "./follow-ups.routes";
import { serveNotifications } from "./notifications.routes";
import { servePeople } from "./people.routes";
import { serveRecords } from "./records.routes";
import { serveReports } from "./reports.routes";
import { serveTasks } from "./tasks.routes";
import { serveTimelines } from "./timeline.routes";

export function apiRoutes(services: Services): OpenAPIHono<SessionEnv> {
  const api = new OpenAPIHono<SessionEnv>();
  const tokens = createAccessTokens(services);
  const router = createRouter(api, services, tokens);

  api.use((c, next) => {
    // A shared computer's browser must not keep one user's answers for the next.
    c.header("cache-control", "no-store");
    c.header("x-content-type-options", "nosniff");
    c.header(API_HEADER, "1");
    return next();
  });

  router.handle(health, async (c) => {
    await services.database.system.rows(sql`select`);
    return c.json({ status: "ok" });
  });
  serveAuth(router, createAuthService(services, tokens), services.settings);
  servePeople(router, services);
  serveRecords(router, leadTable);
  serveFollowUps(router);
  serveTasks(router, services);
  serveAttachments(router, services);
  serveDeals(router);
  serveDiary(router);
  serveEvents(router);
  serveReports(router);
  serveRecords(router, accountTable);
  serveRecords(router, contactTable);
  serveFinding(router);
  serveTimelines(router);
  serveNotifications(router, services);

  api.openAPIRegistry.registerComponent("securitySchemes", "bearer", {
    type: "http",
    scheme: "bearer",
  });
  api.doc31("/openapi.json", {
    openapi: "3.1.0",
    info: { title: "Placecard", version: "1" },
    servers: [{ url: "/api" }],
  });
  api.all("*", () => {
    throw notFound("route");
  });
  return api;
}

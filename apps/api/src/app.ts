import { Hono } from "hono";

import { consoleRoutes } from "./admin/console";
import { setPasswordPages } from "./admin/pages/set-password.pages";
import type { Services } from "./lib/services";
import { sendRefusal } from "./middleware/refusals";
import { requestLog } from "./middleware/request-log";
import { outlastUnreadBody } from "./middleware/unread-body";
import { SET_PASSWORD_PATH } from "./modules/invitations/link-tokens";
import { apiRoutes } from "./routes/api.routes";

/** The server as a function of what it is given. */
export function createApp(services: Services): Hono {
  const app = new Hono();
  app.use(requestLog(services.logger));
  app.use(outlastUnreadBody);
  app.onError(sendRefusal(services.logger));
  app.route("/api", apiRoutes(services));
  app.route("/admin", consoleRoutes(services));
  app.route(SET_PASSWORD_PATH, setPasswordPages(services));
  return app;
}

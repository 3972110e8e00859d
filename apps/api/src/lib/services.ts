import { type Database, openDatabase } from "@placecard/database";

import type { Logger } from "./logger";
import type { Settings } from "./settings";

/** Everything outside the server that it uses. An entry point hands these in. */
export type Services = {
  settings: Settings;
  database: Database;
  logger: Logger;
  clock: () => Date;
};

/** Opens the real services that the settings name. */
export async function openServices(settings: Settings, logger: Logger): Promise<Services> {
  const database = await openDatabase({
    url: settings.databaseUrl,
    onError: (err) => logger.warn({ err }, "lost an idle database connection"),
  });
  return { settings, database, logger, clock: () => new Date() };
}

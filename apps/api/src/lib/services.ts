import { type Database, listenForSignals, openDatabase, type Signals } from "@placecard/database";

import type { Mailer } from "../modules/mail/mailer";
import { createSmtpMailer } from "../modules/mail/smtp-mailer";
import { type FileStore, openFileStore } from "./file-store";
import type { Logger } from "./logger";
import type { Settings } from "./settings";

/** Everything outside the server that it uses. An entry point hands these in. */
export type Services = {
  settings: Settings;
  database: Database;
  signals: Signals;
  files: FileStore;
  /** Null where no mail server is set. */
  mailer: Mailer | null;
  logger: Logger;
  clock: () => Date;
};

/** Opens the real services that the settings name. */
export async function openServices(settings: Settings, logger: Logger): Promise<Services> {
  const files = await openFileStore(settings.filesDir);
  const database = await openDatabase({
    url: settings.databaseUrl,
    connections: settings.databaseConnections,
    onError: (err) => logger.warn({ err }, "lost an idle database connection"),
  });
  const signals = listenForSignals(settings.databaseUrl, (err) =>
    logger.warn({ err }, "cannot listen to the database"),
  );
  const mailer = createSmtpMailer(settings);
  return { settings, database, signals, files, mailer, logger, clock: () => new Date() };
}

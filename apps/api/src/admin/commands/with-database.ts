import { type Database, openDatabase } from "@placecard/database";

import { loadEnvironment, readVariables, settingSchemas } from "../../lib/settings";

/** Opens the database for one command. It is migrated first, so commands work before any start. */
export async function withDatabase<T>(work: (database: Database) => Promise<T>): Promise<T> {
  const { DATABASE_URL: url } = readVariables(
    { DATABASE_URL: settingSchemas.DATABASE_URL },
    loadEnvironment(),
  );
  const database = await openDatabase({ url, onError: (error) => console.error(error.message) });
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

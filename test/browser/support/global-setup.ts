import { startProductionServer } from "../../support/production-server";
import { scratchDatabase } from "../../support/real-server";

/** One production server for all browser tests. Each test has an organization of its own on it. */
export default async function globalSetup() {
  const database = await scratchDatabase();
  const server = await startProductionServer(database.url).catch(async (error) => {
    await database.drop();
    throw error;
  });
  // The workers start after this, and so take these.
  Object.assign(process.env, {
    TEST_ORIGIN: server.origin,
    TEST_DATABASE_URL: database.url,
    NODE_EXTRA_CA_CERTS: server.certFile,
  });
  return () => server.stop().finally(database.drop);
}

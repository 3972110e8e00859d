import { loadDemo } from "../../dev/demo/hotel";
import { startProductionServer } from "./production-server";
import { scratchDatabase, servicesOn } from "./real-server";

/** The production build on the demo hotel, in a database of its own. It needs `npm run build` first. */
export async function startDemoServer(settings = {}) {
  const { url, drop } = await scratchDatabase();
  const services = await servicesOn(url);
  const close = () =>
    Promise.all([services.signals.close(), services.database.close()]).finally(drop);
  try {
    // Before any server runs, whose 08:00 job would claim the day while the hotel has no tasks yet.
    await loadDemo(services);
    const { origin, stop } = await startProductionServer(url, settings);
    return { origin, services, stop: () => stop().finally(close) };
  } catch (error) {
    await close();
    throw error;
  }
}

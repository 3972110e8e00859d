import { loadDemo } from "../../dev/demo/hotel";
import { startProductionServer } from "./production-server";
import { startRealServer } from "./real-server";

/** The production build on the demo hotel, in a database of its own. It needs `npm run build` first. */
export async function startDemoServer(settings = {}) {
  const hotel = await startRealServer();
  try {
    await loadDemo(hotel.services);
    const { origin, stop } = await startProductionServer(hotel.database.url, settings);
    return { origin, services: hotel.services, stop: () => stop().finally(hotel.stop) };
  } catch (error) {
    await hotel.stop();
    throw error;
  }
}

import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

/** Gives the port back if it is free, or for 0 any free one. Gives null when it is taken. */
export async function freePort(port = 0): Promise<number | null> {
  const probe = createServer().listen(port);
  try {
    await once(probe, "listening");
  } catch {
    return null;
  }
  const found = (probe.address() as AddressInfo).port;
  await once(probe.close(), "close");
  return found;
}

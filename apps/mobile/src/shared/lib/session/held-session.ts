import { thisDevice } from "../device/this-device";
import type { AppServices } from "./services";
import { type SessionControl, startSession } from "./session";

type Running = { session: SessionControl; started: Promise<void> };

let running: Running | null = null;
let holders = 0;

function start({ connect, address }: AppServices): Running {
  const session = startSession({ connect, fixedAddress: address, device: thisDevice });
  const started = new Promise<void>((resolve) =>
    session.store.subscribe((state) => state.started && resolve()),
  );
  return { session, started };
}

/** The one session, which runs while the screens or a background task hold it. Two would each send the outbox. */
export function holdSession(services: AppServices): Running & { release(): void } {
  running ??= start(services);
  holders += 1;
  return {
    ...running,
    release() {
      holders -= 1;
      if (holders > 0) return;
      running?.session.stop();
      running = null;
    },
  };
}

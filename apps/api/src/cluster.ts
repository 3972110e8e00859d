import cluster, { type Worker } from "node:cluster";
import { once } from "node:events";

import { stopSignal } from "./lib/stop-signal";
import type { RunningServer } from "./server";

// Two messages pass: a worker sends its port once it serves, and the primary sends "stop".

/** Runs this program in `count` processes on one port. They stop and fail together, like one. */
export async function startWorkers(count: number): Promise<RunningServer> {
  const running = new Set<Worker>();

  async function stop(): Promise<void> {
    // A worker that has just ended cannot be told, and need not be.
    for (const worker of running) worker.send("stop", () => undefined);
    await Promise.all([...running].map((worker) => new Promise((end) => worker.on("exit", end))));
  }

  let failed = false;
  cluster.on("exit", (worker, code, signal) => {
    running.delete(worker);
    if (signal) console.error(`Worker ${worker.process.pid} was ended by ${signal}.`);
    failed ||= code !== 0;
    // Exiting also ends any worker that is still starting.
    void stop().then(() => process.exit(failed ? 1 : 0));
  });

  async function startOne(): Promise<number> {
    // Writing to a worker fails when it has just died, which its exit then reports.
    const worker = cluster.fork().on("error", () => undefined);
    const [port] = (await once(worker, "message")) as [number];
    running.add(worker);
    return port;
  }

  // The first goes alone, so that a taken port or a missing database is reported once.
  const port = await startOne();
  // It takes requests from now on, so a signal must already let those finish.
  void stopSignal().then(stop);
  await Promise.all(Array.from({ length: count - 1 }, startOne));
  return { port, stop };
}

/** Serves until the primary or the system says stop. If the primary dies, Node ends the worker. */
export async function reportToPrimary(server: RunningServer): Promise<void> {
  const stopped = Promise.race([stopSignal(), once(process, "message")]);
  process.send?.(server.port);
  await stopped;
  await server.stop();
  // Not `disconnect`, after which a worker with an import under way would outlive a killed primary.
  process.channel?.unref();
}

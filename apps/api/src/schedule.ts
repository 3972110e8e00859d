import { setTimeout as sleep } from "node:timers/promises";

import type { Services } from "./lib/services";
import { deleteExpiredSessions } from "./modules/auth/auth.queries";
import { remindOfDueWork } from "./modules/notifications/reminders.service";
import { forgetOldKeys } from "./modules/records/write";

/** Every server runs every job, so a job claims its work in the database or is safe to repeat. */
type Job = { name: string; everyMs: number; run(services: Services): Promise<void> };

const HOUR_MS = 60 * 60_000;

const jobs: Job[] = [
  { name: "remind of due work", everyMs: 15_000, run: remindOfDueWork },
  {
    name: "forget old idempotency keys",
    everyMs: HOUR_MS,
    run: ({ database }) => forgetOldKeys(database.system),
  },
  {
    name: "delete expired sessions",
    everyMs: HOUR_MS,
    run: ({ database }) => deleteExpiredSessions(database.system),
  },
];

/** Runs each job now and then at its interval. The result stops them, waiting for any under way. */
export function startSchedule(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = jobs.map(async (job) => {
    while (!signal.aborted) {
      await job
        .run(services)
        .catch((err: unknown) => services.logger.warn({ err }, `could not ${job.name}`));
      await sleep(job.everyMs, undefined, { signal }).catch(() => undefined);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}

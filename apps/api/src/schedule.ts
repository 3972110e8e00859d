import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import type { Services } from "./lib/services";
import { deleteExpiredCodes, deleteExpiredSessions } from "./modules/auth/auth.queries";
import { removeLooseFiles } from "./modules/files/loose-files";
import { forgetOldDrafts } from "./modules/imports/drafts.service";
import { deleteExpiredLinks } from "./modules/invitations/invitations.queries";
import { MAIL_SIGNAL } from "./modules/mail/mail.queries";
import { deliverMail } from "./modules/mail/mail.service";
import { mailUnreadEntries } from "./modules/mail/unread-mail.service";
import { remindOfDueWork } from "./modules/notifications/reminders.service";
import { forgetOldKeys } from "./modules/records/write";

/** Every server runs every job, so a job claims its work in the database or is safe to repeat. */
type Job = {
  name: string;
  everyMs: number;
  /** The database signal that runs it sooner. */
  wakesOn?: string;
  run(services: Services, stopping: AbortSignal): Promise<void>;
};

const HOUR_MS = 60 * 60_000;

const jobs: Job[] = [
  { name: "remind of due work", everyMs: 15_000, run: remindOfDueWork },
  { name: "mail unread entries", everyMs: 15_000, run: mailUnreadEntries },
  { name: "deliver mail", everyMs: 5_000, wakesOn: MAIL_SIGNAL, run: deliverMail },
  { name: "forget abandoned imports", everyMs: HOUR_MS, run: forgetOldDrafts },
  { name: "remove loose files", everyMs: HOUR_MS, run: removeLooseFiles },
  {
    name: "forget old idempotency keys",
    everyMs: HOUR_MS,
    run: ({ database }) => forgetOldKeys(database.system),
  },
  {
    name: "delete expired sessions, codes and links",
    everyMs: HOUR_MS,
    async run({ database, clock }) {
      await deleteExpiredSessions(database.system);
      await deleteExpiredCodes(database.system);
      await deleteExpiredLinks(database.system, clock());
    },
  },
];

async function repeat(job: Job, services: Services, stopping: AbortSignal): Promise<void> {
  while (!stopping.aborted) {
    const rest = new AbortController();
    const wake = (): void => rest.abort();
    stopping.addEventListener("abort", wake);
    // Listening starts before the run, so work that arrives during it is not left waiting.
    if (job.wakesOn) void services.signals.next(job.wakesOn, rest.signal).then(wake);
    await job
      .run(services, stopping)
      .catch((err: unknown) => services.logger.warn({ err }, `could not ${job.name}`));
    await sleep(job.everyMs, undefined, { signal: rest.signal }).then(wake, wake);
    stopping.removeEventListener("abort", wake);
  }
}

/** Runs each job now and then at its interval. The result stops them, waiting for any under way. */
export function startSchedule(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  setMaxListeners(jobs.length, stopping.signal);
  const loops = jobs.map((job) => repeat(job, services, stopping.signal));
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}

import { deliverMail } from "@placecard/api";
import { sql } from "@placecard/database";
import { afterAll, afterEach, expect } from "vitest";

import { realServerForSuite } from "./backends";
import { startMailServer } from "./mail-server";

/** The real server with a real SMTP server behind it, for one file of tests. */
export async function mailingServerForSuite() {
  const mail = await startMailServer();
  afterEach(() => mail.answerRecipients());
  afterAll(mail.stop);
  const server = realServerForSuite(mail.settings);
  const queued = () => server.services.database.system.rows(sql`select * from mail_queue`);

  /** Resolves once all that was queued has been sent or dropped, by whichever server. */
  const drained = () =>
    expect.poll(() => deliverMail(server.services).then(queued), { timeout: 20_000 }).toEqual([]);

  return { server, mail, queued, drained };
}

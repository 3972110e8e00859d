import { createTransport } from "nodemailer";

import type { Settings } from "../../lib/settings";
import { type Mailer, UnknownRecipient } from "./mailer";

type SmtpError = Error & { command?: string; response?: string };

/** RFC 3463's codes for a bad destination. A bare 550 may be a relay that is not set up yet. */
const NO_SUCH_MAILBOX = /^5\d\d[ -]5\.1\.[1-3]\b/;

/** Null when the settings name no mail server. */
export function createSmtpMailer({
  smtp,
  publicUrl,
}: Pick<Settings, "smtp" | "publicUrl">): Mailer | null {
  if (!smtp) return null;
  const transport = createTransport({
    url: smtp.url,
    // A login never travels in the clear.
    requireTLS: new URL(smtp.url).username !== "",
    // Together far below the time for which the queue holds a mail for its sender.
    dnsTimeout: 10_000,
    connectionTimeout: 10_000,
    greetingTimeout: 15_000,
    socketTimeout: 30_000,
  });
  const { hostname } = new URL(publicUrl);

  return {
    async send({ id, ...mail }) {
      await transport
        .sendMail({
          ...mail,
          from: smtp.from,
          messageId: `<${id}@${hostname}>`,
          // Keeps out-of-office replies away.
          headers: { "Auto-Submitted": "auto-generated" },
        })
        .catch((error: SmtpError) => {
          const unknown = error.command === "RCPT TO" && NO_SUCH_MAILBOX.test(error.response ?? "");
          throw unknown ? new UnknownRecipient(error.message) : error;
        });
    },
  };
}

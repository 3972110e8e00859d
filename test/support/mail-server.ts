import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on this computer, which keeps what it is sent. */
export async function startMailServer() {
  const received = [];
  const taken = new Set();
  let onRecipient = async (_address: string) => {};

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) => onRecipient(address).then(() => done(), done),
    async onData(stream, { envelope }, done) {
      const mail = await PostalMime.parse(await buffer(stream));
      received.push({
        ...mail,
        recipients: envelope.rcptTo.map(({ address }) => address),
        code: mail.text.match(/^\d{6}$/m)?.[0],
        link: mail.text.match(/^https?:\S+\/set-password\/\S+/m)?.[0],
      });
      done();
    },
  });
  // A sender that is stopped mid-mail resets its connection.
  smtp.on("error", () => {});
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const from = "Placecard <crm@example.com>";
  const to = (address: string) => received.filter(({ recipients }) => recipients.includes(address));

  return {
    /** For a server in this process. */
    settings: { smtp: { url, from } },
    /** For a server or a command in a process of its own. */
    env: { SMTP_URL: url, MAIL_FROM: from },
    /** Everything that an address has been sent so far. */
    to,
    /** Waits for the first mail to an address that this has not given before. */
    async next(address: string) {
      while (smtp.server.listening) {
        const mail = to(address).find((each) => !taken.has(each));
        if (mail) return taken.add(mail) && mail;
        await sleep(20);
      }
      throw new Error(`No mail came for ${address}`);
    },
    /** `answer` may stall, or throw an error with a `responseCode`. Without one, all are accepted again. */
    answerRecipients(answer = async (_address: string) => {}) {
      onRecipient = answer;
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;

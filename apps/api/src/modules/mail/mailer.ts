export type Mail = {
  /** The same at every try, so that a mailbox can tell a repeat. */
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
};

/** The way out for mail. Only the queue calls it, and tries again later when it throws. */
export type Mailer = { send(mail: Mail): Promise<void> };

/** The mail server says that there is no such mailbox, so another try would not help. */
export class UnknownRecipient extends Error {}

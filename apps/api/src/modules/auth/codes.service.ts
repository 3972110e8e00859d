import { type CodePurpose, type CodeRequest, codeRules, Refusal } from "@placecard/domain";

import type { Services } from "../../lib/services";
import type { Letter } from "../mail/letter";
import { queueMail } from "../mail/mail.service";
import type { BetterAuth } from "./better-auth";
import { createCodeLimiter } from "./code-limiter";

export type CodeSender = (request: CodeRequest, address: string) => Promise<void>;

const purposes = {
  sign_in: { type: "sign-in", name: "sign-in", use: "sign in" },
  reset_password: { type: "forget-password", name: "password reset", use: "choose a new password" },
} as const;

// The code stays out of the subject, which a locked phone shows.
function codeLetter(purpose: CodePurpose, code: string, publicUrl: string): Letter {
  const { name, use } = purposes[purpose];
  return {
    subject: `Your Placecard ${name} code`,
    heading: `Your ${name} code`,
    lead: `Enter it in Placecard to ${use} at ${new URL(publicUrl).host}.`,
    code,
    footnote: `It works once, for ${codeRules.minutes} minutes. Tell it to nobody. If you did not ask for it, you can ignore this.`,
  };
}

/**
 * Every address gets a code and a place in the queue, so that neither the answer nor the time it
 * takes tells who has an account. The queue drops the mail of those who have none.
 */
export function createCodeSender(services: Services, auth: BetterAuth): CodeSender {
  const countRequest = createCodeLimiter(services.database);

  return async ({ email, purpose }, address) => {
    if (!services.mailer)
      throw new Refusal("no_mail", "This server sends no e-mail; ask your administrator");
    await countRequest({ email, address });
    const body = { email, type: purposes[purpose].type };
    const code = await auth.api.createVerificationOTP({ body });
    await queueMail(services, services.database.system, {
      to: email,
      letter: codeLetter(purpose, code, services.settings.publicUrl),
      topic: `${purpose} ${email}`,
      lifeSeconds: codeRules.minutes * 60,
    });
  };
}

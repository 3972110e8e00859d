import { invalid, type PasswordChange, unauthenticated } from "@placecard/domain";
import { hashPassword, verifyPassword } from "better-auth/crypto";

import type { Services } from "../../lib/services";
import { writeLog } from "../log/log.queries";
import { findSignedInAccount, replacePassword } from "./auth.queries";
import type { GuessLimiter } from "./guess-limiter";

type Caller = { sessionId: string; address: string };

/** Wrong tries count like those at sign-in, so a phone left unlocked is no way to guess its owner's password. */
export async function changeOwnPassword(
  { database }: Services,
  limitGuesses: GuessLimiter,
  { sessionId, address }: Caller,
  { password, new_password }: PasswordChange,
): Promise<void> {
  const account = await findSignedInAccount(database.system, sessionId);
  if (!account) throw unauthenticated();
  const { id: userId, orgId, email, passwordHash: hash } = account;
  const right = await limitGuesses(
    { email, address },
    async () => (await verifyPassword({ hash, password })) || null,
  );
  // Not 401, which tells a client that its session has ended.
  if (!right) throw invalid({ password: "invalid" });

  const newHash = await hashPassword(new_password);
  await database.system.transaction(async (system) => {
    await replacePassword(system, userId, newHash, sessionId);
    // A reset may have ended this session while the hashes were worked out, and must not be undone.
    if (!(await findSignedInAccount(system, sessionId))) throw unauthenticated();
    await writeLog(system, { orgId, userId, address }, "change", "Changed their password");
  });
}

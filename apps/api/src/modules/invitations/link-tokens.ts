import { createHash, randomBytes } from "node:crypto";

/** Where invitations and reset links lead. */
export const SET_PASSWORD_PATH = "/set-password";

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

/** Only the hash is stored, so a copy of the database opens no account. */
export function newLink(publicUrl: string): { url: string; tokenHash: string } {
  const token = randomBytes(24).toString("hex");
  return { url: `${publicUrl}${SET_PASSWORD_PATH}/${token}`, tokenHash: hashToken(token) };
}

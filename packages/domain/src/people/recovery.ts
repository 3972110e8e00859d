import * as z from "zod";

import { endpoint } from "../contract/endpoint";
import { limits, problem, requiredText } from "../values/schemas";
import { credentialsSchema, login, newPassword } from "./session";

export const codeRules = { digits: 6, minutes: 10, tries: 5 } as const;

/** Better Auth signs in only addresses that pass this same check. */
export const accountEmail = requiredText(limits.shortText)
  .toLowerCase()
  .pipe(z.email(problem("invalid_email")));

// People copy a code with the spaces around it, or type it in groups.
const code = requiredText(limits.name)
  .overwrite((typed) => typed.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${codeRules.digits}}$`));

const { password, remember_me } = credentialsSchema.shape;

export const codeRequestSchema = z.object({
  email: accountEmail,
  purpose: z.enum(["sign_in", "reset_password"]).default("sign_in"),
});
export const codeCredentialsSchema = z.object({ email: accountEmail, code, remember_me });
export const passwordResetSchema = codeCredentialsSchema.extend({ new_password: newPassword });
export const passwordChangeSchema = z.object({ password, new_password: newPassword });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodePurpose = CodeRequest["purpose"];
export type CodeCredentials = z.infer<typeof codeCredentialsSchema>;
export type PasswordReset = z.infer<typeof passwordResetSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const requestCode = endpoint({
  method: "POST",
  path: "/auth/code",
  summary: "E-mail a code, if the address has an account. The answer is the same either way",
  open: true,
  status: 204,
  body: codeRequestSchema,
});

export const loginWithCode = endpoint({
  method: "POST",
  path: "/auth/login-with-code",
  summary: "Sign in with an e-mailed code",
  open: true,
  body: codeCredentialsSchema,
  answer: login.answer,
});

export const resetPassword = endpoint({
  method: "POST",
  path: "/auth/reset-password",
  summary: "Set a new password with an e-mailed code, end the account's sessions and sign in",
  open: true,
  body: passwordResetSchema,
  answer: login.answer,
});

export const changePassword = endpoint({
  method: "POST",
  path: "/auth/change-password",
  summary: "Change the caller's password, and end their other sessions",
  status: 204,
  body: passwordChangeSchema,
});

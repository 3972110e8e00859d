import * as z from "zod";

import { endpoint } from "../contract/endpoint";
import { Refusal } from "../refusal";
import { limits, problem, requiredText } from "../values/schemas";
import { organizationSchema } from "./organization";
import { profiles } from "./profile";

export const passwordLength = { min: 8, max: 128 } as const;

export const newPassword = z
  .string()
  .min(passwordLength.min, problem("too_short"))
  .max(passwordLength.max, problem("too_long"));

export const credentialsSchema = z.object({
  email: requiredText(limits.shortText).toLowerCase(),
  password: z.string().min(1, problem("required")),
  remember_me: z.boolean().default(false),
});

const sessionSchema = z
  .object({
    access_token: z.string(),
    /** Null when the session was renewed by its cookie, which a page's script must not get to read. */
    refresh_token: z.string().nullable(),
    profile: profiles.record,
    organization: organizationSchema,
  })
  .meta({ id: "Session" });

export type Credentials = z.infer<typeof credentialsSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Identity = Pick<Session, "profile" | "organization">;

const withRefreshToken = z.object({ refresh_token: z.string().nullish() });

export const login = endpoint({
  method: "POST",
  path: "/auth/login",
  summary: "Sign in",
  open: true,
  body: credentialsSchema,
  answer: sessionSchema,
});

export const refresh = endpoint({
  method: "POST",
  path: "/auth/refresh",
  summary: "Renew the session, by its refresh token or its cookie",
  open: true,
  body: withRefreshToken,
  answer: sessionSchema,
});

export const logout = endpoint({
  method: "POST",
  path: "/auth/logout",
  summary: "End the session of the access token, the refresh token or the cookie",
  open: true,
  status: 204,
  body: withRefreshToken,
});

export function invalidCredentials(): Refusal {
  return new Refusal("invalid_credentials", "Invalid credentials");
}

export function notAuthorized(): Refusal {
  return new Refusal("not_authorized", "Account not authorized – contact your administrator");
}

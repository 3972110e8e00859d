import { readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { createSecureContext } from "node:tls";

import { LEAST_CONNECTIONS, SetupError } from "@placecard/database";
import { config } from "dotenv";
import addressparser from "nodemailer/lib/addressparser";
import * as z from "zod";

type Environment = Record<string, string | undefined>;

const fileContents = z.string().transform((path, context) => {
  try {
    return readFileSync(path, "utf8");
  } catch {
    context.addIssue(`cannot be read at ${path}: name a PEM file that this user may read`);
    return z.NEVER;
  }
});

function isOneMailbox(text: string): boolean {
  const [first, ...others] = addressparser(text);
  return others.length === 0 && Boolean(first?.address?.includes("@"));
}

/** Each setting with its cure, which follows its name in the message. */
export const settingSchemas = {
  DATABASE_URL: z
    .string(
      "must be PostgreSQL's address, such as postgres://placecard:password@localhost/placecard",
    )
    .regex(/^postgres(ql)?:\/\//),
  PUBLIC_URL: z
    .url({
      protocol: /^https$/,
      error: "must be the https:// address that people use, such as https://crm.example.com",
    })
    .transform((url) => new URL(url).origin),
  PORT: z.coerce
    .number("must be a port number from 0 to 65535")
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  HOST: z.string().optional(),
  WORKERS: z.coerce.number("must be a number of processes, 1 or more").int().min(1).optional(),
  DATABASE_CONNECTIONS: z.coerce
    .number(`must be a number of connections, ${LEAST_CONNECTIONS} or more`)
    .int()
    .min(LEAST_CONNECTIONS)
    .default(40),
  AUTH_SECRET: z
    .string("must be 32 characters or more: make one with `openssl rand -base64 32`")
    .min(32),
  TLS_CERT_FILE: fileContents.optional(),
  TLS_KEY_FILE: fileContents.optional(),
  FILES_DIR: z.string().default("data/files"),
  TRUST_PROXY: z.stringbool({ error: "must be true or false" }).default(false),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error:
        "must be the mail server's address, such as smtps://user:password@smtp.example.com, with the user and password percent-encoded",
    })
    .optional(),
  MAIL_FROM: z
    .string()
    .refine(isOneMailbox, "must be one sender, such as Placecard <crm@example.com>")
    .optional(),
};

/** The process's variables, over those of `.env`. */
export function loadEnvironment(): Environment {
  config({ quiet: true });
  return process.env;
}

export function readVariables<S extends z.ZodRawShape>(
  shape: S,
  environment: Environment,
): z.infer<z.ZodObject<S>> {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const result = z.object(shape).safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join("\n"),
  );
}

export type Settings = {
  databaseUrl: string;
  /** The most connections that this one process may hold. */
  databaseConnections?: number;
  publicUrl: string;
  port: number;
  /** Undefined listens on every address. */
  host?: string;
  authSecret: string;
  tls?: { cert: string; key: string };
  trustProxy: boolean;
  filesDir: string;
  smtp?: { url: string; from: string };
};

export function readSmtp(url?: string, from?: string): Settings["smtp"] {
  if (url === undefined) return undefined;
  if (from === undefined)
    throw new SetupError(
      "MAIL_FROM must be set with SMTP_URL, such as Placecard <crm@example.com>.",
    );
  return { url, from };
}

function readCertificate(cert?: string, key?: string): Settings["tls"] {
  if (cert === undefined && key === undefined) return undefined;
  if (!cert || !key) throw new SetupError("TLS_CERT_FILE and TLS_KEY_FILE go together: set both.");
  try {
    createSecureContext({ cert, key });
    return { cert, key };
  } catch {
    throw new SetupError(
      "TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its own key.",
    );
  }
}

function countWorkers(connections: number, chosen?: number): number {
  const most = Math.floor(connections / LEAST_CONNECTIONS);
  if (chosen !== undefined && chosen > most)
    throw new SetupError(
      `WORKERS needs ${LEAST_CONNECTIONS} database connections each: lower it to ${most}, or raise DATABASE_CONNECTIONS to ${chosen * LEAST_CONNECTIONS}.`,
    );
  return chosen ?? Math.min(availableParallelism(), most);
}

export function readSettings(environment: Environment): Settings & { workers: number } {
  const values = readVariables(settingSchemas, environment);
  const tls = readCertificate(values.TLS_CERT_FILE, values.TLS_KEY_FILE);
  if (!tls && !values.TRUST_PROXY) {
    throw new SetupError(
      "Placecard is served over HTTPS only: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY=true behind a proxy that ends TLS.",
    );
  }
  const workers = countWorkers(values.DATABASE_CONNECTIONS, values.WORKERS);
  return {
    workers,
    databaseUrl: values.DATABASE_URL,
    databaseConnections: Math.floor(values.DATABASE_CONNECTIONS / workers),
    publicUrl: values.PUBLIC_URL,
    port: values.PORT,
    host: values.HOST ?? (values.TRUST_PROXY ? "127.0.0.1" : undefined),
    authSecret: values.AUTH_SECRET,
    tls,
    trustProxy: values.TRUST_PROXY,
    filesDir: values.FILES_DIR,
    smtp: readSmtp(values.SMTP_URL, values.MAIL_FROM),
  };
}

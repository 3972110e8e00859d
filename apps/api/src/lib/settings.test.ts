import { expect, test } from "vitest";

import { readSettings } from "./settings";

const good = {
  DATABASE_URL: "postgres://localhost/placecard",
  PUBLIC_URL: "https://crm.example.com/",
  AUTH_SECRET: "x".repeat(32),
  TRUST_PROXY: "true",
};

test("behind a proxy the server listens on loopback", () => {
  expect(readSettings(good)).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
    publicUrl: "https://crm.example.com",
  });
});

test("the workers share the database connections, and are no more than those allow", () => {
  const shared = readSettings({ ...good, WORKERS: "3" });
  const few = readSettings({ ...good, DATABASE_CONNECTIONS: "15" });
  expect(shared).toMatchObject({ workers: 3, databaseConnections: 13 });
  expect(few).toMatchObject({ workers: 1, databaseConnections: 15 });
});

test.each([
  [{ DATABASE_URL: undefined }, /^DATABASE_URL must be PostgreSQL's address/],
  [{ DATABASE_URL: "mysql://localhost" }, /^DATABASE_URL must be PostgreSQL's address/],
  [{ PUBLIC_URL: "http://crm.example.com" }, /^PUBLIC_URL must be the https/],
  [{ AUTH_SECRET: "short" }, /^AUTH_SECRET must be 32 characters/],
  [{ PORT: "99999" }, /^PORT must be a port number/],
  [{ WORKERS: "0" }, /^WORKERS must be a number of processes/],
  [{ WORKERS: "6" }, /lower it to 5, or raise DATABASE_CONNECTIONS to 48/],
  [{ DATABASE_CONNECTIONS: "7" }, /^DATABASE_CONNECTIONS must be .* 8 or more/],
  [{ SMTP_URL: "smtp.example.com:587" }, /^SMTP_URL must be the mail server's address/],
  [{ SMTP_URL: "smtps://crm:pass#word@smtp.example.com" }, /^SMTP_URL .* percent-encoded/],
  [{ SMTP_URL: "smtp://smtp.example.com" }, /^MAIL_FROM must be set with SMTP_URL/],
  [{ MAIL_FROM: "Placecard" }, /^MAIL_FROM must be one sender/],
  [{ TRUST_PROXY: "" }, /HTTPS only/],
  [{ TLS_CERT_FILE: "missing.pem" }, /^TLS_CERT_FILE cannot be read/],
  [{ TLS_CERT_FILE: "package.json" }, /set both/],
  [{ TLS_CERT_FILE: "package.json", TLS_KEY_FILE: "package.json" }, /must be a PEM certificate/],
])("%j stops the server with the cure", (wrong, message) => {
  expect(() => readSettings({ ...good, ...wrong })).toThrow(message);
});

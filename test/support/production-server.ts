import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { execa } from "execa";
import { generate } from "selfsigned";

import { freePort } from "../../dev/ports";
import { buildServer } from "../../scripts/build-server";
import { AUTH_SECRET, filesOf } from "./real-server";

/** Resolves when a process has printed `text`, and fails if it ends first. */
export function printed(child, text: string) {
  return new Promise<void>((resolve, reject) => {
    let output = "";
    child.all.on("data", (chunk) => {
      output = output.slice(-4000) + chunk;
      if (output.includes(text)) resolve();
    });
    child.then(() => reject(new Error(`Ended without printing "${text}":\n${output}`)));
  });
}

async function runServer(nodeArguments: string[], settings: Record<string, string>) {
  const env = {
    AUTH_SECRET,
    WORKERS: "2",
    DATABASE_CONNECTIONS: "16",
    PUBLIC_URL: "https://crm.example.com",
    FILES_DIR: filesOf(settings.DATABASE_URL),
    ...settings,
  };
  const child = execa("node", nodeArguments, {
    env,
    all: true,
    buffer: false,
    reject: false,
    // A job that is under way when the database falls silent ends only at its time limit.
    forceKillAfterDelay: 60_000,
  });
  await printed(child, "Placecard is serving");
  let workerPid: number | undefined;
  child.all.on("data", (lines) => (workerPid ||= Number(/"pid":(\d+).*"route"/.exec(lines)?.[1])));
  const exitCode = async () => (await child).exitCode;
  return {
    pid: child.pid,
    /** That of the first process to log a request. */
    workerPid: () => workerPid,
    exitCode,
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return exitCode();
    },
  };
}

/** Runs what `npm start` runs. It needs `npm run build` first. */
const runBuiltServer = (settings: Record<string, string>) =>
  runServer(["dist/server/main.js"], settings);

/** Runs the same entry point as its source now stands, without the web app. */
export async function runSourceServer(settings: Record<string, string>) {
  const folder = `${filesOf(settings.DATABASE_URL)}/build`;
  await buildServer(folder);
  return runServer([`${folder}/server/main.js`], settings);
}

/** The production build over HTTPS, with a certificate made for it. */
export async function startProductionServer(databaseUrl: string, settings = {}) {
  const folder = await mkdtemp(join(tmpdir(), "placecard-"));
  const [certFile, keyFile] = [join(folder, "cert.pem"), join(folder, "key.pem")];
  const certificate = await generate([{ name: "commonName", value: "localhost" }], {
    algorithm: "sha256",
  });
  await Promise.all([
    writeFile(certFile, certificate.cert),
    writeFile(keyFile, certificate.private),
  ]);

  const port = await freePort();
  const origin = `https://localhost:${port}`;
  const server = await runBuiltServer({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: origin,
    PORT: String(port),
    HOST: "127.0.0.1",
    TRUST_PROXY: "false",
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
    ...settings,
  });
  return {
    origin,
    certFile,
    stop: () => server.stop().finally(() => rm(folder, { recursive: true, force: true })),
  };
}

import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import {
  loadEnvironment,
  readVariables,
  runCommand,
  settingSchemas,
  stopSignal,
} from "@placecard/api";
import { SetupError } from "@placecard/database";
import * as z from "zod";

import { expo } from "../scripts/expo";
import { DEMO_PASSWORD, demoLogins } from "./demo/logins";
import { INBOX_PATH } from "./inbox";
import { freePort } from "./ports";
import { type DevOptions, startDevServer } from "./server";

function lanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
}

async function readOptions(): Promise<DevOptions> {
  const flag = { type: "boolean", default: false } as const;
  const { lan, reset } = parseArgs({ options: { lan: flag, reset: flag } }).values;
  const { DEV_DATABASE, ...ports } = readVariables(
    {
      PORT: settingSchemas.PORT,
      APP_PORT: settingSchemas.PORT.default(8081),
      DEV_DATABASE: z.string().default("placecard_dev"),
    },
    loadEnvironment(),
  );
  for (const [name, port] of Object.entries(ports)) {
    if (!(await freePort(port)))
      throw new SetupError(
        `Port ${port} is taken: stop what uses it, or set ${name} in .env to a free one.`,
      );
  }
  const hosts = ["localhost", "127.0.0.1", ...(lan ? lanAddresses() : [])];
  return {
    databaseName: DEV_DATABASE,
    apiPort: ports.PORT,
    appPort: ports.APP_PORT,
    hosts,
    lan,
    reset,
  };
}

function printWelcome({ apiPort, appPort, lan }: DevOptions): void {
  const phone = lan
    ? lanAddresses()
        .map((host) => `exp://${host}:${appPort}`)
        .join("  ")
    : "npm run dev -- --lan";
  const logins = Object.values(demoLogins).map(({ email, job }) => `  ${email.padEnd(20)}${job}`);
  console.log(`
Placecard is running. Ctrl-C stops it.

  App      http://localhost:${appPort}
  Console  http://localhost:${apiPort}/admin
  API      http://localhost:${apiPort}/api/openapi.json
  Mail     http://localhost:${apiPort}${INBOX_PATH}
  Phone    ${phone}

Demo logins, all with the password ${DEMO_PASSWORD}:
${logins.join("\n")}
`);
}

await runCommand(async () => {
  const options = await readOptions();
  const server = await startDevServer(options);
  const metro = expo(
    "dev/app",
    ["start", "--port", String(options.appPort), "--host", options.lan ? "lan" : "localhost"],
    {
      stdio: ["ignore", "inherit", "inherit"],
      reject: false,
      env: {
        EXPO_PUBLIC_API_PORT: String(options.apiPort),
      },
    },
  );
  printWelcome(options);

  const ended = await Promise.race([stopSignal(), metro]);
  metro.kill();
  await Promise.all([server.stop(), metro]);
  process.exitCode = ended?.exitCode ?? 0;
});

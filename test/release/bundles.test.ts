import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { DEMO_PASSWORD, demoLogins } from "../../dev/demo/logins";
import { expo } from "../../scripts/expo";

const FROM_DEV = [DEMO_PASSWORD, demoLogins.nadia.email, "Alderquay", "for development only"];

async function expectCleanScripts(folder: string, known: string) {
  const files = (await readdir(folder, { recursive: true })).filter((file) => file.endsWith(".js"));
  const code = (
    await Promise.all(files.map((file) => readFile(join(folder, file), "utf8")))
  ).join();
  expect([known, ...FROM_DEV].filter((text) => code.includes(text))).toEqual([known]);
}

test("the server and the web app hold nothing of dev/", async () => {
  await expectCleanScripts("dist/server", "Placecard is serving");
  await expectCleanScripts("dist/web", "Pending sync");
});

test("the iOS and Android bundles build, and hold nothing of dev/", async () => {
  const folder = await mkdtemp(join(tmpdir(), "placecard-"));
  onTestFinished(() => rm(folder, { recursive: true }));

  // Hermes's compiler is not published for every processor.
  await expo("apps/mobile", [
    "export",
    "-p",
    "ios",
    "-p",
    "android",
    "--no-bytecode",
    "--no-minify",
    "--output-dir",
    folder,
  ]);

  for (const platform of ["ios", "android"]) {
    await expectCleanScripts(join(folder, "_expo/static/js", platform), "Pending sync");
  }
});

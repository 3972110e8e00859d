import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { runCommand } from "@placecard/api";
import { execa } from "execa";

import { chromiumOptions } from "./support/chromium";
import { scratchDatabase } from "./support/real-server";

// What is missing is said first, in one line, rather than by every test.
await runCommand(async () => {
  chromiumOptions();
  await (await scratchDatabase()).drop();
});

const folder = await mkdtemp(join(tmpdir(), "placecard-"));
const reportFile = join(folder, "report.json");

const vitest = (project: string) => [
  "vitest",
  "run",
  "--project",
  project,
  "--reporter=dot",
  "--reporter=json",
  `--outputFile=${reportFile}`,
];

const stages = {
  lint: ["npm", "run", "-s", "lint"],
  types: ["npm", "run", "-s", "typecheck"],
  source: vitest("source"),
  native: ["jest", "--json", `--outputFile=${reportFile}`],
  build: ["npm", "run", "-s", "build"],
  browser: ["playwright", "test", "--reporter=dot,json"],
  release: vitest("release"),
};

const asked = process.argv.slice(2);
const total = { passed: 0, failed: 0 };

for (const name of asked.length > 0 ? asked : Object.keys(stages)) {
  if (!(name in stages)) throw new Error(`The stages are: ${Object.keys(stages).join(", ")}`);
  console.log(`\n== ${name}`);
  const [command, ...args] = stages[name];
  await rm(reportFile, { force: true });
  const run = await execa(command, args, {
    preferLocal: true,
    stdio: "inherit",
    reject: false,
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
  });

  const report = JSON.parse(await readFile(reportFile, "utf8").catch(() => "{}"));
  total.passed += report.numPassedTests ?? report.stats?.expected ?? 0;
  total.failed += (report.numFailedTests ?? report.stats?.unexpected) || Number(run.failed);
  console.log(
    `== ${name} ${run.failed ? "FAILED" : "ok"} in ${Math.round(run.durationMs / 1000)} s`,
  );
}

await rm(folder, { recursive: true });
console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;

import { execa } from "execa";

import { expo } from "./expo";

// Writes the types of the app's routes, which links are checked against.
await expo("apps/mobile", ["customize", "tsconfig.json"]);

// The second project holds the whole app as well as its dev entry.
const checks = [".", "dev/app"].map((project) =>
  execa("tsc", ["--project", project], { preferLocal: true, stdio: "inherit", reject: false }),
);
if ((await Promise.all(checks)).some(({ failed }) => failed)) process.exitCode = 1;

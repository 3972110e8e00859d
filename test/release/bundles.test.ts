import { expect, test } from "vitest";

import { DEMO_PASSWORD, demoLogins } from "../../dev/demo/logins";
import { phoneScripts, scriptsIn } from "../../scripts/expo";

const FROM_DEV = [DEMO_PASSWORD, demoLogins.nadia.email, "Alderquay", "for development only"];

function expectNothingOfDev(code: string, known: string) {
  expect([known, ...FROM_DEV].filter((text) => code.includes(text))).toEqual([known]);
}

test("the server and the web app hold nothing of dev/", async () => {
  expectNothingOfDev(await scriptsIn("dist/server"), "Placecard is serving");
  expectNothingOfDev(await scriptsIn("dist/web"), "Pending sync");
});

test("the iOS and Android bundles build, and hold nothing of dev/", async () => {
  const { iOS, Android } = await phoneScripts();
  expectNothingOfDev(iOS, "Pending sync");
  expectNothingOfDev(Android, "Pending sync");
});

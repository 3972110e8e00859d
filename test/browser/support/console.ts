import type { Page } from "@playwright/test";

import { PASSWORD } from "../../support/hotel";
import { appOn } from "./app";

/** The console as an administrator finds things in it. */
export function consoleOn(page: Page) {
  const { fill, press, heading } = appOn(page);
  return {
    page,
    fill,
    press,
    /** Follows links one after another. */
    async follow(...names: (string | RegExp)[]) {
      for (const name of names) await page.getByRole("link", { name, exact: true }).click();
    },
    attach: (label: string, name: string, buffer: Buffer) =>
      page
        .getByLabel(label, { exact: true })
        .setInputFiles({ name, buffer, mimeType: "application/octet-stream" }),
    async signIn({ email }: { email: string }) {
      await page.goto("/admin");
      await fill({ Email: email, Password: PASSWORD });
      await press("Sign in");
      await heading("People").waitFor();
    },
  };
}

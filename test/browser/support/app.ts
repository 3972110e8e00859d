import { expect, type Page } from "@playwright/test";

import { PASSWORD } from "../../support/hotel";

export type Name = string | RegExp;

/** The app as a user finds things in it: by role and label, among what is on screen. */
export function appOn(page: Page) {
  const byRole = (role) => (name: Name) => page.getByRole(role, { name, exact: true });
  const app = {
    page,
    button: byRole("button"),
    field: byRole("textbox"),
    chip: byRole("radio"),
    toggle: byRole("switch"),
    tab: byRole("tab"),
    heading: byRole("heading"),
    sheet: page.getByRole("dialog"),
    search: page.getByRole("searchbox"),
    /** A list's row, by the words it starts with. */
    row: (title: string) => app.button(new RegExp(`^${title}`)),
    /** Screens under the open one stay in the page, hidden. */
    text: (text: Name) => page.getByText(text, { exact: true }).filter({ visible: true }),

    /** Presses buttons one after another. */
    async press(...names: Name[]) {
      for (const name of names) await app.button(name).click();
    },
    choose: (group: string, name: Name) =>
      byRole("radiogroup")(group).getByRole("radio", { name, exact: true }).click(),
    async fill(values: Record<string, string>) {
      for (const [label, value] of Object.entries(values)) await app.field(label).fill(value);
    },
    async pickDay(field: string, day: number) {
      await app.press(new RegExp(`^${field}:`), String(day));
      await expect(app.sheet).toBeHidden();
    },
    async attach(source: string, files: Record<string, Buffer>) {
      const chooser = page.waitForEvent("filechooser");
      await app.press("Attach", new RegExp(`^${source}`));
      const mimeType = source === "Files" ? "application/octet-stream" : "image/jpeg";
      await (
        await chooser
      ).setFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType })));
    },
    /** Chromium's own question about a tel: link would take all further input from the page. */
    holdCalls: () =>
      page.evaluate(() =>
        navigation.addEventListener("navigate", (event) => {
          if (!event.destination.url.startsWith("tel:")) return;
          event.preventDefault();
          window.dialled = event.destination.url;
        }),
      ),
    async enterCredentials(email: string, password = PASSWORD, remember = true) {
      await app.fill({ Email: email, Password: password });
      await app.toggle("Remember me").setChecked(remember);
      await app.press(/^(Sign in|Retry)$/);
    },
    /** Signs in from the start page, and opens a tab. */
    async signIn({ email, password = PASSWORD }, { tab = "Leads", remember = true } = {}) {
      if (page.url() === "about:blank") await page.goto("/");
      await app.enterCredentials(email, password, remember);
      await app.tab(tab).click();
    },
    async openFromMore(name: string) {
      await app.tab("More").click();
      await app.row(name).last().click();
    },
    async signOut() {
      await app.openFromMore("Settings");
      await app.press("Sign out");
      await expect(app.button("Sign in")).toBeVisible();
    },
  };
  return app;
}

export type App = ReturnType<typeof appOn>;

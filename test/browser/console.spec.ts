import { violationsOn } from "./support/audit";
import { consoleOn } from "./support/console";
import { expect, test } from "./support/fixtures";

const looks = [
  { colorScheme: "light", width: 320 },
  { colorScheme: "dark", width: 1280 },
] as const;

for (const { colorScheme, width } of looks) {
  test(`the console's pages pass axe and fit ${width} px, in ${colorScheme}`, async ({
    page,
    hotel,
    mei,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await page.setViewportSize({ width, height: 800 });
    const desk = consoleOn(page);
    async function check() {
      await page.waitForLoadState();
      expect(await violationsOn(page), page.url()).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth), page.url()).toBe(
        width,
      );
    }

    await page.goto("/admin");
    await check();
    await desk.signIn(await hotel.addAccount(`Arjun ${"Nair".repeat(15)}`, undefined, true));
    await desk.follow(new RegExp(`^${mei.name}`));
    await check();
    expect(
      await page.evaluate(
        async () => (await document.fonts.load('1em "Inter Variable"', "a")).length,
      ),
    ).toBeGreaterThan(0);

    await desk.follow("People", "Invite");
    await desk.fill({ Name: "Olga Petrenko" });
    await desk.press("Make invitation link");
    await expect(page.getByLabel("Email")).toBeFocused();
    await expect(page.getByLabel("Email")).toHaveAccessibleDescription("Email is required");
    await check();
    await desk.fill({ Email: "olga@example.com" });
    await desk.press("Make invitation link");
    await expect(page.getByRole("code")).toContainText("/set-password/");
    await check();

    // From the navigation itself, so that a new section is checked without being listed.
    const links = page.getByRole("navigation", { name: "Console" }).getByRole("link");
    for (const address of await links.evaluateAll((all) => all.map((link) => link.href))) {
      await page.goto(address);
      await check();
    }
  });
}

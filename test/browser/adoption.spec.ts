import { picture } from "../support/files";
import { PASSWORD } from "../support/hotel";
import { startMailServer } from "../support/mail-server";
import { adminCommandOn, ownedDatabase } from "../support/operator";
import { startProductionServer } from "../support/production-server";
import { consoleOn } from "./support/console";
import { expect, test as base } from "./support/fixtures";

/** A production server of this test's own, on an empty database. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  site: async ({}, provide) => {
    const [database, mail] = [await ownedDatabase(), await startMailServer()];
    try {
      const { origin, stop } = await startProductionServer(database.url, mail.env);
      await provide({ origin, mail, admin: adminCommandOn(database.url) });
      await stop();
    } finally {
      await Promise.all([mail.stop(), database.drop()]);
    }
  },
  baseURL: ({ site }, provide) => provide(site.origin),
});

const LEADS = `Name;Mobile;Company\r\nPriya Raman;081234 56781;Norvanta Pharma\r\nEmre Yilmaz;081234 56782;Brightmoor Tours\r\n`;

test("a hotel goes from an empty server to working on its own leads, and lets someone go", async ({
  site,
  browser,
  app,
  page,
}) => {
  test.slow();
  const desk = consoleOn(await browser.newPage());
  const mei = { email: "mei@example.com" };

  await test.step("the first administrator", async () => {
    const hotel = await site.admin(
      "add-organization --name Lotus --time-zone Asia/Kolkata --currency INR --region IN",
    );
    await site.admin(
      `add-user --organization ${hotel.stdout} --email arjun@example.com --name Arjun --admin --password-stdin`,
      PASSWORD,
    );
    await desk.signIn({ email: "arjun@example.com" });
  });

  await test.step("an invitation by e-mail", async () => {
    await desk.follow("Invite");
    await desk.fill({ Name: "Mei Chow", Email: mei.email });
    await desk.press("Send invitation");
    await page.goto((await site.mail.next(mei.email)).link);
    await app.fill({ Password: PASSWORD });
    await app.press("Set password");
    await expect(app.heading("Your password is set")).toBeVisible();
  });

  await test.step("a team photo", async () => {
    await desk.follow("People", /^Mei Chow/);
    await desk.attach("Photo", "mei.png", await picture(123, 123).png().toBuffer());
    await desk.press("Upload");
    await expect(desk.page.getByText("Photo saved")).toBeVisible();

    await page.getByRole("link", { name: "Open the web app" }).click();
    await app.signIn(mei, { tab: "More" });
    await expect
      .poll(() =>
        page.locator("img:visible").evaluateAll((all) => all.map((image) => image.naturalWidth)),
      )
      .toContain(123);
  });

  await test.step("an import", async () => {
    await desk.follow("Import");
    await desk.attach("File", "leads.csv", Buffer.from(LEADS));
    await desk.press("Preview", "Import leads");
    await expect(desk.page.getByText("Imported 2 leads")).toBeVisible();

    await app.tab("Leads").click();
    await app.search.fill("norvanta");
    await expect(app.row("Priya Raman")).toBeVisible();
    await app.search.fill("56782");
    await expect(app.row("Emre Yilmaz")).toBeVisible();
  });

  await test.step("deactivation", async () => {
    await desk.follow("People", /^Mei Chow/);
    // Left open, the app might hear of it first and show its notice before the test looks.
    await page.goto("about:blank");
    await desk.press("Deactivate");
    await expect(desk.page.getByText("Mei Chow is deactivated")).toBeVisible();
    await page.goto("/");
    await expect(page.getByRole("alert")).toHaveText("Your session has ended – sign in again");
    await app.enterCredentials(mei.email);
    await expect(page.getByRole("alert")).toContainText("Account not authorized");
  });

  await desk.follow("Log");
  await expect(desk.page.getByRole("table")).toContainText(
    /Deactivated Mei.*Imported 2 leads.*Signed in to the app.*team photo.*Invited Mei.*Signed in to the console/,
  );
  await desk.page.close();
});

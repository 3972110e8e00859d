import { PASSWORD } from "../support/hotel";
import { type MailServer, startMailServer } from "../support/mail-server";
import { startProductionServer } from "../support/production-server";
import { expect, test } from "./support/fixtures";

// The shared server has no SMTP, so these start a second one on its database.
const withMail = test.extend<{ mail: MailServer }>({
  mail: async ({ app }, provide) => {
    const mail = await startMailServer();
    const server = await startProductionServer(process.env.TEST_DATABASE_URL, mail.env);
    await app.page.goto(server.origin);
    await provide(mail);
    await server.stop();
    await mail.stop();
  },
});

withMail(
  "an e-mailed code signs in, and another replaces a forgotten password",
  async ({ app, mei, mail }) => {
    await app.press("Email me a code");
    await expect(app.text("Enter your email address to get a code")).toBeVisible();

    await app.fill({ Email: mei.email });
    await app.press("Email me a code");
    const first = await mail.next(mei.email);
    await app.fill({ Code: first.code === "000000" ? "111111" : "000000" });
    await app.press("Sign in");
    await expect(app.text(/^This code is wrong/)).toBeVisible();

    await app.press("Send a new code");
    await expect(app.text("A new code is on its way").first()).toBeVisible();
    await app.fill({ Code: (await mail.next(mei.email)).code });
    await app.press("Sign in");
    await expect(app.tab("Leads")).toBeVisible();
    await app.page.reload();
    await app.signOut();

    await app.fill({ Email: mei.email });
    await app.press("Forgot password");
    await app.fill({ Code: (await mail.next(mei.email)).code, "New password": "short" });
    await app.press("Set password and sign in");
    await expect(app.text("Use 8 characters or more")).toBeVisible();
    await app.fill({ "New password": "one I will remember" });
    await app.press("Set password and sign in");

    await app.signOut();
    expect((await mei.get("/leads")).status).toBe(401);
    await app.signIn({ email: mei.email, password: "one I will remember" });
  },
);

test("without SMTP, the app says whom to ask", async ({ app }) => {
  await app.page.goto("/");
  await app.fill({ Email: "mei@example.com" });
  await app.press("Forgot password");
  await expect(app.text(/sends no email – ask your administrator/)).toBeVisible();
});

test("changing the password keeps this device signed in, and no other", async ({ app, mei }) => {
  await app.signIn(mei);
  await app.openFromMore("Settings");
  await app.press("Change password");
  await app.fill({ "Current password": "not my password", "New password": "one I will remember" });
  await app.press("Save");
  await expect(app.text("This is not your current password")).toBeVisible();

  await app.fill({ "Current password": PASSWORD });
  await app.page.context().setOffline(true);
  await app.press("Save");
  await expect(app.text("Server unreachable")).toBeVisible();
  await app.page.context().setOffline(false);
  await app.press("Save");

  await expect(app.heading("Settings")).toBeVisible();
  expect((await mei.get("/leads")).status).toBe(401);
  await app.press("Sign out");
  await app.signIn({ email: mei.email, password: "one I will remember" });
});

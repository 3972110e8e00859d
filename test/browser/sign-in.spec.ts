import { aLead } from "../support/hotel";
import { appOn } from "./support/app";
import { expect, test } from "./support/fixtures";

test("check 1: without remember-me, reopening the app shows Sign-in @both", async ({
  app,
  mei,
  page,
  context,
}) => {
  await app.signIn(mei, { remember: false });
  await expect(app.heading("Leads")).toBeVisible();

  await page.reload();

  await expect(app.button("Sign in")).toBeVisible();
  expect(await context.cookies()).toEqual([]);
});

test("with remember-me the session is a cookie, and no token is in local storage", async ({
  app,
  mei,
  page,
  context,
}) => {
  const answer = page.waitForResponse("**/auth/login");
  await app.signIn(mei);
  const { access_token, refresh_token } = await (await answer).json();
  await mei.create("/leads", aLead());

  await page.reload();

  await expect(app.row("Priya")).toBeVisible();
  expect(await context.cookies()).toMatchObject([
    { httpOnly: true, secure: true, sameSite: "Strict" },
  ]);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect([stored.includes(access_token), stored.includes(refresh_token)]).toEqual([false, false]);
});

test("each way to fail has its own words", async ({ app, mei, hotel, page, context }) => {
  await page.goto("/");
  await app.enterCredentials(mei.email, "wrong password");
  await expect(page.getByRole("alert")).toHaveText("Invalid credentials");

  await app.enterCredentials((await hotel.addAccount("Admin", undefined, true)).email);
  await expect(page.getByRole("alert")).toHaveText(
    "Account not authorized – contact your administrator",
  );

  await context.setOffline(true);
  await app.enterCredentials(mei.email);
  await expect(page.getByRole("alert")).toHaveText("Server unreachable");

  await context.setOffline(false);
  await app.press("Retry");
  await expect(app.tab("Leads")).toBeVisible();
});

test("a sign-out made offline is sent later, and the cookie goes", async ({
  app,
  mei,
  page,
  context,
}) => {
  await app.signIn(mei);
  await context.setOffline(true);
  await app.signOut();
  await page.close();
  await context.setOffline(false);
  expect(await context.cookies()).toHaveLength(1);

  const reopened = appOn(await context.newPage());
  await reopened.page.goto("/leads");

  await expect(reopened.button("Sign in")).toBeVisible();
  await expect.poll(() => context.cookies()).toEqual([]);
});

test("someone who is deactivated is signed out at their next request", async ({
  app,
  mei,
  backend,
  page,
}) => {
  await app.signIn(mei);
  await backend.deactivate(mei.id);

  await page.reload();

  await expect(page.getByRole("alert")).toHaveText("Your session has ended – sign in again");
});

test("check 12: the dark theme is still on after a restart @both", async ({ app, mei, page }) => {
  await app.signIn(mei);
  await app.openFromMore("Settings");
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(247, 248, 252)");
  await app.chip("Dark").click();

  await page.reload();

  await expect(app.chip("Dark")).toBeChecked();
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(6, 12, 23)");
  await expect(app.heading("Settings")).toHaveCSS("color", "rgb(255, 255, 255)");
});

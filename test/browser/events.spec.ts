import { signInToConsole } from "../support/console";
import { aLead } from "../support/hotel";
import { type App, appOn } from "./support/app";
import { expect, test } from "./support/fixtures";

async function enquire(app: App, guests: string) {
  await app.press(/^Event date:/);
  await app.sheet.getByRole("button", { name: "Next" }).click();
  await app.press("14");
  await expect(app.sheet).toBeHidden();
  await app.fill({ Guests: guests });
  return app.page.getByRole("status", { name: /^Spaces/ }).getByRole("listitem");
}

async function takeOption(app: App) {
  await app.press("Add booking");
  await app.chip("Ballroom").click();
  await app.press("Save");
}

async function setStage(app: App, stage: string) {
  await app.press("Edit");
  await app.page.getByRole("combobox", { name: "Stage" }).selectOption(stage);
  await app.press("Save");
}

test("an enquiry becomes an event that operations confirm, and losing it frees the date for a colleague", async ({
  app,
  browser,
  baseURL,
  hotel,
  mei,
}) => {
  test.slow();
  await hotel.addSpace({ name: "Ballroom", capacity: 400 });
  await hotel.addSpace({ name: "Boardroom", capacity: 16 });
  const [tomas, olga] = [
    await hotel.addAccount("Tomas Reis", "staff"),
    await hotel.addAccount("Olga Petrenko", "staff"),
  ];
  const admin = await signInToConsole(
    { origin: baseURL },
    await hotel.addAccount("Arjun Nair", undefined, true),
  );
  await admin.post("/checklists/new", {
    category: "Wedding",
    title: "Order the menu",
    type: "Catering",
    assignee_id: olga.id,
    days_before: "60",
  });
  const [colleague, operations] = [appOn(await browser.newPage()), appOn(await browser.newPage())];
  await Promise.all([
    app.signIn(mei),
    colleague.signIn(tomas),
    operations.signIn(olga, { tab: "Dashboard" }),
  ]);

  await test.step("an enquiry shows the free space, and takes the first option", async () => {
    await app.press("New lead");
    await app.fill({ "First name": "Priya", Phone: "081234 56789" });
    await expect(await enquire(app, "300")).toHaveText([/^BallroomFree all day/]);
    await app.press("Next", "Next");
    for (const choice of ["Walk-in", "Wedding", "Hot"]) await app.chip(choice).click();
    await app.press("Next", "Save");
    await app.tab("Leads").click();
    await app.press(/^Priya/, "Convert to deal", "Save", /^Priya – Wedding/);
    await takeOption(app);
    await expect(app.row("Ballroom")).toContainText("1st option");
    await expect.poll(() => mei.list("/bookings")).toHaveLength(1);
  });

  await test.step("a colleague takes the second", async () => {
    await colleague.openFromMore("Deals");
    await colleague.press("New deal");
    await colleague.fill({ Name: "Lumeo forum" });
    await enquire(colleague, "200");
    await colleague.press("Save", /^Lumeo forum/);
    await takeOption(colleague);
    await expect(colleague.row("Ballroom")).toContainText("2nd option");
  });

  await test.step("winning gives operations their task", async () => {
    await setStage(app, "Won");
    await app.press("Confirm 1 booking");
    await expect(app.row("Ballroom")).toContainText("Confirmed");
    await expect(operations.row("Order the menu")).toBeVisible();
  });

  await test.step("a new count waits until it is seen", async () => {
    await app.press("Edit");
    await app.fill({ Guests: "380" });
    await app.press("Save");
    await expect(app.row("Event sheet")).toContainText("Not seen by Olga");
    await expect(operations.text("Guests 300 → 380")).toBeVisible();
    await operations.press("Seen");
    await expect(operations.text("Guests 300 → 380")).toBeHidden();
    await expect(app.row("Event sheet")).toContainText("Everyone has seen the changes");
  });

  await test.step("losing tells operations, and the colleague that the date is free", async () => {
    await setStage(app, "Lost");
    await expect(operations.text("The event is cancelled")).toBeVisible();
    await colleague.page.goto("/notifications");
    await expect(colleague.row("Lumeo forum").first()).toContainText("The date is free");
  });
  await Promise.all([colleague.page.close(), operations.page.close()]);
});

test("without signal a saved sheet opens, takes notes and prints them as typed", async ({
  app,
  hotel,
  mei,
  page,
  context,
}) => {
  const space_id = await hotel.addSpace({ name: "Hall A" });
  const lead = await mei.create("/leads", aLead());
  const { id } = await mei.create(`/leads/${lead.id}/convert`, {
    name: "Gala",
    stage: "won",
    guests: 300,
  });
  const times = { starts_at: "2090-06-17T18:30:00+05:30", ends_at: "2090-06-18T01:00:00+05:30" };
  await mei.create("/bookings", {
    deal_id: id,
    space_id,
    status: "confirmed",
    layout: "banquet",
    ...times,
  });
  await app.signIn(mei);
  await page.goto(`/deals/${id}`);
  await app.press(/^Event sheet/);
  await expect(app.button("Print")).toBeVisible();
  await app.press("Go back");

  await context.setOffline(true);
  await app.press(/^Event sheet/, "Edit notes");
  await app.fill({ Kitchen: "<b>Fish & chips</b>" });
  await app.press("Save");
  await page.evaluate(() => (window.print = () => (window.printed = document.title)));
  await app.press("Print");
  expect(await page.evaluate(() => window.printed)).toBe("Event sheet – Gala");

  await page.emulateMedia({ media: "print" });
  await expect(app.button("Print")).toBeHidden();
  await expect(page.getByRole("article")).toContainText(
    /Sat 17 Jun 2090.*Priya\+91 81234 56789.*18:30–01:00Hall A.Banquet · 300 guests.*Kitchen<b>Fish & chips<\/b>/s,
  );
});

test("a hotel without spaces has no event sheets", async ({ app, mei, page }) => {
  const { id } = await mei.create("/deals", { name: "Corporate rate", stage: "won" });
  const spaces = page.waitForResponse(/api\/spaces/);
  await app.signIn(mei);
  await spaces;
  await page.goto(`/deals/${id}`);
  await expect(app.heading("Corporate rate")).toBeVisible();
  await expect(app.row("Event sheet")).toBeHidden();
});

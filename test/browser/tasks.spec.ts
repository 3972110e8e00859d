import { randomBytes } from "node:crypto";

import sharp from "sharp";

import { pdf, picture } from "../support/files";
import { appOn } from "./support/app";
import { expect, test } from "./support/fixtures";

test("check 6: a task due before it starts is not saved @both", async ({ app, mei, page }) => {
  await app.signIn(mei, { tab: "Tasks" });
  await app.press("New task");
  await app.fill({ Title: "Floor plan" });
  await app.pickDay("Start date", 10);
  await app.pickDay("Due date", 9);
  await app.press("Save");
  await expect(page.getByRole("alert")).toHaveText(
    "The due date must be on or after the start date",
  );
  await expect(page.getByRole("alert")).toBeInViewport();

  await app.pickDay("Due date", 11);
  await page.getByRole("combobox", { name: "Priority" }).selectOption("Urgent");
  await app.press("Save");
  await expect(app.row("Floor plan")).toContainText("Urgent");
  await expect
    .poll(() => mei.list("/tasks"))
    .toMatchObject([{ due_date: expect.stringMatching(/-11$/) }]);
});

test("check 7: closing today's task moves it from open to closed on the dashboard @both", async ({
  app,
  mei,
  page,
}) => {
  await mei.create("/tasks", { title: "Floor plan" });
  await app.signIn(mei, { tab: "Dashboard" });
  await expect(app.button("Today: 1 open, 0 closed, 1 total")).toBeVisible();

  await page.getByRole("checkbox", { name: "Close Floor plan" }).click();

  await app.press("Today: 0 open, 1 closed, 1 total");
  await expect(app.row("Floor plan")).toContainText("Closed");
  await expect.poll(() => mei.read("/dashboard")).toMatchObject({ today: { open: 0, closed: 1 } });
});

test("the tasks behind my card give way to a colleague's when I filter by them", async ({
  app,
  hotel,
  mei,
}) => {
  await mei.create("/tasks", { title: "Order linen" });
  await (await hotel.hire("Olga")).create("/tasks", { title: "Order flowers" });
  await app.signIn(mei, { tab: "Dashboard" });
  await app.tab("Mine").click();
  await app.press("Today: 1 open, 0 closed, 1 total", "Filters");
  await app.choose("Assignees", "Olga");
  await app.press("Done");
  await expect(app.row("Order")).toHaveText([/flowers/]);
});

test("check 8: a 12 MB PDF is refused, and a camera photo uploads with its thumbnail @both", async ({
  app,
  mei,
  page,
}) => {
  await mei.create("/tasks", { title: "Floor plan" });
  await app.signIn(mei, { tab: "Tasks" });
  await app.row("Floor plan").click();

  await app.attach("Files", { "big.pdf": pdf(12 * 1024 * 1024), "floor #3.pdf": pdf() });
  await expect(app.text("big.pdf: This file is larger than 10 MB")).toBeVisible();
  await app.attach("Camera", { "image.jpg": await picture(3000, 1000).jpeg().toBuffer() });
  await expect
    .poll(() => mei.list("/attachments"))
    .toMatchObject([{ file_name: "floor #3.pdf" }, { has_thumbnail: true }]);
  await expect(app.row("photo-").locator("img").last()).toHaveJSProperty("naturalWidth", 400);

  await app.row("photo-").click();
  await expect(page.getByRole("img", { name: /^photo-/ }).last()).toHaveJSProperty(
    "naturalWidth",
    2560,
  );
  await app.press("Next");
  const download = page.waitForEvent("download");
  // The toast that reminds of this task can come at any moment, and has an Open too.
  await page.getByRole("main").locator(app.button("Open")).click();
  expect((await download).suggestedFilename()).toBe("floor #3.pdf");
  await app.press("Remove");
  await expect(app.text("1 of 10")).toBeVisible();
  await expect.poll(() => mei.list("/attachments")).toHaveLength(1);
});

test("without signal a plan is attached as it is, and the sync screen tells unsent changes apart", async ({
  app,
  mei,
  page,
  context,
}) => {
  const task = await mei.create("/tasks", { title: "Floor plan" });
  await app.signIn(mei, { tab: "Tasks" });
  await app.row("Floor plan").click();
  await context.setOffline(true);
  const plan = await picture(3000, 100).ensureAlpha(0).png().toBuffer();
  await app.attach("Files", { "hall.png": plan });
  await page.getByRole("combobox", { name: "Status" }).selectOption("In progress");
  await app.press("Edit");
  await app.fill({ Description: "38 tables" });
  await app.press("Save", "3 waiting");
  await expect(app.row("(hall|Floor plan)")).toHaveText([/Floor plan$/, /Status$/, /Description$/]);

  await mei.edit("/tasks", task, { description: "30 tables" });
  await context.setOffline(false);
  await app.press("Not now");
  await expect(app.heading("Held up by a refused change")).toBeVisible();
  await expect(app.button("Sync now")).toBeHidden();
  expect(await mei.list("/attachments")).toMatchObject([
    { file_name: "hall.png", size_bytes: plan.length },
  ]);
});

test("a PNG over the limit is scaled until it fits, and stays a PNG", async ({ app, mei }) => {
  await mei.create("/tasks", { title: "Floor plan" });
  await app.signIn(mei, { tab: "Tasks" });
  await app.row("Floor plan").click();
  const raw = { width: 2000, height: 1500, channels: 4 } as const;
  const scan = await sharp(randomBytes(12_000_000), { raw }).png().toBuffer();
  await app.attach("Files", { "scan.png": scan });
  await expect
    .poll(() => mei.list("/attachments"), { timeout: 60_000 })
    .toMatchObject([{ file_name: "scan.png", mime_type: "image/png" }]);
});

test("check 11: an assignment reaches the colleague's open app, and opens the task @both", async ({
  app,
  mei,
  hotel,
  browser,
  page,
}) => {
  const manager = appOn(await browser.newPage());
  const listening = page.waitForRequest("**/news?since=*");
  await app.signIn(mei, { tab: "Dashboard" });
  await listening;
  await manager.signIn(await hotel.addAccount("Nadia Haddad", "manager"), { tab: "Tasks" });
  await manager.press("New task");
  await manager.fill({ Title: "Order linen" });
  await manager.press(/^Assignees:/);
  await manager.page.getByRole("checkbox", { name: /^Mei/ }).click();
  await manager.press("Done", "Save");

  await expect(page.getByRole("status")).toContainText("Nadia assigned you this task");
  await app.press("Notifications, 1 unread");
  await app.row("Order linen").click();
  await expect(app.heading("Order linen")).toBeVisible();
  await expect.poll(() => mei.list("/notifications")).toMatchObject([{ read: true }]);
  await manager.page.close();
});

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a task's date is the same day", async ({ app, mei }) => {
      await mei.create("/tasks", { title: "Floor plan", due_date: "2099-03-10" });
      await app.signIn(mei, { tab: "Tasks" });
      await expect(app.row("Floor plan")).toContainText("Tue 10 Mar 2099");
    });
  });
}

test("a new organization shows zeros, and an invitation on every list", async ({ app, mei }) => {
  await app.signIn(mei, { tab: "Dashboard" });
  await expect(app.button(/: 0 open, 0 closed, 0 total$/)).toHaveCount(2);
  for (const tab of ["Leads", "Follow-ups", "Tasks"]) {
    await app.tab(tab).click();
    await expect(app.text(new RegExp(`^No .*${tab.toLowerCase()}.* – `))).toBeVisible();
  }
  for (const list of ["Deals", "Accounts", "Contacts", "Notifications"]) {
    await app.openFromMore(list);
    await expect(app.text(/^No.* – /)).toBeVisible();
    await app.press("Go back");
  }

  await app.openFromMore("Settings");
  await app.toggle("Updates to my work").click();
  await expect
    .poll(() => mei.read("/preferences"))
    .toMatchObject({ notify_updates: false, remember_me: true });
  await expect(app.toggle("Updates to my work")).not.toBeChecked();
});

test("a long agenda is drawn to its end once the dashboard is scrolled", async ({
  app,
  mei,
  page,
}) => {
  await Promise.all(
    Array.from({ length: 20 }, (_, n) => mei.create("/tasks", { title: `Room ${n}` })),
  );
  await app.signIn(mei, { tab: "Dashboard" });
  await expect(app.row("Room")).toHaveCount(13);
  await app.row("Room").first().hover();
  await page.mouse.wheel(0, 100);
  await expect(app.row("Room")).toHaveCount(20);
});

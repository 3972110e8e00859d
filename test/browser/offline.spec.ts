import { picture } from "../support/files";
import { aLead, inHours } from "../support/hotel";
import { type App, appOn } from "./support/app";
import { expect, test } from "./support/fixtures";

/** Signs in, and waits until the day is in the device's storage. The month's tasks are its last list. */
async function startTheDay(app: App, person) {
  await app.signIn(person, { tab: "Dashboard" });
  await expect
    .poll(() => app.page.evaluate(() => Object.keys(localStorage).join()))
    .toContain("due_from");
}

async function addTask(app: App, title: string) {
  await app.press("New task");
  await app.fill({ Title: title });
  await app.press("Save");
  await expect(app.row(title)).toBeVisible();
}

test.describe("with the app's files kept by the browser", () => {
  test.use({ serviceWorkers: "allow" });

  test("a lead made offline can be edited after a restart, and arrives once", async ({
    app,
    mei,
    page,
    context,
  }) => {
    await startTheDay(app, mei);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await context.setOffline(true);
    await app.tab("Leads").click();
    await app.press("New lead");
    await app.fill({ "First name": "Priya", "Last name": "Rao", Phone: "+91 98450 12345" });
    await app.press("Next", "Next");
    for (const choice of ["Web", "Wedding", "Warm"]) await app.chip(choice).click();
    await app.press("Next", "Save");

    await page.goto("/leads");
    await app.row("Priya").click();
    await app.press("Edit");
    await expect(app.field("Last name")).toHaveValue("Rao");
    await app.fill({ "Last name": "Raman" });
    await app.press("Save");
    await context.setOffline(false);

    await expect
      .poll(async () => (await mei.list("/leads")).map((lead) => lead.last_name))
      .toEqual(["Raman"]);
  });

  test("50 changes and two photos made offline survive a reload and all arrive", async ({
    app,
    mei,
    page,
    context,
  }) => {
    test.slow();
    await Promise.all(
      Array.from({ length: 44 }, (_, n) => mei.create("/tasks", { title: `Room ${n}` })),
    );
    await mei.create("/leads", aLead({ first_name: "Archie" }));
    await mei.create("/leads", aLead({ company_name: "Norvanta" }));
    await startTheDay(app, mei);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await context.setOffline(true);

    await page.getByRole("checkbox").first().hover();
    await page.mouse.wheel(0, 100);
    for (let left = 44; left > 0; left--) {
      await expect(page.getByRole("checkbox")).toHaveCount(left);
      await page.getByRole("checkbox").first().click();
    }
    await addTask(app, "Photograph the hall");
    await app.row("Photograph the hall").click();
    const photo = await picture().jpeg().toBuffer();
    await app.attach("Gallery", { "one.jpg": photo, "two.jpg": photo });
    await expect(app.text("2 of 10")).toBeVisible();
    await app.press("Go back");
    await app.tab("Leads").click();
    await app.row("Archie").click();
    await app.press("Archive");
    await app.row("Priya").click();
    await app.press("Edit");
    await app.fill({ "Last name": "Raman" });
    await app.press("Save", "Add follow-up");
    await app.chip("In 3 days").click();
    await app.press("Save", "Convert to deal", "Save", "Go back");
    await app.openFromMore("Settings");
    await app.toggle("Due and overdue").click();
    await expect(app.button("52 waiting")).toBeVisible();

    await page.goto("/");
    await expect(app.button("Today: 1 open, 44 closed, 45 total")).toBeVisible();
    await app.press("52 waiting");
    await expect(app.text("two.jpg")).toBeVisible();
    await context.setOffline(false);

    await expect(app.text("Everything is on the server")).toBeVisible({ timeout: 60_000 });
    expect((await mei.read("/dashboard")).today).toEqual({ open: 1, closed: 44, total: 45 });
    expect(await mei.list("/attachments")).toMatchObject([
      { file_name: "one.jpg" },
      { file_name: "two.jpg" },
    ]);
    expect(await mei.list("/leads")).toMatchObject([{ last_name: "Raman", status: "converted" }]);
    expect(
      [await mei.list("/follow-ups"), await mei.list("/deals")].map(({ length }) => length),
    ).toEqual([1, 1]);
    expect((await mei.read("/preferences")).notify_due).toBe(false);
  });
});

test("behind a Wi-Fi portal the day is there to search, and nothing passes for saved", async ({
  app,
  mei,
  hotel,
  page,
}) => {
  const nadia = await hotel.hire("Nadia", "manager");
  const lead = await nadia.create("/leads", aLead({ first_name: "Inés" }));
  await Promise.all(Array.from({ length: 35 }, () => nadia.create("/leads", aLead())));
  await mei.create("/follow-ups", { lead_id: lead.id, next_at: inHours(400) });
  await startTheDay(app, mei);
  await page.route("**/api/**", (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Guest Wi-Fi</h1>" }),
  );
  await page.reload();

  await addTask(app, "Order linen");
  await expect(app.row("Order linen")).toContainText("Pending sync");
  await app.tab("Leads").click();
  await app.search.fill("ines");
  await expect(app.row("Inés")).toBeVisible();
  await expect(app.text("Searching only what is saved on this device")).toBeVisible();

  await page.unrouteAll();
  await expect.poll(() => mei.list("/tasks")).toHaveLength(1);
});

test("a half-filled form is offered again after a kill, and only to its user", async ({
  app,
  mei,
  hotel,
  page,
}) => {
  await app.signIn(mei);
  await app.press("New lead");
  await app.fill({ "First name": "Half typed" });

  await page.goto("/");
  await app.signOut();
  await app.signIn(await hotel.addAccount("Kofi", "staff"));
  await app.press("New lead");
  await expect(app.field("First name")).toHaveValue("");
  await app.press("Cancel");
  await app.signOut();

  await app.signIn(mei, { tab: "Dashboard" });
  await app.press("Continue");
  await expect(app.field("First name")).toHaveValue("Half typed");
  await app.press("Cancel", "Discard");
  await expect(app.heading("Dashboard")).toBeVisible();
  await expect(app.button("Continue")).toBeHidden();
});

test("a form that is open when its earlier edit is refused goes on from the colleague's version", async ({
  app,
  mei,
  context,
}) => {
  const lead = await mei.create("/leads", aLead());
  await app.signIn(mei);
  await app.row("Priya").click();
  await context.setOffline(true);
  await app.press("Edit");
  await app.fill({ "Last name": "Raman" });
  await app.press("Save", "Edit");
  await app.fill({ Email: "priya@example.com" });
  await mei.edit("/leads", lead, { designation: "Director" });

  await context.setOffline(false);
  await app.press("Reload");
  await expect(app.field("Designation")).toHaveValue("Director");
  await app.press("Save");

  await expect
    .poll(() => mei.list("/leads"))
    .toMatchObject([{ last_name: "Raman", email: "priya@example.com", designation: "Director" }]);
});

test("two tabs neither lose nor double each other's work", async ({ app, mei, context }) => {
  await startTheDay(app, mei);
  const second = appOn(await context.newPage());
  await second.page.goto("/");
  await expect(second.button("New task")).toBeVisible();
  await context.setOffline(true);

  await addTask(app, "First");
  await addTask(second, "Second");
  await second.page.getByRole("checkbox", { name: "Close First" }).click();
  await expect(app.button("3 waiting")).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => mei.list("/tasks"))
    .toMatchObject([{ title: "Second" }, { title: "First", status: "closed" }]);
  for (const tab of [app, second])
    await expect(tab.button("Today: 1 open, 1 closed, 2 total")).toBeVisible();
});

test("signing out with unsent work asks, and what is kept goes out at the next sign-in", async ({
  app,
  mei,
  context,
}) => {
  await app.signIn(mei, { tab: "Dashboard", remember: false });
  await context.setOffline(true);
  await addTask(app, "Order linen");
  await app.openFromMore("Settings");

  await app.press("Sign out", "Sync, then sign out");
  await expect(app.sheet).toContainText("Not everything could be sent");
  await app.press("Keep and sign out");
  await context.setOffline(false);
  await app.signIn(mei);

  await expect.poll(() => mei.list("/tasks")).toHaveLength(1);
});

test("when storage is full, the save fails in words and the form stays", async ({
  app,
  mei,
  page,
}) => {
  await app.signIn(mei, { tab: "Tasks", remember: false });
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler ${size}`, "x".repeat(size));
      } catch {}
    }
  });
  await app.press("New task");
  await app.fill({ Title: "Order linen" });
  await app.press("Save");

  await expect(app.text(/storage is full/)).toBeVisible();
  await expect(app.field("Title")).toHaveValue("Order linen");
});

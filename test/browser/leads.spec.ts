import { aLead } from "../support/hotel";
import { expect, test } from "./support/fixtures";

test("check 2: a first lead needs its classification, and is then found by phone @both", async ({
  app,
  mei,
  page,
}) => {
  await app.signIn(mei);
  await expect(app.text("No leads yet – add your first")).toBeVisible();

  await app.press("New lead");
  await app.fill({ "First name": "Priya", Phone: "081234 56789" });
  await app.press("Next", "Next", "Next");
  await expect(app.heading("Classification")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveText([
    "Choose a source to continue",
    "Choose a category to continue",
    "Choose a rating to continue",
  ]);

  for (const choice of ["Walk-in", "Wedding", "Hot"]) await app.chip(choice).click();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await app.press("Next");
  await app.button("Save").dblclick();

  await app.tab("Leads").click();
  await expect(app.row("Priya")).toBeVisible();
  await app.search.fill("99999");
  await expect(app.text("Nothing matches")).toBeVisible();
  await app.search.fill("+91 81234 56789");
  await expect(app.row("Priya")).toBeVisible();
  await expect
    .poll(() => mei.list("/leads"))
    .toMatchObject([{ phone: "+918123456789", source: "walk_in" }]);
});

test("check 10: an edit made offline is marked, and reaches the server on reconnecting @both", async ({
  app,
  mei,
  context,
}) => {
  const { id } = await mei.create("/leads", aLead());
  await app.signIn(mei);
  await expect(app.row("Priya")).toBeVisible();
  await context.setOffline(true);
  await expect(app.text("Offline – showing saved data")).toBeVisible();

  await app.row("Priya").click();
  await app.press("Edit");
  await app.tab("Company").click();
  await app.fill({ "Company name": "Norvanta" });
  await app.press("Save");
  await expect(app.text("Norvanta")).toBeVisible();
  await expect(app.text("Pending sync").first()).toBeVisible();
  expect((await mei.read(`/leads/${id}`)).company_name).toBeNull();

  await context.setOffline(false);
  await expect.poll(() => mei.read(`/leads/${id}`)).toMatchObject({ company_name: "Norvanta" });
  await expect(app.text(/Pending sync|Offline/)).toHaveCount(0);
});

test("a colleague's change is shown beside mine, and Reload keeps both", async ({
  app,
  mei,
  hotel,
}) => {
  const lead = await mei.create("/leads", aLead());
  await app.signIn(mei);
  await app.row("Priya").click();
  await app.press("Edit");
  await app.fill({ "Last name": "Mine" });
  await (
    await hotel.hire("Kofi Mensah")
  ).edit("/leads", lead, { last_name: "Raman", designation: "Director" });

  await app.press("Save");
  await expect(app.sheet).toContainText(
    /Changed by someone else – reload\?.*Last name.*TheirsRamanKofi.*YoursMine/,
  );
  await app.press("Reload");
  await expect(app.field("Last name")).toHaveValue("Mine");
  await expect(app.field("Designation")).toHaveValue("Director");
  await app.press("Save");

  await expect
    .poll(() => mei.list("/leads"))
    .toMatchObject([{ last_name: "Mine", designation: "Director" }]);
});

test("cancelling with changes asks first", async ({ app, mei, page }) => {
  await app.signIn(mei);
  await app.press("New lead");
  await app.fill({ "First name": "Half typed" });

  await app.press("Cancel");
  await expect(app.sheet).toContainText("Discard your changes?");
  await page.keyboard.press("Escape");
  await expect(app.sheet).toBeHidden();
  await expect(app.field("First name")).toHaveValue("Half typed");

  await app.press("Go back", "Discard");
  await expect(app.heading("Leads")).toBeVisible();
});

test("the list scrolls to its last lead, and filters narrow it", async ({ app, mei, page }) => {
  await mei.create("/leads", aLead({ first_name: "Oldest", rating: "cold" }));
  await Promise.all(Array.from({ length: 70 }, () => mei.create("/leads", aLead())));
  await app.signIn(mei);
  await app.row("Priya").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.row("Oldest")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await app.press("Filters");
  await app.chip("Cold").click();
  await app.chip("Mine").click();
  await app.press("Done");
  await expect(app.row("(Priya|Oldest)")).toHaveText([/Oldest/]);
  await expect(app.button("Filters, 2 on")).toBeVisible();
});

test("a lead is assigned, messaged, archived and brought back from its detail @both", async ({
  app,
  mei,
  hotel,
  page,
}) => {
  const [nadia] = [
    await hotel.addAccount("Nadia Haddad", "manager"),
    await hotel.addAccount("Kofi", "staff"),
  ];
  await mei.create("/leads", aLead());
  await app.signIn(mei);
  await app.row("Priya").click();

  await app.row("Assignee").click();
  await expect(app.sheet.getByRole("radio")).toHaveText([/Mei Chow/, /Nadia Haddad/]);
  await app.chip(/^Nadia/).click();
  await expect.poll(() => mei.list("/leads")).toMatchObject([{ assigned_to: nadia.id }]);

  await page.evaluate(() => void (window.open = (url) => void (document.title = url)));
  await app.press("WhatsApp");
  await expect(page).toHaveTitle("https://wa.me/918123456789");
  await expect(app.sheet).toContainText("How did it go?");
  await app.press("Close");

  await app.press("Archive");
  await expect(app.text("No leads yet – add your first")).toBeVisible();
  await page
    .getByRole("status")
    .filter({ hasText: /Priya\s*Archived/ })
    .getByRole("button", { name: "Undo" })
    .click();
  await expect(app.row("Priya")).toBeVisible();
  await expect.poll(() => mei.list("/leads")).toHaveLength(1);
});

test("the side rail leaves a form only after asking @tablet", async ({ app, mei }) => {
  await app.signIn(mei);
  await app.press("New lead");
  await app.fill({ "First name": "Half typed" });

  await app.tab("Follow-ups").click();
  await app.press("Discard");

  await expect(app.heading("Follow-ups")).toBeVisible();
  await expect(app.tab("Follow-ups")).toHaveAttribute("aria-selected", "true");
});

test("a server that does not answer shows a spinner, times out and offers a retry", async ({
  app,
  mei,
  page,
}) => {
  await mei.create("/leads", aLead());
  await page.route(/\/api\/(?!auth)/, () => {});
  await app.signIn(mei);

  await expect(page.getByRole("progressbar")).toBeVisible();
  await expect(app.text(/took too long/)).toBeVisible({ timeout: 40_000 });
  await page.route("**/api/leads*", (route) => route.continue());
  await app.press("Retry");

  await expect(app.row("Priya")).toBeVisible();
});

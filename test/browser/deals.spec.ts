import { aLead } from "../support/hotel";
import { expect, test } from "./support/fixtures";

test("check 9: a deal's expected value joins the totals, and leaves them when it is won @both", async ({
  app,
  mei,
  page,
}) => {
  await app.signIn(mei);
  await app.openFromMore("Deals");
  await app.press("New deal");
  await app.fill({ Name: "Summit", Amount: "20000", Probability: "40" });
  await expect(page.getByRole("status", { name: "Expected value" })).toContainText("8,000.00");
  await app.press("Save");
  const pipeline = page.getByRole("group", { name: "Pipeline" });
  await expect(pipeline).toContainText(/1 open deal.20,000\.00Expected value .8,000\.00/);

  await app.row("Summit").click();
  await app.press("Edit");
  await page.getByRole("combobox", { name: "Stage" }).selectOption("Won");
  await expect(app.field("Probability")).toHaveValue("100");
  await app.press("Save");
  await expect
    .poll(() => mei.list("/deals"))
    .toMatchObject([{ probability: 100, expected_value: "20000.00" }]);
  if (!(await pipeline.isVisible())) await app.press("Go back");
  await expect(pipeline).toContainText(/0 open deals.0\.00/);

  await app.press("Show the others");
  await expect(app.tab("Lost 0")).toBeInViewport({ ratio: 0.9 });
  await app.tab("Won 1").click();
  await expect(app.row("Summit")).toContainText(/Won.*Today/);
  await app.search.fill("sum");
  await expect(pipeline).toBeHidden();
  await app.search.clear();
  await expect(app.tab("Won 1")).toBeInViewport({ ratio: 0.9 });
  await app.row("Summit").click();
  await app.press("Archive", "Filters");
  await app.toggle("Archived only").click();
  await app.press("Done");
  await expect(app.row("Summit")).toBeVisible();
  await expect(pipeline).toBeHidden();
});

test.describe("on a German device", () => {
  test.use({ locale: "de-DE" });

  test("an amount takes the decimal comma, and an account is added from its picker", async ({
    app,
    mei,
  }) => {
    await app.signIn(mei);
    await app.openFromMore("Deals");
    await app.press("New deal");
    await app.fill({ Name: "Tagung" });
    await app.field("Amount").pressSequentially("2.750,50");
    await app.press(/^Account:/);
    await app.sheet.getByRole("searchbox").fill("Kestrow Freight");
    await app.press("Add “Kestrow Freight”", "Save");

    await expect
      .poll(() => mei.list("/deals"))
      .toMatchObject([{ amount: "2750.50", account_name: "Kestrow Freight" }]);
  });
});

test("a lead converted offline shows its deal, account and contact at once, and they arrive", async ({
  app,
  mei,
  context,
}) => {
  await mei.create("/leads", aLead({ company_name: "Norvanta", email: "priya@example.com" }));
  await app.signIn(mei);
  await app.row("Priya").click();
  await context.setOffline(true);

  await app.press("Convert to deal", "Save");
  await app.row("Norvanta – Wedding").click();
  await app.row("Account").click();
  await expect(app.button(/^(Call|WhatsApp)$/)).toHaveCount(0);
  await app.row("Priya").click();
  await expect(app.button(/^(Call|Email|WhatsApp)$/)).toHaveCount(3);
  await app.press("Edit");
  await app.fill({ Designation: "Director" });
  await app.press("Save");

  await context.setOffline(false);
  await expect
    .poll(() => mei.list("/contacts"))
    .toMatchObject([{ designation: "Director", account_name: "Norvanta" }]);
  expect(await mei.list("/leads")).toMatchObject([{ status: "converted" }]);
});

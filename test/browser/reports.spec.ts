import { aLead } from "../support/hotel";
import { expect, test } from "./support/fixtures";

test("a manager reads a report, opens a figure, and sets a target without signal", async ({
  app,
  context,
  hotel,
  mei,
  page,
}) => {
  // A fixed past, so that no month can end during the test.
  const saved_at = "2025-03-12T06:00:00Z";
  await page.clock.install({ time: "2025-03-20T06:00:00Z" });
  const nadia = await hotel.hire("Nadia Haddad", "manager");
  const lead = await mei.create("/leads", aLead());
  await mei.create("/follow-ups", { lead_id: lead.id, status: "done", next_at: saved_at });
  await mei.create("/deals", { name: "Gala", stage: "won", amount: 30000, saved_at });
  await nadia.create("/deals", { name: "Summit", stage: "won", amount: 15000, saved_at });
  await mei.create("/deals", {
    name: "Tea",
    stage: "won",
    amount: 20,
    saved_at: "2025-01-12T06:00:00Z",
  });
  await mei.create("/deals", { name: "Ball", stage: "lost", lost_reason: "price", saved_at });

  await app.signIn(nadia);
  await app.openFromMore("Reports");
  await expect(app.button("March 2025: ₹45,000")).toBeVisible();
  await expect(app.button("January 2025: ₹20")).toHaveText("<0.1Jan");
  await expect(app.row("Price: 1 deal")).toBeVisible();
  await app.press("Won, Mei Chow: ₹30,000");
  await expect(app.row("(Gala|Summit|Ball)")).toHaveText([/Gala/]);
  await app.press("Go back", "Calls, Mei Chow: 1");
  await expect(app.row("Priya")).toBeVisible();
  await app.press("Go back");

  await context.setOffline(true);
  await app.press("Set targets");
  await app.fill({ "Mei Chow": "a lot" });
  await app.press("Save");
  await expect(app.text("Enter an amount, such as 40000")).toBeVisible();
  await app.fill({ "Mei Chow": "60,000" });
  await expect(app.text("Team target").locator("..")).toContainText("₹60,000.00");
  await app.press("Save");
  const progress = app.button("Mei Chow: ₹30,000 · of ₹60,000 · 50%");
  await expect(progress).toBeVisible();

  await app.press(/^Period/);
  await app.choose("Month", "Feb 2025");
  await expect(app.text("This is not saved on this device yet")).toBeVisible();
  await expect(app.sheet).toBeHidden();
  await app.press(/^Period/);
  await app.choose("Month", "Mar 2025");
  await expect(app.row("Won against March target: ₹45,000 of ₹60,000 · 75%")).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => mei.list("/targets"))
    .toEqual([{ month: "2025-03", user_id: mei.id, amount: "60000.00" }]);
  await expect(app.text("Pending sync")).toBeHidden();
  await expect(progress).toBeVisible();
});

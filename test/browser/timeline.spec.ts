import { aLead, inHours } from "../support/hotel";
import { expect, test } from "./support/fixtures";

test("a lead's history words its changes, and opens further back", async ({ app, hotel, mei }) => {
  const nadia = await hotel.hire("Nadia Haddad", "manager");
  const notes = `${"A long mail. ".repeat(100)}Regards`;
  const lead = await nadia.create("/leads", aLead({ rating: "warm", notes }));
  for (let n = 1; n <= 30; n++)
    await mei.create("/comments", { lead_id: lead.id, text: `Note ${n}`, saved_at: inHours(-n) });
  await nadia.edit("/leads", lead, { rating: "hot", assigned_to: mei.id });

  await app.signIn(mei);
  await app.row("Priya").click();
  await expect(app.text("Rating Warm → Hot")).toBeVisible();
  await expect(app.text("Assignee Nadia Haddad → Mei Chow")).toBeVisible();
  await expect(app.text("Note 30")).toBeHidden();

  await app.press("Show earlier");
  await expect(app.text("Note 30")).toBeVisible();
  await expect(app.text("Lead created")).toBeVisible();

  await expect(app.text(notes)).toBeHidden();
  await app.press("Read all");
  await expect(app.text(notes)).toBeVisible();
});

test("a half-typed comment outlives a reload, and one saved offline is sent later", async ({
  app,
  mei,
  context,
}) => {
  const deal = await mei.create("/deals", { name: "Spring gala" });
  await app.signIn(mei);
  await app.openFromMore("Deals");
  await app.row("Spring gala").click();
  await app.press("Add a comment");
  await app.fill({ Comment: "They want the terrace" });
  await app.page.reload();
  await expect(app.field("Comment")).toHaveValue("They want the terrace");

  await app.page.goto(`/deals/${deal.id}`);
  await expect(app.text("0 follow-ups")).toBeVisible();
  await context.setOffline(true);
  await app.press("Add a comment", "Save");
  await expect(app.button(/They want the terrace/)).toContainText("Pending sync");

  await context.setOffline(false);
  await expect.poll(() => mei.list("/comments")).toMatchObject([{ deal_id: deal.id }]);
  await expect(app.text("Pending sync")).toBeHidden();
  await expect(app.text("They want the terrace")).toHaveCount(1);
});

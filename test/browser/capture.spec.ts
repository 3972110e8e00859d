import { aLead, inHours } from "../support/hotel";
import { expect, test } from "./support/fixtures";
import { countTaps } from "./support/taps";

const YEAR = new Date().getFullYear() + 2;
const PHONE = "+44 7700 900123";
const ENQUIRY = `[07/01/2024, 14:05:33] ${PHONE}: Hi, I'm Amara Okafor (amara@example.com)
[07/01/2024, 14:06:10] ${PHONE}: We're getting married on 12 June ${YEAR}, about 140 guests`;

test("a new lead from a pasted enquiry takes at most 10 taps", async ({
  app,
  mei,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.signIn(mei, { tab: "Dashboard" });
  await page.evaluate((text) => navigator.clipboard.writeText(text), ENQUIRY);

  const taps = await countTaps(page, async () => {
    await app.press("New lead", "Paste an enquiry");
    await expect(app.field("Phone")).toHaveValue(PHONE);
    await app.press("Next", "Next");
    await app.choose("Source", "Web");
    await app.choose("Rating", "Hot");
    await app.press("Next", "Save");
    await expect(app.text("Lead saved")).toBeVisible();
  });

  expect(taps).toBeLessThanOrEqual(10);
  await expect
    .poll(() => mei.list("/leads"))
    .toMatchObject([
      {
        first_name: "Amara",
        last_name: "Okafor",
        phone: "+447700900123",
        email: "amara@example.com",
        event_date: `${YEAR}-06-12`,
        guests: 140,
        category: "Wedding",
        notes: ENQUIRY,
      },
    ]);
});

test("with no clipboard or signal, a message goes into a box and its number is recognized", async ({
  app,
  mei,
  context,
}) => {
  await mei.create("/leads", aLead({ phone: PHONE }));
  await context.grantPermissions([]);
  await app.signIn(mei);
  await expect(app.row("Priya")).toBeVisible();
  await context.setOffline(true);

  await app.press("New lead");
  await app.fill({ "First name": "Amy" });
  await app.press("Paste an enquiry");
  await app.fill({ Message: "a".repeat(10_001) });
  await app.press("Fill in the form");
  await expect(app.text(/^Notes hold 10,000 characters/)).toBeVisible();
  await app.fill({ Message: ENQUIRY });
  await app.press("Fill in the form");

  await expect(app.text("This number is already on file")).toBeVisible();
  await app.row("Priya").click();
  await expect(app.heading("Lead")).toBeVisible();
  await app.press("Go back");
  await expect(app.field("First name")).toHaveValue("Amy");
  await app.press("Next");
  await expect(app.heading("Company")).toBeVisible();
});

test("one search finds every kind, with signal or without", async ({ app, mei, context }) => {
  await mei.create("/leads", aLead({ company_name: "Norvanta" }));
  await mei.create("/deals", { name: "Norvanta summit" });
  await mei.create("/contacts", { full_name: "Ana Ruiz", designation: "Norvanta's buyer" });
  await app.signIn(mei, { tab: "Dashboard" });
  await app.press("Search");
  await expect(app.search).toBeFocused();
  await app.search.fill("norv");
  for (const title of ["Priya", "Ana Ruiz", "Norvanta summit"])
    await expect(app.row(title)).toBeVisible();

  await context.setOffline(true);
  await app.search.fill("ruiz");
  await expect(app.row("Priya")).toBeHidden();
  await app.row("Ana Ruiz").click();
  await app.press("Edit");
  await app.fill({ Phone: aLead().phone });
  await expect(app.row("Priya")).toContainText("With Mei Chow");
});

test("offline, a lead is named once its last step is done, until it is lost with a reason", async ({
  app,
  mei,
  context,
}) => {
  const lead = await mei.create("/leads", aLead());
  await mei.create("/follow-ups", { lead_id: lead.id, next_at: inHours(48) });
  await app.signIn(mei);
  await expect(app.row("Priya")).toBeVisible();
  await app.tab("Dashboard").click();
  await expect(app.row("Priya")).toBeVisible();
  await expect(app.heading("No next step")).toBeHidden();
  await context.setOffline(true);

  await app.row("Priya").click();
  await app.choose("Status", "Done");
  await app.press("Save");
  await expect(app.button("Plan a follow-up for Priya")).toBeVisible();

  await app.row("Priya").click();
  await app.press("Edit");
  await app.tab("Classification").click();
  await app.choose("Status", "Lost");
  await app.chip("Other venue").click();
  await app.press("Save");
  await expect(app.text("Other venue")).toHaveCount(1);
  await app.press("Go back");
  await expect(app.heading("Due")).toBeVisible();
  await expect(app.heading("No next step")).toBeHidden();

  await context.setOffline(false);
  await expect.poll(() => mei.list("/leads")).toMatchObject([{ lost_reason: "other_venue" }]);
  const [doneEarly] = await mei.list("/follow-ups");
  expect(Date.parse(doneEarly.next_at)).toBeLessThan(Date.now());
});

test("a manager reassigns several leads offline, and one colleague's tasks", async ({
  app,
  hotel,
  mei,
  page,
  context,
}) => {
  const [nadia, omar] = [
    await hotel.hire("Nadia Haddad", "manager"),
    await hotel.hire("Omar Said"),
  ];
  for (const first_name of ["Ana", "Ben", "Cleo"])
    await mei.create("/leads", aLead({ first_name }));
  await nadia.create("/tasks", {
    title: "Menus",
    due_date: `${YEAR}-01-01`,
    assignee_ids: [mei.id, nadia.id],
  });
  const tick = (name: string) => page.getByRole("checkbox", { name }).click();
  await app.signIn(nadia);
  await app.press("Select");
  await tick("Ana");
  await tick("Cleo");
  await app.press("Reassign 2");
  await expect(app.chip(/^Omar Said/)).toBeVisible();
  await context.setOffline(true);
  await app.chip(/^Omar Said/).click();
  await expect(app.text("Pending sync")).toHaveCount(2);
  await context.setOffline(false);
  await expect
    .poll(() => mei.list("/leads", { assigned_to: omar.id }))
    .toMatchObject([{ first_name: "Cleo" }, { first_name: "Ana" }]);

  await app.tab("Tasks").click();
  await app.press("Filters");
  await app.chip("Mei Chow").click();
  await app.press("Done", "Select", "Select all", "Reassign 1");
  await app.chip(/^Omar Said/).click();
  await expect
    .poll(() => mei.list("/tasks"))
    .toMatchObject([{ assignee_ids: [omar.id, nadia.id] }]);
  await expect(app.text("2 reassigned")).toBeHidden();
  await app.press("Undo");
  await expect.poll(() => mei.list("/tasks")).toMatchObject([{ assignee_ids: [mei.id, nadia.id] }]);
});

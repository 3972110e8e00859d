import { aLead, inHours } from "../support/hotel";
import { expect, test } from "./support/fixtures";

// A zone where it is now about noon, so that "later today" exists whenever the tests run.
const hoursBehindUtc = new Date().getUTCHours() - 12;
test.use({ timezoneId: `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}` });

let lead;
test.beforeEach(async ({ mei }) => void (lead = await mei.create("/leads", aLead())));

async function startFollowUp(app, person) {
  await app.signIn(person);
  await app.row("Priya").click();
  await app.press("Add follow-up");
}

async function startCheckIn(app, person) {
  await startFollowUp(app, person);
  await app.toggle("This is a visit").click();
  await app.toggle("Check in").click();
}

test("check 3: a lead's first follow-up is listed under Fresh @both", async ({ app, mei }) => {
  await app.signIn(mei, { tab: "Follow-ups" });
  await app.press("New follow-up", /^Lead:/);
  await app.chip(/^Priya/).click();
  await app.chip("Tomorrow 10:00").click();
  await app.press("Save");

  await expect(app.tab("Fresh 1")).toHaveAttribute("aria-selected", "true");
  await expect(app.row("Priya")).toContainText(/Pending.*Tomorrow 10:00/);
  await expect.poll(() => mei.list("/follow-ups")).toMatchObject([{ kind: "fresh" }]);
});

test("check 4: a second one for later today is under Repeat and My today's @both", async ({
  app,
  mei,
}) => {
  await mei.create("/follow-ups", { lead_id: lead.id, next_at: inHours(72) });
  await app.signIn(mei, { tab: "Follow-ups" });
  await app.press("New follow-up", /^Lead:/);
  await app.chip(/^Priya/).click();
  await app.press(/^Time:/);
  await app.choose("Hour", "08");
  await app.press("Done", "Save");
  await expect(app.text("Choose a time in the future")).toBeVisible();

  await app.press(/^Time:/);
  await app.choose("Hour", "17");
  await app.choose("Minutes", ":30");
  await app.press("Done", "Save");

  for (const segment of ["Repeat 1", "My today's 1"]) {
    await app.tab(segment).click();
    await expect(app.row("Priya")).toContainText("Today 17:30");
  }
});

test("check 5: with location denied, a visit is saved without one @both", async ({
  app,
  mei,
  context,
}) => {
  await context.grantPermissions([]);
  await startCheckIn(app, mei);
  await app.press("Save");

  await expect(app.row("Visit · Done")).toContainText("No check-in location");
  await expect
    .poll(() => mei.list("/follow-ups"))
    .toMatchObject([{ is_visit: true, checkin_lat: null }]);
});

test("with location granted, the check-in is stored and the next follow-up is offered", async ({
  app,
  mei,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 53.3382, longitude: -6.2591 });
  await startCheckIn(app, mei);
  await app.press("Save");

  await expect(app.row("Visit · Done")).toContainText("53.3382, -6.2591");
  await app.press("Plan the next");
  await expect(app.button("Lead: Priya")).toBeVisible();
  await expect
    .poll(() => mei.list("/follow-ups"))
    .toMatchObject([{ checkin_lat: 53.3382, checkin_lng: -6.2591 }]);
});

test("after 15 s without a position, the user retries or saves without", async ({
  app,
  mei,
  page,
}) => {
  await page.clock.install();
  await page.addInitScript(() => void (navigator.geolocation.getCurrentPosition = () => {}));
  await startCheckIn(app, mei);

  await page.clock.fastForward(15_000);
  await app.press("Retry");
  await expect(app.sheet).toBeHidden();
  await expect(app.text("Finding where you are…")).toBeVisible();
  await page.clock.fastForward(15_000);
  await app.press("Save without location");

  await expect(app.row("Visit · Done")).toContainText("No check-in location");
});

test("a call made from a half-typed follow-up keeps both notes", async ({ app, mei }) => {
  await mei.create("/follow-ups", { lead_id: lead.id, next_at: inHours(1), notes: "Numbers?" });
  await app.signIn(mei, { tab: "Follow-ups" });
  await app.holdCalls();
  await app.row("Priya").click();
  await app.fill({ Notes: "Numbers? Parking?" });
  await app.press("Call Priya");
  await app.chip("Not interested").click();
  await app.fill({ Note: "Booked elsewhere" });
  await app.sheet.getByRole("button", { name: "Save" }).click();
  await expect(app.sheet).toBeHidden();
  await expect(app.chip("Done")).toBeChecked();
  await app.press("Save");

  await expect
    .poll(() => mei.list("/follow-ups"))
    .toMatchObject([{ outcome: "not_interested", notes: "Numbers? Parking?\nBooked elsewhere" }]);
});

test("a call made from a follow-up leaves the status that the user chose", async ({ app, mei }) => {
  await mei.create("/follow-ups", { lead_id: lead.id, next_at: inHours(1) });
  await app.signIn(mei, { tab: "Follow-ups" });
  await app.holdCalls();
  await app.row("Priya").click();
  await app.chip("Rescheduled").click();
  await app.press("Call Priya");
  await app.chip("Not interested").click();
  await app.fill({ Note: "Try later" });
  await app.sheet.getByRole("button", { name: "Save" }).click();
  await expect(app.field("Notes")).toHaveValue("Try later");
  await expect(app.chip("Rescheduled")).toBeChecked();
});

test("a deal shows the call due on its lead, and a call from the deal takes its place", async ({
  app,
  mei,
}) => {
  await mei.create("/follow-ups", { lead_id: lead.id, next_at: inHours(1), notes: "Numbers?" });
  const deal = await mei.create(`/leads/${lead.id}/convert`, { name: "Summit", guests: 180 });
  await app.signIn(mei, { tab: "More" });
  await app.holdCalls();
  await app.openFromMore("Deals");
  await app.row("Summit").click();
  await expect(app.text("180")).toBeVisible();
  await expect(app.row("Next follow-up")).toContainText("Numbers?");
  await app.press("Call");
  await app.chip("Spoke").click();
  await app.press("Save");

  await expect
    .poll(() => mei.list("/follow-ups"))
    .toMatchObject([
      { deal_id: deal.id, status: "pending" },
      { lead_id: lead.id, status: "cancelled" },
      { deal_id: deal.id, outcome: "spoke" },
    ]);
});

test.describe("in Lisbon, before the clocks go forward", () => {
  test.use({ timezoneId: "Europe/Lisbon" });

  test("10:00 after the change is stored as 09:00 UTC", async ({ app, mei, page }) => {
    await page.clock.install({ time: "2038-03-26T12:00:00Z" });
    await startFollowUp(app, mei);
    await app.press(/^Date:/, "29", "Save");

    await expect(app.row("Call · Pending")).toContainText("Mon 29 Mar 10:00");
    await expect
      .poll(() => mei.list("/follow-ups"))
      .toMatchObject([{ next_at: "2038-03-29T09:00:00.000Z" }]);
  });
});

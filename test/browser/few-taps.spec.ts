import { picture } from "../support/files";
import { aLead, inHours } from "../support/hotel";
import { expect, test } from "./support/fixtures";
import { countTaps } from "./support/taps";

const due = () => ({ next_at: inHours(-1), saved_at: inHours(-2) });

test("a due lead is called, the result recorded and the next planned in 4 taps", async ({
  app,
  mei,
  page,
}) => {
  const lead = await mei.create("/leads", aLead());
  const { id } = await mei.create("/follow-ups", { lead_id: lead.id, notes: "Numbers?", ...due() });
  await app.signIn(mei, { tab: "Dashboard" });
  await app.holdCalls();

  const taps = await countTaps(page, async () => {
    await app.press("Call Priya");
    await app.chip("Spoke").click();
    await app.fill({ Note: "160 delegates" });
    await app.chip("In 3 days").click();
    await app.press("Save");
  });

  expect(taps).toBe(4);
  expect(await page.evaluate(() => window.dialled)).toBe(`tel:${lead.phone}`);
  await expect
    .poll(() => mei.list("/follow-ups"))
    .toMatchObject([
      { status: "pending", kind: "repeat", lead_id: lead.id },
      { id, status: "done", outcome: "spoke", notes: "Numbers?\n160 delegates" },
    ]);
  expect((await mei.read(`/leads/${lead.id}`)).status).toBe("contacted");
});

test("a due visit is checked in at, and the next planned, in 3 taps without signal", async ({
  app,
  mei,
  page,
  context,
}) => {
  const account = await mei.create("/accounts", { name: "Ostrel" });
  await mei.create("/follow-ups", { account_id: account.id, is_visit: true, ...due() });
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 53.3382, longitude: -6.2591 });
  await app.signIn(mei, { tab: "Dashboard" });
  await app.row("Ostrel").waitFor();
  await context.setOffline(true);

  const taps = await countTaps(page, async () => {
    await app.press("Check in now: Ostrel");
    await app.chip("Next week").click();
    await app.press("Save");
  });

  expect(taps).toBe(3);
  await expect(app.text(/^Visit saved/)).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(() => mei.list("/follow-ups", { account_id: account.id }))
    .toMatchObject([{ status: "pending" }, { status: "done", checkin_lat: 53.3382 }]);
});

test("a due task is closed with a photo in 5 taps", async ({ app, mei, page }) => {
  const task = await mei.create("/tasks", { title: "Floor plan", assignee_ids: [mei.id] });
  await app.signIn(mei, { tab: "Dashboard" });
  const shutter = 1;

  const taps = await countTaps(page, async () => {
    await app.row("Floor plan").click();
    await app.attach("Camera", { "image.jpg": await picture(300, 100).jpeg().toBuffer() });
    await app.press("Close task");
  });

  expect(taps + shutter).toBe(5);
  await expect
    .poll(() => mei.read(`/tasks/${task.id}`))
    .toMatchObject({ status: "closed", attachments: [{ mime_type: "image/jpeg" }] });
});

test("a deal in any open stage moves to the next in 4 taps, and Undo takes it back", async ({
  app,
  mei,
  page,
}) => {
  const { id } = await mei.create("/deals", { name: "Summit" });
  const stored = expect.poll(() => mei.read(`/deals/${id}`));
  await app.signIn(mei, { tab: "Dashboard" });

  for (const [from, to, probability] of [
    ["Prospect", "Proposal", 50],
    ["Proposal", "Negotiation", 75],
    ["Negotiation", "Won", 100],
  ] as const) {
    await page.goto("/");
    const taps = await countTaps(page, async () => {
      await app.openFromMore("Deals");
      await app.tab(`${from} 1`).click();
      await app.press(`Move to ${to}: Summit`);
    });
    expect(taps).toBe(4);
    await stored.toMatchObject({ stage: to.toLowerCase(), probability });
  }

  await app.press("Undo");
  await stored.toMatchObject({ stage: "negotiation", probability: 75, closed_at: null });
});

test("an open page reminds of a follow-up at its time", async ({ app, mei, page }) => {
  const deal = await mei.create("/deals", { name: "Summit" });
  await page.clock.install();
  await app.signIn(mei, { tab: "Dashboard" });
  await page.goto(`/deals/${deal.id}`);
  await app.press("Add follow-up");
  await app.chip("In an hour").click();
  await app.press("Save");
  await expect(app.row("Next follow-up")).toBeVisible();

  await page.clock.setSystemTime(inHours(1.2));

  await expect(app.text(/^Follow up with Summit/)).toBeVisible();
});

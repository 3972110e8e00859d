import type { Locator } from "@playwright/test";

import { aLead, PASSWORD } from "../support/hotel";
import { expect, test } from "./support/fixtures";
import { countTaps } from "./support/taps";

const MOST_TABS = 60;

async function tabTo(target: Locator) {
  const element = await target.elementHandle();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await element.evaluate((each) => each === document.activeElement)) return;
    await target.page().keyboard.press("Tab");
  }
  throw new Error(`Tab does not reach ${target}`);
}

async function operate(target: Locator, key = "Enter") {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

async function typeIn(target: Locator, text: string) {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

test("a lead is added and a task closed by keyboard alone, with errors and toasts announced", async ({
  app,
  mei,
  page,
}) => {
  const task = await mei.create("/tasks", { title: "Floor plan", assignee_ids: [mei.id] });
  await page.goto("/");
  // A screen reader tells only of changes to a region that was there before them.
  const toasts = page.getByRole("log", { name: "Messages" });
  await expect(toasts).toHaveAttribute("aria-live", "polite");

  const taps = await countTaps(page, async () => {
    await typeIn(app.field("Email"), mei.email);
    await typeIn(app.field("Password"), `${PASSWORD}\n`);
    await operate(page.getByRole("checkbox", { name: "Close Floor plan" }), "Space");
    await expect(toasts).toContainText("Task closed");

    await operate(app.tab("Leads"));
    await app.text("No leads yet – add your first").waitFor();
    await operate(app.button("New lead"));
    await typeIn(app.field("First name"), "Priya");
    await operate(app.button("Next"));
    await expect(page.getByRole("alert")).toHaveText("Enter a phone number");
    await expect(app.field("Phone")).toHaveAccessibleDescription("Enter a phone number");

    await typeIn(app.field("Phone"), aLead().phone);
    await operate(app.tab("Classification"));
    for (const choice of ["Walk-in", "Wedding", "Hot"]) await operate(app.chip(choice), "Space");
    await operate(app.button("Next"));
    await operate(app.button("Save"));
    await expect(toasts).toContainText("Lead saved");
  });

  expect(taps).toBe(0);
  await expect.poll(() => mei.list("/leads")).toMatchObject([{ first_name: "Priya" }]);
  expect(await mei.read(`/tasks/${task.id}`)).toMatchObject({ status: "closed" });
});

test("a sheet takes the focus, holds it, and gives it back", async ({ app, mei, page }) => {
  await app.signIn(mei, { tab: "Tasks" });
  await app.text("No open tasks – add one").waitFor();
  await app.press("New task");
  const opener = app.button(/^Assignees:/);
  await operate(opener);
  await expect(app.button("Close")).toBeFocused();

  for (const key of ["Tab", "Shift+Tab"]) {
    for (let presses = 0; presses < 5; presses++) {
      await page.keyboard.press(key);
      await expect(app.sheet.locator(":focus")).toHaveCount(1);
    }
  }
  await page.keyboard.press("Escape");
  await expect(opener).toBeFocused();

  await operate(app.button(/^Due date:/));
  await operate(app.button("15"));
  await expect(app.button(/^Due date:/)).toBeFocused();
});

test("the focused row is clear of the tab bar, and has the focus again on return", async ({
  app,
  mei,
  page,
}) => {
  await Promise.all(Array.from({ length: 14 }, () => mei.create("/leads", aLead())));
  await app.signIn(mei);
  await tabTo(app.row("Priya").first());
  const tabs = await page.getByRole("tablist", { name: "Main" }).boundingBox();

  for (let presses = 0; presses < 11; presses++) {
    await page.keyboard.press("Tab");
    const { y, height } = await page.locator(":focus").boundingBox();
    expect(y + height).toBeLessThanOrEqual(tabs.y);
  }

  const row = await page.locator(":focus").elementHandle();
  await page.keyboard.press("Enter");
  await operate(app.button("Go back"));
  await expect.poll(() => row.evaluate((each) => each === document.activeElement)).toBe(true);
});

import { dayIn, plusMonths } from "@placecard/domain";

import { expect, test } from "./support/fixtures";

// Half a day behind the hotel, whose clock the diary must show.
test.use({ timezoneId: "America/Los_Angeles", locale: "en-GB" });

const the14th = (monthsAhead = 0) =>
  `${plusMonths(dayIn("Asia/Kolkata", new Date()), monthsAhead).slice(0, 8)}14`;

async function hold(person, name: string, space_id: string, status: string, day = the14th()) {
  const deal = await person.create("/deals", { name });
  const times = { starts_at: `${day}T08:00:00+05:30`, ends_at: `${day}T16:00:00+05:30` };
  return person.create("/bookings", { deal_id: deal.id, space_id, status, ...times });
}

test("three taps from the dashboard tell whether a day is free, and a fourth starts a booking @both", async ({
  app,
  hotel,
  mei,
  page,
}) => {
  const hall = await hotel.addSpace({ name: "Hall", capacity: 200, cleardown_minutes: 60 });
  await hotel.addSpace({ name: "Terrace" });
  await hold(mei, "Forum", hall, "confirmed");
  await app.signIn(mei, { tab: "Dashboard" });

  let taps = 0;
  await page.exposeFunction("countTap", () => taps++);
  await page.evaluate(() => addEventListener("pointerdown", () => window.countTap(), true));
  await app.openFromMore("Diary");
  await app.chip(/day 14 .*1 of 2 free$/).click();
  await expect(app.button("Forum, Hall, Confirmed, 08:00–16:00")).toBeInViewport();
  await expect(app.button("Book Terrace, free 08:00–24:00")).toBeInViewport();
  expect(taps).toBe(3);

  await app.press("Book Hall, free 17:00–24:00", /^Deal:/);
  await app.sheet.getByRole("searchbox").fill("Rao wedding");
  await app.press("Add “Rao wedding”", /^End time/);
  await app.choose("Hour", "02");
  await app.press("Done");
  await app.fill({ Guests: "250" });
  await expect(app.text("Hall is free then")).toBeVisible();
  await expect(app.text("Hall holds 200 at most")).toBeVisible();
  await app.press("Save");
  await expect(app.button("Rao wedding, Hall, 1st option, 17:00–02:00")).toBeVisible();
  await expect
    .poll(() => mei.list("/bookings", { status: "option" }))
    .toMatchObject([
      {
        starts_at: `${the14th()}T11:30:00.000Z`,
        ends_at: `${the14th()}T20:30:00.000Z`,
        guests: 250,
      },
    ]);
});

test("offline, next year is readable and a confirmation is only requested, until the server names who has it", async ({
  app,
  hotel,
  mei,
  page,
  context,
}) => {
  const hall = await hotel.addSpace({ name: "Hall" });
  await hold(mei, "Gala", hall, "option", the14th(12));
  const lastMonth = page.waitForResponse(
    async (response) =>
      response.url().includes("/api/diary") && (await response.text()).includes("Gala"),
  );
  await app.signIn(mei);
  await lastMonth;
  await app.openFromMore("Diary");
  await context.setOffline(true);
  await hold(await hotel.hire("Nadia", "manager"), "Forum", hall, "confirmed", the14th(12));

  await app.press(...Array(12).fill("Next month"));
  await app.chip(/day 14 /).click();
  await expect(app.text(/^Updated: /)).toBeVisible();
  await app.press(/^Gala, Hall, 1st option/, /^Deal.*Gala/, "Edit");
  await page.getByRole("combobox", { name: "Stage" }).selectOption("Won");
  await app.press("Save", "Confirm 1 booking");
  await expect(app.row("Hall")).toContainText("Requested");
  await expect(app.text("Confirmed")).toBeHidden();

  await context.setOffline(false);
  await expect(app.sheet).toContainText("Forum has this space at that time");
  await app.press("Discard my change");
  await expect(app.row("Hall")).toContainText("Waiting list");
  expect(await mei.list("/deals", { stage: "won" })).toHaveLength(1);
});

test("a deal knows its own option, warns when its date leaves it, and passes nobody unasked", async ({
  app,
  hotel,
  mei,
  page,
}) => {
  const hall = await hotel.addSpace({ name: "Hall", capacity: 200 });
  const nadia = await hotel.hire("Nadia", "manager");
  await hold(mei, "Forum", hall, "option");
  const { deal_id } = await hold(nadia, "Gala", hall, "option");
  await app.signIn(nadia);
  await page.goto(`/deals/${deal_id}`);
  await expect(app.row("Hall")).toContainText("2nd option");

  await app.press("Edit");
  const answer = page.getByRole("status", { name: /^Spaces/ }).getByRole("listitem");
  const warning = app.text(/^No space is held on the event date/);
  await app.pickDay("Event date", 15);
  await expect(answer).toBeInViewport();
  await expect(warning).toBeVisible();
  await app.pickDay("Event date", 14);
  await expect(answer).toHaveText(/2nd option.*This deal 08:00–16:00/);
  await expect(warning).toBeHidden();

  await app.fill({ Guests: "250" });
  await page.getByRole("combobox", { name: "Stage" }).selectOption("Won");
  await app.press("Save");
  await expect(app.sheet).toContainText("passes the earlier option of Forum");
  await expect(app.button("Confirm none")).toBeVisible();
  await app.sheet.getByRole("checkbox").click();
  await app.press("Confirm 1 booking");
  await expect(app.row("Hall")).toHaveText(/Confirmed.*Hall holds 200 at most/);
});

test("a booking of several days shows its days, and moving it earlier brings its decision along", async ({
  app,
  hotel,
  mei,
}) => {
  const day = (date: number) => `${the14th(1).slice(0, 8)}${date}`;
  const option = await hold(
    mei,
    "Audit",
    await hotel.addSpace({ name: "Hall" }),
    "option",
    day(20),
  );
  await mei.edit("/bookings", option, {
    ends_at: `${day(22)}T12:00:00+05:30`,
    decision_date: day(18),
  });
  await app.signIn(mei, { tab: "More" });
  await app.press("Diary", "Next month");
  await app.chip(/day 21 /).click();
  await app.press(/^Audit, Hall, 1st option, \w+ 20 .* 08:00 – \w+ 22 .* 12:00$/);
  await app.pickDay("Starts", 14);
  await app.press("Save");
  await expect
    .poll(async () => (await mei.read(`/bookings/${option.id}`)).decision_date < day(14))
    .toBe(true);
});

test("winning ticks no option whose queue is not known", async ({ app, hotel, mei, page }) => {
  const { deal_id } = await hold(mei, "Gala", await hotel.addSpace({ name: "Hall" }), "option");
  await mei.edit("/deals", await mei.read(`/deals/${deal_id}`), { stage: "negotiation" });
  await page.route(/api\/diary/, () => {});
  await app.signIn(mei, { tab: "More" });
  await app.press(/^Deals/);
  await app.search.fill("Gala");
  await app.press(/^Gala/, "Move to Won");
  await expect(app.sheet).toContainText("Looking in the diary…");
  await expect(app.sheet.getByRole("checkbox")).not.toBeChecked();
});

test("without spaces there is no diary, but a lost deal still asks why", async ({
  app,
  mei,
  page,
}) => {
  await mei.create("/deals", { name: "Summit" });
  await app.signIn(mei, { tab: "More" });
  await expect(app.row("Deals")).toContainText("1 open deal");
  await expect(app.row("Diary")).toBeHidden();
  await app.press(/^Deals/, /^Summit/, "Edit");
  await page.getByRole("combobox", { name: "Stage" }).selectOption("Lost");
  await app.chip("Other venue").click();
  await expect(app.button(/^Event date/)).toBeHidden();
  await app.press("Save");
  await expect.poll(() => mei.list("/deals")).toMatchObject([{ lost_reason: "other_venue" }]);
  await expect(app.heading("Bookings")).toBeHidden();
});

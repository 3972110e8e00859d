import { randomUUID } from "node:crypto";

import { API_HEADER, leads } from "@placecard/domain";
import { expect } from "@playwright/test";

import { DEMO_PASSWORD, demoLogins } from "../../../dev/demo/logins";
import type { Actor } from "../../../dev/demo/stage";
import type { App, Name } from "./app";

/** A name is that of a button to press. */
export type Move = Name | ((app: App, colleague: Actor) => Promise<unknown>);

/** The moves lead on from the stop before. */
export type Stop = [name: string, route: string, ...Move[]];

const signIn =
  (tab: string, { email } = demoLogins.nadia): Move =>
  (app) =>
    app.signIn({ email, password: DEMO_PASSWORD }, { tab });
const tab = (name: Name) => (app: App) => app.tab(name).click();
const row = (title: string) => (app: App) => app.row(title).first().click();
const toggle = (name: string) => (app: App) => app.toggle(name).click();
const fill = (values: Record<string, string>) => (app: App) => app.fill(values);
const search = (words: string) => (app: App) => app.search.fill(words);
const shown = (text: Name) => (app: App) => app.text(text).first().waitFor();
const sheet = (app: App) => app.sheet.waitFor();
const closed = (app: App) => expect(app.sheet).toBeHidden();
const close = (app: App) => app.press("Close").then(() => closed(app));
const offline = (app: App) => app.page.context().setOffline(true);

async function back({ page, press }: App) {
  const left = page.url();
  await press("Go back");
  await expect(page).not.toHaveURL(left);
}

const loseTheSatellites = (app: App) =>
  app.page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = (_found, fail) => fail({ code: 2 });
  });

const answerReads = (answer) => (app: App) =>
  app.page.route(/\/api\/(leads|dashboard|reports)/, answer);
const failing = (route) =>
  route.fulfill({
    status: 500,
    headers: { [API_HEADER]: "1" },
    json: { error: { code: "internal", message: "" } },
  });

async function colleagueEdits(_app: App, colleague: Actor) {
  const found = await colleague.list(leads, { q: "Raman" });
  const lead = found.find((each) => leads.title(each) === "Priya Raman");
  await colleague.edit(leads, lead, { designation: `Director ${randomUUID().slice(0, 4)}` });
}

/**
 * Every screen and sheet that a browser can show, on the demo hotel. Each leg starts on a blank
 * page, and leaves the hotel fit for any other.
 */
export const tour: Record<string, Stop[]> = {
  "signing in": [
    [
      "no such page",
      "/+not-found",
      (app) => app.page.goto("/+not-found"),
      shown("Go to the start"),
    ],
    ["sign-in", "/sign-in", (app) => app.page.goto("/"), shown("Sign in")],
    ["sign-in with errors", "/sign-in", "Sign in"],
    // An address gets only a few codes.
    [
      "code",
      "/sign-in",
      (app) => app.fill({ Email: `${randomUUID()}@example.com` }),
      "Email me a code",
      shown("Code"),
    ],
    ["forgotten password", "/sign-in", "Back to sign-in", "Forgot password", shown("Code")],
  ],
  leads: [
    ["leads", "/leads", signIn("Leads")],
    ["lead filters", "/leads", "Filters", sheet],
    ["selecting leads", "/leads", close, "Select", /^Select the first/],
    ["reassigning", "/leads", /^Reassign/, sheet],
    ["new lead with errors", "/leads/new", close, "Cancel", "New lead", "Next"],
    ["pasting an enquiry", "/leads/new", "Paste an enquiry", sheet],
    ["calendar", "/leads/new", close, /^Event date:/, sheet, shown("15")],
    ["free spaces", "/leads/new", "15", closed, shown(/^Hall A/)],
    ["leaving a form", "/leads/new", "Cancel", sheet],
    ["lead", "/leads/[id]", "Discard", row("Priya Raman"), shown("History")],
    ["after a call", "/leads/[id]", (app) => app.holdCalls(), "Call", sheet],
    ["converting a lead", "/leads/convert/[id]", close, "Convert to deal"],
    ["new comment", "/comments/new", back, "Add a comment"],
    ["lead's company", "/leads/edit/[id]", back, "Edit", fill({ Designation: "Buyer" }), "Next"],
    ["lead's classification", "/leads/edit/[id]", "Next"],
    ["lead's reference", "/leads/edit/[id]", "Next"],
    ["conflict", "/leads/[id]", colleagueEdits, "Save", sheet],
    ["refused change", "/leads/[id]", close],
  ],
  "the day's work": [
    ["dashboard", "/", signIn("Dashboard"), shown("Next 7 days")],
    ["search", "/search", "Search"],
    ["search results", "/search", search("harbour"), shown("Accounts")],
    ["notifications", "/notifications", back, /^Notifications/],
    ["follow-ups", "/follow-ups", back, tab("Follow-ups"), tab(/^Repeat/)],
    ["follow-up", "/follow-ups/[id]", row("Jonas Weber")],
    ["time", "/follow-ups/[id]", /^Time:/, sheet],
    ["new visit", "/follow-ups/new", close, back, "New follow-up", toggle("This is a visit")],
    ["choosing a lead", "/follow-ups/new", /^Lead:/, sheet],
    ["no location", "/follow-ups/new", close, loseTheSatellites, toggle("Check in"), sheet],
    ["tasks", "/tasks", close, "Cancel", "Discard", tab("Tasks")],
    ["new task", "/tasks/new", "New task"],
    ["assignees", "/tasks/new", /^Assignees:/, sheet],
    ["task", "/tasks/[id]", close, back, search("gala floor"), row("Approve gala")],
    ["attaching", "/tasks/[id]", "Attach", sheet],
    ["attachment", "/tasks/attachment/[id]", close, row("hall.jpg")],
    ["editing a task", "/tasks/edit/[id]", back, "Edit"],
  ],
  "deals and events": [
    ["more", "/more", signIn("More")],
    ["diary", "/diary", row("Diary")],
    ["new booking", "/bookings/new", "Add booking"],
    ["deals", "/deals", back, back, row("Deals")],
    ["new deal", "/deals/new", "New deal"],
    ["deal", "/deals/[id]", back, search("gala dinner"), row("Harbour Trust gala")],
    ["editing a deal", "/deals/edit/[id]", "Edit"],
    ["booking", "/bookings/[id]", back, row("Ballroom")],
    ["event sheet", "/deals/sheet/[id]", back, row("Event sheet")],
    ["event notes", "/deals/notes/[id]", "Edit notes"],
  ],
  "clients, reports and settings": [
    ["accounts", "/accounts", signIn("More"), row("Accounts")],
    ["new account", "/accounts/new", "New account"],
    ["account", "/accounts/[id]", back, row("Brightmoor")],
    ["editing an account", "/accounts/edit/[id]", "Edit"],
    ["contacts", "/contacts", back, back, back, row("Contacts")],
    ["new contact", "/contacts/new", "New contact"],
    ["contact", "/contacts/[id]", back, row("Anil")],
    ["editing a contact", "/contacts/edit/[id]", "Edit"],
    ["reports", "/reports", back, back, back, row("Reports")],
    ["period", "/reports", /^Period:/, sheet],
    ["range", "/reports", tab("Range")],
    ["a figure's records", "/reports/records", close, row("Won against")],
    ["targets", "/reports/targets", back, "Set targets"],
    ["settings", "/settings", back, back, row("Settings")],
    ["changing the password", "/change-password", "Change password"],
  ],
  "without signal": [
    ["nothing to sync", "/sync", signIn("More"), row("Sync")],
    [
      "deal under negotiation",
      "/deals/[id]",
      back,
      row("Deals"),
      search("Dealer"),
      row("Dealer launch"),
      shown(/option$/),
    ],
    ["options of a won deal", "/deals/[id]", offline, "Move to Won", sheet],
    [
      "unsent comment",
      "/deals/[id]",
      close,
      "Add a comment",
      fill({ Comment: "Signed" }),
      "Save",
      shown("Comment saved"),
    ],
    ["own comment", "/comments/[id]", /Signed/],
    ["pending deal", "/deals", back, back],
    ["waiting to sync", "/sync", back, /^Sync \d/],
    ["discarding a change", "/sync", row("Discard my change"), sheet],
    ["signing out with unsent work", "/settings", close, back, row("Settings"), "Sign out", sheet],
  ],
  "with nothing to show": [
    ["loading", "/leads", answerReads(() => {}), signIn("Leads", demoLogins.freya)],
    ["empty", "/tasks", tab("Tasks")],
    ["no match", "/tasks", search("gala"), shown("Nothing matches")],
    [
      "error",
      "/reports",
      answerReads(failing),
      tab("More"),
      row("Reports"),
      shown("Something went wrong on the server"),
    ],
  ],
  "on a tablet": [
    [
      "list beside its detail",
      "/leads",
      (app) => app.page.setViewportSize({ width: 768, height: 1024 }),
      signIn("Leads"),
      row("Priya Raman"),
      shown("History"),
    ],
    ["month beside its day", "/diary", tab("More"), row("Diary")],
  ],
};

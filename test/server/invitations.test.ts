import { randomUUID } from "node:crypto";

import { invite, issueResetLink, listInvitations, revokeInvitation } from "@placecard/api";
import { sql } from "@placecard/database";
import { execa } from "execa";
import { expect, test } from "vitest";

import { clientOf, inHours, openHotel, PASSWORD } from "../support/hotel";
import { mailingServerForSuite } from "../support/mailing-server";
import { AUTH_SECRET } from "../support/real-server";

const { server, mail } = await mailingServerForSuite();

const CHOSEN = "a password of my own";
const withoutSmtp = () => ({ ...server.services, mailer: null });
const logIn = (email: string, password: string) =>
  clientOf(server.send).post("/auth/login", { email, password });
const aNewcomer = async (values = {}) => ({
  organization: (await openHotel(server)).id,
  email: `${randomUUID()}@example.com`,
  name: "Mei Chow",
  role: "manager",
  ...values,
});

/** Opens a link's page or, given a password, sends its form. */
async function follow(link: string, password?: string, origin = server.origin) {
  const form = { method: "POST", headers: { origin }, body: new URLSearchParams({ password }) };
  const response = await fetch(server.origin + new URL(link).pathname, password ? form : {});
  return { status: response.status, html: await response.text() };
}

test("an invitation names the server, survives being looked at, and makes one account", async () => {
  const mei = await aNewcomer({ name: "<b>Mei</b> Chow" });
  const { id, link: shown } = await invite(server.services, mei);
  const { link, html } = await mail.next(mei.email);
  expect(shown).toBeNull();
  expect(link).toMatch(/^https:\/\/crm\.example\.com\//);
  expect(html).toContain("&lt;b&gt;Mei");

  expect((await follow(link)).html).toContain("Join The Test Hotel");
  expect((await follow(link, "short")).html).toContain("Password is too short");
  expect((await follow(link, CHOSEN, "https://elsewhere.example")).status).toBe(403);
  const pages = await Promise.all([follow(link, CHOSEN), follow(link, CHOSEN)]);

  expect(pages.map(({ status }) => status).sort()).toEqual([200, 404]);
  expect(pages.find(({ status }) => status === 200).html).toContain(
    'href="placecard://sign-in?server=https%3A%2F%2Fcrm.example.com"',
  );
  expect((await logIn(mei.email, CHOSEN)).body.profile).toMatchObject({ id, role: "manager" });
  expect(await listInvitations(server.services, mei.organization)).toEqual([]);
});

test("an invitation ends after 7 days, when replaced, and when its own hotel revokes it", async () => {
  const mei = await aNewcomer();
  const first = await invite(withoutSmtp(), mei);
  const { id, link } = await invite(withoutSmtp(), mei);
  expect(id).toBe(first.id);
  expect((await follow(first.link)).html).toContain("no longer works");

  server.setNow(inHours(7 * 24));
  expect((await follow(link, CHOSEN)).status).toBe(404);
  server.setNow(inHours(7 * 24 - 1));
  const other = await openHotel(server);
  await expect(revokeInvitation(server.services, other.id, id)).rejects.toThrow("No such");
  expect((await follow(link)).status).toBe(200);

  await revokeInvitation(server.services, mei.organization, id);
  expect((await follow(link, CHOSEN)).status).toBe(404);
});

test("an invitation never touches an account that exists, nor speaks of it", async () => {
  const mei = await (await openHotel(server)).hire("Mei");
  const { link } = await invite(withoutSmtp(), await aNewcomer({ email: mei.email }));

  const answer = await follow(link, CHOSEN);
  expect(answer.status).toBe(404);
  expect(answer).toEqual(await follow(`${link}0`, CHOSEN));
  expect((await follow(link)).status).toBe(404);

  expect((await logIn(mei.email, CHOSEN)).status).toBe(401);
  expect((await logIn(mei.email, PASSWORD)).body.profile).toEqual(mei.session.profile);
});

test("a reset link is for the hotel's own active people, works once and ends their sessions", async () => {
  const [hotel, other] = [await openHotel(server), await openHotel(server)];
  const mei = await hotel.hire("Mei");
  await expect(issueResetLink(server.services, other.id, mei.id)).rejects.toThrow("No such");

  await issueResetLink(server.services, hotel.id, mei.id);
  const { link } = await mail.next(mei.email);
  expect((await mei.get("/leads")).status).toBe(200);
  expect((await follow(link, CHOSEN)).status).toBe(200);

  expect((await mei.get("/leads")).status).toBe(401);
  expect((await follow(link, PASSWORD)).status).toBe(404);
  expect((await logIn(mei.email, CHOSEN)).status).toBe(200);

  const shown = await issueResetLink(withoutSmtp(), hotel.id, mei.id);
  await server.deactivate(mei.id);
  expect((await follow(shown.link, PASSWORD)).status).toBe(404);
});

test.each([true, false])("add-user without a password invites (SMTP: %s)", async (smtp) => {
  const mei = await aNewcomer();
  const options = Object.entries(mei).flatMap(([name, value]) => [`--${name}`, value]);
  const { stdout, stderr } = await execa(
    "npm",
    ["run", "-s", "admin", "--", "add-user", ...options],
    {
      env: {
        DATABASE_URL: server.database.url,
        PUBLIC_URL: "https://crm.example.com",
        AUTH_SECRET,
        ...(smtp ? mail.env : { SMTP_URL: "" }),
      },
    },
  );

  expect(stderr).toContain(smtp ? "is queued" : "SMTP_URL is not set");
  await follow(smtp ? (await mail.next(mei.email)).link : /https:\S+/.exec(stderr)[0], CHOSEN);
  expect((await logIn(mei.email, CHOSEN)).body.profile.id).toBe(stdout);
});

test("an administrator who is deactivated cannot come back by a link that they kept", async () => {
  const hotel = await openHotel(server);
  const leaver = await hotel.addAccount("Leaver", undefined, true);
  const { link } = await invite(withoutSmtp(), await aNewcomer({ organization: hotel.id }));

  await server.services.database.inOrganization(hotel.id, (queries) =>
    queries.rows(sql`update members set active = false where id = ${leaver.id}`),
  );

  expect((await follow(link, CHOSEN)).status).toBe(404);
});

import { afterAll, beforeAll, expect, test } from "vitest";

import { consoleAt, signInToConsole } from "../support/console";
import { type Hotel, openHotel, PASSWORD, signIn } from "../support/hotel";
import { type RealServer, startRealServer } from "../support/real-server";

let server: RealServer;
let hotel: Hotel;
let arjun;

beforeAll(async () => {
  server = await startRealServer();
  hotel = await openHotel(server);
  arjun = await hotel.addAccount("Arjun Nair", undefined, true);
});
afterAll(() => server.stop());

/** Every route of the console, so that a new page is covered without being listed. */
const routes = (method: string) =>
  server.app.routes
    .filter((route) => route.method === method && /^\/admin\/(?!assets)/.test(route.path))
    .map(({ path }) => path.slice("/admin".length).replace(/:[^/]+/g, crypto.randomUUID()));

test("an administrator without a profile signs in and out, and the log has it", async () => {
  const browser = await signInToConsole(server, arjun);
  const { html } = await browser.get("/log");
  expect(html).toMatch(/^<!DOCTYPE html>.*Signed in to the console.*Arjun Nair/s);
  expect((await browser.get("/nowhere")).status).toBe(404);

  const copy = consoleAt(server.origin);
  browser.cookies.forEach((value, name) => copy.cookies.set(name, value));
  await browser.post("/sign-out");
  expect((await copy.get("/log")).path).toBe("/admin/sign-in");
});

test("the cookie is hidden from scripts and other sites, and pages are not kept", async () => {
  const { headers } = await fetch(`${server.origin}/admin/sign-in`, {
    method: "POST",
    headers: { origin: "https://crm.example.com" },
    body: new URLSearchParams({ email: arjun.email, password: PASSWORD }),
    redirect: "manual",
  });
  expect(headers.get("set-cookie")).toMatch(/Path=\/admin; HttpOnly; Secure; SameSite=Strict$/);
  expect(headers.get("cache-control")).toBe("no-store");
});

test("no page opens for someone who is not signed in, or who has only the app's token", async () => {
  const { session } = await signIn(server, await hotel.addAccount("Freya Lund", "manager", true));
  const browser = consoleAt(server.origin);
  browser.cookies.set("placecard_console", encodeURIComponent(session.refresh_token));
  for (const path of routes("GET")) expect((await browser.get(path)).path).toBe("/admin/sign-in");
  for (const path of routes("POST")) expect((await browser.post(path)).path).toBe("/admin/sign-in");
});

test("every form is refused when it comes from another site", async () => {
  const browser = await signInToConsole(server, arjun);
  const sibling = { origin: "https://www.example.com", "sec-fetch-site": "same-site" };
  for (const path of routes("POST")) {
    for (const headers of [sibling, {}])
      expect((await browser.post(path, {}, headers)).status, path).toBe(403);
  }
});

test("only the right password learns that an account is no administrator's, and guesses count with the app's", async () => {
  const { email } = await hotel.addAccount("Mei Chow", "manager");
  const refused = await consoleAt(server.origin).post("/sign-in", { email, password: PASSWORD });
  expect(refused.status).toBe(403);

  const from = { "x-forwarded-for": "192.0.2.7" };
  const browser = consoleAt(server.origin, from);
  const guess = () => browser.post("/sign-in", { email, password: "a wrong guess" });
  const [wrong] = await Promise.all(Array.from({ length: 10 }, guess));
  expect(wrong.html).toMatch(new RegExp(`Invalid credentials.*value="${email}"`, "s"));
  expect(wrong.html).not.toContain("a wrong guess");
  expect((await guess()).status).toBe(429);
  const body = { email, password: PASSWORD };
  const inApp = await server.send({ method: "POST", url: "/auth/login", headers: from, body });
  expect(inApp.status).toBe(429);
});

import { sql } from "@placecard/database";
import { beforeAll, describe, expect, test } from "vitest";

import { realServerForSuite } from "../support/backends";
import { clientOf, type Hotel, inHours, openHotel, PASSWORD } from "../support/hotel";

const server = realServerForSuite();
let hotel: Hotel;
beforeAll(async () => void (hotel = await openHotel(server)));

const post = (url, body, headers = {}) => clientOf(server.send).post(url, body, headers);
const newEmail = async () => (await hotel.addAccount("Mei", "staff")).email;

describe("remember-me", () => {
  const signIn = async (remember_me) =>
    post("/auth/login", { email: await newEmail(), password: PASSWORD, remember_me });

  test("is a cookie that scripts and other sites cannot use", async () => {
    const { headers, body } = await signIn(true);
    const cookie = { cookie: headers["set-cookie"].split(";")[0] };
    expect(headers["set-cookie"]).toMatch(/Max-Age=[1-9].*HttpOnly; Secure; SameSite=Strict/);

    expect((await post("/auth/refresh", {}, cookie)).body).toMatchObject({
      profile: body.profile,
      refresh_token: null,
    });

    expect((await post("/auth/logout", {}, cookie)).headers["set-cookie"]).toContain("Max-Age=0");
    expect((await post("/auth/refresh", {}, cookie)).status).toBe(401);
  });

  test("off, clears the cookie of whoever signed in before", async () => {
    expect((await signIn(false)).headers["set-cookie"]).toMatch(/^placecard_session=; Max-Age=0/);
  });

  test.each([
    [true, 90],
    [false, 1],
  ])("%s: after a refresh the session lasts %i days", async (remembered, days) => {
    const { refresh_token, profile } = (await signIn(remembered)).body;
    const { system } = server.services.database;
    const age = remembered ? "30 days" : "1 hour";
    await system.rows(
      sql`update auth_sessions set "createdAt" = "createdAt" - ${age}::interval, "expiresAt" = "expiresAt" - ${age}::interval where "userId" = ${profile.id}`,
    );

    await post("/auth/refresh", { refresh_token });

    const { expiresAt } = await system.first(
      sql`select "expiresAt" from auth_sessions where "userId" = ${profile.id}`,
    );
    expect(Math.round((expiresAt - Date.now()) / 86_400_000)).toBe(days);
  });
});

test("an access token lasts a quarter of an hour", async () => {
  const mei = await hotel.hire("Mei");
  server.setNow(inHours(0.24));
  expect((await mei.get("/leads")).status).toBe(200);
  server.setNow(inHours(0.26));
  expect((await mei.get("/leads")).status).toBe(401);
});

describe("guessing", () => {
  const attempt = (email, password, address) =>
    post("/auth/login", { email, password }, { "x-forwarded-for": `${Math.random()}, ${address}` });
  const many = async (count, make) =>
    (await Promise.all(Array.from({ length: count }, (_, n) => make(n)))).map(
      ({ status }) => status,
    );

  test("stops at ten wrong tries on an account, from however many addresses at once", async () => {
    const email = await newEmail();
    await attempt(email, PASSWORD, "198.51.100.200");

    const statuses = await many(15, (n) => attempt(email, "wrong password", `198.51.100.${n}`));

    expect(statuses.filter((status) => status === 401)).toHaveLength(10);
    const refused = await attempt(email, PASSWORD, "198.51.100.99");
    expect(refused.status).toBe(429);
    expect(Number(refused.headers["retry-after"])).toBeGreaterThan(800);
    expect((await attempt(email, PASSWORD, "198.51.100.200")).status).toBe(200);
  });

  test("stops an address that tries many accounts, but not the staff who sign in from it", async () => {
    const email = await newEmail();
    await attempt(email, PASSWORD, "203.0.113.1");

    const statuses = await many(105, (n) => attempt(`guess ${n}`, "wrong password", "203.0.113.1"));

    expect(statuses.filter((status) => status === 429)).toHaveLength(5);
    expect((await attempt(email, PASSWORD, "203.0.113.1")).status).toBe(200);
  });

  test("one colleague's many tries leave the shared address open, and right ones never count", async () => {
    const [forgetful, other] = [await newEmail(), await newEmail()];
    await many(120, () => attempt(forgetful, "wrong password", "203.0.113.2"));

    for (let n = 0; n < 12; n++)
      expect((await attempt(other, PASSWORD, "203.0.113.2")).status).toBe(200);
  });
});

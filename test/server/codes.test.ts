import { createHash } from "node:crypto";

import { sql } from "@placecard/database";
import { expect, onTestFinished, test } from "vitest";

import { clientOf, openHotel, PASSWORD, signIn } from "../support/hotel";
import { mailingServerForSuite } from "../support/mailing-server";
import { serveDatabase } from "../support/real-server";

const { server, mail, queued, drained } = await mailingServerForSuite();

const new_password = "quite another password";
const post = (path: string, body: object) => clientOf(server.send).post(`/auth/${path}`, body);
const statusOf = async (path: string, body: object) => (await post(path, body)).status;
const rows = (statement) => server.services.database.system.rows(statement);
const hire = async () => (await openHotel(server)).hire("Mei");
const otherThan = (code: string) => (code === "000000" ? "111111" : "000000");

async function codeFor({ email }, purpose = "sign_in") {
  await post("code", { email, purpose });
  return { email, code: (await mail.next(email)).code };
}

test("a code signs in once, however many use it together, and is logged", async () => {
  const mei = await hire();
  const { email, code } = await codeFor(mei);
  const typed = { email: email.toUpperCase(), code: ` ${code.slice(0, 3)} ${code.slice(3)} ` };

  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => post("login-with-code", typed)));

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401, 401]);
  const { refresh_token } = answers.find(({ status }) => status === 200).body;
  expect((await post("refresh", { refresh_token })).body.profile.id).toBe(mei.id);
  expect(
    await rows(sql`select text from log_lines where actor_id = ${mei.id} order by at`),
  ).toEqual([
    { text: "Signed in to the app" },
    { text: "Signed in to the app with an e-mailed code" },
  ]);
});

test.each([
  [false, 1],
  [true, 90],
])("with remember_me %s, a code's session lasts %i days", async (remember_me, days) => {
  const mei = await (await openHotel(server)).addAccount("Mei", "staff");
  const { body } = await post("login-with-code", { ...(await codeFor(mei)), remember_me });
  await post("refresh", body);
  expect(
    await rows(sql`
      select (extract(epoch from "expiresAt" - now()) / 86400)::int as days
      from auth_sessions where "userId" = ${mei.id}`),
  ).toEqual([{ days }]);
});

test.each([
  [4, 200],
  [5, 401],
])("after %i wrong tries, the right code gives %i", async (tries, status) => {
  const { email, code } = await codeFor(await hire());
  for (let n = 0; n < tries; n++)
    expect(await statusOf("login-with-code", { email, code: otherThan(code) })).toBe(401);
  expect(await statusOf("login-with-code", { email, code })).toBe(status);
});

test.each([
  ["9 minutes", 200],
  ["10 minutes", 401],
])("after %s, a code gives %i", async (age, status) => {
  const given = await codeFor(await hire());
  await rows(sql`update auth_verifications set "expiresAt" = "expiresAt" - ${age}::interval`);
  expect(await statusOf("login-with-code", given)).toBe(status);
});

test("the database holds no readable code, not even while its mail waits", async () => {
  const { email } = await hire();
  let release;
  const held = new Promise<void>((resolve) => (release = resolve));
  mail.answerRecipients(() => held);
  await post("code", { email });
  const [{ sealed }] = await queued();
  release();

  const { code, subject } = await mail.next(email);
  const [{ value }] = await rows(
    sql`select value from auth_verifications where identifier like ${`%${email}`}`,
  );
  const hash = createHash("sha256").update(code).digest("base64url");
  for (const secret of [code, hash, subject])
    expect(value + Buffer.from(sealed, "hex")).not.toContain(secret);
  expect(sealed).toMatch(/^[0-9a-f]+$/);
});

test("a stranger and a leaver get a colleague's answers, limit included, but no mail", async () => {
  const [mei, leaver] = [await hire(), await hire()];
  await server.deactivate(leaver.id);

  async function answersTo(email: string) {
    const answers = [];
    for (let n = 0; n < 4; n++) answers.push(await post("code", { email }));
    await drained();
    const code = otherThan(mail.to(email).at(-1)?.code);
    answers.push(await post("login-with-code", { email, code }));
    answers.push(await post("reset-password", { email, code, new_password }));
    return answers.map(({ status, body }) => ({ status, body }));
  }

  const expected = await answersTo(mei.email);
  expect(expected.map(({ status }) => status)).toEqual([204, 204, 204, 429, 401, 401]);
  for (const email of ["stranger@example.com", leaver.email]) {
    expect(await answersTo(email)).toEqual(expected);
    expect(mail.to(email)).toEqual([]);
  }
});

test("a reset lets in someone who is locked out, and ends their sessions and other codes", async () => {
  const mei = await hire();
  const { email } = mei;
  await mei.put("/preferences", { push_token: "the lost phone" });
  const [forSignIn, forReset] = [await codeFor(mei), await codeFor(mei, "reset_password")];
  await post("login", { email, password: "wrong" });
  await rows(sql`update sign_in_attempts set points = 10 where key like 'account:%'`);
  expect(await statusOf("login", { email, password: PASSWORD })).toBe(429);

  expect(await statusOf("reset-password", { ...forReset, new_password: "short" })).toBe(422);
  const { body } = await post("reset-password", { ...forReset, new_password });

  const again = clientOf(server.send, body.access_token);
  expect((await again.read("/preferences")).push_token).toBeNull();
  expect((await mei.get("/leads")).status).toBe(401);
  expect(await statusOf("reset-password", { ...forReset, new_password })).toBe(401);
  expect(await statusOf("login-with-code", forSignIn)).toBe(401);
  await rows(sql`delete from sign_in_attempts`);
  expect(await statusOf("login", { email, password: PASSWORD })).toBe(401);
  expect(await statusOf("login", { email, password: new_password })).toBe(200);
});

test("a change takes the present password, and ends the caller's other sessions alone", async () => {
  const [mei, colleague] = [await hire(), await hire()];
  const tablet = await signIn(server, mei);
  const change = (password) => mei.post("/auth/change-password", { password, new_password });
  const statuses = () =>
    Promise.all([mei, tablet, colleague].map(async (each) => (await each.get("/leads")).status));

  expect((await change("wrong")).body.error.fields).toEqual({ password: "invalid" });
  expect(await statuses()).toEqual([200, 200, 200]);

  expect((await change(PASSWORD)).status).toBe(204);
  expect(await statuses()).toEqual([200, 401, 200]);
  const back = { password: new_password, new_password: PASSWORD };
  expect((await tablet.post("/auth/change-password", back)).status).toBe(401);
  expect(await statusOf("login", { email: mei.email, password: new_password })).toBe(200);
});

test("a server without SMTP says so", async () => {
  const silent = await serveDatabase(server.database.url);
  onTestFinished(silent.stop);
  const { body } = await clientOf(silent.send).post("/auth/code", { email: "mei@example.com" });
  expect(body.error.message).toContain("sends no e-mail");
});

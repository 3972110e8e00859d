import { login } from "@placecard/domain";
import { expect, test } from "vitest";

import { describeContract } from "../support/backends";
import { clientOf, openHotel, PASSWORD } from "../support/hotel";

describeContract("sessions", (backend) => {
  const nobody = () => clientOf(backend.send);
  const signIn = (email: string, password = PASSWORD) =>
    nobody().post("/auth/login", { email, password, remember_me: true });
  const renew = ({ refresh_token }) => nobody().post("/auth/refresh", { refresh_token });

  test("signing in gives the tokens, the profile and the organization", async () => {
    const hotel = await openHotel(backend);
    const { id, email } = await hotel.addAccount("Nadia Haddad", "manager");

    const { status, body } = await signIn(` ${email.toUpperCase()} `);

    expect(status).toBe(200);
    expect(login.answer.parse(body)).toEqual(body);
    expect(body.profile).toMatchObject({ id, full_name: "Nadia Haddad", role: "manager" });
    expect(body.organization).toMatchObject({ id: hotel.id, region: "IN", currency: "INR" });
    expect(body.organization.categories).toContain("Wedding");
  });

  test("a wrong password and an unknown address get the same answer", async () => {
    const { email } = await (await openHotel(backend)).addAccount("Mei", "staff");

    const answers = [
      await signIn(email, "wrong password"),
      await signIn("nobody@example.com"),
      await signIn("not an address"),
      await signIn(email, "x".repeat(500)),
    ];

    for (const { status, body } of answers) {
      expect([status, body]).toEqual([
        401,
        { error: { code: "invalid_credentials", message: "Invalid credentials" } },
      ]);
    }
  });

  test("an account without a profile learns so only with the right password", async () => {
    const { email } = await (await openHotel(backend)).addAccount("Admin", undefined, true);

    expect((await signIn(email, "wrong password")).status).toBe(401);
    expect(await signIn(email)).toMatchObject({
      status: 403,
      body: { error: { code: "not_authorized" } },
    });
  });

  test("a refresh gives a token that works", async () => {
    const mei = await (await openHotel(backend)).hire("Mei");

    const { body } = await renew(mei.session);

    expect(body.profile.id).toBe(mei.id);
    expect((await clientOf(backend.send, body.access_token).get("/leads")).status).toBe(200);
  });

  test("neither token does the other's job", async () => {
    const { session } = await (await openHotel(backend)).hire("Mei");

    expect((await renew({ refresh_token: session.access_token })).status).toBe(401);
    expect((await renew({ refresh_token: "two\nlines é" })).status).toBe(401);
    expect((await clientOf(backend.send, session.refresh_token).get("/leads")).status).toBe(401);
  });

  test.each(["access", "refresh"])(
    "signing out by the %s token ends that session alone",
    async (by) => {
      const mei = await (await openHotel(backend)).hire("Mei");
      const otherPhone = (await signIn(mei.email)).body;

      const { status } = await (by === "access"
        ? mei.post("/auth/logout")
        : nobody().post("/auth/logout", { refresh_token: mei.session.refresh_token }));

      expect(status).toBe(204);
      expect((await mei.get("/leads")).status).toBe(401);
      expect((await renew(mei.session)).status).toBe(401);
      expect((await renew(otherPhone)).status).toBe(200);
    },
  );

  test("deactivation ends the session at its next request", async () => {
    const mei = await (await openHotel(backend)).hire("Mei");

    await backend.deactivate(mei.id);

    expect((await mei.get("/leads")).status).toBe(401);
    expect((await renew(mei.session)).status).toBe(401);
    expect((await signIn(mei.email)).status).toBe(403);
  });

  test("profiles list the team by name, and nobody signs up or edits one", async () => {
    const hotel = await openHotel(backend);
    const zoe = await hotel.hire("Zoe Park");
    await hotel.addAccount("Ana Álvarez", "manager");
    await hotel.addAccount("Admin", undefined, true);

    expect((await zoe.list("/profiles")).map((each) => each.full_name)).toEqual([
      "Ana Álvarez",
      "Zoe Park",
    ]);
    expect((await zoe.patch(`/profiles/${zoe.id}`, { role: "manager" })).status).toBe(404);
    expect((await nobody().post("/auth/sign-up/email", { email: "new@example.com" })).status).toBe(
      404,
    );
  });
});

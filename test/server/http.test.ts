import { beforeAll, expect, test } from "vitest";

import { realServerForSuite } from "../support/backends";
import { aLead, openHotel, PASSWORD, type Person } from "../support/hotel";

const server = realServerForSuite();
let mei: Person;
beforeAll(async () => void (mei = await (await openHotel(server)).hire("Mei")));

test.each([
  ["broken JSON", "application/json", "{", 400, "unreadable"],
  [
    "bytes that are not UTF-8",
    "application/json",
    Buffer.from('{"first_name":"In\xe9s"}', "latin1"),
    400,
    "unreadable",
  ],
  ["a form", "text/plain", JSON.stringify(aLead()), 415, "unsupported_type"],
  ["a list", "application/json", "[]", 422, "invalid"],
  ["300 KB", "application/json", JSON.stringify({ notes: "x".repeat(300_000) }), 413, "too_large"],
])("a body of %s is refused in the error envelope", async (_what, type, body, status, code) => {
  const headers = { authorization: `Bearer ${mei.session.access_token}`, "content-type": type };
  const response = await fetch(`${server.origin}/api/leads`, { method: "POST", headers, body });

  expect([response.status, await response.json()]).toMatchObject([
    status,
    { error: { code, message: expect.any(String) } },
  ]);
});

test("health answers without a token, and no answer may be cached", async () => {
  expect((await server.send({ method: "GET", url: "/health" })).status).toBe(200);
  expect((await mei.get("/leads")).headers["cache-control"]).toBe("no-store");
});

test.each([
  ["gzip, br", "gzip"],
  ["gzip;q=0", null],
  ["identity", null],
])("a long answer to Accept-Encoding: %s has the encoding %s", async (accepted, encoding) => {
  const lead = await mei.create("/leads", aLead({ notes: "Inés 山 ".repeat(500).trim() }));
  const response = await fetch(`${server.origin}/api/leads/${lead.id}`, {
    headers: { authorization: `Bearer ${mei.session.access_token}`, "accept-encoding": accepted },
  });

  expect(response.headers.get("content-encoding")).toBe(encoding);
  expect(await response.json()).toEqual(lead);
});

test("the OpenAPI document describes every route", async () => {
  const { paths, components } = (await server.send({ method: "GET", url: "/openapi.json" })).body;

  const served = server.app.routes.filter(
    ({ method, path }) =>
      method !== "ALL" && path.startsWith("/api/") && path !== "/api/openapi.json",
  );
  for (const { method, path } of served) {
    expect(paths[path.slice("/api".length).replace(":id", "{id}")]).toHaveProperty(
      method.toLowerCase(),
    );
  }
  expect(components.schemas.Lead.properties.first_name).toMatchObject({
    type: "string",
    maxLength: 80,
  });
});

test("the log names routes, and holds no secret and nobody's details", async () => {
  await mei.create("/leads", aLead({ first_name: "Confidentia" }));
  await mei.list("/leads", { q: "Confidentia" });

  const log = server.log.join("");
  expect(log).toContain('"route":"/api/auth/login"');
  for (const secret of [
    PASSWORD,
    mei.email,
    mei.session.access_token,
    mei.session.refresh_token,
    "Confidentia",
  ]) {
    expect(log).not.toContain(secret);
  }
});

import { leads } from "@placecard/domain";
import { expect, vi } from "vitest";

import { Unreachable } from "@/shared/lib/api/api-client";
import { connectOverHttps } from "@/shared/lib/api/axios-client";

import { aLead } from "../support/hotel";
import { test } from "./fixtures";

const storedText = (phone) => [...phone.stored.values()].join();

test("five requests that get 401 at once share one refresh, and all succeed", async ({
  phone,
  standIn,
}) => {
  standIn.accounts.expireAccessTokens();

  const answers = await Promise.all(
    Array.from({ length: 5 }, () => phone.workspace.client.send({ method: "GET", path: "/leads" })),
  );

  expect(answers.map(({ data }) => data.items)).toEqual(Array(5).fill([]));
  expect(phone.network.requests.filter(({ url }) => url === "/auth/refresh")).toHaveLength(1);
});

test("a 401 after the refresh signs out", async ({ phone }) => {
  phone.network.fault = ({ url }) => (url.startsWith("/leads") ? 401 : undefined);
  await expect(phone.open(leads)).rejects.toBeDefined();
  expect(phone.session.store.getState()).toMatchObject({ workspace: null, expired: true });
});

test.for(["offline", "timeout", "portal", 503] as const)(
  "a restart that meets %s opens the saved data",
  async (fault, { phone }) => {
    await phone.workspace.writes.create(leads, aLead());
    await phone.workspace.sync();
    phone.network.always(fault);

    await phone.start();
    await expect(phone.open(leads)).rejects.toThrow();

    expect(phone.workspace.records.all(leads)).toMatchObject([{ first_name: "Priya" }]);
    expect(phone.session.connection.store.getState().offline).toBe(fault !== 503);
  },
);

test("the refresh token is in the vault alone, and nowhere without remember-me", async ({
  phone,
  mei,
}) => {
  expect(storedText(phone)).not.toContain(phone.secret);
  await phone.session.signOut();

  await phone.signIn(mei, false);
  await phone.workspace.writes.create(leads, aLead());
  await phone.workspace.sync();
  await phone.start();

  expect([phone.workspace, phone.secret]).toEqual([null, null]);
  expect(storedText(phone)).not.toContain("Priya");
});

test("a refresh that gives another user counts as signed out", async ({ phone, hotel }) => {
  phone.secret = (await hotel.hire("Kofi")).session.refresh_token;
  await phone.start();

  await expect(phone.open(leads)).rejects.toBeDefined();

  expect(phone.workspace).toBeNull();
});

test("a sign-out made offline holds across a restart, and then reaches the server", async ({
  phone,
  standIn,
}) => {
  const open = standIn.accounts.openSessions;
  phone.network.always("offline");
  await phone.session.signOut();
  await phone.start();
  expect(phone.workspace).toBeNull();

  phone.network.always(undefined);
  await phone.start();

  await expect.poll(() => [standIn.accounts.openSessions, phone.secret]).toEqual([open - 1, null]);
  expect(phone.network.requests.map(({ url }) => url)).not.toContain("/auth/refresh");
});

test("a sign-out that is cut short by a kill leaves no way back in", async ({ phone, mei }) => {
  await mei.create("/leads", aLead());
  await phone.open(leads);
  await phone.workspace.savePages();
  vi.spyOn(phone.device.storage, "getItem").mockReturnValueOnce(new Promise(() => {}));
  void phone.session.signOut();
  await expect.poll(() => phone.workspace).toBeNull();

  await phone.start();
  await expect.poll(() => phone.secret).toBeNull();
  await phone.start();

  expect(phone.workspace).toBeNull();
  expect(storedText(phone)).not.toContain("Priya");
});

test("on a shared phone the next user gets none of the first one's data or unsent work", async ({
  phone,
  mei,
  hotel,
}) => {
  await phone.workspace.writes.create(leads, aLead({ first_name: "Synced" }));
  await phone.workspace.sync();
  phone.network.always("offline");
  await phone.workspace.writes.create(leads, aLead({ first_name: "Unsent" }));
  await phone.session.signOut();
  phone.network.always(undefined);
  expect(storedText(phone)).not.toContain("Synced");

  await phone.signIn(await hotel.hire("Kofi"));
  await phone.workspace.sync();
  expect(phone.workspace.records.all(leads)).toEqual([]);
  expect(await mei.list("/leads", { q: "Unsent" })).toEqual([]);

  await phone.session.signOut();
  await phone.signIn(mei);
  await phone.workspace.sync();
  expect(await mei.list("/leads", { q: "Unsent" })).toMatchObject([{ created_by: mei.id }]);
});

test("an app that closes while it starts leaves no sender behind", async ({ phone, mei }) => {
  phone.network.always("offline");
  await phone.workspace.writes.create(leads, aLead());
  await phone.workspace.sync();

  const starting = phone.start();
  phone.session.stop();
  phone.network.always(undefined);
  await starting;

  expect([phone.workspace, await mei.list("/leads")]).toEqual([null, []]);
});

test("the client that ships sends nothing unencrypted", async () => {
  const reports = [];
  const client = connectOverHttps({
    address: "http://localhost",
    onReach: (reached) => reports.push(reached),
  });
  await expect(client.send({ method: "GET", path: "/health" })).rejects.toBeInstanceOf(Unreachable);
  expect(reports).toEqual([]);
});

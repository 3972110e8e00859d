import { leads } from "@placecard/domain";
import { expect } from "vitest";

import { openShelf } from "@/shared/lib/device/shelf";

import { aLead } from "../support/hotel";
import { test } from "./fixtures";

/** From now on storage takes nothing beyond what it holds, as at Android's 6 MB. */
function fill({ stored, device }) {
  const size = (entries) => [...entries].flat().join("").length;
  const most = size(stored);
  device.storage.setItem = async (key, value) => {
    if (size(new Map(stored).set(key, value)) > most) throw new Error("full");
    stored.set(key, value);
  };
}

test("a write takes the saved pages' room", async ({ phone, mei }) => {
  for (let count = 0; count < 9; count++) await mei.create("/leads", aLead());
  await phone.open(leads);
  await phone.workspace.savePages();
  phone.network.always("offline");
  fill(phone);

  await phone.workspace.writes.create(leads, aLead({ first_name: "Marta" }));

  await phone.start();
  expect(phone.workspace.records.all(leads)).toMatchObject([{ first_name: "Marta" }]);
});

test("saved pages that fill storage keep nobody from signing out", async ({ phone }) => {
  await phone.open(leads);
  await phone.workspace.savePages();
  fill(phone);

  await phone.session.signOut();

  expect(phone.workspace).toBeNull();
});

test("an outbox that fills storage still empties", async ({ phone, mei }) => {
  phone.network.always("offline");
  for (let count = 0; count < 3; count++) await phone.workspace.writes.create(leads, aLead());
  fill(phone);

  await phone.reconnect();

  expect(phone.workspace.outbox.entries()).toEqual([]);
  expect(await mei.list("/leads")).toHaveLength(3);
});

test("a write that storage cannot take is neither shown nor sent, although iOS holds it in memory", async ({
  phone,
  mei,
}) => {
  const { writes, outbox, records, sync } = phone.workspace;
  phone.device.storage.setItem = async (key, value) => {
    phone.stored.set(key, value);
    throw new Error("full");
  };

  await expect(writes.create(leads, aLead())).rejects.toThrow("full");

  await outbox.reload();
  await sync();
  expect([records.all(leads), await mei.list("/leads")]).toEqual([[], []]);
});

test("a value that Android could not read back is not stored", async ({ phone }) => {
  const shelf = openShelf(phone.device.storage, "notes");

  await shelf.put("fits", "a".repeat(700_000));
  await expect(shelf.put("too large", "宴".repeat(700_000))).rejects.toThrow("too large");

  expect(await shelf.read()).toMatchObject([{ name: "fits" }]);
});

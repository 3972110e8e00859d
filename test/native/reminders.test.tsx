import { screen } from "@testing-library/react-native";
import { registered } from "expo-background-task";
import { getPermissionsAsync, requestPermissionsAsync, scheduled, tray } from "expo-notifications";
import { defined } from "expo-task-manager";

import { alerts } from "@/features/notifications/lib/alerts";
import { defineBackgroundTask } from "@/features/notifications/lib/background-task";

import { aLead, inHours } from "../support/hotel";
import { installApp, signIn, tap, wait } from "./support/app";

const ringing = () =>
  [...scheduled.values()].map(({ trigger }) => trigger.date.toISOString()).sort();

afterEach(() => getPermissionsAsync.mockResolvedValue({ granted: true }));

async function withFollowUps(hours: number[]) {
  const phone = await installApp();
  const lead = await phone.mei.create("/leads", aLead());
  const times = hours.map(inHours);
  for (const next_at of times)
    await phone.mei.create("/follow-ups", { lead_id: lead.id, next_at, saved_at: inHours(-99) });
  await signIn(phone.mei);
  await wait(1000);
  return { ...phone, lead, times };
}

test("the soonest 60 ahead are scheduled, and archiving their lead without signal takes them back", async () => {
  const { times, setSignal } = await withFollowUps([
    -3,
    ...Array.from({ length: 65 }, (_, index) => 300 + index),
  ]);
  expect(ringing()).toEqual(times.slice(1, 61));

  await setSignal(false);
  await tap(/^Priya/);
  await tap(/^Archive/);
  await wait(100);
  expect(ringing()).toEqual([]);
});

test("reminders follow the preference, and go at sign-out with the background task", async () => {
  const { times } = await withFollowUps([2]);
  await tap("More", "tab");
  await tap(/^Settings/);
  for (const expected of [[], times]) {
    await tap("Due and overdue", "switch");
    await wait(100);
    expect(ringing()).toEqual(expected);
  }
  expect(registered.size).toBe(1);

  await tap("Sign out");
  await wait(100);
  expect([ringing(), registered.size]).toEqual([[], 0]);
});

test("with the app closed, the background task alerts once and brings the reminders up to date", async () => {
  const { hotel, mei, lead, network } = await withFollowUps([2]);
  screen.unmount();
  defineBackgroundTask({ connect: network.connect });
  const nadia = await hotel.hire("Nadia", "manager");
  await mei.edit("/follow-ups", (await mei.list("/follow-ups"))[0], { status: "cancelled" });
  const added = await nadia.create("/follow-ups", {
    lead_id: lead.id,
    next_at: inHours(5),
    assigned_to: mei.id,
  });

  for (const name of [...registered, ...registered]) {
    const run = defined.get(name)();
    await wait(100);
    expect(await run).toBe(1);
  }

  expect(ringing()).toEqual([added.next_at]);
  expect(tray).toMatchObject([{ body: "Nadia assigned you this follow-up" }]);
});

test("a background run lasts until what waited has been sent", async () => {
  const { mei, network, setSignal } = await withFollowUps([]);
  await setSignal(false);
  await tap(/^Priya/);
  await tap(/^Archive/);
  screen.unmount();
  defineBackgroundTask({ connect: network.connect });
  network.fault = ({ method }) =>
    method === "PATCH" ? new Promise((resolve) => setTimeout(resolve, 3000)) : undefined;

  const [name] = registered;
  const leftAtItsEnd = defined
    .get(name)()
    .then(() => mei.list("/leads"));
  await wait(4000);

  expect(await leftAtItsEnd).toEqual([]);
});

test("a reminder whose time comes while it is being scheduled does not cost the others", async () => {
  await withFollowUps([]);
  await alerts.schedule([0, 1].map((hours) => ({ at: inHours(hours), target: {} })));
  expect(ringing()).toHaveLength(2);
});

test("permission is asked for once, although Android calls it denied from the start", async () => {
  const denied = { granted: false, status: "denied", canAskAgain: true };
  getPermissionsAsync.mockResolvedValue(denied);
  requestPermissionsAsync.mockResolvedValue(denied);

  const { restart } = await withFollowUps([]);
  await restart();
  await wait(1000);

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

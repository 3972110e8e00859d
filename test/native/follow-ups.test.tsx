import { screen } from "@testing-library/react-native";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { Linking, Platform } from "react-native";

import { aLead } from "../support/hotel";
import { find, installApp, signIn, tap, type, wait } from "./support/app";

const todayAt = (hour: number) => new Date(new Date().setHours(hour, 0, 0, 0)).toISOString();

async function openLead(...planned) {
  Linking.openURL.mockResolvedValue(true);
  const phone = await installApp();
  const lead = await phone.mei.create("/leads", aLead());
  for (const values of planned)
    await phone.mei.create("/follow-ups", { lead_id: lead.id, ...values });
  await signIn(phone.mei);
  await wait(1000);
  await tap(/^Priya/);
  return phone;
}

test("the question and its note outlive the app, and one Save without signal does it all", async () => {
  const { mei, restart, setSignal } = await openLead({ next_at: todayAt(10) });
  await tap("Call");
  await setSignal(false);
  await restart();
  await type("Note", "Wants the terrace");
  await restart();
  await tap("Save");
  expect(await screen.findByText("Choose how it went")).toBeOnTheScreen();
  await tap("Call back", "radio");
  await tap("Save");
  await restart();
  await setSignal(true);
  await wait(5000);

  expect(screen.queryByText("How did it go?")).toBeNull();
  expect(await mei.list("/leads")).toMatchObject([{ status: "contacted" }]);
  expect(await mei.list("/follow-ups")).toMatchObject([
    { status: "pending", kind: "repeat" },
    { status: "done", kind: "fresh", outcome: "call_back", notes: "Wants the terrace" },
  ]);
});

test("a message leaves today's visit planned, and its note is not dropped without a question", async () => {
  const { mei } = await openLead({ next_at: todayAt(12), is_visit: true });
  await tap("WhatsApp");
  await tap("Spoke", "radio");
  await type("Note", "Running late");
  await tap("Close");
  await wait(500);
  await tap("Keep editing");
  expect(await find("radio", "No other")).toBeChecked();
  await tap("Save");
  await wait(1000);

  expect(await mei.list("/follow-ups")).toMatchObject([
    { status: "pending", is_visit: true },
    { status: "done", is_visit: false, notes: "Running late" },
  ]);
});

test("a call closes the visit that was left open for it, and both count", async () => {
  const checkin_at = "2025-03-12T06:00:00.000Z";
  const { mei } = await openLead({ next_at: todayAt(10), is_visit: true, checkin_at });
  await tap("Call");
  await tap("Spoke", "radio");
  await tap("Save");
  await wait(1000);

  expect(await mei.list("/follow-ups")).toMatchObject([
    { status: "pending", is_visit: false },
    { status: "done", is_visit: false, outcome: "spoke" },
    { status: "done", is_visit: true, done_at: checkin_at },
  ]);
});

test("a check-in is not dropped without a question", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });
  await openLead({ next_at: todayAt(10), is_visit: true });
  await tap(/^Check in now/);
  await screen.findByText("No check-in location");
  await tap("Close");
  await wait(500);

  expect(await screen.findByText("Discard your check-in?")).toBeOnTheScreen();
});

test("a call that the phone did not place asks nothing", async () => {
  const { restart } = await openLead();
  Linking.openURL.mockRejectedValue(new Error("No dialler"));
  await tap("Call");
  await restart();
  await find("tab", "Leads");

  expect(screen.queryByText("How did it go?")).toBeNull();
});

test("on iOS, a conflict that comes up behind the question waits for its turn", async () => {
  const { mei, setSignal } = await openLead();
  await setSignal(false);
  await tap("Edit");
  await type("Last name", "Raman");
  await tap("Save");
  await mei.edit("/leads", (await mei.list("/leads"))[0], { rating: "cold" });
  await tap("Call");
  await setSignal(true);
  await wait(5000);

  const closers = screen.getAllByRole("button", { name: "Close" });
  expect(closers).toHaveLength(Platform.OS === "ios" ? 1 : 2);
  await tap("Spoke", "radio");
  await tap("Save");
  await wait(500);
  expect(await find("heading", "Changed by someone else – reload?")).toBeOnTheScreen();
});

async function checkIn(status: string) {
  requestForegroundPermissionsAsync.mockResolvedValue({ status });
  await tap("Add follow-up");
  await tap("This is a visit", "switch");
  await tap("Check in", "switch");
}

test("checks 3 and 4: the first follow-up is fresh, and one for today is repeat and mine", async () => {
  await openLead();
  for (const time of ["Tomorrow 10:00", "In an hour"]) {
    await tap("Add follow-up");
    await tap(time, "radio");
    await tap("Save");
  }
  await tap("Go back");
  await tap("Follow-ups", "tab");

  for (const [segment, time] of [
    ["Fresh 1", /Tomorrow 10:00/],
    ["Repeat 1", /Today 10:00/],
    ["My today's 1", /Today 10:00/],
  ]) {
    await tap(segment, "tab");
    expect(await find("button", /Priya/)).toHaveTextContent(time);
  }
});

test("check 5: with location denied, a visit is saved without one", async () => {
  const { mei } = await openLead();
  await checkIn("denied");
  expect(screen.queryByRole("radio", { name: "Next week" })).toBeNull();
  await tap("Save");

  expect(await find("button", /Visit · Done/)).toHaveTextContent(/No check-in location/);
  expect(await find("button", /Visit · Done/)).toHaveTextContent(/By Mei Chow/);
  expect(await mei.list("/follow-ups")).toMatchObject([{ is_visit: true, checkin_lat: null }]);
});

test("a position from an hour ago is passed over, and Save waits for a fresh one", async () => {
  const { mei } = await openLead();
  getCurrentPositionAsync
    .mockResolvedValueOnce({
      timestamp: Date.now() - 3_600_000,
      coords: { latitude: 1, longitude: 1 },
    })
    .mockResolvedValueOnce({ timestamp: Date.now(), coords: { latitude: 53.3, longitude: -6.2 } });
  await checkIn("granted");
  await tap("Save");
  await wait(1000);

  expect(await mei.list("/follow-ups")).toMatchObject([{ checkin_lat: 53.3, checkin_lng: -6.2 }]);
});

test("after 15 s without a position, the visit can be saved without", async () => {
  const { mei } = await openLead();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await checkIn("granted");

  await wait(14_000);
  expect(screen.queryByText("Your location was not found")).toBeNull();
  await wait(1000);
  await tap("Save without location");

  expect(await find("button", /Visit · Done/)).toHaveTextContent(/No check-in location/);
  expect(await mei.list("/follow-ups")).toHaveLength(1);
});

import { screen } from "@testing-library/react-native";
import { requestForegroundPermissionsAsync } from "expo-location";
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

import { screen } from "@testing-library/react-native";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

import { aLead } from "../support/hotel";
import { find, installApp, signIn, tap, wait } from "./support/app";

async function openLead() {
  const { mei } = await installApp();
  await mei.create("/leads", aLead());
  await signIn(mei);
  await tap(/Priya/);
  return mei;
}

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
  const mei = await openLead();
  await checkIn("denied");
  expect(screen.queryByRole("radio", { name: "Next week" })).toBeNull();
  await tap("Save");

  expect(await find("button", /Visit · Done/)).toHaveTextContent(/No check-in location/);
  expect(await find("button", /Visit · Done/)).toHaveTextContent(/By Mei Chow/);
  expect(await mei.list("/follow-ups")).toMatchObject([{ is_visit: true, checkin_lat: null }]);
});

test("a position from an hour ago is passed over, and Save waits for a fresh one", async () => {
  const mei = await openLead();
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
  const mei = await openLead();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await checkIn("granted");

  await wait(14_000);
  expect(screen.queryByText("Your location was not found")).toBeNull();
  await wait(1000);
  await tap("Save without location");

  expect(await find("button", /Visit · Done/)).toHaveTextContent(/No check-in location/);
  expect(await mei.list("/follow-ups")).toHaveLength(1);
});

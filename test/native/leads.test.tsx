import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { aLead } from "../support/hotel";
import { find, installApp, signIn, tap, type } from "./support/app";

test("check 2: a lead is captured in four steps, found by phone and called", async () => {
  const { mei } = await installApp();
  await signIn(mei);
  await screen.findByText("No leads yet – add your first");
  await tap("New lead");
  await type("First name", "Priya");
  await type("Phone", "081234 56789");
  for (let step = 0; step < 3; step++) await tap("Next");
  expect(await screen.findByText("Choose a rating to continue")).toBeOnTheScreen();

  for (const choice of ["Walk-in", "Wedding", "Hot"]) await tap(choice, "radio");
  await tap("Next");
  await tap("Save");
  await type("Search leads", "56789");
  await tap(/Priya/);
  await tap("Call");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+918123456789");
  expect(await mei.list("/leads")).toMatchObject([{ first_name: "Priya", rating: "hot" }]);
});

test("check 10: an offline edit waits, meets a colleague's change, and is saved on top of it", async () => {
  const { mei, setSignal } = await installApp();
  const lead = await mei.create("/leads", aLead());
  await signIn(mei);
  await tap(/Priya/);
  await setSignal(false);
  await tap("Edit");
  await type("Last name", "Raman");
  await tap("Save");
  expect(await screen.findByText("Pending sync")).toBeOnTheScreen();
  expect(screen.getByText("Offline – showing saved data")).toBeOnTheScreen();

  await mei.edit("/leads", lead, { rating: "cold" });
  await setSignal(true);
  await find("heading", "Changed by someone else – reload?");
  await tap("Reload");
  await tap("Save");

  await waitFor(async () =>
    expect(await mei.list("/leads")).toMatchObject([{ last_name: "Raman", rating: "cold" }]),
  );
});

jest.mock("expo-clipboard", () => ({
  getStringAsync: async () => "Hola, soy Marta Soler. Boda para 90 invitados. Tel. +44 7700 900123",
}));

test("a pasted enquiry can be put right, and saves though its number is known", async () => {
  const { mei } = await installApp();
  await mei.create("/leads", aLead({ phone: "+447700900123" }));
  await signIn(mei);
  await tap("New lead");
  await tap("Paste an enquiry");
  expect(await screen.findByText("This number is already on file")).toBeOnTheScreen();
  await type("Guests", "95");

  for (let step = 0; step < 2; step++) await tap("Next");
  for (const choice of ["Web", "Hot"]) await tap(choice, "radio");
  await tap("Next");
  await tap("Save");

  await waitFor(async () =>
    expect(await mei.list("/leads", { q: "marta" })).toMatchObject([
      { last_name: "Soler", category: "Wedding", guests: 95 },
    ]),
  );
});

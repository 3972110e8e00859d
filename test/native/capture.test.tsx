import { screen, waitFor } from "@testing-library/react-native";

import { aLead } from "../support/hotel";
import { installApp, signIn, tap, type } from "./support/app";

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

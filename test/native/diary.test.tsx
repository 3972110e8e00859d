import { screen, waitFor } from "@testing-library/react-native";

import { installApp, signIn, tap } from "./support/app";

test("a free stretch becomes a booking that is only requested until there is signal", async () => {
  const { hotel, mei, setSignal } = await installApp();
  await hotel.addSpace({ name: "Hall" });
  await mei.create("/deals", { name: "Gala" });
  await signIn(mei, "More");
  await tap("Diary");
  await tap(/^Book Hall/);
  await tap(/^Deal:/);
  await tap(/Gala/, "radio");
  await setSignal(false);
  await tap("Confirmed", "radio");
  await tap("Save");
  expect(await screen.findByLabelText(/^Gala, Hall, Requested/)).toBeOnTheScreen();

  await setSignal(true);
  await waitFor(async () => expect(await mei.list("/bookings")).toHaveLength(1));
  expect(await screen.findByLabelText(/^Gala, Hall, Confirmed/)).toBeOnTheScreen();
});

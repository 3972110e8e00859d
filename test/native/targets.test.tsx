import { screen } from "@testing-library/react-native";

import { installApp, signIn, tap, type, wait } from "./support/app";

test("typed targets outlive the app, and their draft goes with the save", async () => {
  const { hotel, mei, restart } = await installApp();
  await signIn(await hotel.hire("Nadia Haddad", "manager"), "More");
  await tap(/^Reports/);
  await tap("Set targets");
  await tap("Next month");
  await type("Mei Chow", "60000");
  await restart();
  await tap("Continue");
  expect(await screen.findByLabelText("Mei Chow")).toHaveDisplayValue("60000");
  await tap("Save");
  await wait(1000);

  expect(await mei.list("/targets")).toMatchObject([{ amount: "60000.00" }]);
  expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
});

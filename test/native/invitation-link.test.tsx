import { screen } from "@testing-library/react-native";

import { chooseServer, find, installApp, signIn, tap } from "./support/app";

const linkTo = (server: string) => `placecard://sign-in?server=${encodeURIComponent(server)}`;

test("an invitation's link gives the server, once its host is confirmed", async () => {
  const { follow, restart } = await installApp();
  await follow(linkTo("https://crm.lotus.example"));
  expect(await screen.findByText("crm.lotus.example")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Password")).toBeNull();

  await tap("Use this server");
  expect(await find("button", "Sign in")).toBeOnTheScreen();

  await restart();
  expect(await screen.findByText("crm.lotus.example")).toBeOnTheScreen();
});

test("a link that is declined, or not encrypted, leaves the server as it was", async () => {
  const { follow } = await installApp();
  await chooseServer();

  await follow(linkTo("https://elsewhere.example"));
  await tap("Cancel");
  expect(await screen.findByText("crm.example.com")).toBeOnTheScreen();

  await follow(linkTo("http://elsewhere.example"));
  expect(await screen.findByText(/does not name an https:\/\/ server/)).toBeOnTheScreen();
  await tap("Continue");
  expect(await screen.findByText("crm.example.com")).toBeOnTheScreen();
});

test("a link does nothing to someone who is signed in", async () => {
  const { mei, follow } = await installApp();
  await signIn(mei);

  await follow(linkTo("https://elsewhere.example"));

  await tap("More", "tab");
  await tap("Settings");
  expect(await screen.findByText("crm.example.com")).toBeOnTheScreen();
});

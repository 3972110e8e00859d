import { act, screen } from "@testing-library/react-native";
import { setLocale } from "expo-localization";
import { getItemAsync, secrets } from "expo-secure-store";

import { chooseServer, enterCredentials, find, installApp, signIn, tap } from "./support/app";

test("the server is asked for once, and must be encrypted", async () => {
  const { restart } = await installApp();
  await chooseServer("http://crm.example.com");
  expect(await screen.findByText(/Enter the https:\/\/ address/)).toBeOnTheScreen();

  await chooseServer();
  await restart();

  expect(await screen.findByText("crm.example.com")).toBeOnTheScreen();
});

test("each way to fail has its own words", async () => {
  const { mei, hotel, network } = await installApp();
  await chooseServer();

  await enterCredentials(mei, "wrong password");
  expect(await screen.findByText("Invalid credentials")).toBeOnTheScreen();
  await enterCredentials(await hotel.addAccount("Admin"));
  expect(
    await screen.findByText("Account not authorized – contact your administrator"),
  ).toBeOnTheScreen();
  network.always("offline");
  await enterCredentials(mei);
  expect(await screen.findByText("Server unreachable")).toBeOnTheScreen();
});

test("remember-me keeps the token in the secure store until sign-out", async () => {
  const { mei, restart } = await installApp();
  await signIn(mei);
  expect(secrets.size).toBe(1);

  await restart();
  await tap("More", "tab");
  await tap("Settings");
  await tap("Sign out");

  expect(await find("button", "Sign in")).toBeOnTheScreen();
  expect(secrets.size).toBe(0);
});

test("check 1: without remember-me, a restart shows Sign-in", async () => {
  const { mei, restart } = await installApp();
  await chooseServer();
  await tap("Remember me", "switch");
  await enterCredentials(mei);
  await find("tab", "Leads");

  await restart();

  expect(await find("button", "Sign in")).toBeOnTheScreen();
  expect(secrets.size).toBe(0);
});

test("a token that can no longer be decrypted keeps nobody out after a sign-out without signal", async () => {
  const { mei, network, restart, setSignal } = await installApp();
  await signIn(mei, "More");
  await tap("Settings");
  await setSignal(false);
  await tap("Sign out");
  await find("button", "Sign in");

  await getItemAsync.withImplementation(
    () => Promise.reject(new Error("Could not decrypt")),
    async () => {
      await restart(() => network.always(undefined));
      await enterCredentials(mei);
    },
  );

  expect(await find("tab", "Leads")).toBeOnTheScreen();
});

test("the app follows the device's language while it runs", async () => {
  await installApp();
  await find("button", "Continue");

  await act(async () => setLocale({ languageTag: "es-ES", languageCode: "es" }));
  expect(await find("button", "Continuar")).toBeOnTheScreen();
  await act(async () => setLocale({ languageTag: "en-GB", languageCode: "en" }));
  expect(await find("button", "Continue")).toBeOnTheScreen();
});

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

import { act, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { disk } from "expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { startActivityAsync } from "expo-intent-launcher";
import { tapAlert, tray } from "expo-notifications";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";

import { cabinet } from "@/shared/lib/device/cabinet";

import { createLocalPushChannel } from "../../dev/push-channel";
import { find, installApp, signIn, tap, wait } from "./support/app";

async function openTask() {
  const app = await installApp();
  const task = await app.mei.create("/tasks", { title: "Floor plan" });
  await signIn(app.mei, "Tasks");
  await tap(/^Floor plan/);
  return { ...app, attached: async () => (await app.mei.read(`/tasks/${task.id}`)).attachments };
}

async function attachFrom(source: RegExp) {
  await tap("Attach");
  await tap(source);
  await wait(300);
  await wait(300);
}

function aPhoto() {
  disk.set("file:///cache/shot.jpg", 15_000_000);
  return { assets: [{ uri: "file:///cache/shot.jpg" }] };
}

test("check 8: a 12 MB PDF is refused, and a larger camera photo is scaled and waits for signal", async () => {
  const { attached, setSignal } = await openTask();
  disk.set("file:///cache/big.pdf", 12 * 1024 * 1024);
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: "big.pdf", uri: "file:///cache/big.pdf" }],
  });
  await attachFrom(/^Files/);
  expect(await screen.findByText("big.pdf: This file is larger than 10 MB")).toBeOnTheScreen();

  await setSignal(false);
  launchCameraAsync.mockResolvedValue(aPhoto());
  await attachFrom(/^Camera/);
  expect(await find("button", /photo-/)).toHaveTextContent(/Pending sync/);
  await setSignal(true);

  await waitFor(async () =>
    expect(await attached()).toMatchObject([{ mime_type: "image/jpeg", size_bytes: 2560 }]),
  );
  expect([...disk.keys()].filter((uri) => uri.includes("unsent"))).toEqual([]);
});

test("a photo taken while the system closed the app is attached at the next start", async () => {
  const { attached, restart } = await openTask();
  launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await attachFrom(/^Camera/);
  getPendingResultAsync.mockResolvedValueOnce(aPhoto());

  await restart();

  await waitFor(async () => expect(await attached()).toHaveLength(1));
});

test("a denied camera, or the storage that an old Android asks for with it, offers the system settings", async () => {
  await openTask();
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await attachFrom(/^Camera/);
  await tap("Open settings");
  await wait(300);
  launchCameraAsync.mockRejectedValueOnce({ code: "ERR_USER_REJECTED_PERMISSIONS" });
  await attachFrom(/^Camera/);
  await tap("Open settings");
  expect(Linking.openSettings).toHaveBeenCalledTimes(2);
});

test("a file with the longest name is kept, and is shared where no app can show it", async () => {
  const file = { key: "menu", name: `${"宴".repeat(195)}.docx`, type: "application/msword" };
  startActivityAsync.mockRejectedValue(new Error("No Activity found to handle Intent"));

  await cabinet.open(await cabinet.download(file, async () => new ArrayBuffer(1)), file);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/宴\.docx$/), expect.anything());
});

async function assignToMei(token: string | null) {
  const push = createLocalPushChannel(token);
  const app = await installApp({ push });
  app.standIn.accounts.stores.get(app.hotel.id).feed.onPush = push.deliver;
  // With a token, the push channel is left as the only way for news to arrive.
  if (token)
    app.network.fault = ({ url }) => (url.includes("/news") ? new Promise(() => {}) : undefined);
  await signIn(app.mei, "Dashboard");
  await wait(100);
  const nadia = await app.hotel.hire("Nadia Haddad", "manager");
  await act(() => nadia.create("/tasks", { title: "Floor plan", assignee_ids: [app.mei.id] }));
  await wait(100);
  return app;
}

test.each([
  ["a push token", "local-token"],
  ["registration refused", null],
])(
  "check 11, with %s: an assignment alerts once, is in the feed, and opens",
  async (_how, token) => {
    const { mei } = await assignToMei(token);

    expect((await mei.read("/preferences")).push_token).toBe(token);
    expect(tray).toMatchObject([{ title: "Floor plan", body: "Nadia assigned you this task" }]);
    expect(await find("button", "Notifications, 1 unread")).toBeOnTheScreen();

    await act(async () => tapAlert(tray[0]));
    expect(await find("button", "Close task")).toBeOnTheScreen();
    expect(await mei.list("/notifications")).toMatchObject([{ read: true }]);
  },
);

test("an alert opens its task from a cold start, and is gone after sign-out", async () => {
  const { mei, restart } = await assignToMei("local-token");
  await restart(() => tapAlert(tray[0]));
  expect(await find("heading", "Floor plan")).toBeOnTheScreen();

  for (const name of ["Go back", "Settings", "Sign out"]) await tap(name);
  await find("button", "Sign in");
  expect([tray, (await mei.read("/preferences")).push_token]).toEqual([[], null]);
});

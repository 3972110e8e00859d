import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { disk, File } from "expo-file-system";
import { router } from "expo-router";
import { DeviceEventEmitter, Dimensions, Platform } from "react-native";

import { Photo } from "@/shared/components/ui/photo";
import { cabinet } from "@/shared/lib/device/cabinet";
import { chooseLanguage } from "@/shared/lib/i18n/language";

import { find, installApp, signIn, tap, type, wait } from "./support/app";

const upright = Dimensions.get("window");
afterEach(() => act(async () => Dimensions.set({ window: upright })));

const nativeViews = (type: string) => screen.UNSAFE_root.findAllByType(type);

/** Android's back button, or iOS's swipe, which takes the screen away unless it is held. */
const goBack = () =>
  act(async () => {
    if (Platform.OS === "android") return DeviceEventEmitter.emit("hardwareBackPress");
    const { props } = nativeViews("RNSScreen").at(-1);
    const tell = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
    tell({ nativeEvent: { dismissCount: 1 } });
  });

const turnTo = (width: number, margin = 0) =>
  act(async () => {
    Dimensions.set({ window: { ...upright, width } });
    const insets = { top: 0, bottom: 21, left: margin, right: margin };
    fireEvent(nativeViews("RNCSafeAreaProvider")[0], "insetsChange", { nativeEvent: { insets } });
  });

async function startATask() {
  const phone = await installApp();
  const known = await phone.mei.create("/tasks", { title: "Floor plan" });
  await signIn(phone.mei, "Tasks");
  await find("button", /^Floor plan/);
  await tap("New task");
  await type("Title", "Menu cards");
  return { ...phone, openAnAlert: () => act(async () => router.navigate(`/tasks/${known.id}`)) };
}

test("going back asks before it drops a form", async () => {
  await startATask();

  await goBack();
  // A sheet's own window takes Android's button.
  fireEvent(await find("button", "Keep editing"), "requestClose");
  await wait(500);
  expect(screen.queryByText("Keep editing")).toBeNull();
  expect(screen.getByDisplayValue("Menu cards")).toBeOnTheScreen();

  await goBack();
  await tap("Discard");
  expect(screen.queryByDisplayValue("Menu cards")).toBeNull();
});

test("a sheet is put away while its screen is covered, and a drag in it closes the keyboard", async () => {
  const { openAnAlert } = await startATask();
  await tap(/^Due date:/);
  const [sheet] = nativeViews("Modal");
  expect(sheet.findByType("RCTScrollView").props.keyboardDismissMode).toBe("on-drag");

  await openAnAlert();
  expect(nativeViews("Modal")).toHaveLength(0);

  await goBack();
  expect(await find("button", "Next month")).toBeOnTheScreen();
});

test("the side rail asks about a covered form in sight of it, and a phone on its side has no rail", async () => {
  const { openAnAlert } = await startATask();
  await turnTo(852, 59);
  expect(screen.queryByRole("tab", { name: "Leads" })).toBeNull();
  await turnTo(1024);
  await openAnAlert();

  await tap("Leads", "tab");
  expect(await screen.findByDisplayValue("Menu cards")).toBeOnTheScreen();
  await tap("Discard");

  expect(await find("heading", "Leads")).toBeOnTheScreen();
});

test("the calendar keeps its page while its screen is drawn again, and speaks the user's language", async () => {
  await startATask();
  const year = new Date().getFullYear() + 1;
  for (const name of [/^Due date:/, /Choose a month/, "Next year"]) await tap(name);
  await tap("Feb", "radio");
  await tap("28");
  await wait(500);
  await tap(new RegExp(`^Due date: ... 28 Feb ${year}`));
  expect(await find("button", "28")).toBeSelected();

  await tap("Next month");
  await turnTo(667);
  expect(screen.getByText(`March ${year}`)).toBeOnTheScreen();

  await act(() => chooseLanguage("es"));
  await tap(/28 feb/);
  expect(await find("button", "Mes siguiente")).toBeOnTheScreen();
});

test("with storage full, a draft takes the saved pages' room and outlives the app", async () => {
  const { restart } = await startATask();
  await wait(1000);
  const store = AsyncStorage.setItem.getMockImplementation();

  await AsyncStorage.setItem.withImplementation(
    async (key, value) => {
      if ((await AsyncStorage.getAllKeys()).some((each) => each.includes("|page|")))
        throw new Error("database or disk is full");
      return store(key, value);
    },
    () => type("Description", "On cream paper"),
  );

  await restart();
  await tap("Continue");
  expect(await screen.findByDisplayValue("On cream paper")).toBeOnTheScreen();
});

test("a download that a full disk cut short is fetched again", async () => {
  const download = () =>
    cabinet.download({ key: "menu", name: "menu.pdf" }, async () => new ArrayBuffer(900));
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function () {
    disk.set(this.uri, 100);
    throw new Error("No space left on device");
  });

  await expect(download()).rejects.toThrow("No space");

  expect(disk.get(await download())).toBe(900);
});

test("a screen reader stops at a photo that has a name, and no photo is cached", () => {
  render(<Photo uri="file:///cache/stage.jpg" label="stage.jpg" />);
  expect(screen.getByLabelText("stage.jpg").props).toMatchObject({
    accessible: true,
    cachePolicy: "none",
  });
});

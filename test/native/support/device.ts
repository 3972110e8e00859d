// Doubles for the native modules that Jest has no device for.

import "./hermes";

// Babel writes the platform into what it compiles. expo-router is not compiled, and reads it here.
Object.assign(process.env, { EXPO_OS: process.env.EXPO_OS });

// React takes a stack for each element, and Jest makes stacks 100 calls deep.
Error.stackTraceLimit = 10;

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

jest.mock("expo-localization", () => {
  const useDeviceLocale = jest.requireActual("zustand").create(() => ({
    languageTag: "en-GB",
    languageCode: "en",
    decimalSeparator: ".",
    digitGroupingSeparator: ",",
  }));
  return {
    setLocale: useDeviceLocale.setState,
    getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
    getLocales: () => [useDeviceLocale.getState()],
    useLocales: () => [useDeviceLocale()],
  };
});

jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    secrets,
    getItemAsync: jest.fn(async (key) => secrets.get(key) ?? null),
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock("expo-network", () => {
  const listeners = new Set();
  return {
    announce: (state) => listeners.forEach((listener) => listener(state)),
    addNetworkStateListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
});

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

// FlashList draws no row until it has been measured.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(68),
  };
});

// The bottom sheet looks for native views, which the test renderer does not have.
const warn = console.warn;
console.warn = (...parts) => String(parts[0]).includes("scrollable node handle") || warn(...parts);

jest.mock("expo-notifications", () => {
  const tray = [];
  const scheduled = new Map();
  const listeners = new Set();
  let lastTap = null;
  return {
    tray,
    scheduled,
    SchedulableTriggerInputTypes: { DATE: "date" },
    tapAlert(content) {
      lastTap = { notification: { request: { content } } };
      listeners.forEach((listener) => listener(lastTap));
    },
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler() {},
    setNotificationChannelAsync: jest.fn(async () => {}),
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(),
    async scheduleNotificationAsync(request) {
      const date = request.trigger?.date;
      if (!date) return tray.push(request.content);
      if (date - (date % 1000) <= Date.now()) throw new Error("The interval must be above 0");
      return scheduled.set(request.identifier, request);
    },
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    cancelScheduledNotificationAsync: async (identifier) => scheduled.delete(identifier),
    dismissAllNotificationsAsync: async () => tray.splice(0),
    cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
    getLastNotificationResponse: () => lastTap,
    clearLastNotificationResponse: () => (lastTap = null),
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
});

jest.mock("expo-task-manager", () => {
  const defined = new Map();
  return { defined, defineTask: (name, run) => defined.set(name, run) };
});

jest.mock("expo-background-task", () => {
  const registered = new Set();
  return {
    registered,
    BackgroundTaskStatus: { Restricted: 1, Available: 2 },
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name) => registered.add(name),
    unregisterTaskAsync: async (name) => registered.delete(name),
  };
});

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

// Files are only their sizes here.
jest.mock("expo-file-system", () => {
  const disk = new Map();
  class File {
    parentDirectory = { create() {} };
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get exists() {
      return disk.has(this.uri);
    }
    get size() {
      return disk.get(this.uri);
    }
    copy = async (to) => disk.set(to.uri, this.size);
    arrayBuffer = async () => new ArrayBuffer(this.size);
    write(bytes) {
      if (Buffer.byteLength(this.uri.split("/").at(-1)) > 255) throw new Error("Name too long");
      disk.set(this.uri, bytes.length);
    }
    delete = () => disk.delete(this.uri);
  }
  return {
    disk,
    File,
    Directory: File,
    Paths: { document: { uri: "file:///documents" }, cache: { uri: "file:///cache" } },
  };
});

// Every picture is 8,000 by 6,000, and a scaled one has as many bytes as it is wide.
jest.mock("expo-image-manipulator", () => {
  const picture = ({ width }) => ({
    resize: picture,
    release() {},
    renderAsync: async () => ({
      width,
      height: width * 0.75,
      release() {},
      async saveAsync() {
        jest.requireMock("expo-file-system").disk.set("file:///cache/scaled.jpg", width);
        return { uri: "file:///cache/scaled.jpg" };
      },
    }),
  });
  return { ImageManipulator: { manipulate: () => picture({ width: 8000 }) }, SaveFormat: {} };
});

// A phone's FormData takes a file by its address.
globalThis.FormData = class extends Map {
  append(name, value) {
    this.set(
      name,
      value.uri ? { size: jest.requireMock("expo-file-system").disk.get(value.uri) } : value,
    );
  }
};

jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));

// Doubles for the native modules that Jest has no device for.

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

jest.mock("expo-localization", () => ({
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
  getLocales: () => [
    {
      languageTag: "en-GB",
      languageCode: "en",
      decimalSeparator: ".",
      digitGroupingSeparator: ",",
    },
  ],
}));

jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    secrets,
    getItemAsync: async (key) => secrets.get(key) ?? null,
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

import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { Platform } from "react-native";

const TIMEOUT_MS = 15_000;
/** Allows for the gap between the satellites' clock and the device's. */
const FRESH_WITHIN_MS = 60_000;
const ASK_AGAIN_MS = 500;
/** The code of a browser's GeolocationPositionError. */
const DENIED_IN_BROWSER = 1;

export type Position = { latitude: number; longitude: number };
export type Located = Position | "denied" | "not-found";

// `maximumAge` is passed on to a browser, where expo-location would take a position of any age.
const options = { accuracy: Accuracy.High, maximumAge: 0 };

async function freshPosition(deadline: number): Promise<Located> {
  while (Date.now() < deadline) {
    const { coords, timestamp } = await getCurrentPositionAsync(options);
    if (Date.now() - timestamp < FRESH_WITHIN_MS) return coords;
    await new Promise((resolve) => setTimeout(resolve, ASK_AGAIN_MS));
  }
  return "not-found";
}

/** Where the device is now, never where it last was. */
export async function locate(): Promise<Located> {
  // A browser asks when the position is first read; expo-location's own request there has no time limit.
  if (Platform.OS !== "web") {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== PermissionStatus.GRANTED) return "denied";
  }
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve("not-found"), TIMEOUT_MS);
    void freshPosition(Date.now() + TIMEOUT_MS)
      .then(resolve, ({ code }: { code?: unknown }) =>
        resolve(code === DENIED_IN_BROWSER ? "denied" : "not-found"),
      )
      .finally(() => clearTimeout(timer));
  });
}

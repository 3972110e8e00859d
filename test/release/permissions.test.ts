import { expect, test } from "vitest";

import { expo } from "../../scripts/expo";

// An Expo library adds its permissions by being installed, so a new one shows up here.
test("the phone apps declare only permissions that they use, in our own words", async () => {
  const { stdout } = await expo("apps/mobile", ["config", "--type", "introspect", "--json"]);
  const { locales, _internal } = JSON.parse(stdout);
  const { ios, android } = _internal.modResults;

  const ours = expect.stringMatching(/^Placecard /);
  const texts = {
    NSCameraUsageDescription: ours,
    NSLocationWhenInUseUsageDescription: ours,
    NSPhotoLibraryUsageDescription: ours,
  };
  expect(
    Object.fromEntries(
      Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription")),
    ),
  ).toEqual(texts);
  expect(locales.es.ios).toEqual(texts);
  expect(ios.infoPlist).toMatchObject({
    CFBundleLocalizations: ["en", "es"],
    ExpoLocalization_supportsRTL: false,
  });
  expect(
    android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort(),
  ).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

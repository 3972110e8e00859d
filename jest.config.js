/** Packages that ship only ES modules or Flow, which Jest has to compile. */
const compiled = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "nativewind",
  "@gorhom",
  "@shopify/flash-list",
  "lucide",
  "escape-goat",
  "@tamagui",
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ["<rootDir>/test/native"],
  testMatch: ["**/*.test.tsx"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/native/support/device.ts"],
  resolver: "react-native-worklets/jest/resolver.js",
  transform: {
    "\\.m?[jt]sx?$": [
      "babel-jest",
      {
        configFile: "./apps/mobile/babel.config.js",
        caller: { name: "metro", bundler: "metro", platform },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${compiled.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
  ],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/apps/mobile/src/$1",
    // The source that Metro takes. In the CommonJS build a worklet captures all of react-native.
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    // expo-router's testing library forces a Reanimated mock that the bottom sheet crashes on.
    "^react-native-reanimated/mock$": "<rootDir>/test/native/support/reanimated.ts",
  },
});

export default { projects: [project("ios"), project("android")], testTimeout: 180_000 };

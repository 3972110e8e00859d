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

/** Their parts that are CommonJS already. Compiling is most of a first run. */
const runAsTheyAre = [
  "expo-router/build/",
  "expo/virtual/streams",
  "@react-native/babel-preset/",
  "react-native/Libraries/Renderer/implementations/",
  "react-native-(gesture-handler|screens|svg)/lib/commonjs/.*\\.js$",
  "react-native-(reanimated|worklets)/plugin/",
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
        configFile: "./test/native/support/babel.config.cjs",
        caller: { name: "metro", bundler: "metro", engine: "hermes", platform },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${compiled.join("|")})`,
    `/node_modules/(${runAsTheyAre.join("|")})`,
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

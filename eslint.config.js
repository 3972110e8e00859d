import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import importSort from "eslint-plugin-simple-import-sort";

const tests = ["test/**", "**/*.test.ts"];

const ban = (regex, message) => ({ regex, message });
const banValues = (regex, message) => ({ regex, message, allowTypeImports: true });

const barrels = banValues(
  "^(lucide-react-native|date-fns|date-fns/locale|@expo-google-fonts/inter|libphonenumber-js)$",
  "Import the one part that you need: the barrel adds megabytes to the app.",
);
const tooling = ban(
  "(^|/)(dev|test|bench|scripts)/|^@placecard/dev",
  "What ships knows nothing of dev/, test/ or bench/.",
);
const apps = ban("^@placecard/(api|mobile)|/apps/|^@/", "Packages do not import apps.");
const serverSide = ban("^@placecard/(api|database)|^node:|^pg$", "This code runs on phones.");
const appRoutes = ban(
  "^@/app/|(^|/)\\.\\./app/",
  "Routes import features, not the other way round.",
);
const features = ban(
  "(^@|\\.\\.)/features/",
  "Features import shared code, not the other way round.",
);

/** Imports point one way: dev, test and bench → apps → packages; routes → features → shared. */
const boundaries = [
  ["packages/**", [apps]],
  [
    "packages/{domain,brand}/**",
    [apps, serverSide, ban("^(react|expo)", "Rules are pure: no React, no device.")],
  ],
  ["apps/api/**", [ban("^@placecard/mobile|/mobile/|^@/", "The server does not import the app.")]],
  ["apps/mobile/src/**", [serverSide]],
  ["apps/mobile/src/features/**", [serverSide, appRoutes]],
  ["apps/mobile/src/shared/**", [serverSide, appRoutes, features]],
].map(([files, patterns]) => ({
  files: [`${files}/*.{ts,tsx}`],
  rules: {
    "@typescript-eslint/no-restricted-imports": [
      "error",
      { patterns: [barrels, tooling, ...patterns] },
    ],
  },
}));

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/expo-env.d.ts", "test-results", "data"]),
  expo,
  {
    plugins: { "import-sort": importSort },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      "import-sort/imports": "error",
      "import-sort/exports": "error",
      // The type check and the test runners find these, many times faster.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    // hono/jsx writes HTML once, with HTML's own attribute names.
    files: ["apps/api/**/*.tsx"],
    rules: { "react/jsx-key": "off", "react/no-unknown-property": "off" },
  },
  boundaries,
);

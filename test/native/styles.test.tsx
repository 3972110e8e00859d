import { execFileSync } from "node:child_process";

import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";

test("digits that must line up are given one width on a phone too", () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "--content", "src/shared/components/ui/text.tsx"],
    { cwd: "apps/mobile", env: { NATIVEWIND_OS: process.env.EXPO_OS }, stdio: "pipe" },
  );

  expect(JSON.stringify(cssToReactNativeRuntime(css).rules["tabular-nums"])).toMatch(
    /fontVariant\W+tabular-nums/,
  );
});

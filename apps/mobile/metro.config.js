const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// The project is the folder that Expo runs in, so another entry point can use this file as it is.
module.exports = withNativeWind(getDefaultConfig(process.cwd()), {
  input: path.join(__dirname, "src/global.css"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});

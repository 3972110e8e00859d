const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// The project is the folder that Expo runs in, so another entry point can use this file as it is.
const config = getDefaultConfig(process.cwd());

// A module runs when it is first used, so that a start waits only for what its first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: path.join(__dirname, "src/global.css"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});

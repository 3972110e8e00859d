const app = require("@placecard/mobile/babel.config.js");

const [[expo, options], nativewind] = app.presets;

// As under Metro's inline requires, a module is loaded when first used. Much of a library never is.
const plain = { lazyImports: () => true, reanimated: false };

module.exports = {
  presets: [[expo, plain]],
  overrides: [
    // NativeWind's preset brings the slow plugin for worklets, which only Reanimated's users need.
    {
      test: /apps.mobile|@gorhom|animations-reanimated/,
      presets: [[expo, { ...plain, ...options }], nativewind],
    },
    // A test's imports add hooks, which must be there before it starts.
    { test: /test.native/, presets: [expo] },
  ],
};

const { expo } = require("@placecard/mobile/app.json");

// The app's own config, with its pictures found from this folder and no routes folder to type.
module.exports = {
  ...JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../../apps/mobile/assets/')),
  experiments: {},
};

module.exports = require("@placecard/mobile/metro.config.js");

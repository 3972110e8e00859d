module.exports = require("@placecard/mobile/tailwind.config.js");

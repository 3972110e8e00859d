module.exports = require("@placecard/mobile/babel.config.js");

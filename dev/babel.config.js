// Expo reads the Babel configuration from the project directory only.
module.exports = require("../babel.config");

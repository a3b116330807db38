const appConfig = require("../app.config");

module.exports = { ...appConfig, platforms: [...appConfig.platforms, "web"] };

const { TestEnvironment } = require("jest-environment-node");

/**
 * Adds `setTimeZone(name)`. A test's own `process.env` is a copy, so only code outside the sandbox
 * can set TZ.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.initialTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};

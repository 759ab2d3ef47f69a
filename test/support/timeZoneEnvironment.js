const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds a global `setTimeZone(name)` whose effect ends with the current test. A test cannot assign
 * `TZ` itself because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name !== 'test_done') return;
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
  }
};

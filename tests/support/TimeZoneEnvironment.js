const { TestEnvironment } = require('jest-environment-node');

/** Adds a global `setTimeZone`. A test's `process.env` is a copy, where TZ has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  defaultTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = this.defaultTimeZone;
  }
};

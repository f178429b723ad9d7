const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test sees a copy of `process.env`, so only its environment can change the time zone. */
module.exports = class extends ReactNativeEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeout = (...args) => {
      const timeout = setTimeout(...args);
      this.timeouts.push(timeout);
      return timeout;
    };
  }

  /** gifted-charts never cancels its timeouts, and one that fires after teardown crashes the worker. */
  async teardown() {
    this.timeouts.forEach(clearTimeout);
    await super.teardown();
  }

  /** Every test starts in one zone with daylight saving time, whatever the machine's is. */
  handleTestEvent(event) {
    if (event.name === 'setup' || event.name === 'test_done') {
      process.env.TZ = 'Europe/Paris';
    }
  }
};

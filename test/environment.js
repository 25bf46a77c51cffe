const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// Tests see a copy of process.env, so only the environment can change the time zone.
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes the parts of Node that the phone presets replace or cannot resolve. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeHost = { fetch, require, environment: process.env };
  }
};

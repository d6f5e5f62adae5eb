const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Exposes the parts of Node that the phone presets replace or cannot resolve. It also ends the app
 * with its test file: a timer or a response that arrived later would crash the Jest worker.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  isRunning = true;

  async setup() {
    await super.setup();
    const fetchWhileRunning = (...args) =>
      fetch(...args).finally(() => this.isRunning || new Promise(() => {}));
    this.global.nodeHost = { fetch: fetchWhileRunning, require, environment: process.env };

    for (const name of ['setTimeout', 'setInterval', 'setImmediate']) {
      const schedule = this.global[name];
      this.global[name] = (callback, ...args) =>
        schedule((...callbackArgs) => this.isRunning && callback(...callbackArgs), ...args);
    }
  }

  async teardown() {
    this.isRunning = false;
    await super.teardown();
  }
};

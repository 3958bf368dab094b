const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

// jest kills a worker, with a warning, unless it exits within 500 ms. Node needs longer to free a
// heap that has held the app, and `process.exit` skips that step. A leaked handle is still
// reported, because `beforeExit` fires only when the event loop is empty.
process.once("beforeExit", () => process.exit());

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timers = new Set();

  async setup() {
    await super.setup();
    // The native presets have no network, so tests borrow Node's from outside jest's sandbox.
    this.global.nodeRuntime = { require, Blob: globalThis.Blob, FormData: globalThis.FormData };

    this.global.setTimeout = (...args) => {
      const timer = globalThis.setTimeout(...args);
      this.timers.add(timer);
      return timer;
    };
  }

  // react-query reschedules a timer for as long as a write is pending, which would keep jest alive.
  async teardown() {
    this.timers.forEach((timer) => globalThis.clearTimeout(timer));
    await super.teardown();
  }
};

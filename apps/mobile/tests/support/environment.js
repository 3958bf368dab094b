const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** The native presets have no network, so tests borrow Node's from outside jest's sandbox. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeRuntime = { require, Blob: globalThis.Blob, FormData: globalThis.FormData };
  }
};

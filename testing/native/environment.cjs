const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

// Jest's sandbox has no network. `host` hands it Node's, and a real stand-in to talk to.
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.host = {
      ...(await import("../standIn.js")),
      ...(await import("../device.js")),
    };
  }
};

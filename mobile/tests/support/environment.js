const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Hands Node's own networking in, since jest-expo replaces it with stubs. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworking = {
      fetch,
      Request,
      Response,
      Headers,
      FormData,
      AbortController,
      AbortSignal,
      URL,
      URLSearchParams,
    };
  }
};

const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env")

/** Hands the tests what only works outside Jest's sandbox: Node's own network, and sharp. */
module.exports = class extends ReactNativeEnvironment {
  constructor(...options) {
    super(...options)
    this.global.host = { fetch, FormData, Blob, sharp: (...input) => require("sharp")(...input) }
  }
}

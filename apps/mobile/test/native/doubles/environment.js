const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env")

const SAMPLE_FILES = "../../../../backend/test/support/sample-files.ts"
let sampleFiles

/** Hands the tests what only works outside Jest's sandbox: Node's own network, and sharp. */
module.exports = class extends ReactNativeEnvironment {
  constructor(...options) {
    super(...options)
    this.global.host = {
      fetch,
      FormData,
      Blob,
      sharp: (...input) => require("sharp")(...input),
      sampleFiles: () => (sampleFiles ??= require("tsx/cjs/api").require(SAMPLE_FILES, __filename)),
    }
  }
}

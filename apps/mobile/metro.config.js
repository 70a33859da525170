const { getDefaultConfig } = require("expo/metro-config")
const { withUniwindConfig } = require("uniwind/metro")
const { copyWebVendorFiles } = require("./scripts/web-vendor-files")

copyWebVendorFiles()

const config = getDefaultConfig(__dirname)

// The address is compiled into the bundle, so a build for another server must not reuse the cache.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_SERVER_URL ?? ""}`

module.exports = withUniwindConfig(config, {
  cssEntryFile: "./global.css",
  dtsFile: "./uniwind-types.d.ts",
})

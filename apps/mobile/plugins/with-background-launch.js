const { CodeGenerator, withAppDelegate } = require("expo/config-plugins")

// A development build is left out because its launcher must choose the bundle first.
const START_JAVASCRIPT = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default())
#endif`

/**
 * With scenes, Expo starts JavaScript only when a window connects, and none does when iOS launches
 * the app for a geofence exit. This starts it at every launch. A later window joins the same runtime.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "background-launch",
      src: mod.modResults.contents,
      newSrc: START_JAVASCRIPT,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: "//",
    }).contents
    return mod
  })

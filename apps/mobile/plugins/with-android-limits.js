const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins")

const WRITE_STORAGE = "android.permission.WRITE_EXTERNAL_STORAGE"

/** The limits that app.config.ts has no field for. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults
    // The debug manifest overrides this, so development builds still reach Metro.
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$["android:usesCleartextTraffic"] = "false"

    // expo-image-picker won't open the camera without this up to Android 9, so it ends there.
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== WRITE_STORAGE),
      {
        $: {
          "android:name": WRITE_STORAGE,
          "android:maxSdkVersion": "28",
          "tools:node": "replace",
        },
      },
    ]
    return mod
  })

/// <reference types="node" />
import type * as Domain from "@cwc/domain"
import type { ExpoConfig } from "expo/config"
import { withDangerousMod } from "expo/config-plugins"
import { require as requireTypeScript } from "tsx/cjs/api"
import type * as ServerOrigin from "./services/device/server-origin"

// Expo compiles this file alone, not the TypeScript that it imports.
const { APP_SCHEME }: typeof Domain = requireTypeScript("@cwc/domain", __filename)
const { serverOrigin }: typeof ServerOrigin = requireTypeScript(
  "./services/device/server-origin.ts",
  __filename,
)

const APP_ID = process.env.APP_ID ?? "uk.constructionworkercheck.app"
const isDevelopment = process.env.APP_VARIANT === "development"

const CAMERA_PURPOSE =
  "The camera scans the QR code at the site entrance, and photographs receipts and certification cards."
const LOCATION_PURPOSE =
  "Your location is read once when you check in and once when you check out, to confirm that you were on site."
const BACKGROUND_LOCATION_PURPOSE =
  "This signs you out when you leave the site, so that the fire roll call stays right. You are not tracked."

const config: ExpoConfig = {
  name: "Construction Worker Check",
  slug: "construction-worker-check",
  version: "0.2.0",
  scheme: APP_SCHEME,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  experiments: { reactCompiler: true },
  web: { output: "single", favicon: "./assets/favicon.png", lang: "en-GB" },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#171717",
    },
    // Without this, Android crashes the app on its first geofence event.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: [
      "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    // Manifest changes run last to first, and this one must have the last word.
    "./plugins/with-android-limits",
    "./plugins/with-no-backups",
    "@config-plugins/react-native-pdf",
    "expo-background-task",
    "expo-task-manager",
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-camera",
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: "You choose which photos to attach as receipts or certification cards.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: "#ffffff",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#121212" },
      },
    ],
  ],
}

function checkServerAddress(): void {
  serverOrigin(process.env.EXPO_PUBLIC_SERVER_URL, { allowHttp: isDevelopment })
}

/** A wrong address stops any build. A missing one stops only a phone's: the web needs none. */
function withServerAddress(base: ExpoConfig, platform: "android" | "ios"): ExpoConfig {
  return withDangerousMod(base, [
    platform,
    (mod) => {
      checkServerAddress()
      return mod
    },
  ])
}

if (process.env.EXPO_PUBLIC_SERVER_URL) checkServerAddress()

export default withServerAddress(withServerAddress(config, "android"), "ios")

/// <reference types="node" />

import type * as Domain from "@cwc/domain"
import type { ExpoConfig } from "expo/config"
import { withDangerousMod } from "expo/config-plugins"
import { require as requireTypeScript } from "tsx/cjs/api"
import manifest from "./package.json"
import type * as ServerOrigin from "./services/device/server-origin"

// Expo compiles this file alone, not the TypeScript that it imports.
const { APP_SCHEME, GATE_PATH, INVITE_PATH, LANGUAGES, phrase, translatorFor }: typeof Domain =
  requireTypeScript("@cwc/domain", __filename)
const { serverOrigin }: typeof ServerOrigin = requireTypeScript(
  "./services/device/server-origin.ts",
  __filename,
)

const APP_ID = process.env.APP_ID ?? "uk.constructionworkercheck.app"
const isDevelopment = process.env.APP_VARIANT === "development"

const BUILD_NUMBER = process.env.APP_BUILD_NUMBER?.trim() || "1"
if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER))
  throw new Error("APP_BUILD_NUMBER must be a whole number from 1 to 999999999.")

const serverAddress = (): string =>
  serverOrigin(process.env.EXPO_PUBLIC_SERVER_URL, { allowHttp: isDevelopment })
const server = process.env.EXPO_PUBLIC_SERVER_URL ? new URL(serverAddress()) : null
// Both systems verify the server's links over https only.
const linkHosts = server?.protocol === "https:" ? [server.hostname] : []

const CAMERA_PURPOSE = phrase(
  "The camera scans the QR code at the site entrance, and photographs receipts and certification cards.",
)
const PHOTOS_PURPOSE = phrase(
  "You choose which photos to attach as receipts or certification cards.",
)
const LOCATION_PURPOSE = phrase(
  "Your location is read once when you check in and once when you check out, to confirm that you were on site.",
)
const BACKGROUND_LOCATION_PURPOSE = phrase(
  "This signs you out when you leave the site, so that the fire roll call stays right. You are not tracked.",
)
// The App Store refuses a build without this, because expo-location links CoreMotion.
const MOTION_PURPOSE = phrase(
  "This app never asks for your motion activity. Its location library is able to, so iOS needs this notice.",
)

/** iOS shows these in its own dialogs, in the phone's language. Android uses its own words. */
function purposesIn(language: Domain.Language): Record<string, string> {
  const { t } = translatorFor(language)
  return {
    NSCameraUsageDescription: t(CAMERA_PURPOSE),
    NSPhotoLibraryUsageDescription: t(PHOTOS_PURPOSE),
    NSLocationWhenInUseUsageDescription: t(LOCATION_PURPOSE),
    NSLocationAlwaysAndWhenInUseUsageDescription: t(BACKGROUND_LOCATION_PURPOSE),
    NSMotionUsageDescription: t(MOTION_PURPOSE),
  }
}

const config: ExpoConfig = {
  name: "Construction Worker Check",
  slug: "construction-worker-check",
  version: manifest.version,
  scheme: APP_SCHEME,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  experiments: { reactCompiler: true },
  web: { output: "single", favicon: "./assets/favicon.png", lang: "en-GB" },
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, { ios: purposesIn(code) }])),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID?.trim().toUpperCase(),
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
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
    versionCode: Number(BUILD_NUMBER),
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [
        { scheme: "https", host, path: GATE_PATH },
        { scheme: "https", host, pathPrefix: `/${INVITE_PATH}/` },
      ],
    })),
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
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "./plugins/with-background-launch",
    "./plugins/with-links-opened-once",
    "./plugins/with-no-backups",
    "./plugins/with-safe-pdf-close",
    "./plugins/with-release-signing",
    // The debug manifest allows cleartext again, so development builds still reach Metro.
    [
      "expo-build-properties",
      { android: { usesCleartextTraffic: false }, ios: { enableSceneSupport: true } },
    ],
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
        photosPermission: PHOTOS_PURPOSE,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_PURPOSE,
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

/** A wrong address stops any build. A missing one stops only a phone's: the web needs none. */
function withServerAddress(base: ExpoConfig, platform: "android" | "ios"): ExpoConfig {
  return withDangerousMod(base, [
    platform,
    (mod) => {
      serverAddress()
      return mod
    },
  ])
}

export default withServerAddress(withServerAddress(config, "android"), "ios")

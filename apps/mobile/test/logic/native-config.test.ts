import { execFile } from "node:child_process"
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs"
import { createRequire } from "node:module"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { fileURLToPath } from "node:url"
import { promisify } from "node:util"
import { APP_SCHEME, LANGUAGE_FILES, LANGUAGES } from "@cwc/domain"
import { afterAll, beforeAll, describe, expect, test } from "vitest"

const require = createRequire(import.meta.url)
const { AndroidConfig } = require("expo/config-plugins")
const plist = createRequire(require.resolve("expo/config-plugins"))("@expo/plist").default

const APP = fileURLToPath(new URL("../..", import.meta.url))
const MODULES = join(APP, "../../node_modules")
const IOS_APP = "ios/ConstructionWorkerCheck"

const ANDROID_PERMISSIONS = {
  ACCESS_BACKGROUND_LOCATION: "auto sign-out",
  ACCESS_COARSE_LOCATION: "Android grants precise location only alongside it",
  ACCESS_FINE_LOCATION: "the fix at check-in and check-out",
  ACCESS_NETWORK_STATE: "syncing when the connection returns",
  ACCESS_WIFI_STATE: "expo-network",
  CAMERA: "the gate code and receipts",
  INTERNET: "the company's server",
  RECEIVE_BOOT_COMPLETED: "geofence events crash the app without it",
  VIBRATE: "haptics",
  WAKE_LOCK: "background sync",
}

const IOS_PURPOSES = [
  "NSCameraUsageDescription",
  "NSLocalNetworkUsageDescription",
  "NSLocationAlwaysAndWhenInUseUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription",
]

// The native projects are generated in a copy, with no SDK, so that the app's folder stays clean.
const project = mkdtempSync(join(tmpdir(), "cwc-native-"))
const generated = (path: string) => readFileSync(join(project, path), "utf8")

const FIRM = {
  APP_ID: "com.example.checkin",
  APP_BUILD_NUMBER: "42",
  APPLE_TEAM_ID: "ABCDE12345",
  ANDROID_KEYSTORE_PASSWORD: "a-password-for-tests",
}

function prebuild(serverUrl: string, settings = {}) {
  const template = join(MODULES, "expo/template.tgz")
  return promisify(execFile)(
    process.execPath,
    [join(APP, "scripts/expo-offline.js"), "prebuild", "--no-install", "--template", template],
    {
      cwd: project,
      env: {
        ...process.env,
        ...FIRM,
        ...settings,
        CI: "1",
        APP_VARIANT: "",
        EXPO_PUBLIC_SERVER_URL: serverUrl,
      },
    },
  )
}

async function manifestAt(path: string) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest
}

function packagesIn(folder: string): string[] {
  if (!existsSync(folder)) return []
  return readdirSync(folder).flatMap((name) => {
    const path = join(folder, name)
    return name.startsWith("@")
      ? packagesIn(path)
      : [path, ...packagesIn(join(path, "node_modules"))]
  })
}

const permissionsIn = (manifest: any): Record<string, string>[] =>
  (manifest["uses-permission"] ?? []).map(({ $ }: any) => $)

const appManifest = () => manifestAt(join(project, "android/app/src/main/AndroidManifest.xml"))

beforeAll(() => {
  for (const path of ["app.config.ts", "package.json", "assets", "plugins", "services/device"]) {
    cpSync(join(APP, path), join(project, path), { recursive: true })
  }
  symlinkSync(MODULES, join(project, "node_modules"), "junction")
})
afterAll(() => rmSync(project, { recursive: true }))

test.each([
  ["plain http", "http://check.example.com", /must start with https/],
  ["an address with a path", "https://check.example.com/app", /with no path/],
  ["no address", "", /Set EXPO_PUBLIC_SERVER_URL/],
])("a release build refuses %s", async (_name, serverUrl, message) => {
  await expect(prebuild(serverUrl)).rejects.toThrow(message)
})

test("a build number that the stores would refuse stops the build", async () => {
  const building = prebuild("https://check.example.com", { APP_BUILD_NUMBER: "1.2" })
  await expect(building).rejects.toThrow(/APP_BUILD_NUMBER must be a whole number/)
})

test("the background time module is linked into the iOS app", async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [join(MODULES, "expo/bin/autolinking"), "resolve", "--platform", "apple", "--json"],
    { cwd: APP },
  )
  const linked = JSON.parse(stdout).modules.find(
    (each: any) => each.packageName === "background-time",
  )
  expect(linked.pods).toMatchObject([{ podName: "BackgroundTime" }])
  expect(JSON.stringify(linked.modules)).toContain("BackgroundTimeModule")
})

describe("a release build", () => {
  beforeAll(async () => void (await prebuild("https://check.example.com")), 180_000)

  test("asks Android for the listed permissions only, once libraries' manifests merge in", async () => {
    const libraries = packagesIn(MODULES)
      .map((path) => join(path, "android/src/main/AndroidManifest.xml"))
      .filter(existsSync)
    const fromLibraries = (await Promise.all(libraries.map(manifestAt))).flatMap(permissionsIn)
    const own = permissionsIn(await appManifest())
    expect(fromLibraries).not.toEqual([])

    const merged = new Set([...fromLibraries, ...own].map((entry) => entry["android:name"]))
    for (const entry of own)
      if (entry["tools:node"] === "remove") merged.delete(entry["android:name"])
    expect([...merged].sort()).toEqual(
      Object.keys(ANDROID_PERMISSIONS).map((name) => `android.permission.${name}`),
    )
  })

  test("on Android has no backup, no transfer and no cleartext", async () => {
    const manifest = await appManifest()
    expect(manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/no_data_extraction",
      "android:usesCleartextTraffic": "false",
    })

    const rules = generated("android/app/src/main/res/xml/no_data_extraction.xml")
    for (const route of ["cloud-backup", "device-transfer"]) {
      const section = rules.split(route)[1]!
      const excluded = Array.from(section.matchAll(/<exclude domain="(\w+)"/g), (match) => match[1])
      expect(excluded).toEqual(["root", "file", "database", "sharedpref", "external"])
    }
  })

  test.each(LANGUAGES.slice(1))("gives iOS each purpose of a release build in %s", (language) => {
    const info = plist.parse(generated(`${IOS_APP}/Info.plist`))
    const strings = generated(`${IOS_APP}/Supporting/${language}.lproj/InfoPlist.strings`)
    for (const key of IOS_PURPOSES.filter((purpose) => !purpose.includes("LocalNetwork")))
      expect(strings).toContain(`${key} = "${LANGUAGE_FILES[language].phrases[info[key]]}";`)
  })

  test("asks iOS for the listed permissions only, each in our own words", () => {
    const info = plist.parse(generated(`${IOS_APP}/Info.plist`))
    const purposes = Object.keys(info).filter((key) => key.endsWith("UsageDescription"))
    expect(purposes.sort()).toEqual(IOS_PURPOSES)
    expect(purposes.filter((key) => info[key].includes("PRODUCT_NAME"))).toEqual([])
    expect(info.UIBackgroundModes.sort()).toEqual(["fetch", "location", "processing"])
    // The local network is for development builds: a build step takes it out of the others.
    expect(generated(`${IOS_APP}.xcodeproj/project.pbxproj`)).toContain(
      "Delete :NSLocalNetworkUsageDescription",
    )
  })

  test("on iOS uses scenes, and starts JavaScript even when no scene connects", () => {
    const { UISceneConfigurations } = plist.parse(
      generated(`${IOS_APP}/Info.plist`),
    ).UIApplicationSceneManifest
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ])
    const delegate = generated(`${IOS_APP}/AppDelegate.swift`)
    expect(delegate).toContain("ExpoAppDelegate, ExpoReactNativeFactoryProvider")
    expect(delegate).toMatch(
      /reactNativeFactory = factory[^}]*initializeReactHost\([^}]*return super/,
    )
    expect(delegate).not.toContain("startReactNative")
    const header = join(MODULES, "react-native/Libraries/AppDelegate/RCTRootViewFactory.h")
    expect(readFileSync(header, "utf8")).toMatch(
      /initializeReactHostWithLaunchOptions:[^:;]*bundleConfiguration:[^:;]*devMenuConfiguration:[^:;]*;/,
    )
  })

  test("claims the server's invite and gate links, and no other address", async () => {
    expect(plist.parse(generated(`${IOS_APP}/ConstructionWorkerCheck.entitlements`))).toEqual({
      "com.apple.developer.associated-domains": ["applinks:check.example.com"],
    })
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow({
      manifest: await appManifest(),
    })
    const claims = activity["intent-filter"].flatMap(({ $, data = [] }: any) =>
      data.map((entry: any) => ({ ...entry.$, verified: $?.["android:autoVerify"] })),
    )
    const site = {
      "android:scheme": "https",
      "android:host": "check.example.com",
      verified: "true",
    }
    expect(claims).toEqual([
      { "android:scheme": APP_SCHEME },
      { ...site, "android:path": "/gate" },
      { ...site, "android:pathPrefix": "/invite/" },
    ])
    expect(generated("android/app/src/main/java/com/example/checkin/MainActivity.kt")).toMatch(
      /LAUNCHED_FROM_HISTORY[^}]*intent\.data = null[^}]*super\.onCreate/,
    )
  })

  test("takes its build number and signing from settings, and writes down no password", () => {
    const gradle = generated("android/app/build.gradle")
    expect(gradle).toContain("versionCode 42")
    expect(gradle.match(/signingConfig =? ?signingConfigs\.\w+/g)!.at(-1)).toMatch(/release$/)
    expect(gradle).not.toContain(FIRM.ANDROID_KEYSTORE_PASSWORD)
    expect(plist.parse(generated(`${IOS_APP}/Info.plist`)).CFBundleVersion).toBe("42")
    expect(generated(`${IOS_APP}.xcodeproj/project.pbxproj`)).toMatch(
      /DEVELOPMENT_TEAM = "?ABCDE12345/,
    )
  })

  test("on iOS has no backup, no file sharing and no cleartext", () => {
    const info = plist.parse(generated(`${IOS_APP}/Info.plist`))
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    })
    expect(info.UIFileSharingEnabled).toBeUndefined()
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true)
    expect(generated(`${IOS_APP}/AppDelegate.swift`)).toMatch(
      /isExcludedFromBackup = true[^}]*return super\.application\(application, didFinishLaunching/,
    )
  })
})

import { readdirSync, readFileSync } from "node:fs"
import { join, relative } from "node:path"
import { fileURLToPath } from "node:url"
import { expect, test } from "vitest"

const APP = fileURLToPath(new URL("../..", import.meta.url))
const NOT_SOURCE = ["node_modules", "dist", "public", "test", "android", "ios", ".expo"]

const TRACKING_APIS =
  /watch(Position|Heading|MotionActivity)|startLocationUpdates|getLastKnownPosition|installWebGeolocationPolyfill|\.geolocation\b/

function sourceIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const path = join(folder, entry.name)
    if (entry.isDirectory()) return NOT_SOURCE.includes(entry.name) ? [] : sourceIn(path)
    return /\.[cm]?[jt]sx?$/.test(entry.name) ? [path] : []
  })
}

const filesMatching = (pattern: RegExp) =>
  sourceIn(APP)
    .filter((path) => pattern.test(readFileSync(path, "utf8")))
    .map((path) => relative(APP, path).replaceAll("\\", "/"))

test("no continuous-tracking API appears in the app", () => {
  expect(filesMatching(TRACKING_APIS)).toEqual([])
})

test("one file reads a position, and only it and the geofence can reach location at all", () => {
  expect(filesMatching(/getCurrentPosition/)).toEqual(["services/device/location.ts"])
  expect(filesMatching(/(from |require\(|import\()"expo-location"/)).toEqual([
    "services/device/geofence.ts",
    "services/device/location.ts",
  ])
})

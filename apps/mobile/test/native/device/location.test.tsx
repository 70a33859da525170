import { describe, expect, jest, test } from "@jest/globals"
import { Platform } from "react-native"
import { phone } from "../doubles/phone"

const location = () => require("@/services/device/location")
const geofence = () => require("@/services/device/geofence")
const wake = () => require("@/services/device/background-wake")

const GATE = { lat: 51.5, lng: -0.1, accuracyM: 12 }
const FENCE = { lat: 51.5, lng: -0.1, radiusM: 150 }
const isIos = Platform.OS === "ios"

async function askForLocation() {
  await location().requestForegroundLocation()
  await location().requestBackgroundLocation()
  return location().locationAccess()
}

describe("permission", () => {
  test("is asked for in two steps, and reads no position", async () => {
    expect(await askForLocation()).toEqual({
      foreground: "granted",
      background: "granted",
      precise: true,
      servicesOn: true,
    })
    expect([phone.prompts, phone.locationReads]).toEqual([["location", "backgroundLocation"], 0])
  })

  test("a refusal is blocked once the system will not ask again", async () => {
    phone.answers.location = "deny"
    expect((await askForLocation()).foreground).toBe(isIos ? "blocked" : "denied")
    expect((await askForLocation()).foreground).toBe("blocked")
  })

  test("approximate location is granted but not precise", async () => {
    phone.answers.location = "approximate"
    expect(await askForLocation()).toMatchObject({ foreground: "granted", precise: false })
  })

  test("'Allow once' on iOS leaves no background location", async () => {
    phone.answers.location = "allow-once"
    expect((await askForLocation()).background).toBe(isIos ? "blocked" : "granted")
  })

  test("after 'Allow once' has lapsed, both questions can be asked again", async () => {
    phone.answers.location = "allow-once"
    await askForLocation()
    await phone.kill()
    phone.permissions.location = "undetermined"
    phone.answers.location = "allow"
    await location().requestForegroundLocation()
    expect((await location().locationAccess()).background).not.toBe("blocked")
    expect((await askForLocation()).background).toBe("granted")
  })
})

describe("one fix", () => {
  test("carries the time that the system took it", async () => {
    await askForLocation()
    phone.position = { ...GATE, ageMs: 600_000, mocked: true }
    const { fix, takenAt } = await location().readOneFix(5000)
    expect(fix).toEqual(isIos ? GATE : { ...GATE, mocked: true })
    expect(Date.now() - takenAt).toBeGreaterThanOrEqual(600_000)
    expect(phone.locationReads).toBe(1)
  })

  test("of unknown accuracy proves nothing", async () => {
    await askForLocation()
    phone.position = { ...GATE, accuracyM: null }
    expect((await location().readOneFix(5000)).fix.accuracyM).toBeGreaterThan(10_000_000)
  })

  test("is null, with no dialog, without permission, with location off, or when it hangs", async () => {
    phone.position = GATE
    expect(await location().readOneFix(5000)).toBeNull()
    phone.permissions.location = "granted"
    phone.locationServicesOn = false
    expect(await location().readOneFix(5000)).toBeNull()
    phone.locationServicesOn = true
    phone.position = "hangs"
    expect(await location().readOneFix(10)).toBeNull()
    expect(phone.prompts).toEqual([])
  })
})

describe("the geofence", () => {
  test("starts a killed app for an exit, and again only once re-armed", async () => {
    const onExit = jest.fn(async () => {})
    phone.entry = () => geofence().onGeofenceExit(onExit)
    await phone.launch()
    await askForLocation()
    await geofence().armGeofence(FENCE)
    expect(phone.fence).toMatchObject({ latitude: 51.5, radius: 150, notifyOnEnter: false })

    await phone.kill()
    expect([await phone.leaveGeofence(), await phone.leaveGeofence()]).toEqual([true, false])
    await geofence().armGeofence(FENCE)
    await phone.leaveGeofence()
    expect(onExit).toHaveBeenCalledTimes(2)
  })

  test("ignores an entry and a system error", async () => {
    const onExit = jest.fn(async () => {})
    geofence().onGeofenceExit(onExit)
    const [task] = phone.process.tasks.values()
    await task!({ data: { eventType: 1 }, error: null })
    await task!({ data: null, error: { message: "Geofence not available" } })
    expect(onExit).not.toHaveBeenCalled()
  })

  test("is removed even after permission is revoked, and removing none is fine", async () => {
    await askForLocation()
    await geofence().armGeofence(FENCE)
    phone.permissions.backgroundLocation = "blocked"
    await geofence().disarmGeofence()
    expect(phone.fence).toBeNull()
    await expect(geofence().disarmGeofence()).resolves.toBeUndefined()
  })
})

test("a background wake starts a killed app and tells the system how it went", async () => {
  const onWake = jest.fn(async () => {}).mockRejectedValueOnce(new Error("No signal"))
  phone.entry = () => wake().onBackgroundWake(onWake)
  await phone.launch()
  await wake().scheduleBackgroundWake()
  await phone.kill()
  expect([await phone.wakeInBackground(), await phone.wakeInBackground()]).toEqual([2, 1])
})

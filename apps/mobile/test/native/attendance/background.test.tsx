import { expect, test } from "@jest/globals"
import { Platform } from "react-native"
import {
  checkInAt,
  eventually,
  holdReplies,
  openTab,
  outsideBy,
  phone,
  press,
  restart,
  see,
} from "../support/app"
import { atTheGate, HOUR, onSite } from "../support/attendance"

const isIos = Platform.OS === "ios"

test("a pocketed iPhone holds background time until its check-in is sent, and no longer", async () => {
  const { site } = await atTheGate()
  const held = holdReplies("POST /attendance")
  await checkInAt(site)
  await phone.lock()
  await eventually(() => expect(held.count).toBe(1))
  expect(phone.process.backgroundTime.size > 0).toBe(isIos)
  held.release()
  await see("All synced")
  await eventually(() => expect(phone.process.backgroundTime.size).toBe(0))
})

test("after a refusal and a restart, iOS offers Settings and Android asks again", async () => {
  phone.answers.backgroundLocation = "deny"
  await atTheGate()
  await restart()
  await press(/^Set up location/)
  await press(isIos ? "Open settings" : "Allow all the time")
  const timesAsked = () => phone.prompts.filter((name) => name === "backgroundLocation").length
  await eventually(() =>
    expect([phone.settingsOpened, timesAsked()]).toEqual(isIos ? [1, 1] : [0, 2]),
  )
})

test("the shared log explains what happened while the app was closed, with no position or secret", async () => {
  const { worker, site } = await onSite()
  await phone.kill()
  await phone.passTime(HOUR)
  for (const position of [outsideBy(200, 2500), outsideBy(200)]) {
    phone.position = position
    await phone.leaveGeofence()
  }
  await restart()
  await openTab("Profile")
  await press(/^Activity log/)
  expect(phone.shared).toEqual([])
  await press("Share the log")
  await eventually(() => expect(phone.shared).toHaveLength(1))

  const log = new TextDecoder().decode(phone.shared[0]!.bytes).replace(/^\S+ /gm, "")
  expect(log).toMatch(/fence.watching.*accuracyM=2500.*not-proved.*verdict=left/s)
  expect(log).toMatch(/queue.*checkIn.*queue.*checkOut.*background=granted/s)
  expect(log).not.toMatch(/\d\.\d{3}|[\w-]{20}|Sam|Example/)
  for (const secret of [site.qrToken, worker.email]) expect(log).not.toContain(secret)
})

test("the log keeps its last 400 lines, and those that met a full disk", async () => {
  const { createDecisionLog } = require("@/services/decision-log")
  const { files } = require("@/services/device/files")
  const log = createDecisionLog({ pathTo: (name: string) => name, write: files.write }, files)
  for (let count = 0; count < 500; count++) log.note("event", { count, long: "x".repeat(999) })
  await log.flush()
  phone.diskFull = true
  log.note("during")
  await log.flush()
  phone.diskFull = false
  await log.flush()

  const stored = await files.read("activity-log.txt")
  const lines = new TextDecoder().decode(stored).split("\n")
  expect([lines.length, stored.length < 65_000]).toEqual([400, true])
  expect(lines.slice(-2).join()).toMatch(/count=499.*during$/)
})

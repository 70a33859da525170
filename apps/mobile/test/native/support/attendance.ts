import { expect } from "@jest/globals"
import { screen } from "@testing-library/react-native"
import { checkInAt, eventually, listOn, phone, reachHome, see, seed } from "./app"

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE

const REMINDER = "Remember to check out when you leave"

export const visitsOf = (worker: any) => listOn(worker, "/attendance")
export const fenceIsUp = () => eventually(() => expect(phone.fence?.spent).toBe(false))
export const fenceIsDown = () => eventually(() => expect(phone.fence).toBeNull())
export const seeReminder = () => see(REMINDER)
export const seeNoReminder = () => eventually(() => expect(screen.queryByText(REMINDER)).toBeNull())

/** Signed in and on Home, not yet checked in. */
export async function atTheGate() {
  const seeded = await seed()
  await reachHome(seeded.worker)
  return seeded
}

/** Checked in, with nothing left to send. */
export async function onSite() {
  const seeded = await atTheGate()
  await checkInAt(seeded.site)
  await see("All synced")
  return seeded
}

export async function namesOnRollCall({ company, site }: any, list = "onSite") {
  const rollCall = await company.admin.get(`/admin/sites/${site.id}/roll-call`)
  return rollCall[list].map((row: any) => row.fullName)
}

export async function leaveAndReturn() {
  await phone.background()
  await phone.foreground()
}

/** Keeps every location read waiting until the returned function is called. */
export function holdFixes() {
  let release = () => {}
  phone.fixDelay = new Promise((resolve) => (release = resolve))
  return () => release()
}

/** Lets whatever the app has already set going run as far as it can without the network. */
export const settle = () => new Promise((resolve) => setImmediate(resolve))

/** Sets the phone's clock to that time, so many days ago. The server's stays. */
export function setClock(daysAgo: number, hours: number, minutes: number) {
  phone.clockOffsetMs = 0
  const then = new Date()
  then.setDate(then.getDate() - daysAgo)
  phone.clockOffsetMs = then.setHours(hours, minutes, 0, 0) - Date.now()
}

/** With the flags that only the office sees, newest first. */
export const officeRecords = async (company: any): Promise<any[]> =>
  (await company.admin.get("/admin/attendance")).items

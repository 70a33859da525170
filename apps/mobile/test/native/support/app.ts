/**
 * Steps for tests of the whole app, against the one real server that the run shares.
 *
 *   const { company, worker, site } = await seed()   // a company of the test's own
 *   await reachHome(worker)                          // launch, real sign-in, location prompts
 *   await checkInAt(site)
 *   await openTab("Pay")
 *   await press("New claim")
 *   await see("All synced")
 *   await eventually(async () => expect(await listOn(worker, "/claims")).toHaveLength(1))
 *
 * `company.admin` and `worker.api` call the server directly. `sampleFiles().samplePdf()` makes files.
 * Faults go on the phone's side: `phone.setAirplaneMode(true)`, or `intercept` in wire.ts.
 * Each launch loads the app afresh, which takes a second or two: prefer a few longer tests.
 */
import { beforeEach, expect } from "@jest/globals"
import { configure, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { host, phone } from "../doubles/phone"
import { completeSignIn, latestCode, server, SITE_CENTRE } from "./server"

export { phone }
export * from "./server"
export * from "./wire"
export const { sampleFiles } = host

process.env.EXPO_PUBLIC_SERVER_URL = server.url
configure({ asyncUtilTimeout: 15_000 })
// Answers from a real server arrive when they like, outside any `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }))

type Words = string | RegExp

const METRES_PER_DEGREE = 111_195
const FENCE_LATITUDE = SITE_CENTRE.lat + 0.001

export const ON_SITE = { ...SITE_CENTRE, accuracyM: 8 }

/** Due north of the sample site's boundary. */
export const outsideBy = (metres: number, accuracyM = 15) => ({
  lat: FENCE_LATITUDE + metres / METRES_PER_DEGREE,
  lng: SITE_CENTRE.lng,
  accuracyM,
})

export async function seed({ worker: workerDetails = {}, site: siteDetails = {} } = {}) {
  const company = await server.addCompany()
  const worker = await company.addWorker(workerDetails)
  return { company, worker, site: await company.addSite([worker], siteDetails) }
}

/** What the server holds, newest first. */
export const listOn = async (worker: any, path: string): Promise<any[]> =>
  (await worker.api.get(path)).items

function withScreenText(error: Error) {
  if (phone.appState !== "active" || !phone.process.started) return error
  const lines = screen
    .queryAllByText(/./)
    .map(({ children }) => children.filter((part) => typeof part === "string").join(""))
  error.message += `\n\nOn the screen: ${lines.join(" | ")}`
  return error
}

export const eventually = <T>(check: () => T | Promise<T>) =>
  waitFor(check, { interval: 40, onTimeout: withScreenText })
export const see = (text: Words) => eventually(() => screen.getByText(text))
export const button = (name: Words) => screen.getByRole("button", { name })
export const seeStatus = (text: RegExp) =>
  eventually(() => expect(screen.getByTestId("site-status")).toHaveTextContent(text))

/** Waits until the button is there and enabled. Of two with one name, a dialog's comes last. */
export async function press(name: Words) {
  const topmost = () => screen.getAllByRole("button", { name }).at(-1)!
  await eventually(() => expect(topmost()).toBeEnabled())
  await fireEvent.press(topmost())
}

export async function type(label: Words, text: string) {
  await fireEvent.changeText(await eventually(() => screen.getByLabelText(label)), text)
}

export async function openTab(name: string) {
  const role = /^(tab|button)$/
  await fireEvent.press(
    await eventually(() => screen.getByRole(role, { name: new RegExp(`^${name}(, tab.*)?$`) })),
  )
}

/** What a worker does on the sign-in page, for `phone.browser`. */
export const enteringCodeFor = (worker: { email: string }) => (url: string) =>
  completeSignIn(url, () => latestCode(server, worker.email))

/** From the sign-in screen to whatever follows it. */
export async function signIn(worker: { email: string }) {
  phone.browser = enteringCodeFor(worker)
  await type("E-mail or invite link", worker.email)
  await press("Continue")
}

/** The worker answers each system dialog as `phone.answers` says. */
export async function passLocationPrompts() {
  await press("Allow location")
  if (phone.answers.location === "approximate") {
    await see("Turn on precise location")
    await press("Not now")
  } else if (phone.answers.location !== "deny") {
    await press("Allow all the time")
  }
}

/** Standing on the sample site, signed in, with the lists that the gate needs on disk. */
export async function reachHome(worker: { id: string; email: string }) {
  if (phone.position === "unavailable") phone.position = ON_SITE
  const isFirstTime = phone.permissions.location === "undetermined"
  if (!phone.process.started) await phone.launch()
  await signIn(worker)
  if (isFirstTime) await passLocationPrompts()
  await seeStatus(/on site/i)
  await eventually(() => {
    for (const list of ["sites", "attendance", "assignments"])
      expect(phone.files.has(`Documents/cache/${worker.id}/${list}.json`)).toBe(true)
  })
}

export async function restart() {
  await phone.kill()
  await phone.launch()
}

export async function scan(text: string) {
  await press(/^Scan( to check in)?$/)
  await eventually(() => screen.getByTestId("camera"))
  await phone.showQr(text)
}

/** Confirms every item and signs, short of Submit. */
export async function fillDeclaration() {
  await see("Safety declaration")
  for (const name of [/^PPE/, /^RAMS acknowledged/, /^Master safety agreement/])
    await fireEvent.press(screen.getByRole("switch", { name }))
  await fireEvent.press(screen.getByRole("radio", { name: /Yes/ }))
  await phone.drawSignature()
  await see("Ready to check in")
}

/** Ends when Home says "On site", which may be before the server has heard. */
export async function checkInAt(site: { name: string; qrToken: string }) {
  await scan(site.qrToken)
  await fillDeclaration()
  await press("Submit")
  await seeStatus(new RegExp(`^On site at ${site.name} since`))
}

export async function checkOut() {
  await press("Check out")
  await see(/^Leaving /)
  await press("Check out")
  await seeStatus(/^Not on site/)
}

import { expect, test } from "@jest/globals"
import { act, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { host } from "../doubles/host"
import {
  apiClient,
  checkInAt,
  enteringCodeFor,
  eventually,
  intercept,
  mendWire,
  outsideBy,
  passLocationPrompts,
  phone,
  press,
  reachHome,
  restart,
  see,
  seed,
  seeStatus,
  server,
  signIn,
  type,
} from "../support/app"
import {
  atTheGate,
  fenceIsDown,
  fenceIsUp,
  holdFixes,
  leaveAndReturn,
  onSite,
  settle,
  visitsOf,
} from "../support/attendance"

const SIGN_IN_SCREEN = "E-mail or invite link"

const inviteLink = (worker: any) => `constructionworkercheck:/${new URL(worker.inviteUrl).pathname}`
const signOut = () => act(() => require("@/services/session/session").signOut())
const tokenOnPhone = () => JSON.parse(phone.keychain.get("credentials")!.value).token
const statusWith = async (token: string) =>
  (await apiClient(server.url, token).send("GET", "/me")).status
const cachedFiles = () =>
  [...phone.files.keys()].filter((path) => path.startsWith("Documents/cache/"))

test("an invite link at a cold start signs in, and a later one can't replace the worker", async () => {
  const { company, worker } = await seed()
  phone.browser = enteringCodeFor(worker)
  await phone.launch(inviteLink(worker))
  await passLocationPrompts()
  await see(worker.fullName)

  await phone.openLink(inviteLink(await company.addWorker({ fullName: "Other Example" })))
  await see("You're already signed in")
  expect(phone.browserVisits).toHaveLength(1)
})

test("cancelling on the sign-in page is quiet, and a redirect after a dismissal still signs in", async () => {
  const { worker } = await seed()
  await phone.launch()
  phone.browser = async (url) => {
    const { searchParams } = new URL(url)
    return `${searchParams.get("redirect_uri")}?error=access_denied&state=${searchParams.get("state")}`
  }
  await type(SIGN_IN_SCREEN, worker.email)
  await press("Continue")
  await eventually(() => expect(phone.browserVisits).toHaveLength(1))
  await see("Continue")
  expect(screen.queryByText(/didn't finish/)).toBeNull()

  // Android reports a dismissal when the worker leaves to read their code, and may kill the app.
  phone.browser = async () => null
  await press("Continue")
  await eventually(() => expect(phone.browserVisits).toHaveLength(2))
  await see("Continue")
  const redirect = await enteringCodeFor(worker)(phone.browserVisits[1]!.url)
  if (Platform.OS === "android") await phone.kill()
  await phone.openLink(redirect)
  await passLocationPrompts()
  await see(worker.fullName)
})

test("field case: a 401 returns to sign-in and holds the check-in for its owner alone", async () => {
  const { company, worker, site } = await atTheGate()
  await phone.setAirplaneMode(true)
  await checkInAt(site)
  const { token, revocationEndpoint, clientId } = JSON.parse(
    phone.keychain.get("credentials")!.value,
  )
  await host.fetch(revocationEndpoint, {
    method: "POST",
    headers: { "content-type": "application/x-www-form-urlencoded" },
    body: `token=${token}&client_id=${clientId}`,
  })
  await phone.setAirplaneMode(false)
  await see("Please sign in again")
  await fenceIsDown()

  const colleague = await company.addWorker({ fullName: "Other Example" })
  await reachHome(colleague)
  await seeStatus(/^Not on site/)
  await see("All synced")
  await signOut()
  expect(await visitsOf(colleague)).toEqual([])
  expect(await visitsOf(worker)).toEqual([])

  await signIn(worker)
  await seeStatus(/^On site.*On the fire roll call/)
  await see("All synced")
  await fenceIsUp()
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site", reviewFlags: [] }])
})

test("a keychain that can't be read is not a sign-out, and no link can make it one", async () => {
  const { company, worker } = await onSite()
  await phone.kill()
  phone.keychainBroken = true
  phone.position = outsideBy(200)
  await phone.leaveGeofence()
  phone.sent = []
  await phone.launch(inviteLink(await company.addWorker()))
  await see("The app can't read its storage")
  await settle()
  expect(phone.sent).toEqual([])
  expect(cachedFiles()).not.toEqual([])

  phone.keychainBroken = false
  await leaveAndReturn()
  await seeStatus(/^On site/)
  await fenceIsUp()
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site" }])
})

test("sign-out revokes the token and wipes caches and fence; the token went only to our origin", async () => {
  const { worker } = await onSite()
  const token = tokenOnPhone()
  expect(await statusWith(token)).toBe(200)
  await signOut()
  await see(SIGN_IN_SCREEN)
  await eventually(async () => expect(await statusWith(token)).toBe(401))
  await eventually(() => expect([...phone.keychain.keys()]).toEqual([]))
  expect(phone.fence).toBeNull()
  expect(cachedFiles()).toEqual([])
  expect([...phone.storage.values()].join()).not.toContain(token)
  expect(await visitsOf(worker)).toMatchObject([{ state: "on_site" }])

  expect(phone.sent.some(({ headers }) => headers.get("authorization") === `Bearer ${token}`)).toBe(
    true,
  )
  expect(new Set(phone.sent.map(({ url }) => new URL(url).origin))).toEqual(new Set([server.url]))
  expect([...phone.sent, ...phone.browserVisits].map(({ url }) => url).join()).not.toContain(token)
})

test("a sign-out with no signal revokes the token later, and isn't fooled by a Wi-Fi login page", async () => {
  await atTheGate()
  const token = tokenOnPhone()
  await phone.setAirplaneMode(true)
  await signOut()
  expect(cachedFiles()).toEqual([])

  intercept(
    /./,
    async () => new Response("<h1>Log in</h1>", { headers: { "content-type": "text/html" } }),
  )
  phone.airplaneMode = false
  await phone.wakeInBackground()
  expect(await statusWith(token)).toBe(200)

  mendWire()
  await restart()
  await see(SIGN_IN_SCREEN)
  await eventually(async () => expect(await statusWith(token)).toBe(401))
})

test("a sign-out during an exit, or cut short by a kill, leaves no fence", async () => {
  const { worker } = await onSite()
  const { session } = require("@/services/session/session")
  const releaseFix = holdFixes()
  const exit = session.getState().account.autoSignOut.handleExit()
  await settle()
  const signingOut = require("@/services/session/session").signOut()
  await see(SIGN_IN_SCREEN)
  phone.position = outsideBy(200)
  releaseFix()
  await Promise.all([exit, signingOut])
  expect(phone.fence).toBeNull()

  await reachHome(worker)
  await fenceIsUp()
  await phone.kill()
  phone.keychain.delete("credentials")
  await phone.launch()
  await see(SIGN_IN_SCREEN)
  await fenceIsDown()
  expect(cachedFiles()).toEqual([])
})

import { WORDING } from "@cwc/domain"
import { expect, test } from "@jest/globals"
import { screen } from "@testing-library/react-native"
import {
  enteringCodeFor,
  eventually,
  fillDeclaration,
  ON_SITE,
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
} from "../support/app"
import { atTheGate, MINUTE, namesOnRollCall } from "../support/attendance"

const posterLink = (site: { qrToken: string }) => `${server.url}/gate#${site.qrToken}`
const keychain = () => JSON.stringify([...phone.keychain])

test("a poster's link leads through sign-in to the declaration once, even if the app is killed", async () => {
  const seeded = await seed()
  phone.position = ON_SITE
  await phone.openLink(posterLink(seeded.site))
  await see(/If you have no invitation/)
  expect(phone.sent).toEqual([])

  await restart()
  await signIn(seeded.worker)
  await passLocationPrompts()
  await fillDeclaration()
  await press("Submit")
  await eventually(async () => expect(await namesOnRollCall(seeded)).toEqual(["Sam Sample"]))
  expect(phone.prompts).not.toContain("camera")
  expect(keychain()).not.toContain(seeded.site.qrToken)
})

test("a link that has waited over 15 minutes for a sign-in is forgotten", async () => {
  const { worker, site } = await seed()
  await phone.openLink(posterLink(site))
  await see("Sign in to check in")
  await phone.passTime(16 * MINUTE)
  await reachHome(worker)
  await eventually(() => expect(keychain()).not.toContain(site.qrToken))
  await press("Scan to check in")
  expect(screen.queryByText("Safety declaration")).toBeNull()
})

test("another server's link and a damaged one are rejected, and ours opens by either scheme", async () => {
  const { site } = await atTheGate()
  for (const link of [
    `https://other.example.com/gate#${site.qrToken}`,
    posterLink(site).slice(0, -3),
  ]) {
    await phone.openLink(link)
    await see(WORDING.wrongSite)
    await press(/^Close/)
  }
  expect(phone.sent.filter(({ url }) => !url.startsWith(`${server.url}/`))).toEqual([])

  await phone.openLink(`constructionworkercheck://gate#${site.qrToken}`)
  await see("Safety declaration")
  await phone.kill()
  await phone.openLink(posterLink(site))
  await see("Safety declaration")
})

test("the invitation's own address signs the worker in from a cold start", async () => {
  const { worker } = await seed()
  phone.browser = enteringCodeFor(worker)
  await phone.openLink(worker.inviteUrl)
  await passLocationPrompts()
  await seeStatus(/^Not on site/)
})

test("a poster's link opens no declaration for a worker who has asked for deletion", async () => {
  const { worker, site } = await seed()
  await worker.api.post("/me/deletion", { clientId: worker.id })
  await reachHome(worker)
  await phone.openLink(posterLink(site))
  await eventually(() => screen.getByTestId("camera"))
  await see(WORDING.deletionStopsCheckIn)
  expect(screen.queryByText("Safety declaration")).toBeNull()
})

import QRCode from "qrcode"
import sharp from "sharp"
import { boundaryAround, SITE_CENTRE } from "../apps/backend/test/support/api"
import { samplePdf } from "../apps/backend/test/support/sample-files"
import {
  button,
  checkInAt,
  checkOutByHand,
  confirmEveryItem,
  drawSignature,
  enterMailedCode,
  expect,
  openTab,
  reachHome,
  scan,
  signIn,
  siteStatus,
  test,
} from "./support/app"

const WRONG_SITE = "This code isn't for a site you're assigned to."

async function employ(server) {
  const company = await server.addCompany()
  const worker = await company.addWorker()
  const rams = await company.addDocument(await samplePdf())
  const site = await company.addSite([worker], { ramsDocIds: [rams.id] })
  const records = async (path = "/attendance") => (await worker.api.get(path)).items
  return { company, worker, rams, site, records }
}

test("check 1: an unmatched address finds no invitation and creates no profile", async ({
  phone: { page },
  server,
}) => {
  const { company } = await employ(server)
  await page.goto("/")
  await page.getByLabel("E-mail or invite link").fill("stranger@example.com")
  await button(page, "Continue").tap()
  await expect(page.getByRole("alert")).toHaveText(
    "No invitation found. Ask your employer to invite you.",
  )
  expect((await company.admin.get("/admin/workers")).items).toHaveLength(1)
  expect(await server.mailTo("stranger@example.com")).toEqual([])
  const again = await server.anonymous.send("POST", "/auth/invite/resolve", {
    email: "stranger@example.com",
  })
  expect(again.status).toBe(404)
})

test("check 2: a valid check-in shows On site and stores one attendance with its location", async ({
  phone,
  server,
}) => {
  const { page } = phone
  const { company, worker, rams, site, records } = await employ(server)
  await signIn(page, server, worker.email, `  ${worker.email.toUpperCase()} `)
  await expect(siteStatus(page)).toContainText("Not on site")
  await expect(page.getByText("1 pending document")).toBeVisible()
  await checkInAt(phone, site)
  await expect(siteStatus(page)).toContainText("On the fire roll call")
  await expect(page.getByText("All synced")).toBeVisible()
  await expect(page.getByText("Remember to check out when you leave")).toBeVisible()

  expect(await records()).toMatchObject([
    {
      siteId: site.id,
      state: "on_site",
      checkInLat: SITE_CENTRE.lat,
      checkInLng: SITE_CENTRE.lng,
      checkInAccuracyM: 8,
      reviewFlags: [],
    },
  ])
  const [declaration] = await records("/declarations")
  expect(declaration).toMatchObject({
    ppe: true,
    ramsAck: true,
    fitForWork: true,
    masterAgreementAccepted: true,
    rams: [{ documentId: rams.id, version: 1 }],
  })
  const [ink] = (await sharp(await company.admin.get(declaration.signatureUrl)).stats()).channels
  expect([ink.min < 60, ink.max]).toEqual([true, 255])
  const { onSite } = await company.admin.get(`/admin/sites/${site.id}/roll-call`)
  expect(onSite).toMatchObject([{ workerId: worker.id }])
})

test("check 3: an unfit worker can't submit, and the answer goes nowhere", async ({
  phone,
  server,
}) => {
  const { page } = phone
  const { worker, site, records } = await employ(server)
  await reachHome(page, server, worker.email)
  const writes = []
  page.on("request", (request) => request.method() !== "GET" && writes.push(request.url()))
  await scan(phone, site.qrToken)
  await expect(
    page.getByText("Still needed: PPE, RAMS, fitness, agreement and signature"),
  ).toBeVisible()
  await confirmEveryItem(page)
  await drawSignature(page)
  await expect(button(page, "Submit")).toBeEnabled()

  await page.getByRole("radio", { name: "No" }).tap()
  await expect(page.getByRole("alert")).toContainText("Speak to the site manager before entering.")
  await expect(button(page, "Submit")).toBeDisabled()
  expect([writes, await records()]).toEqual([[], []])
})

test("check 4: another site's code is rejected and nothing is written", async ({
  phone,
  server,
}) => {
  const { page } = phone
  const { company, worker, records } = await employ(server)
  const otherSite = await company.addSite([], { name: "Someone Else's Yard" })
  await reachHome(page, server, worker.email)
  for (const code of [
    otherSite.qrToken,
    "https://example.com/menu",
    "WIFI:T:WPA;S:Cabin;P:hunter2;;",
    "7".repeat(1500),
  ]) {
    await scan(phone, code)
    await expect(page.getByRole("alert")).toContainText(WRONG_SITE)
    await button(page, "Close").tap()
  }
  await expect(siteStatus(page)).toContainText("Not on site")
  expect(await records()).toEqual([])
})

test("a rejected code is accepted once the worker is assigned, without leaving the camera", async ({
  phone,
  server,
}) => {
  const { page } = phone
  const { company, worker } = await employ(server)
  const newSite = await company.addSite([], { name: "New Quay" })
  await reachHome(page, server, worker.email)
  await phone.context.setOffline(true)
  await scan(phone, newSite.qrToken)
  await expect(page.getByRole("alert")).toContainText(
    /No signal. Your site list was last updated at \d\d:\d\d/,
  )
  await company.admin.patch(`/admin/sites/${newSite.id}`, { assignedWorkerIds: [worker.id] })
  await phone.context.setOffline(false)
  await expect(page.getByRole("heading", { name: "Safety declaration" })).toBeVisible()
})

test("an invite link signs in, and a picture of the code stands in for a camera", async ({
  phone: { page, context },
  server,
}) => {
  const { worker, site } = await employ(server)
  await context.clearPermissions()
  await page.goto(worker.inviteUrl)
  await enterMailedCode(page, server, worker.email, 1)
  await button(page, "Not now").tap()
  await button(page, "Scan to check in").tap()
  await expect(page.getByText("Camera access is needed")).toBeVisible()
  const choosing = page.waitForEvent("filechooser")
  await button(page, "Use a picture of the code").tap()
  await (
    await choosing
  ).setFiles({
    name: "gate.png",
    mimeType: "image/png",
    buffer: await QRCode.toBuffer(site.qrToken),
  })
  await confirmEveryItem(page)
  await drawSignature(page)
  await button(page, "Submit").tap()
  await expect(page.getByText("All synced")).toBeVisible()
  expect((await worker.api.get("/attendance")).items).toMatchObject([
    { checkInLat: null, reviewFlags: ["no_fix"] },
  ])
})

test("the form survives reading the RAMS, and a dot is not a signature", async ({
  phone,
  server,
}) => {
  const { page } = phone
  const { worker, rams, site } = await employ(server)
  await reachHome(page, server, worker.email)
  await scan(phone, site.qrToken)
  await confirmEveryItem(page)
  await drawSignature(page, 1)
  await expect(page.getByText("That's too small. Sign your name.")).toBeVisible()
  await expect(button(page, "Submit")).toBeDisabled()
  await drawSignature(page)

  await button(page, "Read the full agreement").tap()
  await expect(page.getByText(site.masterAgreementText)).toBeVisible()
  await page.getByRole("button", { name: rams.title }).tap()
  await expect(page.getByText("Page 1 of 3")).toBeVisible()
  await button(page, "Back").tap()
  await expect(button(page, "Submit")).toBeEnabled()
  await button(page, "Clear").tap()
  await expect(page.getByText("Still needed: signature")).toBeVisible()
})

test("a repeat check-in takes six taps, a scan and a signature", async ({ phone, server }) => {
  const { page } = phone
  const { worker, site, records } = await employ(server)
  await reachHome(page, server, worker.email)
  await checkInAt(phone, site)
  await checkOutByHand(page)
  await expect(siteStatus(page)).toContainText(
    /Not on site.*Checked out of Example Wharf, \d\d:\d\d, after/,
  )

  await page.reload()
  await page.evaluate(() => {
    const inputs = (globalThis.inputs = { touchend: 0, keydown: 0 })
    for (const type of Object.keys(inputs)) addEventListener(type, () => inputs[type]++, true)
  })
  await checkInAt(phone, site)
  // The seventh touch is the signature.
  expect(await page.evaluate(() => globalThis.inputs)).toEqual({ touchend: 7, keydown: 0 })
  await expect
    .poll(records)
    .toMatchObject([
      { state: "on_site" },
      { state: "off_site", checkOutMethod: "manual", checkOutLat: SITE_CENTRE.lat },
    ])
})

test("the same gate says Already on site, and another site's asks to check out of the first", async ({
  phone,
  server,
}) => {
  const { page } = phone
  const { company, worker, site, records } = await employ(server)
  const second = await company.addSite([worker], {
    name: "Second Street",
    boundary: boundaryAround(),
  })
  await reachHome(page, server, worker.email)
  await checkInAt(phone, site)
  await scan(phone, site.qrToken)
  await expect(page.getByText("Already on site")).toBeVisible()
  await expect(button(page, "Check in again")).toBeVisible()
  await button(page, "Done").tap()

  await scan(phone, second.qrToken)
  await page.getByRole("alertdialog").getByRole("button", { name: "Check out" }).tap()
  await confirmEveryItem(page)
  await drawSignature(page)
  await button(page, "Submit").tap()
  await expect.poll(records).toMatchObject([
    { siteId: second.id, state: "on_site" },
    { siteId: site.id, checkOutMethod: "manual" },
  ])
})

test("a check-in with the network off is saved, says so, and arrives once", async ({
  phone,
  server,
}) => {
  const { page, context } = phone
  const { worker, site, records } = await employ(server)
  await reachHome(page, server, worker.email)
  await context.setOffline(true)
  await checkInAt(phone, site)
  await expect(siteStatus(page)).toContainText("Saved on this phone, not on the fire roll call yet")
  await button(page, "1 queued action").tap()
  await expect(page.getByRole("dialog")).toContainText(/Check in at Example Wharf.*Next try in/)
  await button(page, "Close").tap()
  expect(await records()).toEqual([])

  await context.setOffline(false)
  await expect(siteStatus(page)).toContainText("On the fire roll call")
  await expect(page.getByText("All synced")).toBeVisible()
  expect([(await records()).length, (await records("/declarations")).length]).toEqual([1, 1])
})

test("a refused check-in is shown on every tab until it is acknowledged", async ({
  phone,
  server,
}) => {
  const { page } = phone
  const { worker, site } = await employ(server)
  await reachHome(page, server, worker.email)
  await server.setFault("offline")
  await checkInAt(phone, site)
  await server.setFault("refuse")
  await page.reload()
  await expect(page.getByRole("alert")).toContainText(
    /was not accepted.*told to refuse.*You are not on the fire roll call/,
  )
  await expect(siteStatus(page)).toContainText("Not on site")
  await openTab(page, "Documents")
  await button(page, "I understand").tap()
  await openTab(page, "Home")
  await expect(page.getByText("All synced")).toBeVisible()
})

test("a dialog ignores a click that comes as it opens", async ({ phone, server }) => {
  const { page } = phone
  const { worker, site, records } = await employ(server)
  await reachHome(page, server, worker.email)
  await checkInAt(phone, site)
  await page.evaluate(() => {
    new MutationObserver((_changes, observer) => {
      const answer = document.querySelector<HTMLElement>("[role=alertdialog] button")
      if (!answer) return
      observer.disconnect()
      globalThis.clicked = answer.textContent
      answer.click()
    }).observe(document.body, { childList: true, subtree: true })
  })
  await button(page, "Check out").tap()
  await button(page, "Stay on site").tap()
  expect(await page.evaluate(() => globalThis.clicked)).toBe("Check out")
  await expect(page.getByText("All synced")).toBeVisible()
  expect(await records()).toMatchObject([{ state: "on_site" }])
})

/** Safari reports location as "prompt" even after the worker has allowed it. */
function reportLocationAsSafariDoes() {
  const query = navigator.permissions.query.bind(navigator.permissions)
  navigator.permissions.query = async (asked) =>
    asked.name === "geolocation" ? ({ state: "prompt" } as PermissionStatus) : query(asked)
}

for (const [answer, stored] of [
  ["Allow location", { checkInLat: SITE_CENTRE.lat, reviewFlags: [] }],
  ["Not now", { checkInLat: null, reviewFlags: ["no_fix"] }],
] as const) {
  test(`"${answer}" holds at the next launch, in a browser that never reports it`, async ({
    phone,
    server,
  }) => {
    const { page } = phone
    const { worker, site, records } = await employ(server)
    await page.addInitScript(reportLocationAsSafariDoes)
    await signIn(page, server, worker.email)
    await button(page, answer).tap()
    await expect(button(page, "Scan to check in")).toBeVisible()
    await page.reload()
    await checkInAt(phone, site)
    await expect(page.getByText("All synced")).toBeVisible()
    expect(await records()).toMatchObject([stored])
    await expect(page.getByText("Set up location")).toHaveCount(stored.checkInLat ? 0 : 1)
  })
}

test("in that browser, a later refusal of location shows on Home", async ({ phone, server }) => {
  const { page, context } = phone
  const { worker, site } = await employ(server)
  await page.addInitScript(reportLocationAsSafariDoes)
  await signIn(page, server, worker.email)
  await button(page, "Allow location").tap()
  await expect(button(page, "Scan to check in")).toBeVisible()
  await context.clearPermissions()
  await context.grantPermissions(["camera"])
  await checkInAt(phone, site)
  await page.reload()
  await expect(page.getByText("Set up location")).toBeVisible()
})

test("a browser that has blocked location says where to allow it", async ({ phone, server }) => {
  const { page, context } = phone
  const { worker } = await employ(server)
  await context.clearPermissions()
  await context.grantPermissions(["camera"])
  await signIn(page, server, worker.email)
  await button(page, "Allow location").tap()
  await button(page, /^Set up location/).tap()
  await expect(page.getByText("Allow it in your browser's site settings.")).toBeVisible()
  await context.grantPermissions(["geolocation"])
  await button(page, "Allow location").tap()
  await expect(button(page, "Scan to check in")).toBeVisible()
  await expect(page.getByText("Set up location")).toHaveCount(0)
})

const NEWER_SCRIPT =
  `AbortSignal.any requestIdleCallback URL.canParse URL.parse Object.groupBy Map.groupBy Array.fromAsync
  Promise.withResolvers Promise.try Set.prototype.union Set.prototype.difference Iterator.prototype.toArray
  Blob.prototype.bytes Response.prototype.bytes Element.prototype.checkVisibility`.split(/\s+/)

test("the gate needs nothing that Safari 16.4 or Chrome 111 lacks", async ({ phone, server }) => {
  const { page } = phone
  const { worker, rams, site } = await employ(server)
  await page.addInitScript(NEWER_SCRIPT.map((name) => `delete globalThis.${name}`).join("\n"))
  await signIn(page, server, worker.email)
  await expect(siteStatus(page)).toContainText("Not on site")
  await scan(phone, site.qrToken)
  await page.getByRole("button", { name: rams.title }).tap()
  await expect(page.getByText(/^Page 1 of /)).toBeVisible()
  await button(page, "Back").tap()
  await confirmEveryItem(page)
  await drawSignature(page)
  await button(page, "Submit").tap()
  await expect(siteStatus(page)).toContainText("On the fire roll call")
  await checkOutByHand(page)
})
